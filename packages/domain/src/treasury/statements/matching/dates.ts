import type { LocalDate } from '../../../calendar';

/** A long weekend. Only a transaction this near to a line can be a sure match. */
export const NEAR_DAY_COUNT = 4;
/** Up to this distance the nearest transaction is suggested, and beyond it the oldest. */
export const MAX_DAY_COUNT = 15;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Days since 1970. Matching compares too many dates to build a `DateTime` for each. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function areNearDates(date: LocalDate, otherDate: LocalDate): boolean {
  return Math.abs(getDayNumber(date) - getDayNumber(otherDate)) <= NEAR_DAY_COUNT;
}

/** 0, −1, 1, −2, 2 and so on, up to `dayCount`. */
export function listDayOffsets(dayCount: number): number[] {
  return [0, ...Array.from({ length: dayCount }, (_, index) => [-index - 1, index + 1]).flat()];
}

export const NEAR_OFFSETS = listDayOffsets(NEAR_DAY_COUNT);
