import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/companies';
import { createCreditNote, createInvoice } from '../../../test/factories/invoices';
import { queryAsSystem, queryAsUser } from '../../../test/sql';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function sendChanges(invoice, changes) {
  return company.owner.patch(`/invoices/${invoice.id}`, changes);
}

async function createXmlInvoice() {
  const invoice = await createInvoice(company);
  await queryAsSystem('update invoices set is_from_stamped_xml = true where id = $1', [invoice.id]);
  return invoice;
}

it('changes the amounts of a typed invoice, and with them what is open', async () => {
  const changes = { subtotal: '2000', tax: '320', total: '2320' };

  const { body } = await sendChanges(await createInvoice(company), changes);

  expect(body).toMatchObject({ total: '2320.00', openAmount: '2320.00' });
});

it('infers the VAT again from changed amounts', async () => {
  const invoice = await createInvoice(company);

  await sendChanges(invoice, { tax: '80', total: '1080' });

  expect(
    await queryAsSystem('select standard_vat, border_vat from invoices where id = $1', [
      invoice.id,
    ]),
  ).toEqual([{ standardVat: '0.00', borderVat: '80.00' }]);
});

it('checks a changed total against the stored terms', async () => {
  expect(await sendChanges(await createInvoice(company), { total: '1200' })).toMatchObject({
    status: 422,
    body: { errors: { total: { code: 'TOTAL_MISMATCH' } } },
  });
});

it('stamps a draft that gets its uuid', async () => {
  const draft = await createInvoice(company, { uuid: null });

  expect((await sendChanges(draft, { uuid: randomUUID() })).body.status).toBe('stamped');
});

it('keeps a draft that gets its uuid when the user says so', async () => {
  const draft = await createInvoice(company, { uuid: null });

  const { body } = await sendChanges(draft, { uuid: randomUUID(), status: 'draft' });

  expect(body.status).toBe('draft');
});

it('does not clear the uuid of a stamped invoice', async () => {
  expect(await sendChanges(await createInvoice(company), { uuid: null })).toMatchObject({
    status: 422,
    body: { errors: { uuid: { code: 'UUID_REQUIRED' } } },
  });
});

it('does not return a stamped invoice to draft', async () => {
  expect(await sendChanges(await createInvoice(company), { status: 'draft' })).toMatchObject({
    status: 409,
    body: { code: 'INVALID_TRANSITION' },
  });
});

it("does not carry one currency's rate over to another", async () => {
  const { body } = await sendChanges(await createInvoice(company), { currency: 'EUR' });

  expect(body).toMatchObject({ currency: 'EUR', exchangeRate: null });
});

it.each([{ counterpartyName: 'Otra' }, { issueDate: '2026-01-01' }, { total: '1160.01' }])(
  'locks %j in an invoice from a stamped XML',
  async (changes) => {
    expect(await sendChanges(await createXmlInvoice(), changes)).toMatchObject({
      status: 409,
      body: { code: 'FIELD_IS_FROM_XML' },
    });
  },
);

it('changes the due date of an invoice from a stamped XML', async () => {
  const { body } = await sendChanges(await createXmlInvoice(), { dueDate: '2027-03-01' });

  expect(body.dueDate).toBe('2027-03-01');
});

it('locks the amounts of an invoice that is partly settled', async () => {
  const invoice = await createInvoice(company);
  await createCreditNote(company, [invoice], { total: '116.00' });

  expect(await sendChanges(invoice, { subtotal: '50', tax: '8', total: '58' })).toMatchObject({
    status: 409,
    body: { code: 'INVOICE_HAS_PAYMENTS' },
  });
});

it.each(['paid', 'cancelled'])('returns 409 for a change to a %s invoice', async (status) => {
  const invoice = await createInvoice(company, { status });

  expect(await sendChanges(invoice, { dueDate: '2027-03-01' })).toMatchObject({
    status: 409,
    body: { code: 'RECORD_IS_FINAL' },
  });
});

it.each(['paid', 'cancelled'])(
  'rejects a change to a %s invoice in the database',
  async (status) => {
    await createInvoice(company, { status });

    await expect(queryAsUser(company.owner, "update invoices set status = 'sent'")).rejects.toThrow(
      'RECORD_IS_FINAL',
    );
  },
);

it.each([
  [null, 200],
  ['17', 409],
])(
  'responds to a new rate for a paid USD invoice whose rate is %s with %i',
  async (exchangeRate, status) => {
    const invoice = await createInvoice(company, { status: 'paid', currency: 'USD', exchangeRate });

    expect(await sendChanges(invoice, { exchangeRate: '18' })).toMatchObject({ status });
  },
);
