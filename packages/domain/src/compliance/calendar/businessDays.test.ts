import { expect, it } from 'vitest';
import { listDates } from '../../calendar';
import { addBusinessDays, isStatutoryHoliday } from './businessDays';

it.each([
  [2027, ['01-01', '02-01', '03-15', '05-01', '05-05', '09-16', '11-15', '12-25']],
  [2030, ['01-01', '02-04', '03-18', '05-01', '05-05', '09-16', '10-01', '11-18', '12-25']],
])('computes the holidays of CFF art. 12 for %i', (year, expectedDays) => {
  const holidays = listDates(`${year}-01-01`, `${year}-12-31`).filter(isStatutoryHoliday);

  expect(holidays).toEqual(expectedDays.map((day) => `${year}-${day}`));
});

it('skips weekends, statutory holidays and added holidays', () => {
  // From Friday 12 March: Monday is statutory, and Tuesday is added.
  expect(addBusinessDays('2027-03-12', 2, ['2027-03-16'])).toBe('2027-03-18');
});
