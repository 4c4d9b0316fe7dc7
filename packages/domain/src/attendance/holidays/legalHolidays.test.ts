import { expect, it } from 'vitest';
import { listDates } from '../../calendar';
import { findLegalHoliday } from './legalHolidays';

it.each([
  [2026, '01-01 02-02 03-16 05-01 09-16 11-16 12-25'],
  [2027, '01-01 02-01 03-15 05-01 06-06 09-16 11-15 12-25'],
  [2030, '01-01 02-04 03-18 05-01 06-02 09-16 10-01 11-18 12-25'],
])('finds the holidays of %i', (year, expectedDays) => {
  const dates = listDates(`${year}-01-01`, `${year}-12-31`).filter(findLegalHoliday);

  expect(dates.map((date) => date.slice(5)).join(' ')).toBe(expectedDays);
});
