import { beforeEach, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createTestCompany } from '../../../../test/factories/companies';
import {
  createInvoice,
  createSupplierInvoice,
  fetchInvoice,
  sendInvoiceAction,
} from '../../../../test/factories/invoices';
import {
  createBankAccount,
  createDisbursement,
  createReceipt,
} from '../../../../test/factories/treasury';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function markManyPaid(body, query = '') {
  return getBody(company.owner.post(`/invoices/mark-paid?${query}`, body));
}

async function createReservedInvoice() {
  const invoice = await createSupplierInvoice(company);
  const bankAccount = await createBankAccount(company);
  await createDisbursement(company, {
    bankAccount,
    amount: '1160',
    invoices: [invoice],
    status: 'approved',
  });
  return invoice;
}

it('settles today what a receipt left open', async () => {
  const invoice = await createInvoice(company);
  const bankAccount = await createBankAccount(company);
  await createReceipt(company, {
    bankAccount,
    amount: '400',
    invoices: [invoice],
    date: '2026-12-01',
  });

  const { body } = await sendInvoiceAction(company.owner, invoice, 'mark-paid');

  expect(body).toMatchObject({
    status: 'paid',
    settlements: [{ amount: '400.00' }, { kind: 'manual', amount: '760.00', date: '2027-01-12' }],
  });
});

it('marks paid an invoice whose total is zero', async () => {
  const invoice = await createInvoice(company, { total: '0.00' });

  expect((await sendInvoiceAction(company.owner, invoice, 'mark-paid')).body.status).toBe('paid');
});

it('returns 409 for an invoice that an approved disbursement reserves', async () => {
  expect(
    await sendInvoiceAction(company.owner, await createReservedInvoice(), 'mark-paid'),
  ).toMatchObject({
    status: 409,
    body: { code: 'INVOICE_IS_RESERVED' },
  });
});

it('totals many invoices by currency', async () => {
  await createInvoice(company, { total: '100.00' });
  await createInvoice(company, { total: '200.50' });
  await createInvoice(company, { total: '30.00', currency: 'USD', exchangeRate: '17' });

  expect(await markManyPaid({ direction: 'issued' })).toEqual({
    paidCount: 3,
    reservedCount: 0,
    totals: [
      { currency: 'MXN', amount: '300.50' },
      { currency: 'USD', amount: '30.00' },
    ],
  });
});

it('marks only the invoices that satisfy the filter and are not excluded', async () => {
  const selected = await createInvoice(company, { issueDate: '2026-09-30' });
  const excluded = await createInvoice(company, { issueDate: '2026-09-30' });
  await createInvoice(company, { issueDate: '2026-10-01' });
  await createSupplierInvoice(company, { issueDate: '2026-09-30' });

  await markManyPaid({
    direction: 'issued',
    issuedThrough: '2026-09-30',
    excludedIds: [excluded.id],
  });

  const { items } = await getBody(company.owner.get('/invoices?status=paid'));
  expect(items).toMatchObject([{ id: selected.id }]);
});

it.each([
  [{ paymentMethod: 'PUE', issueDate: '2026-03-10', dueDate: '2026-04-09' }, '2026-03-10'],
  [{ paymentMethod: 'PPD', issueDate: '2026-03-10', dueDate: '2026-04-09' }, '2026-04-09'],
  [{ paymentMethod: 'PPD', issueDate: '2027-01-05', dueDate: '2027-02-04' }, '2027-01-12'],
])('dates the payment of %j on %s when many are marked without a date', async (fields, date) => {
  const invoice = await createInvoice(company, fields);

  await markManyPaid({ invoiceIds: [invoice.id] });

  expect((await fetchInvoice(company, invoice)).settlements).toMatchObject([{ date }]);
});

it('leaves a reserved invoice open when many are marked', async () => {
  await createReservedInvoice();

  expect(await markManyPaid({ direction: 'received' })).toMatchObject({
    paidCount: 0,
    reservedCount: 1,
  });
});

it('changes nothing in a dry run', async () => {
  const invoice = await createInvoice(company);

  await markManyPaid({ direction: 'issued' }, 'dryRun=true');

  expect((await fetchInvoice(company, invoice)).status).toBe('stamped');
});

it('returns 422 when neither invoiceIds nor direction is given', async () => {
  expect(await company.owner.post('/invoices/mark-paid', {})).toMatchObject({ status: 422 });
});

it('returns 422 for a date before the issue date', async () => {
  const invoice = await createInvoice(company, { issueDate: '2026-12-20' });

  expect(
    await sendInvoiceAction(company.owner, invoice, 'mark-paid', { date: '2026-12-19' }),
  ).toMatchObject({
    status: 422,
    body: { errors: { date: { code: 'BEFORE_ISSUE_DATE' } } },
  });
});

it('pays none of many before its issue date', async () => {
  const invoice = await createInvoice(company, { issueDate: '2026-12-20' });

  await markManyPaid({ direction: 'issued', date: '2026-06-30' });

  expect((await fetchInvoice(company, invoice)).settlements).toMatchObject([
    { date: '2026-12-20' },
  ]);
});
