import { describe, expect, it } from 'vitest';
import { createLineInput, deriveTestRules, findItem, sumParts } from '../../../test/payroll';
import { calculateAguinaldoLine } from './aguinaldoLine';
import { NO_UNWORKED_DAYS } from './workedDays';

// In December 2026, 30 UMA are 3,519.30 and the minimum wage is 315.04.

function calculateLine({
  paymentDate = '2026-12-15',
  isrMethod = 'article174',
  history = {},
  subtractsUnworkedDays = true,
  ...fields
} = {}) {
  return calculateAguinaldoLine(deriveTestRules({ start: paymentDate, end: paymentDate }), {
    ...createLineInput({ hireDate: '2020-01-01', ...fields }),
    payableRanges: [],
    isrMethod,
    aguinaldo: {
      end: `${paymentDate.slice(0, 4)}-12-31`,
      subtractsUnworkedDays,
      history: { ...NO_UNWORKED_DAYS, paidAmount: '0', ...history },
    },
  });
}

const unworkedDays = {
  absenceDates: ['2026-03-02', '2026-03-03'],
  illnessDates: ['2026-03-03', '2026-03-04'],
  openingAbsenceCount: 2,
};

describe('the amount', () => {
  it('is 15 days of wage for a whole year, of which 30 UMA are exempt', () => {
    expect(findItem(calculateLine(), 'aguinaldo')).toMatchObject({
      amount: '6000.00',
      exempt: '3519.30',
      taxable: '2480.70',
    });
  });

  it('subtracts each unworked day once', () => {
    expect(findItem(calculateLine({ history: unworkedDays }), 'aguinaldo')).toMatchObject({
      amount: '5917.81', // 6000 × 360 / 365
      facts: { absenceDays: '3', sickDays: '2', workedDays: '360' },
    });
  });

  it('subtracts none if the run says so', () => {
    const line = calculateLine({ history: unworkedDays, subtractsUnworkedDays: false });

    expect(line.gross).toBe('6000.00');
  });

  it('divides by 366 in a leap year', () => {
    const line = calculateLine({ paymentDate: '2028-12-15', hireDate: '2028-07-02' });

    expect(line.gross).toBe('3000.00'); // 6000 × 183 / 366
  });

  it('is reduced by what has been paid', () => {
    expect(calculateLine({ history: { paidAmount: '5000.00' } }).gross).toBe('1000.00');
  });

  it('uses what is left of the yearly exemption', () => {
    const line = calculateLine({ yearToDate: { exemptAguinaldo: '3000.00' } });

    expect(line.exemptAguinaldo).toBe('519.30');
  });

  it('is all exempt at the minimum wage', () => {
    // 15 × 315.04
    expect(calculateLine({ dailyWage: '315.04' })).toMatchObject({ net: '4725.60', isr: '0.00' });
  });

  it('blocks Approve without a wage', () => {
    expect(calculateLine({ wages: [] }).unmetMinimumWage).toBe('315.04');
  });
});

describe('the ISR', () => {
  it('by art. 174 is the rate of the monthly portion', () => {
    // 12,000 and 12,000 + 206.61 are both in the row of 10.88%: 2480.70 × 10.88%
    expect(calculateLine().isr).toBe('269.90');
  });

  it("by art. 96 is what it adds to the month's tax", () => {
    expect(sumParts(calculateLine({ isrMethod: 'article96' }))).toEqual({
      taxWithPayment: '1312.91', // 1011.68 + (14480.70 − 12598.03) × 16%
      taxOnWage: '-946.62', // 420.95 + (12000 − 7168.52) × 10.88%
    });
  });

  it("by art. 174 reverses the month's subsidy so far, once its income passes 11,492.66", () => {
    const monthToDate = { taxable: '10500.00', netSubsidyApplied: '528.60' };
    const line = calculateLine({ dailyWage: '350.00', monthToDate });

    // (5,250 − 3,519.30) × 10.88%
    expect(sumParts(line)).toMatchObject({ taxAtRate: '188.30', subsidyReversed: '528.60' });
    expect(line).toMatchObject({ isr: '716.90', netSubsidyApplied: '-528.60' });
  });

  it("by art. 96 reverses the month's subsidy so far, once the month passes 11,492.66", () => {
    const monthToDate = { netSubsidyApplied: '264.30' };
    const line = calculateLine({ dailyWage: '350.00', isrMethod: 'article96', monthToDate });

    // 10,500 + 1,730.70 stays in the row of 10.88%: 188.30 + 264.30
    expect(line).toMatchObject({ isr: '452.60', netSubsidyApplied: '-264.30' });
  });
});
