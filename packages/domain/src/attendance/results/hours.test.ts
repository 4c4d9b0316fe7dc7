import { describe, expect, it } from 'vitest';
import {
  calculateTestWeek,
  createMissedShift,
  createShiftRecord,
  createShiftRecords,
  createStay,
  getMinute,
  MONDAY,
} from '../../../test/attendance';

const SUNDAY = '2027-01-17';

function calculateMonday(shiftFields, fields = {}) {
  return calculateTestWeek({ shifts: [createShiftRecord(MONDAY, shiftFields)], ...fields })[0];
}

function listOvertimeHours(days) {
  return days.map(({ overtimeMinutes }) => overtimeMinutes / 60);
}

describe('scheduled hours', () => {
  it('makes the last 2 hours of a 48-hour week overtime in 2027', () => {
    const days = calculateTestWeek({ shifts: createShiftRecords(6) });

    expect(listOvertimeHours(days)).toEqual([0, 0, 0, 0, 0, 2, 0]);
  });

  it('has no overtime in a 48-hour week of 2026', () => {
    const startDate = '2026-12-07';

    const days = calculateTestWeek({ startDate, shifts: createShiftRecords(6, {}, startDate) });

    expect(listOvertimeHours(days)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('counts an hour over the daily limit once, and not again for the week', () => {
    const shifts = createShiftRecords(6, { start: '22:00', end: '06:00' });

    expect(listOvertimeHours(calculateTestWeek({ shifts }))).toEqual([1, 1, 1, 1, 1, 1, 0]);
  });

  it('counts the days of the week that precede the range', () => {
    const [saturday] = calculateTestWeek({
      startDate: '2027-01-16',
      shifts: createShiftRecords(6),
    });

    expect(saturday).toMatchObject({ ordinaryMinutes: 360, overtimeMinutes: 120 });
  });

  it('has no weekly overtime when one of six days is missed', () => {
    const shifts = [createMissedShift(MONDAY), ...createShiftRecords(6).slice(1)];

    expect(listOvertimeHours(calculateTestWeek({ shifts }))).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('counts neither an early arrival nor the time after an early departure', () => {
    expect(calculateMonday({ checkIn: '05:20', checkOut: '12:00' }).ordinaryMinutes).toBe(6 * 60);
  });

  it('counts a shift without a check-out through its end', () => {
    expect(calculateMonday({ checkIn: '07:00', checkOut: null }).ordinaryMinutes).toBe(7 * 60);
  });

  it('counts a shift in progress up to now', () => {
    const day = calculateMonday({ checkOut: null }, { now: getMinute(MONDAY, '09:30') });

    expect(day).toMatchObject({ ordinaryMinutes: 210, incidents: [] });
  });
});

describe('breaks', () => {
  it.each([
    { isPaid: true, awayMinutes: 0, expectedMinutes: 480 },
    { isPaid: true, awayMinutes: 25, expectedMinutes: 480 },
    { isPaid: true, awayMinutes: 90, expectedMinutes: 420 },
    { isPaid: false, awayMinutes: 0, expectedMinutes: 450 },
    { isPaid: false, awayMinutes: 90, expectedMinutes: 390 },
  ])('counts 8 hours with a half-hour break as %o', ({ isPaid, awayMinutes, expectedMinutes }) => {
    const breaks = [{ start: '10:00', minutes: 30, isPaid }];

    expect(calculateMonday({ breaks, awayMinutes }).ordinaryMinutes).toBe(expectedMinutes);
  });

  it('deducts no break that follows the check-out', () => {
    const breaks = [{ start: '10:00', minutes: 60, isPaid: false }];

    expect(calculateMonday({ breaks, checkOut: '09:00' }).ordinaryMinutes).toBe(180);
  });
});

describe('unscheduled time', () => {
  it('proposes nothing for a check-out 29 minutes late', () => {
    expect(calculateMonday({ checkOut: '14:29' }).proposal).toBeNull();
  });

  it.each([
    [undefined, 'pending', 0],
    [{ proposedMinutes: 120, approvedMinutes: 120 }, 'approved', 120],
    [{ proposedMinutes: 120, approvedMinutes: 60 }, 'approved', 60],
    [{ proposedMinutes: 120, approvedMinutes: 0 }, 'rejected', 0],
    [{ proposedMinutes: 180, approvedMinutes: 180 }, 'approved', 120],
    [{ proposedMinutes: 60, approvedMinutes: 60 }, 'pending', 60],
  ])('with the decision %o, two more hours are %s and count %i', (decision, status, minutes) => {
    const overtimeDecisions = decision ? [{ date: MONDAY, ...decision }] : [];

    expect(calculateMonday({ checkOut: '16:00' }, { overtimeDecisions })).toMatchObject({
      ordinaryMinutes: 480,
      overtimeMinutes: minutes,
      proposal: { status, minutes: 120 },
    });
  });

  it('does not propose time that the next shift counts', () => {
    const shifts = [
      createShiftRecord(MONDAY, { checkOut: '18:00' }),
      createShiftRecord(MONDAY, { start: '14:00', end: '18:00' }),
    ];

    expect(calculateTestWeek({ shifts })[0]).toMatchObject({
      overtimeMinutes: 240,
      proposal: null,
    });
  });

  it('does not count the work of a rest day before its approval', () => {
    const unscheduledCheckIns = createStay(SUNDAY, '08:00', '13:00');

    const days = calculateTestWeek({ shifts: createShiftRecords(6), unscheduledCheckIns });

    expect(days[6]).toMatchObject({
      status: 'rest',
      ordinaryMinutes: 0,
      proposal: { minutes: 300 },
    });
  });

  it('counts the approved work of a rest day outside the weekly limit', () => {
    const days = calculateTestWeek({
      shifts: createShiftRecords(6),
      unscheduledCheckIns: createStay(SUNDAY, '08:00', '17:00'),
      overtimeDecisions: [{ date: SUNDAY, proposedMinutes: 540, approvedMinutes: 540 }],
    });

    expect(days[6]).toMatchObject({
      status: 'worked',
      isRestDay: true,
      ordinaryMinutes: 480,
      overtimeMinutes: 60,
    });
  });

  it('counts a night in a week without shifts up to its limit, and proposes the rest', () => {
    const [day] = calculateTestWeek({ unscheduledCheckIns: createStay(MONDAY, '22:00', '07:00') });

    expect(day).toMatchObject({
      status: 'worked',
      isRestDay: false,
      ordinaryMinutes: 420,
      proposal: { status: 'pending', minutes: 120 },
    });
  });
});
