import { screen } from '@testing-library/react-native';
import { fetchInvoice } from '@workforce/server/test/factories/invoices';
import { confirmLine, fetchLines, importLines } from '@workforce/server/test/factories/statements';
import {
  createBankAccount,
  createReceipt,
  fetchBankAccount,
} from '@workforce/server/test/factories/treasury';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../../test/interactions';
import {
  createCompanyWithAccount,
  createOpenInvoice,
  DATE,
  openReconciliation,
} from '../../../../../test/statements';

let company;
let bankAccount;

beforeEach(async () => {
  ({ company, bankAccount } = await createCompanyWithAccount());
});

async function openLine(amount: string) {
  await importLines(company, bankAccount, [[DATE, amount, 'SPEI']]);
  await openReconciliation(company);
  await pressText('SPEI');
}

it('is matched with a transaction that was not suggested', async () => {
  const receipt = await createReceipt(company, {
    bankAccount,
    amount: '500.00',
    date: '2024-12-20',
  });
  await openLine('500.00');

  await pressText('Already recorded on Dec 20, 2024');
  await pressButton('Confirm');

  await screen.findByText('Nothing is pending');
  expect(await fetchLines(company, bankAccount, 'done')).toMatchObject([
    { transaction: { id: receipt.id } },
  ]);
});

it('pays part of an invoice that the user chooses', async () => {
  const invoice = await createOpenInvoice(company);
  await openLine('500.00');

  await pressText('Receipt');
  await pressButton(/^Invoices/);
  await pressText(invoice.counterpartyName);
  await pressButton('Done: 1 invoice');
  await pressButton('Apply to the earliest due');
  await pressButton('Confirm');

  await screen.findByText('Nothing is pending');
  expect(await fetchInvoice(company, invoice)).toMatchObject({ openAmount: '660.00' });
});

it('becomes a transfer to an account in dollars', async () => {
  const usdAccount = await createBankAccount(company, {
    bank: 'Santander',
    clabe: '014580001111111119',
    currency: 'USD',
    openingDate: DATE,
    balance: '0.00',
  });
  await openLine('-1705.00');

  await pressText('Transfer');
  await fillField('Amount in that account', '100');
  await pressButton('Confirm');

  await screen.findByText('Nothing is pending');
  expect(await fetchBankAccount(company, usdAccount)).toMatchObject({ balance: '100.00' });
});

it('is ignored, and the difference stays', async () => {
  await openLine('500.00');

  await pressButton('Ignore this line');

  expect(await screen.findByText(/^Check for ignored lines/)).toBeVisible();
});

it('is pending again after Undo, which reverses its fee', async () => {
  const [line] = await importLines(company, bankAccount, [[DATE, '-5.00', 'COMISION SPEI']]);
  await confirmLine(company, line);
  await openReconciliation(company);

  await pressOption('Done');
  await pressText('Matched');
  await pressButton('Undo');
  await pressDialogButton('Undo');

  expect(await screen.findByText('Pending (1)')).toBeVisible();
  expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '10000.00' });
});
