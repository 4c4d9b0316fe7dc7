import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createTestCompany } from '../../../../test/factories/companies';
import {
  createCreditNote,
  createInvoice,
  createInvoiceFields,
  fetchInvoice,
  sendInvoiceAction,
} from '../../../../test/factories/invoices';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function fetchOpenAmounts(...invoices) {
  return Promise.all(
    invoices.map(async (invoice) => (await fetchInvoice(company, invoice)).openAmount),
  );
}

it('reduces its invoice', async () => {
  const invoice = await createInvoice(company, { total: '1160.00' });

  const creditNote = await createCreditNote(company, [invoice], { total: '116.00' });

  expect(await fetchOpenAmounts(invoice, creditNote)).toEqual(['1044.00', '0.00']);
});

it('reduces an invoice that is saved after it', async () => {
  const fields = createInvoiceFields({ total: '1160.00' });
  await createCreditNote(company, [fields], { total: '116.00' });

  expect((await createInvoice(company, fields)).openAmount).toBe('1044.00');
});

it('shows stamped before paid when it covers an invoice that is saved after it', async () => {
  const fields = createInvoiceFields();
  await createCreditNote(company, [fields]);

  const { timeline } = await createInvoice(company, fields);

  expect(timeline).toMatchObject([{ status: 'stamped' }, { status: 'paid' }]);
});

it('fills several invoices in the order in which it names them', async () => {
  const first = await createInvoice(company, { total: '100.00' });
  const second = await createInvoice(company, { total: '100.00' });

  await createCreditNote(company, [second, first], { total: '130.00' });

  expect(await fetchOpenAmounts(first, second)).toEqual(['70.00', '0.00']);
});

it('keeps what exceeds its invoice', async () => {
  const invoice = await createInvoice(company, { total: '100.00' });

  expect((await createCreditNote(company, [invoice], { total: '130.00' })).openAmount).toBe(
    '30.00',
  );
});

it('applies what it kept to another invoice', async () => {
  const creditNote = await createInvoice(company, { type: 'creditNote', total: '30.00' });
  const invoice = await createInvoice(company, { total: '100.00' });

  await sendInvoiceAction(company.owner, creditNote, 'apply-credit', { invoiceId: invoice.id });

  expect(await fetchOpenAmounts(invoice, creditNote)).toEqual(['70.00', '0.00']);
});

it.each([{ counterpartyRfc: 'LME060822IH5' }, { direction: 'received' }, { currency: 'USD' }])(
  'returns 409 when applied to an invoice with %j',
  async (fields) => {
    const creditNote = await createInvoice(company, { type: 'creditNote' });
    const { id: invoiceId } = await createInvoice(company, fields);

    expect(
      await sendInvoiceAction(company.owner, creditNote, 'apply-credit', { invoiceId }),
    ).toMatchObject({
      status: 409,
      body: { code: 'CREDIT_NOT_APPLICABLE' },
    });
  },
);

it('reduces nothing as a draft', async () => {
  const invoice = await createInvoice(company, { total: '1160.00' });

  await createCreditNote(company, [invoice], { uuid: null });

  expect(await fetchOpenAmounts(invoice)).toEqual(['1160.00']);
});

it('reduces its invoice once it is stamped', async () => {
  const invoice = await createInvoice(company, { total: '1160.00' });
  const draft = await createCreditNote(company, [invoice], { uuid: null, total: '116.00' });

  await company.owner.patch(`/invoices/${draft.id}`, { uuid: randomUUID() });

  expect(await fetchOpenAmounts(invoice)).toEqual(['1044.00']);
});

it('reopens its invoice when it is cancelled', async () => {
  const invoice = await createInvoice(company, { total: '1160.00', status: 'sent' });
  const creditNote = await createCreditNote(company, [invoice], { total: '1160.00' });

  await sendInvoiceAction(company.owner, creditNote, 'cancel');

  expect(await fetchInvoice(company, invoice)).toMatchObject({
    status: 'sent',
    openAmount: '1160.00',
  });
});

it('blocks the cancellation of its invoice', async () => {
  const invoice = await createInvoice(company);
  await createCreditNote(company, [invoice], { total: '116.00' });

  expect(await sendInvoiceAction(company.owner, invoice, 'cancel')).toMatchObject({
    status: 409,
    body: { code: 'INVOICE_HAS_PAYMENTS' },
  });
});

it('applies when the credit note that it replaces is cancelled', async () => {
  const invoice = await createInvoice(company, { total: '1160.00' });
  const replacedNote = await createCreditNote(company, [invoice], { total: '1160.00' });
  await createCreditNote(company, [invoice], { total: '580.00' });

  await sendInvoiceAction(company.owner, replacedNote, 'cancel');

  expect(await fetchOpenAmounts(invoice)).toEqual(['580.00']);
});
