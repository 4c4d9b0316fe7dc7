import { describe, expect, it } from 'vitest';
import { listTimeTypes, resolveRollCallInstant, suggestRollCallKind } from './rollCallRules';

const getInstant = (localTime) => new Date(`2027-01-${localTime}:00-06:00`);

function createShift(start, end) {
  return {
    startsAt: getInstant(start).toISOString(),
    endsAt: getInstant(end).toISOString(),
    timeZone: 'America/Monterrey',
  };
}

const dayShift = createShift('12T06:00', '12T14:00');
const nightShift = createShift('12T22:00', '13T06:00');

describe('resolveRollCallInstant', () => {
  it.each([
    ['in', 'scheduled', '12T06:20', '12T06:00'],
    ['in', 'scheduled', '12T05:50', '12T05:50'],
    ['in', 'scheduled', '20T09:00', '12T06:00'],
    ['in', 'now', '12T06:20', '12T06:20'],
    ['out', 'scheduled', '12T14:40', '12T14:00'],
    ['out', 'scheduled', '12T13:55', '12T13:55'],
    ['out', 'now', '12T14:40', '12T14:40'],
  ])('dates an %s of type %s taken on %s at %s', (kind, timeType, now, expectedTime) => {
    expect(resolveRollCallInstant(dayShift, { kind, timeType }, getInstant(now))).toBe(
      getInstant(expectedTime).toISOString(),
    );
  });

  it.each([
    ['in', '21:50', '12T21:50'],
    ['in', '00:30', '13T00:30'],
    ['out', '23:30', '12T23:30'],
    ['out', '07:00', '13T07:00'],
  ])("dates a night shift's %s typed as %s at %s", (kind, time, expectedTime) => {
    const now = getInstant('14T12:00');

    expect(resolveRollCallInstant(nightShift, { kind, timeType: 'typed', time }, now)).toBe(
      getInstant(expectedTime).toISOString(),
    );
  });

  it('uses the offset after a change to daylight saving time', () => {
    const shift = {
      startsAt: '2027-03-14T05:00:00.000Z',
      endsAt: '2027-03-14T11:00:00.000Z',
      timeZone: 'America/Ciudad_Juarez',
    };
    const rollCallTime = { kind: 'in', timeType: 'typed', time: '03:30' };

    expect(resolveRollCallInstant(shift, rollCallTime, new Date('2027-03-15'))).toBe(
      new Date('2027-03-14T03:30:00-06:00').toISOString(),
    );
  });

  it.each([
    ['in', '06:21', '12T06:20', 'TIME_IN_FUTURE'],
    ['in', '01:59', '12T06:20', 'TIME_OUTSIDE_SHIFT'],
    ['in', '14:00', '13T12:00', 'TIME_OUTSIDE_SHIFT'],
    ['out', '23:01', '13T12:00', 'TIME_OUTSIDE_SHIFT'],
  ])('rejects an %s typed as %s on %s with %s', (kind, time, now, code) => {
    expect(() =>
      resolveRollCallInstant(dayShift, { kind, timeType: 'typed', time }, getInstant(now)),
    ).toThrow(
      expect.objectContaining({
        problem: expect.objectContaining({ errors: { time: expect.objectContaining({ code }) } }),
      }),
    );
  });
});

it.each([
  ['in', '12T05:50', false],
  ['in', '12T06:20', true],
  ['in', '12T14:40', false],
  ['out', '12T13:55', false],
  ['out', '12T14:40', true],
  ['out', '13T09:00', false],
])('listTimeTypes for an %s on %s includes now: %s', (kind, now, isExpected) => {
  expect(listTimeTypes(dayShift, kind, getInstant(now)).includes('now')).toBe(isExpected);
});

it.each([
  ['12T06:20', 80, 'in'],
  ['12T13:55', 80, 'out'],
  ['13T09:00', 0, 'in'],
])('suggestRollCallKind on %s with insideCount %i is %s', (now, insideCount, expectedKind) => {
  expect(suggestRollCallKind({ ...dayShift, insideCount }, getInstant(now))).toBe(expectedKind);
});
