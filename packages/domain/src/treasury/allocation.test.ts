import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Decimal, serializeMoney, sumValues } from '../money';
import { allocatePayment } from './allocation';

function createInvoice(id, openAmount, fields = {}) {
  return {
    id,
    openAmount,
    reservedAmount: '0.00',
    currency: 'MXN',
    dueDate: '2027-01-15',
    counterpartyName: 'Xenon',
    ...fields,
  };
}

function allocateReceipt(payment, invoices) {
  const receipt = { currency: 'MXN', allocations: [], ...payment };
  return allocatePayment(receipt, invoices, { allowsShortfall: true });
}

it('pays the earliest due invoice first', () => {
  const invoices = [
    createInvoice('later', '100.00', { dueDate: '2027-02-01' }),
    createInvoice('earlier', '100.00', { dueDate: '2027-01-01' }),
  ];

  expect(allocateReceipt({ amount: '130.00' }, invoices)).toEqual([
    { invoiceId: 'earlier', amount: '100.00' },
    { invoiceId: 'later', amount: '30.00' },
  ]);
});

it('leaves out what an approved disbursement reserves', () => {
  const invoices = [createInvoice('a', '100.00', { reservedAmount: '70.00' })];

  expect(allocateReceipt({ amount: '100.00' }, invoices)).toEqual([
    { invoiceId: 'a', amount: '30.00' },
  ]);
});

it('rejects stated amounts that exceed the payment', () => {
  const payment = { amount: '50.00', allocations: [{ invoiceId: 'a', amount: '50.01' }] };

  expect(() => allocateReceipt(payment, [createInvoice('a', '100.00')])).toThrow(
    'amount 50.00 does not cover the 50.01',
  );
});

it('covers an MXN invoice with its total in USD, rounded to the cent', () => {
  // 1000 / 17.05 = 58.651…, and 58.65 × 17.05 = 999.98.
  const payment = { amount: '58.65', currency: 'USD', exchangeRate: '17.05' };

  expect(allocateReceipt(payment, [createInvoice('a', '1000.00')])).toEqual([
    { invoiceId: 'a', amount: '1000.00' },
  ]);
});

it('rejects invoices in two currencies', () => {
  const invoices = [createInvoice('a', '1.00'), createInvoice('b', '1.00', { currency: 'USD' })];

  expect(() => allocateReceipt({ amount: '100.00', exchangeRate: '17' }, invoices)).toThrow(
    'must share a currency',
  );
});

it('rejects a EUR invoice in a USD account', () => {
  const payment = { amount: '100.00', currency: 'USD', exchangeRate: '19' };

  expect(() => allocateReceipt(payment, [createInvoice('a', '1.00', { currency: 'EUR' })])).toThrow(
    'one of the currencies must be MXN',
  );
});

it('allocates the smaller of the payment and what is open', () => {
  const amountArbitrary = fc
    .integer({ min: 1, max: 100_000 })
    .map((cents) => serializeMoney(Decimal.div(cents, 100)));

  fc.assert(
    fc.property(amountArbitrary, fc.array(amountArbitrary), (amount, openAmounts) => {
      const invoices = openAmounts.map((openAmount, index) =>
        createInvoice(String(index), openAmount),
      );

      const allocations = allocateReceipt({ amount }, invoices);

      expect(sumValues(allocations.map((allocation) => allocation.amount))).toEqual(
        Decimal.min(amount, sumValues(openAmounts)),
      );
    }),
  );
});
