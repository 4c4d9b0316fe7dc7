import { describe, expect, it } from 'vitest';
import {
  calculateTestWeek,
  createMissedShift,
  createShiftRecord,
  createShiftRecords,
  createStay,
  MONDAY,
} from '../../../test/attendance';

describe('status', () => {
  it.each([
    ['absent', 'absent'],
    ['excused', 'excused'],
    ['missing', 'scheduled'],
    ['scheduled', 'scheduled'],
  ])('gives a shift that is %s the status %s', (status, expectedStatus) => {
    const [day] = calculateTestWeek({ shifts: [createMissedShift(MONDAY, { status })] });

    expect(day.status).toBe(expectedStatus);
  });

  it('has rest days only in a week with shifts', () => {
    const days = calculateTestWeek({ startDate: '2027-01-17', shifts: createShiftRecords(5) });

    expect(days.slice(0, 2)).toMatchObject([
      { status: 'rest', isRestDay: true, isSunday: true },
      { status: 'unscheduled', isRestDay: false, isSunday: false },
    ]);
  });

  it.each([
    [true, 'rest'],
    [false, 'worked'],
  ])(
    'with followsScheduledWeek %s, work before the first shift is %s',
    (followsScheduledWeek, status) => {
      const [day] = calculateTestWeek({
        followsScheduledWeek,
        shifts: [createShiftRecord('2027-01-13')],
        unscheduledCheckIns: createStay(MONDAY, '08:00', '16:00'),
      });

      expect(day.status).toBe(status);
    },
  );

  it('does not make a worked shift a rest day', () => {
    const [day] = calculateTestWeek({ shifts: createShiftRecords(1) });

    expect(day).toMatchObject({ status: 'worked', isRestDay: false });
  });

  it('makes the seventh worked day the rest day', () => {
    const days = calculateTestWeek({ shifts: createShiftRecords(7) });

    expect(days[6]).toMatchObject({ status: 'worked', isRestDay: true, overtimeMinutes: 0 });
  });

  it('is worked when one of two shifts is missed', () => {
    const shifts = [
      createMissedShift(MONDAY),
      createShiftRecord(MONDAY, { start: '15:00', end: '19:00' }),
    ];

    expect(calculateTestWeek({ shifts })[0]).toMatchObject({
      status: 'worked',
      incidents: ['missedShift'],
    });
  });

  it('is holiday, not absent, when the shift of a holiday is missed', () => {
    const fields = { shifts: [createMissedShift(MONDAY)], companyHolidays: [MONDAY] };

    expect(calculateTestWeek(fields)[0]).toMatchObject({ status: 'holiday', isRestDay: false });
  });

  it('marks the work of a legal holiday', () => {
    const startDate = '2027-02-01';

    const [day] = calculateTestWeek({ startDate, shifts: [createShiftRecord(startDate)] });

    expect(day).toMatchObject({ status: 'worked', isHoliday: true, ordinaryMinutes: 480 });
  });

  it('is leave on the counted dates of a leave', () => {
    const days = calculateTestWeek({ leaves: [{ type: 'vacation', countedDates: [MONDAY] }] });

    expect(days.slice(0, 2)).toMatchObject([
      { status: 'leave', leaveType: 'vacation' },
      { status: 'unscheduled', leaveType: null },
    ]);
  });

  it('is worked on a day of leave with a check-in', () => {
    const leaves = [{ type: 'unpaid', countedDates: [MONDAY] }];

    const [day] = calculateTestWeek({ leaves, shifts: createShiftRecords(1) });

    expect(day).toMatchObject({ status: 'worked', leaveType: null });
  });

  it('has no result between two employments', () => {
    const employments = [
      { hireDate: '2027-01-17', terminationDate: null },
      { hireDate: '2026-01-01', terminationDate: MONDAY },
    ];

    const days = calculateTestWeek({ employments });

    expect(days.map(({ date }) => date)).toEqual([MONDAY, '2027-01-17']);
  });
});

describe('incidents', () => {
  it.each([
    [{ checkOut: '13:45' }, []],
    [{ checkOut: '13:44' }, ['earlyDeparture']],
    [{ checkOut: null }, ['missingCheckout']],
    [{ checkInAt: null, status: 'absent' }, ['missingCheckIn']],
    [{ checkIn: '06:20', status: 'late', isAdjusted: true }, ['late', 'adjusted']],
    [{ end: '18:00' }, []],
    [{ end: '18:01' }, ['overDailyMaximum']],
  ])('gives a shift with %o the incidents %j', (fields, expectedIncidents) => {
    const [day] = calculateTestWeek({ shifts: [createShiftRecord(MONDAY, fields)] });

    expect(day.incidents).toEqual(expectedIncidents);
  });

  it('reports the day on which the overtime passes 13 hours', () => {
    const days = calculateTestWeek({ shifts: createShiftRecords(4, { end: '18:00' }) });

    expect(days.findIndex(({ incidents }) => incidents.includes('overWeeklyMaximum'))).toBe(3);
  });

  it('reports a missing check-out without a shift', () => {
    const [checkIn] = createStay(MONDAY, '08:00', '16:00');

    const [day] = calculateTestWeek({ unscheduledCheckIns: [checkIn] });

    expect(day.incidents).toEqual(['missingCheckout']);
  });
});
