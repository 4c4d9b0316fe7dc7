import { expect, it } from 'vitest';
import { diffShifts } from './diffShifts';
import { createShiftPlanner } from './planShifts';

const HOUR_MS = 60 * 60 * 1000;

function createRule(start, end, fields = {}) {
  return {
    id: start,
    sequenceNumber: 1,
    createdAt: 0,
    projectId: null,
    plantId: 'plant',
    timeZone: 'Etc/UTC',
    cycle: [{ id: start, name: start, start, end, breaks: [] }],
    startDate: '2027-01-01',
    endDate: null,
    crewCount: 1,
    includesHolidays: false,
    ...fields,
  };
}

function planDay(rules, date = '2027-01-13') {
  const range = { startDate: date, endDate: date };
  return createShiftPlanner({ rules, range, holidayDates: [], now: Date.parse(date) })({
    employments: [{ hireDate: '2026-01-01', terminationDate: null }],
    projectEntries: [],
    crews: rules.map(({ id }) => ({ assignmentId: id, crewIndex: 0 })),
  });
}

it('follows the later of two selections', () => {
  const rules = [createRule('06:00', '14:00'), createRule('14:00', '22:00', { sequenceNumber: 2 })];

  expect(planDay(rules)).toMatchObject([{ start: '14:00' }]);
});

it('does not fill a rest day from the assignment that lost', () => {
  const restingRule = createRule('14:00', '22:00', { sequenceNumber: 2, cycle: [null] });

  expect(planDay([createRule('06:00', '14:00'), restingRule])).toEqual([]);
});

it.each([
  ['2027-03-13', '05:00', 6],
  ['2027-11-06', '05:00', 8],
  ['2027-11-06', '01:30', 4.5],
])('makes 22:00 on %s to %s last %s hours in Ciudad Juárez', (date, end, hours) => {
  const [shift] = planDay([createRule('22:00', end, { timeZone: 'America/Ciudad_Juarez' })], date);

  expect((shift.endsAt - shift.startsAt) / HOUR_MS).toBe(hours);
});

it('skips a shift that the change to daylight saving time leaves without duration', () => {
  const rule = createRule('02:30', '03:15', { timeZone: 'America/Tijuana' });

  expect(planDay([rule], '2027-03-14')).toEqual([]);
});

it("keeps today's evening shift when the morning shift that replaces it has started", () => {
  const [evening] = planDay([createRule('14:00', '22:00')]);

  const diff = diffShifts({
    plannedShifts: planDay([createRule('06:00', '14:00')]),
    savedShifts: [{ ...evening, id: 'saved', hasRecords: false }],
    manualDates: [],
    range: { startDate: '2027-01-13', endDate: '2027-01-13' },
    now: Date.parse('2027-01-13T13:50Z'),
  });

  expect(diff).toEqual({ newShifts: [], obsoleteShifts: [], overlaps: [] });
});
