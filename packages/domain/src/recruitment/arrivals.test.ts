import { expect, it } from 'vitest';
import { getArrivalStatus } from './arrivals';

// 00:30 on January 13 in Monterrey, and 22:30 on January 12 in Tijuana.
const now = new Date('2027-01-13T06:30:00Z');

it.each([
  ['hired', '2027-01-12', 'America/Monterrey', 'overdue'],
  ['hired', '2027-01-12', 'America/Tijuana', 'today'],
  ['hired', '2027-01-13', 'America/Tijuana', 'upcoming'],
  ['hired', null, 'America/Monterrey', undefined],
  ['offered', '2027-01-12', 'America/Monterrey', undefined],
  ['arrived', '2027-01-12', 'America/Monterrey', undefined],
])('stage %s, expected on %s in %s, is %s', (stage, expectedArrival, timeZone, expectedStatus) => {
  expect(getArrivalStatus({ stage, expectedArrival, timeZone }, now)).toBe(expectedStatus);
});
