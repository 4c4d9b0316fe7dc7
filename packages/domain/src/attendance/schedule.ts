import { DateTime } from 'luxon';
import { addDays, listDates, parseLocalDate, type LocalDate } from '../calendar';
import { SizeLimitError, ValidationError } from '../errors';
import type { Schedule } from './shiftSchemas';

export const MAX_SCHEDULE_SHIFT_COUNT = 70_000;

export function listScheduleDates({
  startDate,
  endDate,
  weekdays,
}: Pick<Schedule, 'startDate' | 'endDate' | 'weekdays'>): LocalDate[] {
  return listDates(startDate, endDate).filter((date) =>
    weekdays.includes(parseLocalDate(date).weekday),
  );
}

/** Whether saving `schedule` would create a shift that has ended, and so can be an absence. */
export function hasFinishedShift(schedule: Schedule, timeZone: string, now: Date): boolean {
  const [firstDate] = listScheduleDates(schedule);
  if (!firstDate) return false;

  const { start, end } = schedule;
  const endDate = addDays(firstDate, end < start ? 1 : 0);
  return DateTime.fromISO(`${endDate}T${end}`, { zone: timeZone }).toJSDate() <= now;
}

export function assertScheduleSize(shiftCount: number): void {
  if (shiftCount === 0) {
    throw new ValidationError({
      weekdays: { code: 'NO_MATCHING_DATES', detail: 'match no date from startDate to endDate' },
    });
  }
  if (shiftCount > MAX_SCHEDULE_SHIFT_COUNT) {
    throw new SizeLimitError(
      'TOO_MANY_SHIFTS',
      `shiftCount ${shiftCount} exceeds the maximum ${MAX_SCHEDULE_SHIFT_COUNT}`,
      { shiftCount, maximum: MAX_SCHEDULE_SHIFT_COUNT },
    );
  }
}
