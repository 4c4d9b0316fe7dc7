import { expect, it } from 'vitest';
import { findBankName } from './banks';

it.each([
  ['012580001234567897', 'BBVA'],
  [' 072 580', 'Banorte'],
  ['01', undefined],
  ['999580001234567897', undefined],
])('finds for CLABE "%s" the bank %s', (clabe, expectedName) => {
  expect(findBankName(clabe)).toBe(expectedName);
});
