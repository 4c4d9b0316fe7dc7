import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../../../../test/factories/companies';
import { createInvoice, fetchInvoice } from '../../../../test/factories/invoices';
import {
  createBankAccount,
  createDisbursement,
  createReceipt,
  fetchBankAccount,
  fetchTransactions,
  sendReversal,
} from '../../../../test/factories/treasury';
import { queryAsSystem } from '../../../../test/sql';

let company;
let bankAccount;

beforeEach(async () => {
  company = await createTestCompany();
  bankAccount = await createBankAccount(company, { balance: '5000.00' });
});

async function fetchBalance(account = bankAccount) {
  return (await fetchBankAccount(company, account)).balance;
}

function sendFee(amount) {
  return company.owner.post('/fees', { bankAccountId: bankAccount.id, amount });
}

function sendTransfer(target, fields) {
  return company.owner.post('/transfers', {
    sourceAccountId: bankAccount.id,
    targetAccountId: target.id,
    ...fields,
  });
}

describe('receipt', () => {
  it('adds to the balance once for a repeated id', async () => {
    const fields = { id: randomUUID(), bankAccount, amount: '400.50' };

    await Promise.all([1, 2].map(() => createReceipt(company, fields)));

    expect(await fetchBalance()).toBe('5400.50');
  });

  it('pays part of an invoice', async () => {
    const invoice = await createInvoice(company, { total: '116000.00' });

    await createReceipt(company, { bankAccount, amount: '40000', invoices: [invoice] });

    expect(await fetchInvoice(company, invoice)).toMatchObject({
      status: 'stamped',
      openAmount: '76000.00',
    });
  });

  it('marks an invoice paid when nothing is left open', async () => {
    const invoices = [await createInvoice(company, { total: '1160.00' })];
    await createReceipt(company, { bankAccount, amount: '1000', invoices });

    const { allocations } = await createReceipt(company, { bankAccount, amount: '160', invoices });

    expect(allocations).toMatchObject([{ amount: '160.00', status: 'paid' }]);
  });

  it.each([
    ['USD', '4000.00'],
    ['MXN', '72000.00'],
  ])('leaves USD 6,000 of 10,000 open after %s %s at 18.00', async (currency, amount) => {
    const invoice = await createInvoice(company, {
      total: '10000.00',
      currency: 'USD',
      exchangeRate: '17.00',
    });
    const account = await createBankAccount(company, { currency });

    await createReceipt(company, {
      bankAccount: account,
      amount,
      exchangeRate: '18.00',
      invoices: [invoice],
    });

    expect((await fetchInvoice(company, invoice)).openAmount).toBe('6000.00');
  });
});

describe('fee', () => {
  it('may overdraw an account without approvals', async () => {
    await sendFee('5000.01');

    expect(await fetchBalance()).toBe('-0.01');
  });

  it('returns 409 when it would leave an approval uncovered', async () => {
    await createDisbursement(company, { bankAccount, amount: '5000', status: 'approved' });

    expect(await sendFee('0.01')).toMatchObject({
      status: 409,
      body: { code: 'BALANCE_IS_RESERVED' },
    });
  });
});

describe('transfer', () => {
  it('moves the amount, and charges the fee to the source', async () => {
    const target = await createBankAccount(company, { balance: '0' });

    await sendTransfer(target, { amount: '1000', fee: '5.80' });

    expect([await fetchBalance(), await fetchBalance(target)]).toEqual(['3994.20', '1000.00']);
  });

  it('converts at the stated rate', async () => {
    const target = await createBankAccount(company, { currency: 'USD', balance: '0' });

    await sendTransfer(target, { amount: '1000', exchangeRate: '17.05' });

    // 1000 / 17.05 = 58.651…
    expect(await fetchBalance(target)).toBe('58.65');
  });

  it('requires a rate between currencies', async () => {
    const target = await createBankAccount(company, { currency: 'USD' });

    expect(await sendTransfer(target, { amount: '1000' })).toMatchObject({
      status: 422,
      body: { errors: { exchangeRate: { code: 'REQUIRED' } } },
    });
  });

  it('does not take what an approval reserves', async () => {
    await createDisbursement(company, { bankAccount, amount: '4500', status: 'approved' });

    expect(
      await sendTransfer(await createBankAccount(company), { amount: '500.01' }),
    ).toMatchObject({
      status: 409,
      body: { code: 'INSUFFICIENT_BALANCE' },
    });
  });

  it('rejects the same account on both sides', async () => {
    expect(await sendTransfer(bankAccount, { amount: '1' })).toMatchObject({ status: 422 });
  });
});

describe('reversal', () => {
  it('adds the opposite amount on the same date, and keeps the original', async () => {
    const receipt = await createReceipt(company, {
      bankAccount,
      amount: '400',
      date: '2026-12-01',
    });

    await sendReversal(company.owner, receipt.id);

    expect(await fetchTransactions(company, bankAccount)).toMatchObject([
      { amount: '-400.00', date: '2026-12-01', reversedTransactionId: receipt.id },
      { amount: '400.00', isReversed: true },
      { kind: 'opening' },
    ]);
  });

  it('undoes both sides of a transfer and its fee', async () => {
    const target = await createBankAccount(company, { balance: '0' });
    const { body: transfer } = await sendTransfer(target, { amount: '1000', fee: '5.80' });

    await sendReversal(company.owner, transfer.relatedTransactions[0].id);

    expect([await fetchBalance(), await fetchBalance(target)]).toEqual(['5000.00', '0.00']);
  });

  it('happens once when it is sent twice at the same time', async () => {
    const receipt = await createReceipt(company, { bankAccount, amount: '400' });

    await Promise.all([1, 2].map(() => sendReversal(company.owner, receipt.id)));

    expect(await fetchBalance()).toBe('5000.00');
  });

  it('cannot be reversed', async () => {
    const receipt = await createReceipt(company, { bankAccount, amount: '400' });
    const { body: reversal } = await sendReversal(company.owner, receipt.id);

    expect(await sendReversal(company.owner, reversal.id)).toMatchObject({
      status: 409,
      body: { code: 'TRANSACTION_IS_REVERSED' },
    });
  });
});

it.each(['update bank_transactions set amount = 1', 'delete from bank_transactions'])(
  "rejects %j even for the database's owner",
  async (statement) => {
    await expect(queryAsSystem(statement)).rejects.toThrow('RECORD_IS_FINAL');
  },
);
