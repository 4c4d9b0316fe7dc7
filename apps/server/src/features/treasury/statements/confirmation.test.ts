import { beforeEach, describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createTestCompany } from '../../../../test/factories/companies';
import { insertComplement } from '../../../../test/factories/complements';
import {
  createInvoice,
  createSupplierInvoice,
  fetchInvoice,
  sendInvoiceAction,
} from '../../../../test/factories/invoices';
import { confirmLine, importLines, sendConfirmation } from '../../../../test/factories/statements';
import {
  createBankAccount,
  createDisbursement,
  createReceipt,
  fetchBankAccount,
  sendDisbursementAction,
  sendReversal,
} from '../../../../test/factories/treasury';

const DATE = '2026-11-03';

let company;
let bankAccount;

beforeEach(async () => {
  company = await createTestCompany();
  bankAccount = await createBankAccount(company, { balance: '10000.00' });
});

async function fetchBalance() {
  return (await fetchBankAccount(company, bankAccount)).balance;
}

describe('a recorded transaction', () => {
  it('is matched without changing the balance', async () => {
    const receipt = await createReceipt(company, {
      bankAccount,
      amount: '500.00',
      date: '2026-11-02',
    });
    const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);

    expect(await confirmLine(company, line)).toMatchObject({
      status: 'matched',
      transaction: { id: receipt.id },
    });
    expect(await fetchBalance()).toBe('10500.00');
  });

  it('is suggested at any date, in place of a second payment of its invoice', async () => {
    const invoice = await createInvoice(company, { total: '1160.00', folio: 'A-501' });
    const receipt = await createReceipt(company, {
      bankAccount,
      amount: '580.00',
      date: '2027-01-08',
      invoices: [invoice],
    });

    const [line] = await importLines(company, bankAccount, [
      ['2026-12-10', '580.00', 'XIA190128J61 FACT 501'],
    ]);

    expect(line.suggestion).toMatchObject({ match: { transactionId: receipt.id }, isSure: false });
  });

  it('is suggested on one page only', async () => {
    await createReceipt(company, { bankAccount, amount: '500.00', date: '2026-11-04' });
    await importLines(company, bankAccount, [
      [DATE, '500.00'],
      ['2026-11-04', '500.00'],
    ]);
    const path = `/bank-accounts/${bankAccount.id}/statement-lines?limit=1`;

    const firstPage = await getBody(company.owner.get(path));
    const secondPage = await getBody(company.owner.get(`${path}&cursor=${firstPage.nextCursor}`));

    expect([firstPage, secondPage].map(({ items }) => items[0].suggestion?.match.kind)).toEqual([
      undefined,
      'transaction',
    ]);
  });

  it('is not suggested if it is reversed, a reversing entry or the opening entry', async () => {
    const receipt = await createReceipt(company, { bankAccount, amount: '500.00', date: DATE });
    await getBody(sendReversal(company.owner, receipt.id));

    const lines = await importLines(company, bankAccount, [
      ['2026-10-01', '10000.00'],
      [DATE, '500.00'],
      [DATE, '-500.00'],
    ]);

    expect(lines.map(({ suggestion }) => suggestion)).toEqual([undefined, undefined, undefined]);
  });

  it('goes to one of two lines that are confirmed at once', async () => {
    const { id: transactionId } = await createReceipt(company, {
      bankAccount,
      amount: '500.00',
      date: DATE,
    });
    const lines = await importLines(company, bankAccount, [
      [DATE, '500.00'],
      [DATE, '500.00'],
    ]);

    const responses = await Promise.all(
      lines.map((line) =>
        sendConfirmation(company.owner, line, { kind: 'transaction', transactionId }),
      ),
    );

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'TRANSACTION_NOT_MATCHABLE',
      'matched',
    ]);
  });

  it('is rejected if its amount differs', async () => {
    const { id: transactionId } = await createReceipt(company, {
      bankAccount,
      amount: '499.99',
      date: DATE,
    });
    const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);

    const response = await sendConfirmation(company.owner, line, {
      kind: 'transaction',
      transactionId,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'MATCH_AMOUNT_DIFFERS' } });
  });

  it('is a candidate at any date, the nearest first', async () => {
    await createReceipt(company, { bankAccount, amount: '500.00', date: '2027-01-05' });
    await createReceipt(company, { bankAccount, amount: '500.00', date: '2026-12-01' });
    const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);

    const { items } = await getBody(company.owner.get(`/statement-lines/${line.id}/candidates`));

    expect(items).toMatchObject([{ date: '2026-12-01' }, { date: '2027-01-05' }]);
  });
});

describe('an approved disbursement', () => {
  it("is paid on the line's date, with its invoices", async () => {
    const invoice = await createSupplierInvoice(company, { total: '1160.00' });
    await createDisbursement(company, {
      bankAccount,
      amount: '1160.00',
      invoices: [invoice],
      status: 'approved',
    });
    const [line] = await importLines(company, bankAccount, [[DATE, '-1160.00']]);

    expect((await confirmLine(company, line)).transaction).toMatchObject({
      kind: 'disbursement',
      date: DATE,
    });
    expect(await fetchInvoice(company, invoice)).toMatchObject({ status: 'paid' });
  });

  it('is not paid again if someone marked it paid after the suggestion', async () => {
    const disbursement = await createDisbursement(company, {
      bankAccount,
      amount: '1000.00',
      status: 'approved',
    });
    const [line] = await importLines(company, bankAccount, [[DATE, '-1000.00']]);
    await getBody(sendDisbursementAction(company.owner, disbursement, 'pay'));

    await confirmLine(company, line);

    expect(await fetchBalance()).toBe('9000.00');
  });
});

describe('open invoices', () => {
  it.each([
    ['receipt', createInvoice, '1160.00', 'SPEI RECIBIDO XIA190128J61'],
    ['withdrawal', createSupplierInvoice, '-1160.00', 'SPEI ENVIADO H&E951128469'],
  ])('are paid by a %s', async (kind, createOpenInvoice, amount, description) => {
    const invoice = await createOpenInvoice(company, { total: '1160.00' });
    const [line] = await importLines(company, bankAccount, [[DATE, amount, description]]);

    expect((await confirmLine(company, line)).transaction).toMatchObject({ kind, date: DATE });
    expect(await fetchInvoice(company, invoice)).toMatchObject({ status: 'paid' });
  });

  it('are paid once when the confirmation is sent three times at once', async () => {
    await createInvoice(company, { total: '1160.00' });
    const [line] = await importLines(company, bankAccount, [[DATE, '1160.00']]);

    await Promise.all([1, 2, 3].map(() => confirmLine(company, line)));

    expect(await fetchBalance()).toBe('11160.00');
  });

  it('are no sure match after one of the same amount was marked paid', async () => {
    await getBody(sendInvoiceAction(company.owner, await createInvoice(company), 'mark-paid'));
    await createInvoice(company);

    const [line] = await importLines(company, bankAccount, [[DATE, '1160.00', 'XIA190128J61']]);

    expect(line.suggestion).toMatchObject({ match: { kind: 'payment' }, isSure: false });
  });

  it('are no sure match if a payment complement already reports a payment', async () => {
    const invoice = await createInvoice(company, { total: '1160.00', folio: 'A-501' });
    await insertComplement(company, invoice, { date: '2026-11-10', amount: '580.00' });

    const [line] = await importLines(company, bankAccount, [
      ['2026-11-17', '580.00', 'XIA190128J61 FACT 501'],
    ]);

    expect(line.suggestion).toMatchObject({ match: { kind: 'payment' }, isSure: false });
    expect(await fetchInvoice(company, invoice)).toMatchObject({ openAmount: '580.00' });
  });

  it('can be in another currency, at a stated rate', async () => {
    const invoice = await createInvoice(company, { total: '116.00', currency: 'USD' });
    const [line] = await importLines(company, bankAccount, [[DATE, '1800.00']]);

    await confirmLine(company, line, {
      kind: 'payment',
      invoiceIds: [invoice.id],
      exchangeRate: '18',
    });

    expect(await fetchInvoice(company, invoice)).toMatchObject({ openAmount: '16.00' });
  });
});

it('returns 409 for another match of a confirmed line', async () => {
  const [line] = await importLines(company, bankAccount, [[DATE, '-5.00', 'COMISION SPEI']]);
  await confirmLine(company, line, { kind: 'fee' });

  const response = await sendConfirmation(company.owner, line, { kind: 'payment' });

  expect(response).toMatchObject({ status: 409, body: { code: 'LINE_NOT_PENDING' } });
});

it('returns 422 for a deposit as a fee', async () => {
  const [line] = await importLines(company, bankAccount, [[DATE, '5.00']]);

  expect(await sendConfirmation(company.owner, line, { kind: 'fee' })).toMatchObject({
    status: 422,
  });
});
