import { parseLocalDate, type LocalDate } from '../../calendar';

export const legalHolidayNames = [
  'newYear',
  'constitution',
  'juarez',
  'labor',
  'election',
  'independence',
  'inauguration',
  'revolution',
  'christmas',
] as const;
export type LegalHolidayName = (typeof legalHolidayNames)[number];

const MONDAY = 1;
const SUNDAY = 7;

const namesByMonthDay: Record<string, LegalHolidayName> = {
  '01-01': 'newYear',
  '05-01': 'labor',
  '09-16': 'independence',
  '12-25': 'christmas',
};

/** `ordinal` 3 is the month's third Monday. */
const mondayHolidaysByMonth: Record<number, { ordinal: number; name: LegalHolidayName }> = {
  2: { ordinal: 1, name: 'constitution' },
  3: { ordinal: 3, name: 'juarez' },
  11: { ordinal: 3, name: 'revolution' },
};

const PRESIDENTIAL_ELECTION_YEAR = 2024;

/**
 * LFT art. 74. Federal elections are on the first Sunday of June of every third year. A state's
 * election day is a company holiday.
 */
export function findLegalHoliday(date: LocalDate): LegalHolidayName | undefined {
  const { year, month, day, weekday } = parseLocalDate(date);
  const ordinal = Math.ceil(day / 7);
  const yearOffset = year - PRESIDENTIAL_ELECTION_YEAR;
  const mondayHoliday = mondayHolidaysByMonth[month];

  if (weekday === MONDAY && mondayHoliday?.ordinal === ordinal) return mondayHoliday.name;
  if (month === 10 && day === 1 && yearOffset % 6 === 0) return 'inauguration';
  if (month === 6 && weekday === SUNDAY && ordinal === 1 && yearOffset % 3 === 0) return 'election';
  return namesByMonthDay[date.slice('YYYY-'.length)];
}
