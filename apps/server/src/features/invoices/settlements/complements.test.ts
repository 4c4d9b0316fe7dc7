import { beforeEach, expect, it } from 'vitest';
import { createTestCompany } from '../../../../test/factories/companies';
import { insertComplement } from '../../../../test/factories/complements';
import {
  createInvoice,
  createInvoiceFields,
  fetchInvoice,
  sendInvoiceAction,
} from '../../../../test/factories/invoices';
import {
  createBankAccount,
  createReceipt,
  sendReversal,
} from '../../../../test/factories/treasury';

let company;
let bankAccount;
let invoice;

beforeEach(async () => {
  company = await createTestCompany();
  bankAccount = await createBankAccount(company);
  invoice = await createInvoice(company, { total: '1000.00', paymentMethod: 'PPD' });
});

function recordReceipt(amount, date) {
  return createReceipt(company, { bankAccount, invoices: [invoice], amount, date });
}

function recordComplement(amount, date, installmentNumber = 1) {
  return insertComplement(company, invoice, { amount, date, installmentNumber });
}

async function fetchOpenAmount() {
  return (await fetchInvoice(company, invoice)).openAmount;
}

it('counts a payment that only the complement reports', async () => {
  await recordComplement('400', '2026-12-01');

  expect(await fetchOpenAmount()).toBe('600.00');
});

it('pays an invoice that is saved after it', async () => {
  const fields = createInvoiceFields({ total: '500.00' });
  await insertComplement(company, fields, { amount: '500', date: '2026-12-01' });

  expect((await createInvoice(company, fields)).status).toBe('paid');
});

it.each([
  ['the same amount and date', '400', '2026-12-01', '600.00'],
  ['the same amount and another date', '400', '2026-11-10', '600.00'],
  ['a centavo less', '399.99', '2026-11-10', '600.00'],
  ['100 more on the same date', '500', '2026-12-01', '500.00'],
  ['another amount and date', '250', '2026-11-10', '350.00'],
])('follows a receipt of 400 with %s', async (_, amount, date, expectedOpenAmount) => {
  await recordReceipt('400', '2026-12-01');

  await recordComplement(amount, date);

  expect(await fetchOpenAmount()).toBe(expectedOpenAmount);
});

it('counts once a payment that is recorded after its complement', async () => {
  await recordComplement('400', '2026-12-01');

  await recordReceipt('400', '2026-12-02');

  expect(await fetchOpenAmount()).toBe('600.00');
});

it.each([
  ['700', '300.00'],
  ['1000', '0.00'],
])(
  'counts once a later receipt of %s, which is more than its complement left open',
  async (amount, expectedOpenAmount) => {
    await recordComplement(amount, '2026-12-01');

    await recordReceipt(amount, '2026-12-01');

    expect(await fetchOpenAmount()).toBe(expectedOpenAmount);
  },
);

it.each([
  ['300', '2026-12-31', '400.00'],
  ['700', '2026-12-03', '0.00'],
])(
  'counts %s on %s apart from a receipt that its previous balance includes',
  async (amount, date, expectedOpenAmount) => {
    await recordReceipt('300', '2026-12-01');

    await insertComplement(company, invoice, { amount, date, previousBalance: '700' });

    expect(await fetchOpenAmount()).toBe(expectedOpenAmount);
  },
);

it('pairs with a receipt of another date that its previous balance does not include', async () => {
  await recordReceipt('300', '2026-12-01');

  await insertComplement(company, invoice, {
    amount: '300',
    date: '2026-12-10',
    previousBalance: '1000',
  });

  expect(await fetchOpenAmount()).toBe('700.00');
});

it('counts once a receipt of over half the total, whatever its date', async () => {
  await recordComplement('700', '2026-11-01');

  await recordReceipt('700', '2027-01-12');

  expect(await fetchOpenAmount()).toBe('300.00');
});

it('counts a later installment of the same amount', async () => {
  await recordComplement('500', '2026-11-01');

  await recordReceipt('500', '2026-12-01');

  expect(await fetchOpenAmount()).toBe('0.00');
});

it('pairs each of two equal installments with the receipt of its own date', async () => {
  await recordComplement('300', '2026-11-01');
  await recordReceipt('300', '2026-12-01');

  await recordComplement('300', '2026-12-01', 2);

  expect((await fetchInvoice(company, invoice)).settlements).toMatchObject([
    { kind: 'complement', date: '2026-11-01', countedAmount: '300.00' },
    { kind: 'payment', date: '2026-12-01', countedAmount: '300.00' },
    { kind: 'complement', date: '2026-12-01', countedAmount: '0.00' },
  ]);
});

it('counts once an installment whose complement was issued again', async () => {
  await recordComplement('400', '2026-12-01');

  await recordComplement('400', '2026-12-01');

  expect(await fetchOpenAmount()).toBe('600.00');
});

it('adds nothing to an invoice that was marked paid', async () => {
  await sendInvoiceAction(company.owner, invoice, 'mark-paid');

  await recordComplement('400', '2026-11-01');

  expect(await fetchInvoice(company, invoice)).toMatchObject({
    status: 'paid',
    settledAmount: '1000.00',
  });
});

it("counts on its own date in place of Mark paid's", async () => {
  await sendInvoiceAction(company.owner, invoice, 'mark-paid');

  await recordComplement('400', '2026-11-01');

  expect((await fetchInvoice(company, invoice)).settlements).toMatchObject([
    { kind: 'complement', date: '2026-11-01', countedAmount: '400.00' },
    { kind: 'manual', date: '2027-01-12', countedAmount: '600.00' },
  ]);
});

it('is not taken for the other half that is marked paid on the same day', async () => {
  await recordComplement('500', '2027-01-12');

  expect((await sendInvoiceAction(company.owner, invoice, 'mark-paid')).body.status).toBe('paid');
});

it('counts no more than the total', async () => {
  await recordComplement('1000.50', '2026-12-01');

  expect(await fetchInvoice(company, invoice)).toMatchObject({
    status: 'paid',
    settledAmount: '1000.00',
  });
});

it('counts again when the receipt that it reported is reversed', async () => {
  const receipt = await recordReceipt('400', '2026-12-01');
  await recordComplement('400', '2026-12-01');

  await sendReversal(company.owner, receipt.id);

  expect(await fetchOpenAmount()).toBe('600.00');
});

it('reopens its invoice when it is cancelled', async () => {
  const complement = await recordComplement('1000', '2026-12-01');

  await sendInvoiceAction(company.owner, complement, 'cancel');

  expect(await fetchOpenAmount()).toBe('1000.00');
});
