import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listNewPunches, pairPunches } from './pairPunches';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MONDAY = Date.parse('2027-01-04T00:00Z');
const employments = [{ hireDate: '2026-06-01', terminationDate: null }];

/** Hours count on from Monday's midnight: `30:00` is Tuesday at 06:00. */
function parseTime(time) {
  const [hour, minute, second = 0] = time.split(':').map(Number);
  return MONDAY + hour * HOUR_MS + minute * MINUTE_MS + second * 1000;
}

function createPunch(at) {
  return { at, date: new Date(at).toISOString().slice(0, 10) };
}

function createShift(startsAt, endsAt) {
  return { startsAt, endsAt, date: createPunch(startsAt).date };
}

function pairTimes(shiftTimes, times, history = {}) {
  const shifts = (shiftTimes.match(/\S+/g) ?? []).map((range) =>
    createShift(...range.split('-').map(parseTime)),
  );
  const punches = times.split(' ').map(parseTime).map(createPunch);
  return pairPunches(punches, { employments, shifts, checkIns: [], ...history }, 'both');
}

function formatKinds(punches) {
  return punches.map(({ kind }) => kind).join(' ');
}

describe('pairPunches', () => {
  it.each([
    ['a night shift', '22:00-30:00', '21:55 30:08', 'in out'],
    ['double punches', '6:00-14:00', '5:55:01 5:55:04 14:02:10 14:02:15', 'in in out out'],
    ['a meal break', '6:00-14:00', '5:55 10:00 10:30 14:02', 'in out in out'],
    ['a meal break with one punch', '6:00-14:00', '5:55 10:00 14:02', 'in out out'],
    ['a double punch at a meal break', '6:00-14:00', '5:55 10:00 10:00:07 10:30', 'in out out in'],
    ['a lone entry', '6:00-14:00 30:00-38:00', '5:55 29:55 38:00', 'in in out'],
    ['a lone exit', '6:00-14:00 30:00-38:00', '14:02 29:55 38:00', 'out in out'],
    ['an arrival after the midpoint', '6:00-14:00', '11:30 14:02', 'in out'],
    ['a late arrival after a missing exit', '6:00-14:00 30:00-38:00', '5:55 35:00', 'in in'],
    ['a departure before the midpoint', '6:00-14:00', '5:55 7:30', 'in out'],
    ['an arrival three hours early', '6:00-14:00', '3:00 14:00', 'in out'],
    ['long overtime', '6:00-14:00', '5:55 21:30', 'in out'],
    [
      'overtime until near the next shift',
      '22:00-30:00 38:00-46:00',
      '21:55 35:00 37:55',
      'in out in',
    ],
    [
      'an early arrival after a short rest',
      '22:00-30:00 38:00-46:00',
      '21:55 30:00 35:00',
      'in out in',
    ],
    ['adjacent shifts', '6:00-14:00 14:00-22:00', '5:55 14:00:05 14:00:20 22:03', 'in out in out'],
    [
      'the second of adjacent shifts alone',
      '6:00-14:00 14:00-22:00',
      '13:55 13:55:09 22:03',
      'in in out',
    ],
    [
      'a split shift without its first exit',
      '9:00-13:00 14:00-18:00',
      '8:55 13:58 18:00',
      'in in out',
    ],
    ['a one-hour shift', '9:00-10:00', '9:10 9:50', 'in out'],
    ['days without a shift', '', '8:00 17:00 32:00 41:00', 'in out in out'],
    ['a night without a shift', '', '19:00 31:00 43:00 55:00', 'in out in out'],
    ['an odd count without a shift', '', '8:00 13:00 19:00 32:00 41:00', 'in out in in out'],
  ])('pairs %s', (_name, shiftTimes, times, expectedKinds) => {
    expect(formatKinds(pairTimes(shiftTimes, times))).toBe(expectedKinds);
  });

  it("gives a punch the kind of a phone's check-in three minutes before it", () => {
    const checkIns = [{ kind: 'in', at: parseTime('9:00'), isPunch: false }];

    expect(formatKinds(pairTimes('6:00-14:00', '9:03', { checkIns }))).toBe('in');
  });

  it('makes a punch the exit of an entry from the roll call', () => {
    const checkIns = [{ kind: 'in', at: parseTime('6:00'), isPunch: false }];

    expect(formatKinds(pairTimes('6:00-14:00', '9:03', { checkIns }))).toBe('out');
  });

  it("keeps the exit of an employment's last night shift, and drops a later punch", () => {
    const history = { employments: [{ hireDate: '2026-06-01', terminationDate: '2027-01-04' }] };

    expect(formatKinds(pairTimes('22:00-30:00', '21:55 30:05 45:00', history))).toBe('in out');
  });
});

describe('the kinds of punches', () => {
  const shiftsArbitrary = fc
    .array(fc.record({ gapHours: fc.nat(30), hours: fc.integer({ min: 1, max: 12 }) }), {
      maxLength: 8,
    })
    .map((items) => {
      let endsAt = MONDAY;
      return items.map(({ gapHours, hours }) => {
        const startsAt = endsAt + gapHours * HOUR_MS;
        endsAt = startsAt + hours * HOUR_MS;
        return createShift(startsAt, endsAt);
      });
    });
  const instantArbitrary = fc.nat(5 * 24 * 60).map((minute) => MONDAY + minute * MINUTE_MS);
  const punchesArbitrary = fc
    .uniqueArray(instantArbitrary, { maxLength: 40, size: 'max' })
    .map((instants) => instants.sort((first, second) => first - second).map(createPunch));
  const phoneRecordsArbitrary = fc.array(
    fc.record({
      at: instantArbitrary,
      kind: fc.constantFrom('in', 'out'),
      isPunch: fc.constant(false),
    }),
  );

  function importFiles(files, shifts, storedCheckIns = []) {
    const checkIns = [...storedCheckIns];
    for (const [punches, direction = 'both'] of files) {
      const history = { employments, shifts, checkIns };
      const paired = pairPunches(listNewPunches(punches, checkIns), history, direction);
      checkIns.push(...paired.map(({ at, kind }) => ({ at, kind, isPunch: true })));
    }
    return checkIns.sort((first, second) => first.at - second.at);
  }

  it('are the same in one file and in consecutive files that overlap, beside other records', () => {
    const property = fc.property(
      shiftsArbitrary,
      punchesArbitrary,
      phoneRecordsArbitrary,
      fc.nat(40),
      fc.nat(5),
      (shifts, punches, phoneRecords, cutIndex, overlapCount) => {
        const files = [[punches.slice(0, cutIndex + overlapCount)], [punches.slice(cutIndex)]];

        expect(importFiles(files, shifts, phoneRecords)).toEqual(
          importFiles([[punches]], shifts, phoneRecords),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it("are the same whatever the order of a file's rows", () => {
    const property = fc.property(shiftsArbitrary, punchesArbitrary, (shifts, punches) => {
      expect(importFiles([[[...punches].reverse()]], shifts)).toEqual(
        importFiles([[punches]], shifts),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it("are the same in one file and in an exit clock's file followed by an entry clock's", () => {
    const property = fc.property(shiftsArbitrary, punchesArbitrary, (shifts, punches) => {
      const checkIns = importFiles([[punches]], shifts);
      const files = ['out', 'in'].map((kind) => [
        punches.filter((_, index) => checkIns[index].kind === kind),
        kind,
      ]);

      expect(importFiles(files, shifts)).toEqual(checkIns);
    });
    fc.assert(property, { seed: 1 });
  });
});
