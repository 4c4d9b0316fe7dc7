import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createMember, createTestCompany } from '../../../test/factories/companies';
import {
  createInvoice,
  createInvoiceFields,
  createSupplierInvoice,
  fetchInvoice,
  sendInvoiceAction,
} from '../../../test/factories/invoices';
import { queryAsSystem } from '../../../test/sql';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function sendInvoice(fields) {
  return company.owner.post('/invoices', createInvoiceFields(fields));
}

describe('creation', () => {
  it('stamps an invoice that has a uuid', async () => {
    expect(await createInvoice(company)).toMatchObject({
      status: 'stamped',
      openAmount: '1160.00',
    });
  });

  it('keeps a draft that has a uuid when the user says so', async () => {
    expect(await createInvoice(company, { status: 'draft' })).toMatchObject({ status: 'draft' });
  });

  it('saves an invoice without a uuid as a draft with nothing open', async () => {
    expect(await createInvoice(company, { uuid: null })).toMatchObject({
      status: 'draft',
      openAmount: '0.00',
    });
  });

  it('settles an invoice that is created as paid', async () => {
    expect(await createInvoice(company, { status: 'paid' })).toMatchObject({
      status: 'paid',
      settlements: [{ kind: 'manual', amount: '1160.00', date: '2026-11-20' }],
    });
  });

  it.each([
    [{ subtotal: '1000', tax: '160', total: '1200' }, 'total', 'TOTAL_MISMATCH'],
    [{ subtotal: '1000', tax: '160', total: '1160.02' }, 'total', 'TOTAL_MISMATCH'],
    [{ subtotal: 'mil' }, 'subtotal', 'INVALID_AMOUNT'],
    [{ uuid: null, status: 'stamped' }, 'uuid', 'UUID_REQUIRED'],
    [{ uuid: '6D7434A6-E3F2-47AD-9E4C' }, 'uuid', 'INVALID_UUID'],
    [{ counterpartyRfc: 'XIA190128' }, 'counterpartyRfc', 'INVALID_RFC'],
    [{ currency: 'MXN', exchangeRate: '17' }, 'exchangeRate', 'INVALID_VALUE'],
    [{ currency: 'USD', exchangeRate: '0' }, 'exchangeRate', 'INVALID_EXCHANGE_RATE'],
  ])('returns 422 for %j', async (fields, field, code) => {
    expect(await sendInvoice(fields)).toMatchObject({
      status: 422,
      body: { errors: { [field]: { code } } },
    });
  });

  it.each([
    { subtotal: '1000', tax: '160', total: '1160.01' },
    { subtotal: '2000', tax: '320', localTax: '60', total: '2380' },
    {
      subtotal: '1100',
      discount: '100',
      tax: '160',
      withheldTax: '60',
      localWithheldTax: '20',
      total: '1080',
    },
    { counterpartyRfc: 'H&E951128469' },
    { counterpartyRfc: 'LME060822IH5' },
  ])('accepts %j', async (fields) => {
    expect(await sendInvoice(fields)).toMatchObject({ status: 201 });
  });

  it('returns 409 for the same uuid in lower case', async () => {
    const { uuid } = await createInvoice(company);

    expect(await sendInvoice({ uuid: uuid.toLowerCase() })).toMatchObject({
      status: 409,
      body: { errors: { uuid: { code: 'DUPLICATE' } } },
    });
  });

  it('accepts a uuid that another company has', async () => {
    const { uuid } = await createInvoice(await createTestCompany());

    expect(await sendInvoice({ uuid })).toMatchObject({ status: 201 });
  });

  it('returns the first result for a repeated id', async () => {
    const fields = { id: randomUUID(), uuid: randomUUID() };

    const [first, second] = await Promise.all([
      createInvoice(company, fields),
      createInvoice(company, fields),
    ]);

    expect(second).toEqual(first);
  });

  it('is due after 30 days by default', async () => {
    const invoice = await createInvoice(company, { issueDate: '2027-01-05', dueDate: null });

    expect(invoice.dueDate).toBe('2027-02-04');
  });

  it("takes a missing USD rate from the table's last entry on or before the issue date", async () => {
    await queryAsSystem(
      `insert into exchange_rates (company_id, date, usd_mxn)
      values ($1, '2026-10-20', 17.05), ($1, '2026-10-22', 18)`,
      [company.id],
    );

    const invoice = await createInvoice(company, { currency: 'USD', issueDate: '2026-10-21' });

    expect(invoice.exchangeRate).toBe('17.05');
  });
});

describe('status', () => {
  it('records who set each status and when', async () => {
    const accountant = await createMember(
      company,
      { invoices: 'write' },
      { displayName: 'Ana Paz' },
    );
    const invoice = await createInvoice(company);

    await sendInvoiceAction(accountant, invoice, 'mark-sent');

    expect((await fetchInvoice(company, invoice)).timeline).toEqual([
      { status: 'stamped', authorName: 'Olivia Dueñas', at: expect.stringMatching(/^2027-01-12T/) },
      { status: 'sent', authorName: 'Ana Paz', at: expect.stringMatching(/^2027-01-12T/) },
    ]);
  });

  it('leaves nothing open on a cancelled invoice', async () => {
    const response = await sendInvoiceAction(company.owner, await createInvoice(company), 'cancel');

    expect(response.body).toMatchObject({ status: 'cancelled', openAmount: '0.00' });
  });

  it.each([
    ['draft', 'mark-sent'],
    ['draft', 'mark-paid'],
    ['paid', 'cancel'],
    ['paid', 'mark-paid'],
    ['cancelled', 'mark-sent'],
    ['cancelled', 'mark-paid'],
  ])('returns 409 when a %s invoice gets %s', async (status, action) => {
    const invoice = await createInvoice(company, { status });

    expect(await sendInvoiceAction(company.owner, invoice, action)).toMatchObject({
      status: 409,
      body: { code: 'INVALID_TRANSITION' },
    });
  });

  it('deletes a draft', async () => {
    const { id } = await createInvoice(company, { uuid: null });

    await company.owner.delete(`/invoices/${id}`);

    expect(await company.owner.get(`/invoices/${id}`)).toMatchObject({ status: 404 });
  });

  it('does not delete a stamped invoice', async () => {
    const { id } = await createInvoice(company);

    expect(await company.owner.delete(`/invoices/${id}`)).toMatchObject({ status: 409 });
  });
});

describe('list', () => {
  it.each([
    ['', ['C-3', 'B-2', 'A-1']],
    ['direction=received', ['C-3']],
    ['direction=issued&status=paid', ['B-2']],
    ['isOpen=true', ['C-3', 'A-1']],
    ['search=electricos', ['C-3']],
    ['issuedFrom=2026-10-02&issuedThrough=2026-10-02', ['B-2']],
  ])('filters by "%s", the latest first', async (query, expectedFolios) => {
    await createInvoice(company, { folio: 'A-1', issueDate: '2026-10-01' });
    await createInvoice(company, { folio: 'B-2', issueDate: '2026-10-02', status: 'paid' });
    await createSupplierInvoice(company, { folio: 'C-3', issueDate: '2026-10-03' });

    const { items } = await getBody(company.owner.get(`/invoices?${query}`));

    expect(items.map(({ folio }) => folio)).toEqual(expectedFolios);
  });

  it('pages from the earliest due date', async () => {
    await createInvoice(company, { dueDate: '2026-12-01', issueDate: '2026-10-02' });
    await createInvoice(company, { dueDate: '2026-11-01', issueDate: '2026-10-01' });
    const { nextCursor } = await getBody(company.owner.get('/invoices?sort=dueDate&limit=1'));

    const page = await getBody(company.owner.get(`/invoices?sort=dueDate&cursor=${nextCursor}`));

    expect(page.items).toMatchObject([{ dueDate: '2026-12-01' }]);
  });
});
