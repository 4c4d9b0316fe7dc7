import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, listDates } from '../../calendar';
import { calculateVacationBalance, findShortfall } from './vacationBalance';

const TODAY = '2027-01-12';

function createRecords(fields = {}) {
  return {
    hireDate: '2024-10-01',
    terminationDate: null,
    openingDate: '2024-10-01',
    adjustedDays: 0,
    approvedDates: [],
    requestedDates: [],
    ...fields,
  };
}

function calculateBalance(fields) {
  return calculateVacationBalance(createRecords(fields), TODAY);
}

describe('calculateVacationBalance', () => {
  it('has no days before the first anniversary', () => {
    expect(calculateBalance({ hireDate: '2026-06-01' })).toMatchObject({
      availableDays: 0,
      nextEntitlement: { anniversary: '2027-06-01', earnedDays: 12 },
      years: [],
    });
  });

  it('uses the oldest days first', () => {
    const balance = calculateBalance({ approvedDates: listDates('2026-12-01', '2026-12-15') });

    expect(balance).toMatchObject({
      availableDays: 12 + 14 - 15,
      years: [
        { serviceYear: 2, remainingDays: 11 },
        { serviceYear: 1, remainingDays: 0 },
      ],
    });
  });

  it('opens a long-serving employee with only the days that can still be claimed', () => {
    const balance = calculateBalance({ hireDate: '2016-03-01', openingDate: TODAY });

    expect(balance.availableDays).toBe(22);
    expect(balance.years.map(({ remainingDays }) => remainingDays)).toEqual([
      22,
      ...Array(9).fill(null),
    ]);
  });

  it.each([
    ['2024-07-12', 12 + 14],
    ['2024-07-11', 14],
  ])('for a hire on %s, opens with %i days: the limit is 18 months', (hireDate, expectedDays) => {
    expect(calculateBalance({ hireDate, openingDate: TODAY }).availableDays).toBe(expectedDays);
  });

  it('keeps days whose claim deadline passed after the opening date', () => {
    const balance = calculateBalance({ hireDate: '2024-01-15', openingDate: '2024-01-15' });

    expect(balance.years.at(-1)).toMatchObject({
      remainingDays: 12,
      dueDate: '2025-07-15',
      claimDeadline: '2026-07-15',
    });
  });

  it('earns nothing after the termination', () => {
    expect(calculateBalance({ terminationDate: '2026-09-30' })).toMatchObject({
      availableDays: 12,
      nextEntitlement: null,
    });
  });

  it('subtracts approved vacation that is still ahead', () => {
    const balance = calculateBalance({ approvedDates: ['2027-01-11', '2027-02-08', '2027-02-09'] });

    expect(balance).toMatchObject({ availableDays: 26 - 3, takenDays: 1, upcomingDays: 2 });
  });

  it("does not subtract vacation that a later anniversary's days cover", () => {
    const balance = calculateBalance({ hireDate: '2026-06-01', approvedDates: ['2027-06-07'] });

    expect(balance.availableDays).toBe(0);
  });

  it('is negative after an adjustment beyond the balance', () => {
    expect(calculateBalance({ adjustedDays: -30 }).availableDays).toBe(26 - 30);
  });
});

describe('findShortfall', () => {
  const records = createRecords({ hireDate: '2026-06-01', adjustedDays: 2 });

  it('accepts days that an anniversary among them covers', () => {
    expect(findShortfall(records, listDates('2027-05-30', '2027-06-05'))).toBeUndefined();
  });

  it('reports the days before an anniversary that the balance lacks', () => {
    expect(findShortfall(records, listDates('2027-05-28', '2027-06-05'))).toEqual({
      date: '2027-05-31',
      requestedDays: 4,
      availableDays: 2,
    });
  });

  it('protects the days of a later approved vacation', () => {
    const approvedDates = ['2027-04-05', '2027-04-06'];

    expect(findShortfall({ ...records, approvedDates }, ['2027-02-08'])?.availableDays).toBe(0);
  });

  it('accepts a day exactly when no running balance would then be negative', () => {
    const offsets = fc.uniqueArray(fc.integer({ min: 0, max: 60 }), { maxLength: 25 });
    const countCreditedDays = (date) => (date < '2027-06-01' ? 2 : 2 + 12);

    fc.assert(
      fc.property(offsets, (dayOffsets) => {
        let approvedDates = [];
        for (const date of dayOffsets.map((offset) => addDays('2027-05-20', offset))) {
          const dates = [...approvedDates, date].sort();
          const isCovered = dates.every((used, index) => index < countCreditedDays(used));

          expect(!findShortfall({ ...records, approvedDates }, [date])).toBe(isCovered);
          if (isCovered) approvedDates = dates;
        }
      }),
      { seed: 76, numRuns: 50 },
    );
  });
});
