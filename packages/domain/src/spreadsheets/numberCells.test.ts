import { expect, it } from 'vitest';
import { parseAmountCell } from './numberCells';

it.each([
  '1250.50',
  '$1,250.50',
  '$ 1,250.50 M.N.',
  'MXN 1250.5',
  '1250,50',
  '1.250,50',
  '1 250,5',
  '1.2505E+03',
])('reads %j as 1250.5', (cell) => {
  expect(parseAmountCell(cell, false)).toEqual({ value: '1250.5' });
});

it.each(['-$1,250.50', '$-1,250.50', '($1,250.50)', '$ (1,250.50)', '1,250.50-', '−1250.50'])(
  'reads %j as -1250.5',
  (cell) => {
    expect(parseAmountCell(cell, false)).toEqual({ value: '-1250.5' });
  },
);

it('reads the comma of 1,250 as a thousands separator', () => {
  expect(parseAmountCell('$1,250', false)).toEqual({ value: '1250' });
});

it('rejects 1,250 as ambiguous beside decimal commas', () => {
  expect(parseAmountCell('1,250', true).error.code).toBe('AMBIGUOUS_AMOUNT');
});

it('rejects 1.234 as ambiguous', () => {
  expect(parseAmountCell('1.234', false).error.code).toBe('AMBIGUOUS_AMOUNT');
});

it('rounds the result of a formula to centavos', () => {
  // 348.12 × 1.13 = 393.3756
  expect(parseAmountCell(348.12 * 1.13, false)).toEqual({ value: '393.38' });
});

it('removes floating-point noise from text', () => {
  expect(parseAmountCell('348.12000000000001', false)).toEqual({ value: '348.12' });
});

it.each([
  'NaN',
  '400 USD',
  'US$400',
  '5%',
  '4$00',
  '12000 mensual',
  '1,25,0',
  '4 00',
  '0x10',
  '1e999',
])('rejects %j', (cell) => {
  expect(parseAmountCell(cell, false).error.code).toBe('INVALID_AMOUNT');
});
