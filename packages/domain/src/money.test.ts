import { expect, it } from 'vitest';
import { moneySchema, positiveMoneySchema, serializeMoney } from './money';
import { validateInput } from './validation';

it.each([
  ['1.005', '1.01'],
  ['2.675', '2.68'],
  ['1.0049999', '1.00'],
])('rounds %s half up to %s', (amount, expected) => {
  expect(serializeMoney(amount)).toBe(expected);
});

it('normalizes an amount to two decimals', () => {
  expect(moneySchema.parse('400')).toBe('400.00');
});

it.each(['-1', '1e3', '1.234', 'NaN', '1,250.00', '1000000000000'])(
  'rejects the amount %s',
  (text) => {
    expect(validateInput(moneySchema, text).errors.body.code).toBe('INVALID_AMOUNT');
  },
);

it('rejects zero as a positive amount', () => {
  expect(validateInput(positiveMoneySchema, '0').errors.body.code).toBe('NOT_POSITIVE');
});
