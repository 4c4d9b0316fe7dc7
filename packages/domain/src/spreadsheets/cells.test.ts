import { expect, it } from 'vitest';
import { findFormulaError, normalizeCellText } from './cells';

it.each([
  [' Ana\u00a0 María\n', 'Ana María'],
  ['Mun\u0303oz', 'Muñoz'],
  ['\u202d0123\u202c', '0123'],
  ["'0123", '0123'],
  ['="0123"', '0123'],
  ["O'Brien", "O'Brien"],
  ['N/A', ''],
  ['--', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeCellText(text)).toBe(expected);
});

it.each(['#N/A', '#N/D', '#REF!', '#¡VALOR!', '#¿NOMBRE?', '#DIV/0!'])(
  'reports %s as a formula error',
  (cell) => {
    expect(findFormulaError(cell).error.code).toBe('FORMULA_ERROR');
  },
);

it('does not report #12 as a formula error', () => {
  expect(findFormulaError('#12')).toBeUndefined();
});
