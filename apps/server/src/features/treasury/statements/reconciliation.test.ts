import { beforeEach, describe, expect, it } from 'vitest';
import { generateBbvaStatement } from '../../../../dev/generateStatement';
import { getBody } from '../../../../test/client';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createInvoice, fetchInvoice } from '../../../../test/factories/invoices';
import { createLines } from '../../../../test/factories/statementFiles';
import {
  confirmLine,
  fetchLines,
  fetchReconciliation,
  importLines,
  importStatement,
  sendConfirmation,
  sendLineAction,
  sendStatement,
} from '../../../../test/factories/statements';
import {
  createBankAccount,
  createDisbursement,
  createReceipt,
  fetchBankAccount,
  sendReversal,
} from '../../../../test/factories/treasury';

const DATE = '2026-11-03';

let company;
let bankAccount;

beforeEach(async () => {
  company = await createTestCompany();
  bankAccount = await createBankAccount(company, { balance: '10000.00' });
});

function undoLine(line) {
  return getBody(sendLineAction(company.owner, line, 'undo'));
}

describe('undoing a line', () => {
  it('reverses the receipt that it recorded, once', async () => {
    const invoice = await createInvoice(company, { total: '1160.00' });
    const [line] = await importLines(company, bankAccount, [[DATE, '1160.00']]);
    await confirmLine(company, line);

    await Promise.all([undoLine(line), undoLine(line)]);

    expect(await fetchInvoice(company, invoice)).toMatchObject({ openAmount: '1160.00' });
    expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '10000.00' });
  });

  it('keeps a transaction that was recorded before, and a disbursement that it paid', async () => {
    await createReceipt(company, { bankAccount, amount: '500.00', date: DATE });
    await createDisbursement(company, { bankAccount, amount: '200.00', status: 'approved' });
    const lines = await importLines(company, bankAccount, [
      [DATE, '500.00'],
      [DATE, '-200.00'],
    ]);
    for (const line of lines) await confirmLine(company, line);

    expect(await Promise.all(lines.map(undoLine))).toMatchObject([
      { status: 'pending' },
      { status: 'pending' },
    ]);
    expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '10300.00' });
  });

  it('makes an ignored line pending', async () => {
    const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);
    await getBody(sendLineAction(company.owner, line, 'ignore'));
    expect(await fetchLines(company, bankAccount, 'done')).toMatchObject([{ status: 'ignored' }]);

    expect(await undoLine(line)).toMatchObject({ status: 'pending' });
  });
});

it('makes a line pending when its transaction is reversed', async () => {
  const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);
  const { transaction } = await confirmLine(company, line, { kind: 'payment' });

  await getBody(sendReversal(company.owner, transaction.id));

  expect(await fetchLines(company, bankAccount)).toMatchObject([
    { id: line.id, transaction: null },
  ]);
});

it('neither lists nor confirms a line that a later opening date includes', async () => {
  const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);

  await getBody(
    company.owner.patch(`/bank-accounts/${bankAccount.id}`, { openingDate: '2026-12-01' }),
  );

  expect(await fetchLines(company, bankAccount)).toEqual([]);
  expect((await sendConfirmation(company.owner, line, { kind: 'payment' })).body.code).toBe(
    'LINE_BEFORE_OPENING',
  );
});

describe('the balances', () => {
  it('are null before the first import', async () => {
    expect(await fetchReconciliation(company, bankAccount)).toMatchObject({
      pendingCount: 0,
      date: null,
      balances: null,
    });
  });

  it("are those at the end of the statement's last day", async () => {
    await createReceipt(company, { bankAccount, amount: '500.00', date: DATE });
    await createReceipt(company, { bankAccount, amount: '9999.00', date: '2026-11-04' });
    await importLines(company, bankAccount, [
      [DATE, '500.00'],
      [DATE, '-5.80'],
    ]);

    expect(await fetchReconciliation(company, bankAccount)).toMatchObject({
      pendingCount: 2,
      date: DATE,
      balances: { statement: '10494.20', books: '10500.00', difference: '-5.80' },
    });
  });

  it("use the day's last line although an earlier one was imported later", async () => {
    const lines = createLines(
      [
        [DATE, '500.00'],
        [DATE, '-5.80'],
      ],
      '10000.00',
    );
    await importStatement(company, bankAccount, generateBbvaStatement(lines.slice(1)));
    await importStatement(company, bankAccount, generateBbvaStatement(lines));

    expect((await fetchReconciliation(company, bankAccount)).balances.statement).toBe('10494.20');
  });
});

describe('access', () => {
  it('lets treasury: write pay an invoice without the invoices level', async () => {
    const invoice = await createInvoice(company, { total: '1160.00' });
    const [line] = await importLines(company, bankAccount, [[DATE, '1160.00']]);

    await getBody(sendConfirmation(await createMember(company, { treasury: 'write' }), line));

    expect(await fetchInvoice(company, invoice)).toMatchObject({ status: 'paid' });
  });

  it('returns 403 for each write with treasury: read', async () => {
    const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);
    const reader = await createMember(company, { treasury: 'read' });

    const responses = await Promise.all([
      sendStatement(reader, bankAccount, 'x'),
      sendConfirmation(reader, line, { kind: 'payment' }),
      sendLineAction(reader, line, 'ignore'),
      sendLineAction(reader, line, 'undo'),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });

  it("returns 404 for another company's line", async () => {
    const [line] = await importLines(company, bankAccount, [[DATE, '500.00']]);
    const otherCompany = await createTestCompany({ owner: company.owner });

    expect(await sendLineAction(otherCompany.owner, line, 'ignore')).toMatchObject({ status: 404 });
  });
});
