import { expect, it } from 'vitest';
import { dateSchema, getLocalDate, listDates, timeZoneSchema } from './calendar';

it('returns the date of the given time zone', () => {
  expect(getLocalDate(new Date('2027-01-11T06:30:00Z'), 'America/Tijuana')).toBe('2027-01-10');
});

it('lists both ends of a range that includes a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

it.each(['2027-02-29', '0001-01-01', '04/01/2027'])('rejects the date %s', (date) => {
  expect(dateSchema.safeParse(date).success).toBe(false);
});

it.each(['CST', '-06:00', 'America/Guadalajara'])('rejects the time zone %s', (timeZone) => {
  expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
});
