import { describe, expect, it } from 'vitest';
import { createPayEntry, findItem } from '../../../test/payroll';
import { calculateTestSettlement, mapAmounts } from '../../../test/settlements';

// By default: 500.00 a day, exactly 3 years, 181 days of 2026, a UMA of 117.31 and a minimum wage of 315.04.

describe('finiquito', () => {
  it('pays the proportional aguinaldo, the vacation and its premium', () => {
    expect(mapAmounts(calculateTestSettlement())).toMatchObject({
      aguinaldo: '3719.18', // 500 × 15 × 181 / 365
      vacationPayout: '8000.00', // 500 × 16
      vacationPremium: '2000.00',
    });
  });

  it('subtracts the aguinaldo that the year has paid', () => {
    const line = calculateTestSettlement({ paidAguinaldo: '3000.00' });

    expect(mapAmounts(line).aguinaldo).toBe('719.18');
  });

  it.each([
    [4, '10000.00'],
    [-6, '5000.00'],
    [-20, undefined],
  ])('adds a vacation balance of %i days to the 16 proportional days', (balanceDays, expected) => {
    expect(mapAmounts(calculateTestSettlement({ balanceDays })).vacationPayout).toBe(expected);
  });

  it("exempts only what is left of the year's 15 UMA of vacation premium", () => {
    const line = calculateTestSettlement({
      yearToDate: { exemptVacationPremium: '1000.00' },
      wageDayCount: 2,
      vacationDates: ['2026-06-29', '2026-06-30'],
    });

    const premiums = line.items.filter(({ concept }) => concept === 'vacationPremium');
    expect(premiums.map(({ exempt }) => exempt)).toEqual(['250.00', '509.65']); // 1759.65 − 1000
  });

  it('exempts the whole statutory premium at the minimum wage', () => {
    const line = calculateTestSettlement({ dailyWage: '315.04', balanceDays: 14 });

    // 315.04 × 30 × 25%, above 15 UMA
    expect(findItem(line, 'vacationPremium')).toMatchObject({ exempt: '2362.80', taxable: '0.00' });
  });

  it('pays 13 calendar days from 16 to 28 February when wageDayCount is 13', () => {
    const line = calculateTestSettlement({ terminationDate: '2026-02-28', wageDayCount: 13 });

    expect(mapAmounts(line).wage).toBe('6500.00');
  });

  it('reports an expired minimum wage on a line without wage days', () => {
    const line = calculateTestSettlement({ terminationDate: '2028-01-10' });

    expect(line.expiredParameters.map(({ name }) => name)).toContain('minimumWageGeneral');
  });
});

describe('entries', () => {
  it('deducts the whole balance of a loan', () => {
    const loan = { amount: '100.00', totalAmount: '1500.00', paidAmount: '300.00' };

    const line = calculateTestSettlement({ payEntries: [createPayEntry('loan', loan)] });

    expect(line).toMatchObject({ otherDeductions: '1200.00', shortfall: '0.00' });
  });

  it('limits a loan to 30% of the excess over the minimum wage, and shows the rest', () => {
    const payEntries = [createPayEntry('loan', { amount: '100.00', totalAmount: '9000.00' })];

    const line = calculateTestSettlement({ reason: 'unjustifiedDismissal', payEntries });

    // 30% × 13719.18 × (500 − 315.04) / 500
    expect(line).toMatchObject({ otherDeductions: '1522.50', shortfall: '7477.50' });
  });

  it('deducts no loan at the minimum wage', () => {
    const payEntries = [createPayEntry('loan', { amount: '100.00', totalAmount: '900.00' })];

    const line = calculateTestSettlement({ dailyWage: '315.04', payEntries });

    expect(line).toMatchObject({ otherDeductions: '0.00', shortfall: '900.00' });
  });

  it.each([
    [0, undefined],
    [5, '200.00'],
  ])('with %i wage days, a recurring bonus pays %s', (wageDayCount, expected) => {
    const payEntries = [createPayEntry('bonus', { amount: '200.00' })];

    expect(mapAmounts(calculateTestSettlement({ wageDayCount, payEntries })).bonus).toBe(expected);
  });

  it('withholds alimony that is a percentage, also without wage days', () => {
    const payEntries = [createPayEntry('alimony', { percent: '20' })];

    const line = calculateTestSettlement({ payEntries, entered: { isr: '719.18' } });

    expect(mapAmounts(line).alimony).toBe('2600.00'); // 20% × (13719.18 − 719.18)
  });
});
