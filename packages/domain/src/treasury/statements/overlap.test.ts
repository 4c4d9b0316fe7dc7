import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { serializeMoney } from '../../money';
import { findNewLines } from './overlap';

/** `entries` are `[day, amount]`. Lines of one amount are identical but for their balance. */
function createLines(entries, openingBalance = 1000) {
  let balance = openingBalance;
  return entries.map(([day, amount]) => ({
    date: addDays('2026-10-31', day),
    amount: serializeMoney(amount),
    balance: serializeMoney((balance += amount)),
    movementNumber: null,
    description: 'SPEI',
  }));
}

function importFiles(files) {
  return files.reduce(
    (savedLines, lines) => [...savedLines, ...findNewLines(lines, savedLines)],
    [],
  );
}

function listSortedKeys(lines) {
  return lines.map(({ date, amount }) => `${date} ${amount}`).sort();
}

function generateStatement(amounts: number[]) {
  return fc
    .array(fc.tuple(fc.integer({ min: 1, max: 4 }), fc.constantFrom(...amounts)), {
      minLength: 1,
      maxLength: 20,
      size: 'max',
    })
    .map((entries) => createLines(entries.sort(([firstDay], [secondDay]) => firstDay - secondDay)));
}

/** `[start, end]` ranges that together cover `lineCount` lines, in any order. */
function generateRanges(lineCount: number) {
  const indexes = Array.from({ length: lineCount - 1 }, (_, index) => index + 1);
  return fc
    .tuple(fc.subarray(indexes), fc.nat(5), fc.nat(5))
    .map(([cuts, startOverlap, endOverlap]) =>
      [0, ...cuts].map((start, index) => [
        Math.max(0, start - startOverlap),
        (cuts[index] ?? lineCount) + endOverlap,
      ]),
    )
    .chain((ranges) => fc.shuffledSubarray(ranges, { minLength: ranges.length }));
}

describe('overlapping slices of one statement, in any order', () => {
  it.each([{ description: 'OTRO' }, { balance: null }])(
    'give each line once when they start with a day, end anywhere and some have %j',
    (otherLayout) => {
      const scenario = generateStatement([100, -100, 250]).chain((lines) =>
        fc.tuple(fc.constant(lines), generateRanges(lines.length), fc.infiniteStream(fc.boolean())),
      );

      fc.assert(
        fc.property(scenario, ([lines, ranges, choices]) => {
          const files = ranges.map(([start, end]) => {
            const dayStart = lines.findIndex(({ date }) => date === lines[start].date);
            const layout = choices.next().value ? otherLayout : {};
            return lines.slice(dayStart, end).map((line) => ({ ...line, ...layout }));
          });

          expect(listSortedKeys(importFiles(files))).toEqual(listSortedKeys(lines));
        }),
        { numRuns: 500 },
      );
    },
  );

  it('give each line once when they start anywhere and each line has its own reference', () => {
    const scenario = generateStatement([100, 250]).chain((lines) =>
      fc.tuple(fc.constant(lines), generateRanges(lines.length)),
    );

    fc.assert(
      fc.property(scenario, ([lines, ranges]) => {
        const referencedLines = lines.map((line, index) => ({
          ...line,
          description: `SPEI ${index}`,
        }));
        const files = ranges.map(([start, end]) => referencedLines.slice(start, end));

        expect(listSortedKeys(importFiles(files))).toEqual(listSortedKeys(lines));
      }),
      { numRuns: 500 },
    );
  });
});

it.each([1, 2])(
  'adds an identical line that continues the balance of a file starting at line %i',
  (startIndex) => {
    const lines = createLines([
      [1, 100],
      [1, 100],
      [1, 100],
    ]);

    expect(findNewLines(lines.slice(startIndex), lines.slice(0, 2))).toMatchObject([
      { balance: '1300.00' },
    ]);
  },
);

it('adds nothing when the bank has reordered a day', () => {
  const savedLines = createLines([
    [1, -40],
    [1, 100],
    [1, 7],
  ]);

  expect(
    findNewLines(
      createLines([
        [1, 100],
        [1, -40],
        [1, 7],
      ]),
      savedLines,
    ),
  ).toEqual([]);
});

it('adds only a backdated line, which has changed every later balance', () => {
  const savedLines = createLines([
    [1, 100],
    [2, 250],
    [3, -40],
  ]);

  expect(
    findNewLines(
      createLines([
        [1, 100],
        [1, -5],
        [2, 250],
        [3, -40],
      ]),
      savedLines,
    ),
  ).toMatchObject([{ amount: '-5.00' }]);
});

it('recognizes a line by its movement number when another layout dates it differently', () => {
  const [savedLine, line] = [7, 9].map((day) => ({
    ...createLines([[day, 100]])[0],
    movementNumber: '4501',
  }));

  expect(findNewLines([line], [savedLine])).toEqual([]);
});

it.each([
  [null, null],
  ['2000.00', null],
  [null, '2000.00'],
])(
  'adds a line with another description when the balances are %s and %s',
  (savedBalance, balance) => {
    const [line] = createLines([[10, 1000]]);
    const savedLine = { ...line, balance: savedBalance, description: 'SPEI ACEROS' };
    const newLine = { ...line, balance, description: 'SPEI MARIA RUIZ' };

    expect(findNewLines([newLine], [savedLine])).toEqual([newLine]);
  },
);
