import { expect, it } from 'vitest';
import { createEmployeeNumberSequence } from './employeeNumbers';

it.each([
  [[], ['1', '2']],
  [
    ['9', '10', 'A-77'],
    ['11', '12'],
  ],
  [['0098'], ['0099', '0100']],
  [['99999999999999999998'], ['99999999999999999999', '100000000000000000000']],
])('continues the numbers %j with %j', (usedNumbers, expectedNumbers) => {
  const getNextNumber = createEmployeeNumberSequence(usedNumbers);

  expect([getNextNumber(), getNextNumber()]).toEqual(expectedNumbers);
});
