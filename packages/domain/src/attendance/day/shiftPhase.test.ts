import { expect, it } from 'vitest';
import { sortByPhase } from './shiftPhase';

it('sorts the shift in progress first, and the one that has just ended last', () => {
  const night = { startsAt: '2027-01-11T22:00:00Z', endsAt: '2027-01-12T06:00:00Z' };
  const morning = { startsAt: '2027-01-12T06:00:00Z', endsAt: '2027-01-12T14:00:00Z' };
  const afternoon = { startsAt: '2027-01-12T14:00:00Z', endsAt: '2027-01-12T22:00:00Z' };

  const shifts = sortByPhase([night, morning, afternoon], new Date('2027-01-12T06:00:00Z'));

  expect(shifts).toEqual([morning, afternoon, night]);
});
