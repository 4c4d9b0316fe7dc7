import { beforeEach, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createTestCompany } from '../../../../test/factories/companies';
import { createInvoice, sendInvoiceAction } from '../../../../test/factories/invoices';
import { confirmLine, fetchLines, importLines } from '../../../../test/factories/statements';
import {
  createBankAccount,
  createDisbursement,
  fetchBankAccount,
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

function fetchSureMatches() {
  return getBody(company.owner.get(`/bank-accounts/${bankAccount.id}/sure-matches`));
}

function confirmAll({ items }) {
  return getBody(company.owner.post('/statement-lines/confirm', { items }));
}

it('records only the sure lines, once, when sent twice', async () => {
  await createInvoice(company, { total: '1160.00', folio: 'A-1001' });
  await createInvoice(company, { total: '580.00' });
  await importLines(company, bankAccount, [
    [DATE, '1160.00', 'XIA190128J61 PAGO A1001'],
    [DATE, '580.00'],
    [DATE, '-5.00', 'COMISION SPEI'],
  ]);
  const sureMatches = await fetchSureMatches();

  await Promise.all([confirmAll(sureMatches), confirmAll(sureMatches)]);

  expect(await fetchBalance()).toBe('11155.00');
  expect(await fetchLines(company, bankAccount)).toMatchObject([{ amount: '580.00' }]);
});

it('does not record a fee that was recorded by hand after they were fetched', async () => {
  const [line] = await importLines(company, bankAccount, [[DATE, '-50.00', 'COMISION']]);
  const sureMatches = await fetchSureMatches();
  const fee = await getBody(
    company.owner.post('/fees', { bankAccountId: bankAccount.id, amount: '50.00', date: DATE }),
  );

  expect((await confirmAll(sureMatches)).failures).toMatchObject([{ code: 'MATCH_NOT_SURE' }]);
  expect((await confirmLine(company, line)).transaction.id).toBe(fee.id);
  expect(await fetchBalance()).toBe('9950.00');
});

it('skips the lines that fail', async () => {
  const invoice = await createInvoice(company, { total: '1160.00', folio: 'A-1001' });
  await createDisbursement(company, { bankAccount, amount: '9990.00', status: 'approved' });
  await importLines(company, bankAccount, [
    [DATE, '1160.00', 'XIA190128J61 PAGO A1001'],
    [DATE, '-350.00', 'COMISION ANUAL'],
    [DATE, '-5.00', 'COMISION SPEI'],
  ]);
  const sureMatches = await fetchSureMatches();
  await getBody(sendInvoiceAction(company.owner, invoice, 'cancel'));

  const result = await confirmAll(sureMatches);

  expect(result).toMatchObject({
    confirmedCount: 1,
    failures: [{ code: 'MATCH_NOT_SURE' }, { code: 'BALANCE_IS_RESERVED' }],
  });
  expect(await fetchBalance()).toBe('9995.00');
});
