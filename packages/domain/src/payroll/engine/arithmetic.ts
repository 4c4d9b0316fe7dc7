import { Decimal, ZERO } from '../../money';

export const ONE_PERCENT = new Decimal('0.01');

/** Not rounded. */
export function applyPercent(base: Decimal, percent: Decimal | number): Decimal {
  return base.times(percent).times(ONE_PERCENT);
}

/** What `value` exceeds `threshold` by, or zero. */
export function calculateExcess(value: Decimal, threshold: Decimal): Decimal {
  const difference = value.minus(threshold);
  return difference.isNegative() ? ZERO : difference;
}
