import { expect, it } from 'vitest';
import { isUnusualRateChange } from './rates';

it.each([
  ['21.00', false],
  ['19.00', false],
  ['21.01', true],
  ['18.99', true],
  ['200', true],
  ['0.05', true],
])('a change from 20.00 to %s is unusual: %s', (usdMxn, expected) => {
  expect(isUnusualRateChange('20.00', usdMxn)).toBe(expected);
});
