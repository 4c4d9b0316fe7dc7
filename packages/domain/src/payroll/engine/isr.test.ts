import { expect, it } from 'vitest';
import { calculateTestLine } from '../../../test/payroll';

it('withholds the tax of the 15-day table less the subsidy', () => {
  expect(calculateTestLine()).toMatchObject({
    // 207.75 + (6000 − 3537.16) × 10.88%, and 3566.22 × 17.82% × 15/30.4
    breakdown: { tax: '475.71', subsidyApplied: '313.57' },
    isr: '162.14',
  });
});

it('scales the daily table for a span of 3 days', () => {
  // 3 × 13.85 + (1200 − (3 × 235.81 + 0.01)) × 10.88%
  expect(calculateTestLine({ end: '2027-01-03' }).breakdown.tax).toBe('95.14');
});

it('uses the monthly table for a month', () => {
  // 420.95 + (12000 − 7168.52) × 10.88%
  expect(calculateTestLine({ end: '2027-01-31' })).toMatchObject({
    breakdown: { tax: '946.62' },
    subsidy: '635.50',
  });
});

it('takes the subsidy of the payment date', () => {
  const december = { start: '2026-12-16', end: '2026-12-31' };

  // 400 × 30.4 = 12160 is above the cap of 2026, and below that of 2027.
  expect(calculateTestLine(december).subsidy).toBe('0.00');
  expect(calculateTestLine({ ...december, paymentDate: '2027-01-02' }).subsidy).toBe('313.57');
});

it.each([
  ['417.74', '313.57'], // × 30.4 = 12699.30
  ['417.75', '0.00'], // × 30.4 = 12699.60
])('tests dailyWage %s against the monthly cap of 12699.39', (dailyWage, subsidy) => {
  expect(calculateTestLine({ dailyWage }).subsidy).toBe(subsidy);
});

it("limits the subsidy to what remains of the month's 635.50", () => {
  expect(calculateTestLine({ earlierSubsidy: '600.00' }).subsidy).toBe('35.50');
});

it('applies no subsidy when appliesSubsidy is off', () => {
  expect(calculateTestLine({ appliesSubsidy: false }).isr).toBe('475.71');
});

it('does not pay out the subsidy that exceeds the tax', () => {
  expect(calculateTestLine({ hireDate: '2027-01-11' })).toMatchObject({
    // 7.95 + (2000 − 416.71) × 6.40%
    breakdown: { tax: '109.28', subsidyApplied: '109.28' },
    isr: '0.00',
  });
});
