import { addDays, getWeekStart, listDates, parseLocalDate, type LocalDate } from '../../calendar';
import type { DateRange } from '../results/workCalendar';
import type { LeaveType } from './leaveTypes';

/** What decides an employee's working days, in the whole weeks of a leave. */
export interface WorkingDayRecords {
  shiftDates: LocalDate[];
  workDaysPerWeek: number;
  /** Legal and company holidays. */
  holidays: LocalDate[];
  /** Of approved sick leave, which takes its days from any other leave. */
  sickDates: LocalDate[];
}

export interface LeaveDates {
  countedDates: LocalDate[];
  /** True if a week has no shifts, so that the count can change when it is scheduled. */
  isEstimated: boolean;
}

/**
 * Sick leave counts every day. Other leave counts the days with a shift, and in a week without
 * shifts the first `workDaysPerWeek` days from Monday.
 */
export function countLeaveDates(
  { type, startDate, endDate }: DateRange & { type: LeaveType },
  { shiftDates, workDaysPerWeek, holidays, sickDates }: WorkingDayRecords,
): LeaveDates {
  const dates = listDates(startDate, endDate);
  if (type === 'sick') return { countedDates: dates, isEstimated: false };

  const scheduledWeeks = new Set(shiftDates.map(getWeekStart));
  const unscheduledDates = dates.filter((date) => !scheduledWeeks.has(getWeekStart(date)));
  const workingDates = new Set([
    ...shiftDates,
    ...unscheduledDates.filter((date) => parseLocalDate(date).weekday <= workDaysPerWeek),
  ]);
  return {
    countedDates: dates.filter(
      (date) => workingDates.has(date) && !holidays.includes(date) && !sickDates.includes(date),
    ),
    isEstimated: unscheduledDates.length > 0,
  };
}

/** `countedDates` with those in `range` taken from `recountedDates`, in order. */
export function replaceDatesInRange(
  countedDates: LocalDate[],
  recountedDates: LocalDate[],
  { startDate, endDate }: DateRange,
): LocalDate[] {
  return [
    ...countedDates.filter((date) => date < startDate),
    ...recountedDates.filter((date) => date >= startDate && date <= endDate),
    ...countedDates.filter((date) => date > endDate),
  ];
}

/** `dates` must be in order. */
export function groupConsecutiveDates(dates: LocalDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.endDate, 1) === date) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
}
