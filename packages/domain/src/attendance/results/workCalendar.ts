import { addDays, getWeekStart, listDates, parseLocalDate, type LocalDate } from '../../calendar';
import { groupItems } from '../../groupItems';
import { findLegalHoliday } from '../holidays/legalHolidays';
import { getWorkingTimeLimits, type WorkingTimeLimits } from '../workingTime';

const SUNDAY = 7;

export interface CalendarDay {
  date: LocalDate;
  isSunday: boolean;
  isHoliday: boolean;
  limits: WorkingTimeLimits;
}

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** What the day results of a date range share among all employees. */
export interface WorkCalendar extends DateRange {
  /** Monday to Sunday, because a day's overtime depends on the rest of its week. */
  weeks: CalendarDay[][];
}

export function expandToWeeks({ startDate, endDate }: DateRange): DateRange {
  return { startDate: getWeekStart(startDate), endDate: addDays(getWeekStart(endDate), 6) };
}

export function createWorkCalendar(range: DateRange, companyHolidays: LocalDate[]): WorkCalendar {
  const { startDate, endDate } = expandToWeeks(range);
  const days = listDates(startDate, endDate).map((date) => ({
    date,
    isSunday: parseLocalDate(date).weekday === SUNDAY,
    isHoliday: findLegalHoliday(date) !== undefined || companyHolidays.includes(date),
    limits: getWorkingTimeLimits(date),
  }));
  const weeks = [...groupItems(days, ({ date }) => getWeekStart(date)).values()];
  return { startDate: range.startDate, endDate: range.endDate, weeks };
}
