import { describe, expect, it } from 'vitest';
import { calculateTestLine, createPayEntry, findItem } from '../../../test/payroll';

// The default line has a wage of 6000.00, ISR of 162.14 and IMSS of 153.60.

function calculateWithAmounts(amounts, fields = {}) {
  const payEntries = Object.entries(amounts).map(([concept, amount]) =>
    createPayEntry(concept, { amount }),
  );
  return calculateTestLine({ payEntries, ...fields });
}

it('takes a percentage of alimony from the pay after ISR and IMSS', () => {
  const line = calculateTestLine({ payEntries: [createPayEntry('alimony', { percent: '30' })] });

  expect(findItem(line, 'alimony').amount).toBe('1705.28'); // 5684.26 × 30%
});

it('withholds in the legal order, whatever the order of the entries', () => {
  const amounts = { savingsBank: '10', loan: '10', unionDues: '10', fonacot: '10', alimony: '10' };

  const { items } = calculateWithAmounts(amounts, { credit: { type: 'fixedFee', value: '100' } });

  expect(items.map(({ concept }) => concept).join(' ')).toBe(
    'wage isr imss alimony infonavit fonacot unionDues loan savingsBank',
  );
});

describe('the cap', () => {
  it.each([
    ['fonacot', '400.00', '1200.00'], // 20% of 6000
    ['fonacot', '348.12', '522.18'], // 10% of 5221.80
    ['loan', '400.00', '233.46'], // 30% × (400 − 348.12) × 15
    ['savingsBank', '400.00', '233.46'],
    ['unionDues', '400.00', '2000.00'],
    ['alimony', '348.12', '2000.00'],
    ['loan', '348.12', '0.00'],
    ['unionDues', '348.12', '0.00'],
    ['savingsBank', '348.12', '0.00'],
  ])('on a %s of 2000.00 at a wage of %s allows %s', (concept, dailyWage, expected) => {
    expect(calculateWithAmounts({ [concept]: '2000.00' }, { dailyWage }).otherDeductions).toBe(
      expected,
    );
  });

  it('is shared by advances and loans', () => {
    const line = calculateWithAmounts({ wageAdvance: '200.00', loan: '200.00' });

    expect(findItem(line, 'loan')).toMatchObject({
      amount: '33.46',
      facts: { requestedAmount: '200.00', cap: '33.46' },
    });
  });
});

it('leaves a net of zero, and shows the shortfall, when deductions exceed the earnings', () => {
  expect(calculateWithAmounts({ alimony: '5500.00', fonacot: '500.00' })).toMatchObject({
    net: '0.00',
    shortfall: '315.74',
    entryAmounts: { alimony: '5500.00', fonacot: '184.26' },
  });
});

it("deducts only what is left of a loan's total", () => {
  const loan = createPayEntry('loan', {
    amount: '200.00',
    totalAmount: '500.00',
    paidAmount: '400.00',
  });

  expect(calculateTestLine({ payEntries: [loan] }).otherDeductions).toBe('100.00');
});

it("offsets an ISR credit only up to the period's ISR", () => {
  const credit = createPayEntry('isrCredit', { amount: '900.00', totalAmount: '900.00' });

  expect(calculateTestLine({ payEntries: [credit] })).toMatchObject({
    otherEarnings: '162.14',
    shortfall: '0.00',
  });
});

it.each([
  [{ start: '2026-12-16', end: '2026-12-31' }, '002'],
  [{}, '101'],
])('withholds the annual ISR of 2026 in %j under SAT key %s', (dates, satKey) => {
  const entry = createPayEntry('annualIsr', { amount: '50.00', startDate: '2026-12-01' });

  expect(calculateTestLine({ ...dates, payEntries: [entry] }).items).toContainEqual(
    expect.objectContaining({ entryId: entry.id, satKey }),
  );
});

it.each([
  ['isrCredit', '1735.28'], // (5684.26 + 100) × 30%
  ['annualIsr', '1675.28'], // (5684.26 − 100) × 30%
])('counts an %s of 100.00 in the base of alimony', (concept, alimony) => {
  const payEntries = [
    createPayEntry('alimony', { percent: '30' }),
    createPayEntry(concept, { amount: '100.00', totalAmount: '100.00' }),
  ];

  expect(findItem(calculateTestLine({ payEntries }), 'alimony').amount).toBe(alimony);
});
