import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLineInput, deriveTestRules, findItem } from '../../../test/payroll';
import { serializeMoney, sumValues } from '../../money';
import { legalEntries } from '../parameters/legalEntries';
import { calculateFund, distributeFund, findExclusion } from './distribution';
import { calculatePtu, calculatePtuLine } from './ptuLine';

function createParticipant({ dailyWage = '400.00', workedDays = 365, ...fields } = {}) {
  return {
    id: 'employee',
    ptuRole: 'permanent',
    exclusion: null,
    workedDays,
    dailyWage,
    yearWages: serializeMoney(dailyWage * workedDays),
    calculatedAverage: null,
    enteredAverage: null,
    ...fields,
  };
}

function calculateAmounts(fund, ...participants) {
  return distributeFund(fund, participants.map(createParticipant)).map(({ share }) =>
    serializeMoney(calculatePtu(share).amount),
  );
}

it('shares 10% of the taxable profit, plus the unclaimed amount', () => {
  const fields = { amountKind: 'taxableProfit', amount: '250000.00', unclaimedAmount: '300.00' };

  expect(serializeMoney(calculateFund(fields))).toBe('25300.00');
});

it.each([
  ['director', 365, 'director'],
  ['temporary', 59, 'shortTemporary'],
  ['temporary', 60, null],
  ['permanent', 1, null],
])('gives a %s worker with %i days the exclusion %s', (role, workedDays, expectedExclusion) => {
  expect(findExclusion(role, workedDays)).toBe(expectedExclusion);
});

describe('a share', () => {
  it('is half by days and half by wages', () => {
    // 2,500 each, and 5,000 in the ratio 2 : 3
    expect(calculateAmounts('10000', {}, { dailyWage: '600' })).toEqual(['4500.00', '5500.00']);
  });

  it('leaves excluded employees out of the totals', () => {
    expect(calculateAmounts('10000', {}, { exclusion: 'director' })).toEqual(['10000.00']);
  });

  it("caps a trusted employee's wage at 120% of the highest permanent one", () => {
    // 5,500 each, and 11,000 in the ratio 400 : 480
    expect(calculateAmounts('22000', {}, { ptuRole: 'trusted', dailyWage: '2000' })).toEqual([
      '10500.00',
      '11500.00',
    ]);
  });

  it('takes that cap from the union wages if there are any', () => {
    const participants = [
      { ptuRole: 'trusted', dailyWage: '2000' },
      { ptuRole: 'union', dailyWage: '500' },
      { dailyWage: '900' },
    ];
    const [{ share }] = distributeFund('10000', participants.map(createParticipant));

    expect(share.wageCap).toBe('600.00');
  });

  it.each([
    ['three months of wage', {}, '36000.00'],
    ['three months of wage if the average is lower', { calculatedAverage: '100' }, '36000.00'],
    ['a higher average', { calculatedAverage: '40000' }, '40000.00'],
    ['an entered average', { calculatedAverage: '40000', enteredAverage: '38000' }, '38000.00'],
  ])('is at most %s', (_, fields, expectedAmount) => {
    expect(calculateAmounts('100000', fields)).toEqual([expectedAmount]);
  });

  it('makes the sum exceed the fund by at most a centavo a line', () => {
    const participant = fc.record({
      dailyWage: fc.integer({ min: 300, max: 3000 }).map(String),
      workedDays: fc.integer({ min: 1, max: 365 }),
      ptuRole: fc.constantFrom('permanent', 'union', 'trusted'),
    });
    const fund = fc.integer({ min: 1, max: 1e8 }).map((centavos) => serializeMoney(centavos / 100));

    fc.assert(
      fc.property(fund, fc.array(participant, { minLength: 1 }), (amount, participants) => {
        const excess = sumValues(calculateAmounts(amount, ...participants)).minus(amount);
        expect(excess.times(100).toNumber()).toBeLessThanOrEqual(participants.length);
      }),
    );
  });
});

describe('the exempt part', () => {
  function calculateItem(fields) {
    const [{ share }] = distributeFund('5000', [createParticipant()]);
    const rules = deriveTestRules({ start: '2027-01-20', end: '2027-01-20' });
    const input = { ...createLineInput(fields), payableRanges: [], isrMethod: 'article174' };
    return findItem(calculatePtuLine(rules, legalEntries, { ...input, ptu: share }), 'ptu');
  }

  it.each([
    ['15 UMA', {}, '1759.65'],
    ['all of it at the minimum wage', { dailyWage: '348.12' }, '5000.00'],
    [
      'also 15 UMA for a former employee whose wage is below only a later minimum',
      { dailyWage: '330.00', terminationDate: '2026-10-31' },
      '1759.65',
    ],
  ])('is %s', (_, fields, expectedAmount) => {
    expect(calculateItem(fields).exempt).toBe(expectedAmount);
  });
});
