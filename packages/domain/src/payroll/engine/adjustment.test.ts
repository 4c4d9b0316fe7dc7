import { expect, it } from 'vitest';
import { calculateTestLine, findItem } from '../../../test/payroll';

function createRevision(amount, fields = {}) {
  return {
    periodId: 'earlier',
    start: '2026-12-16',
    end: '2026-12-31',
    owedAmount: '6000.00',
    amount,
    exempt: '0.00',
    exemptVacationPremium: '0.00',
    variablePay: '0.00',
    contributions: {},
    isWageLower: false,
    ...fields,
  };
}

it('nets the differences of several periods into one item', () => {
  const line = calculateTestLine({
    revisions: [createRevision('300.00'), createRevision('-100.00')],
  });

  expect(findItem(line, 'retroactivePay')).toMatchObject({
    amount: '200.00',
    parts: [{ amount: '300.00' }, { amount: '-100.00' }],
  });
});

it('keeps the exemption of overtime that is paid late', () => {
  const line = calculateTestLine({ revisions: [createRevision('200.00', { exempt: '100.00' })] });

  expect(line.taxable).toBe('6100.00');
});

it('takes unworked time back in full, before ISR', () => {
  // 207.75 + (5600 − 3537.16) × 10.88% − 313.57
  expect(calculateTestLine({ revisions: [createRevision('-400.00')] })).toMatchObject({
    otherDeductions: '400.00',
    isr: '118.62',
  });
});

it('takes an overpaid wage back within the cap on debts, and carries the rest', () => {
  const line = calculateTestLine({ revisions: [createRevision('-400.00', { isWageLower: true })] });

  // 30% × (400 − 348.12) × 15
  expect(line).toMatchObject({ otherDeductions: '233.46', carriedDebt: '166.54' });
});

it('carries what the pay does not cover', () => {
  const line = calculateTestLine({ revisions: [createRevision('-7000.00')] });

  expect(line).toMatchObject({ net: '0.00', carriedDebt: '1000.00' });
});

it('withholds no ISR for wages that are paid late at the minimum wage', () => {
  expect(
    calculateTestLine({ dailyWage: '348.12', revisions: [createRevision('406.14')] }).isr,
  ).toBe('0.00');
});

it('records a waived adjustment, and does not pay it', () => {
  const revisions = [createRevision('300.00')];

  const line = calculateTestLine({ revisions, entered: { waivesAdjustment: true } });

  expect(line).toMatchObject({ gross: '6000.00', revisions });
});

it("exempts a late vacation premium only up to what is left of the year's 15 UMA", () => {
  const exemption = { exempt: '400.00', exemptVacationPremium: '400.00' };

  const line = calculateTestLine({
    revisions: [createRevision('400.00', exemption)],
    vacationDates: ['2027-01-04'],
    yearToDate: { exemptVacationPremium: '1500.00' },
  });

  // 15 × 117.31 − 1500 − the line's own 100
  expect(findItem(line, 'retroactivePay').exempt).toBe('159.65');
  expect(line.exemptVacationPremium).toBe('259.65');
});

it.each([
  ['2026-12-15', '10.00', '10.00'],
  ['2026-11-30', '10.00', undefined],
  ['2026-11-30', '-10.00', '-10.00'],
])(
  'for a period that ended on %s, settles an IMSS difference of %s as %s',
  (end, amount, expected) => {
    const contributions = { imss: { owedAmount: '150.00', amount } };

    const line = calculateTestLine({
      revisions: [createRevision('300.00', { end, contributions })],
    });

    const part = findItem(line, 'imss').parts.find(({ name }) => name === 'revisedPeriod');
    expect(part?.amount).toBe(expected);
  },
);
