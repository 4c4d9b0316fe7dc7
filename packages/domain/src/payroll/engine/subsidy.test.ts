import { describe, expect, it } from 'vitest';
import { calculateTestLine, sumParts } from '../../../test/payroll';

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
  expect(calculateTestLine({ monthToDate: { subsidy: '600.00' } }).subsidy).toBe('35.50');
});

it('applies no subsidy when appliesSubsidy is off', () => {
  expect(calculateTestLine({ appliesSubsidy: false }).isr).toBe('475.71');
});

it("leaves the subsidy of a period without pay to the month's last payment", () => {
  expect(calculateTestLine({ entered: { daysWorked: '0' } }).subsidy).toBe('0.00');
});

describe("on the month's last payment", () => {
  const secondHalf = { start: '2027-01-16', end: '2027-01-31' };
  const subsidizedHalf = { taxDays: '15', subsidy: '313.57', netSubsidyApplied: '313.57' };

  it("reverses the earlier subsidy if the month's income passes the cap", () => {
    const monthToDate = { ...subsidizedHalf, taxable: '6225.00' }; // + 6750 = 12975

    const line = calculateTestLine({ ...secondHalf, dailyWage: '450.00', monthToDate });

    expect(sumParts(line)).toMatchObject({ tax: '584.61', subsidyReversed: '313.57' });
    expect(line.isr).toBe('898.18');
  });

  it("grants the whole month's subsidy if its income stays within the cap", () => {
    const monthToDate = { taxDays: '15', taxable: '6500.00' }; // + 6000 = 12500

    // 3566.22 × 17.82% × 30/30.4
    expect(calculateTestLine({ ...secondHalf, monthToDate }).subsidy).toBe('627.14');
  });

  it("tests a new hire's real income, and not its projection", () => {
    const line = calculateTestLine({ ...secondHalf, hireDate: '2027-01-16', dailyWage: '600.00' });

    expect(line).toMatchObject({ gross: '9000.00', subsidy: '313.57' });
  });

  it('keeps the projection if an earlier payment of the month has no line', () => {
    const line = calculateTestLine({ ...secondHalf, dailyWage: '600.00' });

    expect(line).toMatchObject({ gross: '9000.00', subsidy: '0.00' });
  });
});
