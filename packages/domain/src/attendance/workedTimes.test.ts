import { expect, it } from 'vitest';
import { resolveWorkedTimes } from './workedTimes';

// January 12 from 22:00 to 05:00, at UTC-6.
const nightShift = {
  startsAt: '2027-01-13T04:00:00.000Z',
  endsAt: '2027-01-13T11:00:00.000Z',
  timeZone: 'America/Monterrey',
};

it.each([
  ['21:50', '05:10', '2027-01-13T03:50:00.000Z', '2027-01-13T11:10:00.000Z'],
  ['00:30', '05:00', '2027-01-13T06:30:00.000Z', '2027-01-13T11:00:00.000Z'],
  ['22:00', '23:30', '2027-01-13T04:00:00.000Z', '2027-01-13T05:30:00.000Z'],
])('dates %s to %s within a night shift', (checkInTime, checkOutTime, checkInAt, checkOutAt) => {
  const adjustment = { type: 'worked', checkInTime, checkOutTime };

  const result = resolveWorkedTimes(nightShift, adjustment, new Date('2027-01-14'));

  expect(result).toEqual({ checkInAt, checkOutAt });
});
