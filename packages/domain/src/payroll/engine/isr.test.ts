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

it('does not pay out the subsidy that exceeds the tax', () => {
  expect(calculateTestLine({ hireDate: '2027-01-11' })).toMatchObject({
    // 7.95 + (2000 − 416.71) × 6.40%
    breakdown: { tax: '109.28', subsidyApplied: '109.28' },
    isr: '0.00',
  });
});
