import { screen, waitFor } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createInvoice, fetchInvoice } from '@workforce/server/test/factories/invoices';
import { createReceipt, sendReversal } from '@workforce/server/test/factories/treasury';
import { fillField, pressButton, pressOption, pressText } from '../../../../test/interactions';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  createUsdAccount,
  CUSTOMER_NAME,
  findRow,
  openTreasury,
  submitForm,
  USD_ACCOUNT_NAME,
} from '../../../../test/treasury';

/** An account that opened in 2020, and today's receipt for one invoice, with a fee. */
async function createPaidInvoice() {
  const { company, bankAccount } = await createCompanyWithAccount({ openingDate: '2020-01-01' });
  const invoice = await createInvoice(company, { folio: 'A-7', total: '1160.00' });
  const fields = { bankAccount, invoices: [invoice], amount: '1160.00', fee: '5.80' };
  return { company, invoice, receipt: await createReceipt(company, fields) };
}

async function openAccount(company, member?) {
  await openTreasury(company, member);
  await pressText(ACCOUNT_NAME);
  await screen.findByText('Opening balance');
}

async function openReceipt(company, member?) {
  await openAccount(company, member);
  await pressText(CUSTOMER_NAME);
}

async function waitUntilRemoved(text) {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

describe('the list', () => {
  it('signs each amount', async () => {
    await openAccount((await createPaidInvoice()).company);

    expect(await findRow(CUSTOMER_NAME)).toHaveTextContent(/\+\$1,160\.00/);
    expect(await findRow('Bank fee')).toHaveTextContent(/−\$5\.80/);
  });

  it.each(['xenon', '1160', '$1,160.00'])('finds a receipt by %s', async (search) => {
    await openAccount((await createPaidInvoice()).company);

    await fillField('Name or amount', search);

    await waitUntilRemoved('Opening balance');
    expect(await screen.findByText(CUSTOMER_NAME)).toBeVisible();
  });

  it('filters by date', async () => {
    await openAccount((await createPaidInvoice()).company);

    await pressButton('Date');
    await pressOption('Last 7 days');

    expect(await screen.findByText(CUSTOMER_NAME)).toBeVisible();
    expect(screen.queryByText('Opening balance')).not.toBeOnTheScreen();
  });

  it('narrows all accounts to one', async () => {
    const { company } = await createPaidInvoice();
    await createUsdAccount(company, { balance: '90.00' });
    await openTreasury(company);
    await pressButton('Transactions');
    await screen.findByText(CUSTOMER_NAME);

    await pressButton('Account');
    await pressOption(new RegExp(USD_ACCOUNT_NAME));

    expect(await screen.findByText('+USD 90.00')).toBeVisible();
    expect(screen.queryByText(CUSTOMER_NAME)).not.toBeOnTheScreen();
  });

  it('marks a reversed transaction, and its reversing entry with the reason', async () => {
    const { company, receipt } = await createPaidInvoice();
    await sendReversal(company.owner, receipt.id);

    await openAccount(company);

    const [reversal, original] = screen.getAllByRole('button', { name: new RegExp(CUSTOMER_NAME) });
    expect(reversal).toHaveTextContent(/Error de captura.*−\$1,160\.00.*Reversing entry/);
    expect(original).toHaveTextContent(/\+\$1,160\.00.*Reversed/);
  });
});

describe('a transaction', () => {
  it('shows its invoice, its fee and its author', async () => {
    await openReceipt((await createPaidInvoice()).company);

    expect(await findRow('A-7')).toHaveTextContent(/Paid\$1,160\.00/);
    expect(await findRow('Bank fee')).toHaveTextContent(/−\$5\.80/);
    expect(screen.getByText(/^Olivia Dueñas · /)).toBeVisible();
  });

  it('says before a reversal what reopens', async () => {
    await openReceipt((await createPaidInvoice()).company);
    await pressButton('Reverse transaction');
    await fillField('Reason', 'Wrong customer');

    await pressButton('Reverse');

    expect(await screen.findByTestId('confirmation')).toHaveTextContent(
      /The other transaction of its operation is reversed too\. Invoice A-7 reopens for \$1,160\.00/,
    );
  });

  it('says before the reversal of a fee what its receipt reopens', async () => {
    await openAccount((await createPaidInvoice()).company);
    await pressText('Bank fee');
    await pressButton('Reverse transaction');
    await fillField('Reason', 'Wrong fee');

    await pressButton('Reverse');

    expect(await screen.findByTestId('confirmation')).toHaveTextContent(/Invoice A-7 reopens/);
  });

  it('reopens its invoice when it is reversed', async () => {
    const { company, invoice } = await createPaidInvoice();
    await openReceipt(company);
    await pressButton('Reverse transaction');
    await fillField('Reason', 'Wrong customer');

    await submitForm('Reverse');

    expect(await screen.findByText(/^A reversing entry cancels this transaction/)).toBeVisible();
    expect(screen.queryByText('Reverse transaction')).not.toBeOnTheScreen();
    expect(await fetchInvoice(company, invoice)).toMatchObject({ openAmount: '1160.00' });
  });

  it('needs a reason for a reversal', async () => {
    await openReceipt((await createPaidInvoice()).company);
    await pressButton('Reverse transaction');

    await pressButton('Reverse');

    expect(await screen.findByText('Required')).toBeVisible();
  });

  it('disables Reverse with treasury: read', async () => {
    const { company } = await createPaidInvoice();

    await openReceipt(company, await createMember(company, { treasury: 'read' }));

    expect(await screen.findByRole('button', { name: 'Reverse transaction' })).toBeDisabled();
  });
});
