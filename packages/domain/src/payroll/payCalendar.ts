import {
  addDays,
  countDays,
  getWeekStart,
  parseLocalDate,
  serializeLocalDate,
  type LocalDate,
} from '../calendar';
import { WAGE_DAYS_PER_MONTH } from './dayCounts';
import {
  baseDaysByFrequency,
  getPeriodLength,
  type DateRange,
  type PayFrequency,
  type PeriodRange,
} from './frequency';
import type { PeriodDates } from './periodSchemas';

export type PaidPeriod = PeriodDates & PeriodRange;

/** The third, half or whole of a month that contains `date`, for `baseDays` of 10, 15 or 30. */
export function getMonthPart(date: LocalDate, baseDays: number): DateRange {
  const dateTime = parseLocalDate(date);
  const endDay = Math.min(Math.ceil(dateTime.day / baseDays) * baseDays, WAGE_DAYS_PER_MONTH);
  const end =
    endDay === WAGE_DAYS_PER_MONTH ? dateTime.endOf('month') : dateTime.set({ day: endDay });
  return {
    start: serializeLocalDate(dateTime.set({ day: endDay - baseDays + 1 })),
    end: serializeLocalDate(end),
  };
}

function findMonthPart(date: LocalDate, baseDays: number): DateRange | undefined {
  return [10, 15, 30].includes(baseDays) ? getMonthPart(date, baseDays) : undefined;
}

/** One that starts inside a third, half or whole of a month ends with it, and is shorter. */
export function getPeriodFrom(start: LocalDate, frequency: PayFrequency): DateRange {
  const baseDays = baseDaysByFrequency[frequency];
  return { start, end: findMonthPart(start, baseDays)?.end ?? addDays(start, baseDays - 1) };
}

function getPeriodThrough(end: LocalDate, frequency: PayFrequency): DateRange {
  const baseDays = baseDaysByFrequency[frequency];
  return { start: findMonthPart(end, baseDays)?.start ?? addDays(end, 1 - baseDays), end };
}

/** A period of 7 or 14 days starts on the Monday of this week. */
export function getCurrentPeriod(today: LocalDate, frequency: PayFrequency): DateRange {
  return (
    findMonthPart(today, baseDaysByFrequency[frequency]) ??
    getPeriodFrom(getWeekStart(today), frequency)
  );
}

export function getNextPeriod(period: PeriodRange): DateRange {
  const start = addDays(period.end, 1);
  if (period.frequency) return getPeriodFrom(start, period.frequency);

  const { baseDays } = getPeriodLength(period);
  const monthPart = findMonthPart(start, baseDays);
  return monthPart?.start === start ? monthPart : { start, end: addDays(period.end, baseDays) };
}

function getPreviousPeriod(period: PeriodRange): DateRange {
  const end = addDays(period.start, -1);
  if (period.frequency) return getPeriodThrough(end, period.frequency);

  const { baseDays } = getPeriodLength(period);
  const monthPart = findMonthPart(end, baseDays);
  return monthPart?.end === end ? monthPart : { start: addDays(period.start, -baseDays), end };
}

/** Assumes that `other` is paid as many days after its end as `period` is. */
export function inferPaymentDate(period: PeriodDates, other: DateRange): LocalDate {
  return addDays(period.paymentDate, countDays(period.end, other.end) - 1);
}

function isPaidInSameMonth(period: PaidPeriod, other: DateRange): boolean {
  const paymentDate = inferPaymentDate(period, other);
  return parseLocalDate(paymentDate).hasSame(parseLocalDate(period.paymentDate), 'month');
}

/** The periods of the same frequency that are paid later in the month that `period` is paid in. */
export function listLaterPeriodsOfMonth(period: PaidPeriod): DateRange[] {
  const laterPeriods: DateRange[] = [];
  let laterPeriod = getNextPeriod(period);
  while (isPaidInSameMonth(period, laterPeriod)) {
    laterPeriods.push(laterPeriod);
    laterPeriod = getNextPeriod({ ...laterPeriod, frequency: period.frequency });
  }
  return laterPeriods;
}

/** The periods of the same frequency that are paid earlier in the month that `period` is paid in. */
export function listEarlierPeriodsOfMonth(period: PaidPeriod): DateRange[] {
  const earlierPeriods: DateRange[] = [];
  let earlierPeriod = getPreviousPeriod(period);
  while (isPaidInSameMonth(period, earlierPeriod)) {
    earlierPeriods.push(earlierPeriod);
    earlierPeriod = getPreviousPeriod({ ...earlierPeriod, frequency: period.frequency });
  }
  return earlierPeriods;
}
