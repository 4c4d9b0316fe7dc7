import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createTestCompany } from '../../../../test/factories/companies';
import {
  createBankAccount,
  createReceipt,
  fetchTransactions,
} from '../../../../test/factories/treasury';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function sendChanges(bankAccount, changes) {
  return company.owner.patch(`/bank-accounts/${bankAccount.id}`, changes);
}

it('opens with one transaction, also for a repeated id', async () => {
  const fields = { id: randomUUID(), balance: '5000', openingDate: null };

  const [bankAccount] = await Promise.all([1, 2].map(() => createBankAccount(company, fields)));

  expect(await fetchTransactions(company, bankAccount)).toMatchObject([
    { kind: 'opening', amount: '5000.00', date: '2027-01-12' },
  ]);
});

it.each([{ currency: 'EUR' }, { clabe: '0125800012345678' }, { balance: '-1' }])(
  'rejects %j',
  async (fields) => {
    await expect(createBankAccount(company, fields)).rejects.toThrow('422');
  },
);

it('does not let the balance be edited', async () => {
  expect(await sendChanges(await createBankAccount(company), { balance: '1' })).toMatchObject({
    status: 422,
  });
});

it('corrects the opening balance by a reversing entry', async () => {
  const bankAccount = await createBankAccount(company, { balance: '5000' });

  await sendChanges(bankAccount, { openingBalance: '500' });

  const amounts = (await fetchTransactions(company, bankAccount)).map(({ amount }) => amount);
  expect(amounts.sort()).toEqual(['-5000.00', '500.00', '5000.00']);
});

it('keeps later transactions through two corrections of the opening', async () => {
  const bankAccount = await createBankAccount(company, { balance: '5000' });
  await createReceipt(company, { bankAccount, amount: '40' });

  await sendChanges(bankAccount, { openingBalance: '500' });
  const { body } = await sendChanges(bankAccount, { openingDate: '2026-09-01' });

  expect(body).toMatchObject({
    openingDate: '2026-09-01',
    openingBalance: '500.00',
    balance: '540.00',
  });
});
