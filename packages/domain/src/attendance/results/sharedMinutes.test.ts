import { expect, it } from 'vitest';
import {
  calculateTestWeek,
  createMissedShift,
  createShiftRecord,
  createStay,
  MONDAY,
} from '../../../test/attendance';

const TUESDAY = '2027-01-12';

function createAdjustment(date, start, end) {
  const [checkIn, checkOut] = createStay(date, start, end);
  return { checkIn, checkOut };
}

it("counts once the hours of an overrun that the next day's stay includes", () => {
  const [monday, tuesday] = calculateTestWeek({
    shifts: [createShiftRecord(MONDAY, { start: '14:00', end: '22:00', checkOut: '04:00' })],
    unscheduledAdjustments: [createAdjustment(TUESDAY, '00:00', '06:00')],
  });

  // From 22:00 to 06:00 are 8 hours.
  expect([monday.proposal.minutes, tuesday.proposal.minutes]).toEqual([2 * 60, 6 * 60]);
});

it('counts once a stay that lies inside an overrun', () => {
  const [monday] = calculateTestWeek({
    shifts: [createShiftRecord(MONDAY, { checkOut: '18:00' })],
    unscheduledCheckIns: createStay(MONDAY, '15:00', '16:00'),
  });

  expect(monday.proposal.minutes).toBe(4 * 60);
});

it('counts once the hours that the stays of two days share', () => {
  const [monday, tuesday] = calculateTestWeek({
    unscheduledAdjustments: [
      createAdjustment(MONDAY, '22:00', '04:00'),
      createAdjustment(TUESDAY, '01:00', '05:00'),
    ],
  });

  // From 22:00 to 05:00 are 7 hours.
  expect([monday.ordinaryMinutes, tuesday.ordinaryMinutes]).toEqual([3 * 60, 4 * 60]);
});

it('ends an overrun at an attended shift that follows a missed one', () => {
  const [monday] = calculateTestWeek({
    shifts: [
      createShiftRecord(MONDAY, { start: '06:00', end: '10:00', checkOut: '16:00' }),
      createMissedShift(MONDAY, { start: '10:00', end: '12:00' }),
      createShiftRecord(MONDAY, { start: '12:00', end: '16:00' }),
    ],
  });

  expect(monday.proposal.minutes).toBe(2 * 60);
});
