import { expect, it } from 'vitest';
import {
  convertToAscii,
  formatAmountField,
  formatDigitField,
  formatNameField,
  formatRecord,
  formatTextField,
} from './fixedWidth';

it.each([
  ['Muñoz Argüelles', 'N', 'MUNOZ ARGUELLES'],
  ['Muñoz', '#', 'MU#OZ'],
  ['Mun\u0303oz', '/', 'MU/OZ'],
  ['Łukasz Sørensen', 'N', 'LUKASZ SORENSEN'],
  ["O'Connor", 'N', 'OCONNOR'],
  [' Ma. José\r\nPérez$Gil ', 'N', 'MA JOSE PEREZ GIL'],
])('converts %j with %s for Ñ', (text, enyeReplacement, expectedText) => {
  expect(convertToAscii(text, enyeReplacement)).toBe(expectedText);
});

it('truncates a name to its width', () => {
  expect(formatNameField('HERNANDEZ', 4)).toBe('HERN');
});

it.each([
  ['452.30', 6, 2, '045230'],
  ['1234.56', 8, 3, '01234560'],
])('writes %s in %i positions with %i decimals', (amount, width, decimalCount, expectedField) => {
  expect(formatAmountField(amount, width, decimalCount)).toBe(expectedField);
});

it.each([
  ['a long identifier', () => formatTextField('A-1234', 5)],
  ['a non-ASCII identifier', () => formatTextField('Ñ1', 5)],
  ['too many digits', () => formatDigitField('123456', 5)],
  ['a letter among digits', () => formatDigitField('A1', 5)],
  ['a large amount', () => formatAmountField('10000.00', 6)],
  ['a negative amount', () => formatAmountField('-1.00', 6)],
  ['a short record', () => formatRecord(['AB'], 3)],
])('throws for %s', (_description, format) => {
  expect(format).toThrow(RangeError);
});
