import { expect, it } from 'vitest';
import { calculateTestLine, createPayEntry, findItem, sumParts } from '../../../test/payroll';

it('withholds the tax of the 15-day table less the subsidy', () => {
  // 207.75 + (6000 − 3537.16) × 10.88% = 475.71, less 3566.22 × 17.82% × 15/30.4 = 313.57
  expect(calculateTestLine().isr).toBe('162.14');
});

it('names the income and the row of the table', () => {
  expect(findItem(calculateTestLine(), 'isr').parts[0]).toEqual({
    name: 'tax',
    amount: '475.71',
    facts: {
      taxDays: '15',
      taxableIncome: '6000.00',
      lowerLimit: '3537.16',
      fixedFee: '207.75',
      percent: '10.88',
    },
  });
});

it('scales the daily table for a span of 3 days', () => {
  // 3 × 13.85 + (1200 − (3 × 235.81 + 0.01)) × 10.88%
  expect(sumParts(calculateTestLine({ end: '2027-01-03' })).tax).toBe('95.14');
});

it('uses the monthly table for a month', () => {
  // 420.95 + (12000 − 7168.52) × 10.88% = 946.62, less 635.50
  expect(calculateTestLine({ end: '2027-01-31' }).isr).toBe('311.12');
});

it('does not pay out the subsidy that exceeds the tax', () => {
  const line = calculateTestLine({ hireDate: '2027-01-11' });

  // 7.95 + (2000 − 416.71) × 6.40%
  expect(sumParts(line)).toMatchObject({ tax: '109.28', subsidyApplied: '-109.28' });
});

it.each([
  ['general', '348.12', '36.26'],
  ['northernBorder', '462.91', '287.44'],
])(
  'taxes the whole minimum wage of the %s zone after one more peso',
  (wageZone, dailyWage, isr) => {
    const week = { start: '2027-01-04', end: '2027-01-10' };
    const payEntries = [createPayEntry('bonus', { amount: '1.00' })];

    expect(calculateTestLine({ ...week, wageZone, dailyWage, payEntries }).isr).toBe(isr);
  },
);
