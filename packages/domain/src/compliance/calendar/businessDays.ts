import { addDays, parseLocalDate, type LocalDate } from '../../calendar';

const MONDAY = 1;
export const FRIDAY = 5;

/** As `MM-DD`. */
const FIXED_HOLIDAYS = ['01-01', '05-01', '05-05', '09-16', '12-25'];

/** The first Monday of February, and the third of March and of November. */
const mondayOrdinalsByMonth: Record<number, number> = { 2: 1, 3: 3, 11: 3 };

const HANDOVER = { monthDay: '10-01', firstYear: 2024, yearInterval: 6 };

/** CFF art. 12. The list differs from the rest days of LFT art. 74. */
export function isStatutoryHoliday(date: LocalDate): boolean {
  const { year, month, day, weekday } = parseLocalDate(date);
  const monthDay = date.slice('YYYY-'.length);
  return (
    FIXED_HOLIDAYS.includes(monthDay) ||
    (weekday === MONDAY && Math.ceil(day / 7) === mondayOrdinalsByMonth[month]) ||
    (monthDay === HANDOVER.monthDay && (year - HANDOVER.firstYear) % HANDOVER.yearInterval === 0)
  );
}

export function isBusinessDay(date: LocalDate, addedHolidays: LocalDate[]): boolean {
  return (
    parseLocalDate(date).weekday <= FRIDAY &&
    !isStatutoryHoliday(date) &&
    !addedHolidays.includes(date)
  );
}

export function addBusinessDays(
  date: LocalDate,
  dayCount: number,
  addedHolidays: LocalDate[],
): LocalDate {
  let result = date;
  let remainingCount = dayCount;
  while (remainingCount > 0) {
    result = addDays(result, 1);
    if (isBusinessDay(result, addedHolidays)) remainingCount -= 1;
  }
  return result;
}
