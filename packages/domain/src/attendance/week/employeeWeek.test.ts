import { expect, it } from 'vitest';
import {
  createMissedShift,
  createShiftRecord,
  createShiftRecords,
  getMinute,
  MONDAY,
} from '../../../test/attendance';
import { createWorkCalendar } from '../results/workCalendar';
import { calculateEmployeeWeek } from './employeeWeek';

const TUESDAY = '2027-01-12';
const tuesdayToSaturday = createShiftRecords(5, { checkIn: null, status: 'scheduled' }, TUESDAY);

function calculateWeek(shifts, { time = '05:00', holidays = [] } = {}) {
  return calculateEmployeeWeek(
    createWorkCalendar({ startDate: MONDAY, endDate: '2027-01-17' }, holidays),
    {
      employments: [{ hireDate: '2020-01-01', terminationDate: null }],
      shifts,
      followsScheduledWeek: true,
      unscheduledCheckIns: [],
      unscheduledAdjustments: [],
      leaves: [],
      overtimeDecisions: [],
    },
    getMinute(TUESDAY, time),
  );
}

it('plans 2 hours of overtime for a 48-hour week of which one day is worked', () => {
  expect(calculateWeek([createShiftRecord(MONDAY), ...tuesdayToSaturday])).toMatchObject({
    worked: { ordinaryMinutes: 8 * 60, overtimeMinutes: 0 },
    planned: { ordinaryMinutes: 46 * 60, overtimeMinutes: 2 * 60 },
  });
});

it('deducts a late arrival from the planned overtime', () => {
  const lateShift = createShiftRecord(MONDAY, { checkIn: '06:30', status: 'late' });

  expect(calculateWeek([lateShift, ...tuesdayToSaturday]).planned.overtimeMinutes).toBe(120 - 30);
});

it.each([
  ['an absence', 'absent', []],
  ['an unattended holiday', 'absent', [MONDAY]],
  ['a shift on leave', 'leave', []],
])('plans no hours for %s', (_, status, holidays) => {
  const shifts = [createMissedShift(MONDAY, { status }), ...tuesdayToSaturday];

  expect(calculateWeek(shifts, { holidays }).planned).toEqual({
    ordinaryMinutes: 5 * 8 * 60,
    overtimeMinutes: 0,
  });
});

it('counts a shift in progress as worked until now, and as planned until its end', () => {
  const shift = createShiftRecord(TUESDAY, { checkOut: null });

  expect(calculateWeek([shift], { time: '09:00' })).toMatchObject({
    worked: { ordinaryMinutes: 3 * 60 },
    planned: { ordinaryMinutes: 8 * 60 },
  });
});
