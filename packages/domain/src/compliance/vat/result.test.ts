import { expect, it } from 'vitest';
import { calculateVatResult } from './result';

function calculateDecember(netVatByMonth, statedCreditsByMonth = {}) {
  return calculateVatResult('2026-12', {
    balances: Object.entries(netVatByMonth).map(([month, netVat]) => ({
      month,
      netVat,
      deferredCredit: '0.00',
    })),
    statedCredits: Object.entries(statedCreditsByMonth).map(([month, amount]) => ({
      month,
      amount,
    })),
  });
}

it.each([
  ['100.01', '100.00'],
  ['100.50', '100.00'],
  ['100.51', '101.00'],
])('rounds a payment of %s to %s, by CFF 20', (payableAmount, roundedPayableAmount) => {
  expect(calculateDecember({ '2026-12': payableAmount })).toMatchObject({
    payableAmount,
    roundedPayableAmount,
  });
});

it('carries what is left of a credit through months without payments', () => {
  const result = calculateDecember({
    '2024-03': '-1000.00',
    '2025-07': '300.00',
    '2026-12': '900.00',
  });

  expect(result).toMatchObject({
    carriedCredit: '700.00',
    appliedCredit: '700.00',
    payableAmount: '200.00',
    remainingCredit: '0.00',
  });
});

it('carries no tax of an earlier month', () => {
  expect(calculateDecember({ '2026-11': '500.00', '2026-12': '100.00' }).payableAmount).toBe(
    '100.00',
  );
});

it("adds the month's credit to the carried one", () => {
  const result = calculateDecember({ '2026-11': '-500.00', '2026-12': '-100.00' });

  expect(result).toMatchObject({
    appliedCredit: '0.00',
    payableAmount: '0.00',
    remainingCredit: '600.00',
  });
});

it('applies a stated credit up to the tax, and carries the rest', () => {
  const result = calculateDecember({ '2026-12': '300.00' }, { '2026-12': '1000.00' });

  expect(result).toMatchObject({ appliedCredit: '300.00', remainingCredit: '700.00' });
});

it('no longer carries a credit that an earlier month stated as zero', () => {
  const result = calculateDecember(
    { '2026-09': '-1000.00', '2026-12': '300.00' },
    { '2026-10': '0.00' },
  );

  expect(result).toMatchObject({ carriedCredit: '0.00', payableAmount: '300.00' });
});

it("ignores a later month's stated credit", () => {
  expect(calculateDecember({}, { '2027-01': '1000.00' }).remainingCredit).toBe('0.00');
});
