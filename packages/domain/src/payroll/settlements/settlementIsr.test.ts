import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPayEntry, sumParts } from '../../../test/payroll';
import { calculateTestSettlement } from '../../../test/settlements';
import { addDays } from '../../calendar';
import { serializeMoney, sumValues } from '../../money';
import { settlementReasons } from './reasons';

// By default 8440.23 is taxable: 8000 of vacation, 3719.18 − 30 UMA and 2000 − 15 UMA.
// The monthly subsidy is 117.31 × 30.4 × 15.02% = 535.65, up to an income of 11492.66.

it('applies the monthly table and the monthly subsidy', () => {
  // 420.95 + (8440.23 − 7168.52) × 10.88% = 559.31
  expect(calculateTestSettlement()).toMatchObject({ taxable: '8440.23', isr: '23.66' });
});

it('applies no subsidy if another employer does', () => {
  expect(calculateTestSettlement({ appliesSubsidy: false }).isr).toBe('559.31');
});

it("adds the month's earlier income, takes back its subsidy and subtracts its ISR", () => {
  const monthToDate = { taxable: '5000.00', ordinaryIsr: '100.00', netSubsidyApplied: '250.00' };

  const line = calculateTestSettlement({ monthToDate });

  // 1011.68 + (13440.23 − 12598.03) × 16% = 1146.43
  expect(line).toMatchObject({ isr: '1046.43', subsidy: '0.00', netSubsidyApplied: '-250.00' });
});

it('refunds nothing if the month has withheld more than its tax', () => {
  expect(calculateTestSettlement({ monthToDate: { ordinaryIsr: '500.00' } }).isr).toBe('0.00');
});

it.each([
  // 3 × 90 UMA = 31673.70 is exempt. The tax on 15000 is 1339.14 + 355.35 × 17.92% = 1402.82.
  ['61673.70', '2805.64'], // 30000 × 1402.82 / 15000
  ['41673.70', '729.02'], // below 15000: 420.95 + (10000 − 7168.52) × 10.88%
])('taxes a severance payment of %s apart, with %s', (separationPayment, severanceTax) => {
  expect(sumParts(calculateTestSettlement({ separationPayment }))).toMatchObject({
    tax: '559.31',
    severanceTax,
  });
});

it('keeps items, totals and net consistent for any settlement', () => {
  const amounts = fc
    .integer({ min: 30_000, max: 900_000 })
    .map((cents) => (cents / 100).toFixed(2));
  const fields = fc.record({
    hireDate: fc.nat(9000).map((dayCount) => addDays('2026-06-30', -dayCount)),
    dailyWage: amounts,
    reason: fc.constantFrom(...settlementReasons),
    isFixedTerm: fc.boolean(),
    wageDayCount: fc.nat(30),
    balanceDays: fc.integer({ min: -30, max: 60 }),
    monthToDate: fc.record({ taxable: amounts, ordinaryIsr: amounts }),
    payEntries: amounts.map((amount) => [
      createPayEntry('loan', { amount, totalAmount: '9000.00' }),
    ]),
  });

  fc.assert(
    fc.property(fields, (settlement) => {
      const { items, net } = calculateTestSettlement(settlement);

      const signedAmounts = items.map(({ kind, amount }) =>
        kind === 'deduction' ? `-${amount}` : amount,
      );
      expect(serializeMoney(sumValues(signedAmounts))).toBe(net);
      expect(Math.min(...items.map(({ amount }) => Number(amount)), Number(net))).not.toBeLessThan(
        0,
      );
    }),
  );
});
