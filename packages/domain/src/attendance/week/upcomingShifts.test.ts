import { expect, it } from 'vitest';
import { findNextShift } from './upcomingShifts';

/** A night shift in Tijuana, at UTC-8. */
function createDay(date, { status = 'scheduled', checkOutAt = null } = {}) {
  const shift = { id: date, start: '22:00', end: '06:00', breaks: [] };
  return { date, status, periods: [{ shift, timeZone: 'America/Tijuana', checkOutAt }] };
}

const nextDay = createDay('2027-01-12');

it.each([
  ['05:59', '2027-01-11'],
  ['06:00', '2027-01-12'],
])("at %s on the plant's clock, finds the shift of %s", (time, expectedDate) => {
  const now = new Date(`2027-01-12T${time}-08:00`);

  expect(findNextShift([createDay('2027-01-11'), nextDay], now).date).toBe(expectedDate);
});

it.each([
  ['falls on leave', { status: 'leave' }],
  ['has a check-out', { status: 'worked', checkOutAt: '2027-01-12T12:00:00.000Z' }],
])('skips a shift that %s', (_, fields) => {
  const now = new Date('2027-01-12T05:00-08:00');

  expect(findNextShift([createDay('2027-01-11', fields), nextDay], now).date).toBe('2027-01-12');
});
