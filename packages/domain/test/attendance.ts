import { calculateDayResults } from '../src/attendance/results/calculateDayResults';
import { getEpochMinute } from '../src/attendance/results/records';
import { createWorkCalendar } from '../src/attendance/results/workCalendar';
import { addDays, countMinutesBetween } from '../src/calendar';

/** The week has no holiday. */
export const MONDAY = '2027-01-11';

export function getMinute(date, time) {
  return getEpochMinute(new Date(`${date}T${time}Z`));
}

/** A shift that was worked as scheduled. `checkIn` and `checkOut` are wall-clock times, or null. */
export function createShiftRecord(date, fields = {}) {
  const { start = '06:00', end = '14:00', checkIn = start, checkOut = end, ...overrides } = fields;
  const startsAt = getMinute(date, start);
  const checkInAt = checkIn && getMinute(date, checkIn);
  return {
    id: `${date} ${start}`,
    plantId: 'plant',
    date,
    start,
    end,
    breaks: [],
    startsAt,
    endsAt: startsAt + countMinutesBetween(start, end),
    status: 'present',
    checkInAt,
    checkOutAt: checkIn && checkOut && checkInAt + countMinutesBetween(checkIn, checkOut),
    awayMinutes: 0,
    isAdjusted: false,
    ...overrides,
  };
}

export function createMissedShift(date, fields = {}) {
  return createShiftRecord(date, { checkIn: null, status: 'absent', ...fields });
}

export function createShiftRecords(dayCount, fields = {}, startDate = MONDAY) {
  return Array.from({ length: dayCount }, (_, index) =>
    createShiftRecord(addDays(startDate, index), fields),
  );
}

/** The `in` and `out` of work without a shift. */
export function createStay(date, start, end) {
  const endDate = addDays(date, end < start ? 1 : 0);
  return [
    { plantId: 'plant', kind: 'in', at: getMinute(date, start), date, time: start },
    { plantId: 'plant', kind: 'out', at: getMinute(endDate, end), date: endDate, time: end },
  ];
}

/** The results from `startDate` through the six days after it. */
export function calculateTestWeek(fields) {
  const { startDate = MONDAY, companyHolidays = [], now = Infinity, ...records } = fields;
  return calculateDayResults(
    createWorkCalendar({ startDate, endDate: addDays(startDate, 6) }, companyHolidays),
    {
      employments: [{ hireDate: '2020-01-01', terminationDate: null }],
      shifts: [],
      followsScheduledWeek: true,
      unscheduledCheckIns: [],
      unscheduledAdjustments: [],
      leaves: [],
      overtimeDecisions: [],
      ...records,
    },
    now,
  );
}
