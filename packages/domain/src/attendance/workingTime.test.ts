import { expect, it } from 'vitest';
import { getDailyLimitMinutes, getWorkingTimeLimits } from './workingTime';

it.each([
  ['2026-12-31', 48, 9],
  ['2027-01-01', 46, 9],
  ['2028-01-01', 44, 10],
  ['2029-01-01', 42, 11],
  ['2035-01-01', 40, 12],
])('allows on %s %i ordinary and %i double hours a week', (date, ordinaryHours, doubleHours) => {
  expect(getWorkingTimeLimits(date)).toMatchObject({
    weeklyOrdinary: 60 * ordinaryHours,
    weeklyDouble: 60 * doubleHours,
  });
});

it.each([
  ['06:00', '14:00', 8],
  ['12:00', '20:00', 8],
  ['05:59', '14:00', 7.5],
  ['14:00', '22:00', 7.5],
  ['15:00', '23:29', 7.5],
  ['15:00', '23:30', 7],
  ['22:00', '06:00', 7],
  ['02:30', '10:00', 7],
  ['19:00', '07:00', 7],
])('limits %s to %s to %d hours', (start, end, expectedHours) => {
  expect(getDailyLimitMinutes([{ start, end }])).toBe(60 * expectedHours);
});
