import { expect, it } from 'vitest';
import { assertScheduleSize, getDefaultSchedulePattern, hasFinishedShift } from './schedule';

it('limits a schedule to one week of 10,000 employees', () => {
  expect(() => assertScheduleSize(7 * 10_000)).not.toThrow();
  expect(() => assertScheduleSize(7 * 10_000 + 1)).toThrow('shiftCount 70001 exceeds');
});

it.each([
  ['2027-01-13T04:59:00-06:00', false],
  ['2027-01-13T05:00:00-06:00', true],
])("at %s, Tuesday's night shift has finished: %s", (now, expected) => {
  const dates = { startDate: '2027-01-11', endDate: '2027-01-17', weekdays: [2] };
  const schedule = { ...dates, start: '22:00', end: '05:00' };

  expect(hasFinishedShift(schedule, 'America/Monterrey', new Date(now))).toBe(expected);
});

it('defaults on a Saturday at 15:00 to afternoon shifts that include Saturday', () => {
  const now = new Date('2027-01-16T15:00:00-06:00');

  expect(getDefaultSchedulePattern('2027-01-16', 'America/Monterrey', now)).toEqual({
    startDate: '2027-01-16',
    endDate: '2027-01-22',
    weekdays: [1, 2, 3, 4, 5, 6],
    start: '14:00',
    end: '22:00',
  });
});
