import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MONDAY } from '../../../test/attendance';
import { addDays, addMinutes } from '../../calendar';
import { previewWeeks } from './previewWeeks';

function planShifts(dayCount, start, end) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(MONDAY, index),
    start,
    end,
    breaks: [],
  }));
}

it('shows the 2 overtime hours of six 8-hour days', () => {
  expect(previewWeeks(planShifts(6, '06:00', '14:00'))).toEqual([
    {
      startDate: MONDAY,
      ordinaryMinutes: 46 * 60,
      overtimeMinutes: 2 * 60,
      weeklyLimitMinutes: 46 * 60,
      hasRestDay: true,
      exceedsMaximum: false,
    },
  ]);
});

it('finds four 12-hour days over the maximum, with 16 overtime hours', () => {
  expect(previewWeeks(planShifts(4, '07:00', '19:00'))).toMatchObject([
    { overtimeMinutes: 16 * 60, exceedsMaximum: true },
  ]);
});

it('finds the week without a rest day', () => {
  expect(previewWeeks(planShifts(8, '06:00', '12:00'))).toMatchObject([
    { hasRestDay: false },
    { hasRestDay: true },
  ]);
});

const sixDays = fc.array(
  fc.record({ startMinute: fc.nat(719), minutes: fc.integer({ min: 1, max: 720 }) }),
  { minLength: 1, maxLength: 6 },
);

function previewDays(days) {
  const shifts = days.map(({ startMinute, minutes }, index) => ({
    date: addDays(MONDAY, index),
    start: addMinutes('10:00', startMinute),
    end: addMinutes('10:00', startMinute + minutes),
    breaks: [],
  }));
  return previewWeeks(shifts)[0];
}

it('counts every scheduled minute once', () => {
  fc.assert(
    fc.property(sixDays, (days) => {
      const { ordinaryMinutes, overtimeMinutes } = previewDays(days);

      expect(ordinaryMinutes + overtimeMinutes).toBe(
        days.reduce((sum, day) => sum + day.minutes, 0),
      );
    }),
  );
});

it('never has more ordinary time than the daily and weekly limits', () => {
  fc.assert(
    fc.property(sixDays, (days) => {
      expect(previewDays(days).ordinaryMinutes).toBeLessThanOrEqual(
        60 * Math.min(46, 8 * days.length),
      );
    }),
  );
});
