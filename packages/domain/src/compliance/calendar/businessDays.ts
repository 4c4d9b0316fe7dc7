import { findLegalHoliday } from '../../attendance/holidays/legalHolidays';
import { addDays, parseLocalDate, type LocalDate } from '../../calendar';

export const FRIDAY = 5;

/** CFF art. 12: the rest days of LFT art. 74 without the election day, and with 5 May. */
export function isStatutoryHoliday(date: LocalDate): boolean {
  const legalHoliday = findLegalHoliday(date);
  return (legalHoliday !== undefined && legalHoliday !== 'election') || date.endsWith('-05-05');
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
