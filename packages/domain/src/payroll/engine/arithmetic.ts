import { Decimal } from '../../money';

export const ZERO = new Decimal(0);

const ONE_PERCENT = new Decimal('0.01');

/** Not rounded. */
export function applyPercent(base: Decimal, percent: Decimal | number): Decimal {
  return base.times(percent).times(ONE_PERCENT);
}

export function sumValues(values: Decimal[]): Decimal {
  return values.length > 0 ? values.reduce((sum, value) => sum.plus(value)) : ZERO;
}

/** What `value` exceeds `threshold` by, or zero. */
export function calculateExcess(value: Decimal, threshold: Decimal): Decimal {
  const difference = value.minus(threshold);
  return difference.isNegative() ? ZERO : difference;
}
