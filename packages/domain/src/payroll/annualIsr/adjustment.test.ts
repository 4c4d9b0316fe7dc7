import { describe, expect, it } from 'vitest';
import { legalEntries } from '../parameters/legalEntries';
import { calculateAnnualIsr, createAdjustmentEntry } from './adjustment';
import { deriveAnnualRules } from './yearFigures';

// In 2026, 200,000 has a tax of 16069.64 + (200000 − 175735.67) × 17.92% = 20,417.81.

function calculateYear({ hireDate = '2020-01-01', terminationDate = null, ...figures } = {}) {
  return calculateAnnualIsr(deriveAnnualRules(2026, legalEntries), {
    id: 'employee',
    name: 'Sofía',
    employments: [{ hireDate, terminationDate }],
    wages: [{ validFrom: hireDate, dailyWage: '550.00' }],
    wageZone: 'general',
    filesOwnReturn: false,
    firstUnpaidDate: null,
    openingTaxable: '150000',
    lineTaxable: '50000',
    withheldIsr: '20000',
    subsidy: '0',
    taxableSeverance: '0',
    severanceDailyWage: '0',
    appliedAmount: '0',
    paidAmount: '0',
    ...figures,
  });
}

describe('the balance', () => {
  it('is the annual tax less the subsidy and the withheld ISR', () => {
    expect(calculateYear({ subsidy: '1000' })).toMatchObject({
      annualTax: '20417.81',
      balance: '-582.19',
      result: 'credit',
    });
  });

  it('never pays out a subsidy above the tax', () => {
    expect(calculateYear({ subsidy: '30000', withheldIsr: '100' }).balance).toBe('-100.00');
  });

  it('taxes the severance beyond one monthly wage at the effective rate', () => {
    const severance = { taxableSeverance: '66500', severanceDailyWage: '550' };

    expect(calculateYear({ ...severance, lineTaxable: '33500' })).toMatchObject({
      taxableIncome: '200000.00', // 183,500 + 30 × 550
      severanceTax: '5104.45', // 50,000 × 20417.81 / 200,000
      annualTax: '25522.26',
    });
  });
});

it.each([
  [null, { hireDate: '2026-01-01', terminationDate: '2026-12-01' }],
  [null, { lineTaxable: '250000', firstUnpaidDate: '2026-12-01' }],
  ['hiredLate', { hireDate: '2026-01-02' }],
  ['leftEarly', { terminationDate: '2026-11-30' }],
  ['ownReturn', { filesOwnReturn: true }],
  ['incompleteYear', { firstUnpaidDate: '2026-11-30' }],
  ['overIncomeLimit', { lineTaxable: '250000.01' }],
  ['minimumWage', { wages: [{ validFrom: '2026-01-01', dailyWage: '315.04' }] }],
])('has skipReason %s for %j', (expectedReason, figures) => {
  expect(calculateYear(figures).skipReason).toBe(expectedReason);
});

it('takes back only the unpaid part from someone who is skipped later', () => {
  const row = calculateYear({ filesOwnReturn: true, appliedAmount: '417.81', paidAmount: '100' });

  expect(row.pendingAmount).toBe('-317.81');
});

describe('the entry', () => {
  it('rounds installments up, so that their count is enough', () => {
    expect(createAdjustmentEntry(2026, calculateYear(), 4)).toMatchObject({
      concept: 'annualIsr',
      amount: '104.46', // 417.81 / 4 = 104.4525
      totalAmount: '417.81',
    });
  });

  it('returns what was withheld above the balance, through the following year', () => {
    expect(createAdjustmentEntry(2026, calculateYear({ paidAmount: '500' }), 4)).toMatchObject({
      concept: 'isrCredit',
      amount: '82.19',
      endDate: '2027-12-31',
    });
  });
});
