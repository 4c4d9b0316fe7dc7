import { expect, it } from 'vitest';
import { parseClabeCell, parseIdentifierCell, parseNssCell } from './identifierCells';

it.each([1001, '1001.0', '1,001', '1 001', '1.001E+03'])('reads %j as 1001', (cell) => {
  expect(parseIdentifierCell(cell)).toEqual({ value: '1001' });
});

it.each(['0042', 'A-17', '1E5', '12.3'])('keeps %j as it is', (cell) => {
  expect(parseIdentifierCell(cell)).toEqual({ value: cell });
});

// The Luhn terms of 0123456789 sum to 43, so its check digit is 7.
it('restores the leading zero of an NSS when the check digit then matches', () => {
  expect(parseNssCell(1234567897)).toEqual({ value: '01234567897' });
});

it('leaves a short NSS as it is when the check digit does not match', () => {
  expect(parseNssCell('1234567894')).toEqual({ value: '1234567894' });
});

it.each([
  '7.258E+16',
  '7,258E+16',
  '3.2180000118359719E+16',
  3.2180000118359e16,
  '32180000118359700',
])('reports that the CLABE %j has lost digits', (cell) => {
  expect(parseClabeCell(cell).error.code).toBe('DIGITS_LOST');
});
