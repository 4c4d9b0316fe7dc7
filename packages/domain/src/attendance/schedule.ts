import { DateTime } from 'luxon';
import { addDays, listDates, parseLocalDate, type LocalDate } from '../calendar';
import { SizeLimitError, ValidationError } from '../errors';
import { resolveTimeZone } from '../timeZones';
import type { Schedule } from './shiftSchemas';

const MAX_SCHEDULE_SHIFT_COUNT = 70_000;

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const MORNING_HOURS = { start: '06:00', end: '14:00' };
const COMMON_SHIFT_HOURS = [
  MORNING_HOURS,
  { start: '14:00', end: '22:00' },
  { start: '22:00', end: '06:00' },
];

type SchedulePattern = Omit<Schedule, 'plantId' | 'employeeIds'>;

export function listScheduleDates({ startDate, endDate, weekdays }: SchedulePattern): LocalDate[] {
  return listDates(startDate, endDate).filter((date) =>
    weekdays.includes(parseLocalDate(date).weekday),
  );
}

/** Whether saving `schedule` would create a shift that has ended, and so can be an absence. */
export function hasFinishedShift(schedule: SchedulePattern, timeZone: string, now: Date): boolean {
  const [firstDate] = listScheduleDates(schedule);
  if (!firstDate) return false;

  const { start, end } = schedule;
  const endDate = addDays(firstDate, end < start ? 1 : 0);
  return (
    DateTime.fromISO(`${endDate}T${end}`, { zone: resolveTimeZone(timeZone) }).toJSDate() <= now
  );
}

/** One week from `startDate`, at the first common hours that have not ended on that date. */
export function getDefaultSchedulePattern(
  startDate: LocalDate,
  timeZone: string,
  now: Date,
): SchedulePattern {
  const weekdays = [...new Set([...MONDAY_TO_FRIDAY, parseLocalDate(startDate).weekday])];
  const days = { startDate, endDate: addDays(startDate, 6), weekdays };
  const unfinishedHours = COMMON_SHIFT_HOURS.find(
    (hours) => !hasFinishedShift({ ...days, ...hours }, timeZone, now),
  );
  return { ...days, ...(unfinishedHours ?? MORNING_HOURS) };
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
