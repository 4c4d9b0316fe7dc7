import DecimalBase from 'decimal.js';
import { z } from 'zod';
import { describeIssue } from './validation';

/** 34 significant digits keep a product of amount, rate and days exact until it is rounded. */
export const Decimal = DecimalBase.set({ precision: 34 });
export type Decimal = DecimalBase;
export type DecimalValue = DecimalBase.Value;

export const ZERO = new Decimal(0);
export const ONE_CENTAVO = '0.01';

export function roundHalfUp(value: Decimal, decimalCount: number): Decimal {
  // decimal.js copies and rounds even when nothing changes, which shows in a large payroll.
  if (value.decimalPlaces() <= decimalCount) return value;
  return value.toDecimalPlaces(decimalCount, Decimal.ROUND_HALF_UP);
}

export function roundMoney(amount: Decimal): Decimal {
  return roundHalfUp(amount, 2);
}

/** The form of an amount in JSON and SQL parameters, such as `6000.00`. */
export function serializeMoney(amount: DecimalValue): string {
  if (amount === ZERO) return '0.00';

  // `toFixed(2)` would copy and round the amount again, and a payroll line has about 100 amounts.
  const value = typeof amount === 'object' ? amount : new Decimal(amount);
  const text = value.toFixed();
  const pointIndex = text.indexOf('.');
  if (pointIndex < 0) return `${text}.00`;

  const length = pointIndex + '.00'.length;
  return text.length > length ? serializeMoney(roundMoney(value)) : text.padEnd(length, '0');
}

/** A non-negative amount that fits `numeric(14, 2)`, normalized to two decimals. */
export const moneySchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,12}(\.\d{1,2})?$/.test(text),
    describeIssue(
      'INVALID_AMOUNT',
      'must be a decimal string with at most 12 digits and 2 decimals',
    ),
  )
  .transform((text) => serializeMoney(text));

export const positiveMoneySchema = moneySchema.refine(
  (amount) => amount !== '0.00',
  describeIssue('NOT_POSITIVE', 'must be greater than 0'),
);

export function sumValues(values: DecimalValue[]): Decimal {
  let sum = ZERO;
  for (const value of values) {
    // decimal.js copies both operands also to add zero, and most sums of a payroll line have one term.
    if (value === ZERO) continue;
    sum = sum === ZERO && typeof value === 'object' ? value : sum.plus(value);
  }
  return sum;
}

export function negateAmount(amount: DecimalValue): string {
  return serializeMoney(Decimal.sub(0, amount));
}
