import { describe, expect, it } from 'vitest';
import { calculateTestLine, createPayEntry, findItem, sumParts } from '../../../test/payroll';
import { listDates } from '../../calendar';
import { legalEntries } from '../parameters/legalEntries';

function calculateBranches(fields) {
  return sumParts({ items: [findItem(calculateTestLine(fields), 'imss')] });
}

describe('SBC', () => {
  it.each([
    ['2026-01-16', '419.72'], // 400 × (380 + 12 × 25%) / 365, the factor at 4 decimals
    ['2026-01-15', '420.28'], // 14 vacation days
    ['2022-01-15', '422.48'], // 22
    ['2017-01-15', '423.00'], // 24
  ])('integrates the vacation days of an employee hired on %s', (hireDate, sbc) => {
    expect(calculateTestLine({ hireDate }).sbc).toBe(sbc);
  });

  it.each([
    ['300.00', '348.12'],
    ['5000.00', '2932.75'], // 25 × 117.31
  ])('limits that of dailyWage %s to %s', (dailyWage, sbc) => {
    expect(calculateTestLine({ dailyWage }).sbc).toBe(sbc);
  });

  it('integrates the aguinaldo days that the company grants', () => {
    const aguinaldo = {
      id: 'own',
      name: 'aguinaldoDays',
      validFrom: '2026-01-01',
      validTo: null,
      value: '30',
    };

    // 400 × (365 + 30 + 3) / 365, the factor 1.0904
    expect(calculateTestLine({ entries: [...legalEntries, aguinaldo] }).sbc).toBe('436.16');
  });

  it('adds a daily allowance to the fixed part', () => {
    const payEntries = [createPayEntry('dailyAllowance', { amount: '20.00' })];

    expect(calculateTestLine({ payEntries }).sbc).toBe('439.72');
  });

  it.each([
    [{ variablePay: '1830.00', wageDays: '61' }, '449.72'],
    [{ variablePay: '1830.00', wageDays: '61', enteredAmount: '10.00' }, '429.72'],
    [{ variablePay: '500.00', wageDays: '0' }, '419.72'],
  ])('adds the variable part of %j', (source, sbc) => {
    const variableWages = [{ bimesterStart: '2027-01-01', enteredAmount: null, ...source }];

    expect(calculateTestLine({ variableWages }).sbc).toBe(sbc);
  });
});

describe('IMSS', () => {
  it('rounds each branch on an SBC of 419.72 for 15 days', () => {
    expect(calculateBranches({})).toEqual({
      excessOver3Uma: '4.07', // (419.72 − 3 × 117.31) × 15 × 0.40%
      cashBenefits: '15.74', // 6295.80 × 0.25%
      pensionersMedical: '23.61', // × 0.375%
      disabilityAndLife: '39.35', // × 0.625%
      oldAge: '70.83', // × 1.125%
    });
  });

  it('counts the 16 calendar days of a half-month that pays 15', () => {
    const branches = calculateBranches({ start: '2027-01-16', end: '2027-01-31' });

    expect(branches.oldAge).toBe('75.55'); // 419.72 × 16 × 1.125%
  });

  it('subtracts an absence except from illness and maternity', () => {
    expect(calculateBranches({ absenceDates: ['2027-01-05'] })).toMatchObject({
      cashBenefits: '15.74',
      disabilityAndLife: '36.73', // 419.72 × 14 × 0.625%
      oldAge: '66.11',
    });
  });

  it('subtracts at most 7 absences a month, counting those before the period', () => {
    const branches = calculateBranches({
      start: '2027-01-16',
      end: '2027-01-31',
      otherAbsenceDates: listDates('2027-01-11', '2027-01-15'),
      absenceDates: listDates('2027-01-16', '2027-01-20'),
    });

    expect(branches.oldAge).toBe('66.11'); // 419.72 × (16 − 2) × 1.125%
  });

  it('splits the period at an anniversary', () => {
    // 419.72 × 10 × 1.125% = 47.22, and 420.28 × 5 × 1.125% = 23.64
    expect(calculateBranches({ hireDate: '2026-01-11' }).oldAge).toBe('70.86');
  });

  it('splits the period where the UMA changes', () => {
    const week = { start: '2026-01-28', end: '2026-02-03', hireDate: '2025-06-01' };

    // (419.72 − 3 × 113.14) × 4 × 0.40% = 1.28, and (419.72 − 3 × 117.31) × 3 × 0.40% = 0.81
    expect(calculateBranches(week).excessOver3Uma).toBe('2.09');
  });

  it.each(listDates('2027-01-02', '2027-01-08'))('is not split by a UMI of %s', (validFrom) => {
    const umi = { id: 'own', name: 'umi', validFrom, validTo: null, value: '105.00' };

    expect(calculateBranches({ entries: [...legalEntries, umi] })).toEqual(calculateBranches({}));
  });

  it('charges only the days after a raise from the minimum wage', () => {
    const raise = { validFrom: '2027-01-06', dailyWage: '400.00' };

    expect(calculateBranches({ dailyWage: '348.12', raise }).oldAge).toBe('47.22'); // 10 days
  });
});
