import { sumValues } from '../../money';
import type { Facts } from './facts';
import type { PayItem } from './schemas';

export interface Quantity {
  unit: 'days' | 'hours';
  value: string;
}

function findDayCount({ enteredDays, paidDays, days, dates }: Facts): string | undefined {
  return (enteredDays ?? paidDays ?? days ?? dates?.length)?.toString();
}

/** The days or hours that an earning pays. */
export function findQuantity({ kind, facts, parts = [] }: PayItem): Quantity | undefined {
  if (kind !== 'earning') return undefined;

  const weeks = parts.filter(({ name }) => name === 'week').map((week) => week.facts);
  const hourCounts = weeks.flatMap(({ hours }) => hours ?? []);
  if (hourCounts.length > 0) return { unit: 'hours', value: sumValues(hourCounts).toFixed() };

  const dayCounts = [facts, ...weeks].flatMap((figures) => findDayCount(figures) ?? []);
  return dayCounts.length > 0 ? { unit: 'days', value: sumValues(dayCounts).toFixed() } : undefined;
}
