import { describe, expect, it } from 'vitest';
import { offsetNorth } from '../projects/geofence';
import { findLastEvent, findNearestPlant, getNextCheckIn } from './nextCheckIn';

/** `12T06:00` is January 12 at 06:00 UTC. */
function createInstant(dayAndTime) {
  return `2027-01-${dayAndTime}:00.000Z`;
}

function createShift(start, end) {
  return { startsAt: createInstant(start), endsAt: createInstant(end) };
}

describe('getNextCheckIn', () => {
  const shifts = {
    monday: createShift('11T14:00', '11T22:00'),
    tuesday: createShift('12T04:00', '12T12:00'),
    adjacent: createShift('12T12:00', '12T20:00'),
    night: createShift('13T22:00', '14T05:00'),
  };

  it.each([
    ['11T13:55', null, 'in', 'monday'],
    ['11T09:59', null, 'in', 'none'],
    ['11T13:56', '11T13:55', 'out', 'monday'],
    ['12T00:30', '11T13:55', 'out', 'monday'],
    ['12T03:55', '11T13:55', 'in', 'tuesday'],
    ['12T12:05', '12T03:55', 'out', 'tuesday'],
    ['14T05:08', '13T21:55', 'out', 'night'],
    ['14T14:01', '13T21:55', 'in', 'none'],
    ['20T18:00', '20T08:00', 'out', 'none'],
    ['21T08:00', '20T08:00', 'in', 'none'],
  ])('at %s, checked in since %s, is %s for the shift %s', (now, checkInTime, kind, shiftName) => {
    const lastEvent = checkInTime ? { kind: 'in', at: createInstant(checkInTime) } : undefined;

    const result = getNextCheckIn(Object.values(shifts), lastEvent, new Date(createInstant(now)));

    expect(result).toEqual({ kind, shift: shifts[shiftName] });
  });

  it('is in for the adjacent shift after a check-out', () => {
    const at = createInstant('12T11:58');

    const result = getNextCheckIn(Object.values(shifts), { kind: 'out', at }, new Date(at));

    expect(result).toEqual({ kind: 'in', shift: shifts.adjacent });
  });
});

describe('findLastEvent', () => {
  it('prefers a later check-in time that a supervisor entered', () => {
    const checkInAt = createInstant('12T06:00');

    const event = findLastEvent([{ checkInAt, checkOutAt: null }], {
      kind: 'out',
      at: createInstant('11T14:00'),
    });

    expect(event).toEqual({ kind: 'in', at: checkInAt });
  });
});

describe('findNearestPlant', () => {
  const position = { lat: 25.78, lng: -100.18 };
  const nearPlant = { ...offsetNorth(position, 300), radiusM: 100 };

  it('is the nearest when no geofence contains the position', () => {
    const farPlant = { ...offsetNorth(position, 900), radiusM: 100 };

    expect(findNearestPlant([farPlant, nearPlant], position)).toBe(nearPlant);
  });

  it('is a farther plant whose geofence contains the position', () => {
    const largePlant = { ...offsetNorth(position, 900), radiusM: 1000 };

    expect(findNearestPlant([nearPlant, largePlant], position)).toBe(largePlant);
  });
});
