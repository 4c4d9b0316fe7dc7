import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Decimal, serializeMoney, sumValues } from '../../money';
import { allocateVat } from './allocateVat';

function createDocument(total, standardVat) {
  return { total, amounts: { standardVat } };
}

function createPayment(amount) {
  return { amount, creditNote: null };
}

function createCredit(amount, vat, { total = amount, usedAmount = '0' } = {}) {
  return { amount, creditNote: { ...createDocument(total, vat), usedAmount } };
}

/** The VAT of each of `settlements` that is a payment. */
function allocatePayments(invoice, settlements) {
  return settlements.flatMap(({ amount, creditNote }, index) =>
    creditNote
      ? []
      : allocateVat(invoice, settlements.slice(0, index), amount).standardVat.toFixed(2),
  );
}

const amountArbitrary = fc
  .integer({ min: 1, max: 1_000_000_000 })
  .map((centavos) => serializeMoney(Decimal.div(centavos, 100)));

it('gives a partial payment its proportion', () => {
  // 16,000 × 40,000 / 116,000 = 5,517.241
  expect(allocatePayments(createDocument('116000', '16000'), [createPayment('40000')])).toEqual([
    '5517.24',
  ]);
});

it('loses no centavo over three equal payments', () => {
  const payments = ['100', '100', '100'].map(createPayment);

  expect(allocatePayments(createDocument('300', '41.38'), payments)).toEqual([
    '13.79',
    '13.80',
    '13.79',
  ]);
});

it("lowers later payments by a credit note's own VAT, and leaves earlier ones", () => {
  // 1,000 at 16% and 1,000 at 0%. The note returns 500 of the goods at 0%.
  const settlements = [createPayment('1080'), createCredit('500', '0'), createPayment('580')];

  expect(allocatePayments(createDocument('2160', '160'), settlements)).toEqual(['80.00', '80.00']);
});

it('takes only the applied part of a credit note', () => {
  const credit = createCredit('232', '160', { total: '1160', usedAmount: '580' });

  // 160 − 160 × 232 / 1,160
  expect(allocatePayments(createDocument('1160', '160'), [credit, createPayment('928')])).toEqual([
    '128.00',
  ]);
});

it("adds random partial payments up to the invoice's VAT", () => {
  fc.assert(
    fc.property(
      fc.array(amountArbitrary, { minLength: 1, maxLength: 30 }),
      amountArbitrary,
      (amounts, vat) => {
        const shares = allocatePayments(
          createDocument(sumValues(amounts), vat),
          amounts.map(createPayment),
        );

        expect(serializeMoney(sumValues(shares))).toBe(vat);
      },
    ),
  );
});

it('keeps each random payment within a centavo of its exact proportion', () => {
  fc.assert(
    fc.property(
      fc.array(amountArbitrary, { minLength: 1, maxLength: 30 }),
      amountArbitrary,
      (amounts, vat) => {
        const total = sumValues(amounts);
        const shares = allocatePayments(createDocument(total, vat), amounts.map(createPayment));

        const deviations = amounts.map((amount, index) =>
          Decimal.mul(vat, amount).div(total).minus(shares[index]).abs(),
        );
        expect(Decimal.max(...deviations).toNumber()).toBeLessThanOrEqual(0.01);
      },
    ),
  );
});

it("adds random payments up to the invoice's VAT less its credit notes'", () => {
  const settlementArbitrary = fc.oneof(
    amountArbitrary.map(createPayment),
    fc.tuple(amountArbitrary, amountArbitrary).map(([amount, vat]) => createCredit(amount, vat)),
  );

  fc.assert(
    fc.property(
      fc.array(settlementArbitrary),
      amountArbitrary,
      amountArbitrary,
      (earlier, lastAmount, vat) => {
        const settlements = [...earlier, createPayment(lastAmount)];
        const invoice = createDocument(sumValues(settlements.map(({ amount }) => amount)), vat);
        const creditedVat = earlier.map(({ creditNote }) => creditNote?.amounts.standardVat ?? 0);

        const shares = allocatePayments(invoice, settlements);

        expect(serializeMoney(sumValues([...shares, ...creditedVat]))).toBe(vat);
      },
    ),
  );
});
