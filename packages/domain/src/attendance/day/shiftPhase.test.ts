import { expect, it } from 'vitest';
import { sortByUrgency } from './shiftPhase';

const now = new Date('2027-01-12T06:00:00Z');
const morning = { startsAt: '2027-01-12T06:00:00Z', endsAt: '2027-01-12T14:00:00Z' };
const afternoon = { startsAt: '2027-01-12T14:00:00Z', endsAt: '2027-01-12T22:00:00Z' };
const night = { startsAt: '2027-01-11T22:00:00Z', endsAt: '2027-01-12T06:00:00Z' };

it.each([
  [0, [morning, afternoon, night]],
  [5, [morning, night, afternoon]],
])('sorts the shifts at 06:00, with %i of the night inside', (insideCount, expectedShifts) => {
  const shifts = [{ ...night, insideCount }, afternoon, morning];

  expect(sortByUrgency(shifts, now)).toMatchObject(expectedShifts);
});
