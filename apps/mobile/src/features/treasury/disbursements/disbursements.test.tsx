import { screen, waitFor } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createSupplierInvoice } from '@workforce/server/test/factories/invoices';
import {
  createDisbursement,
  fetchBankAccount,
  sendReversal,
} from '@workforce/server/test/factories/treasury';
import { fillField, pressButton, pressOption } from '../../../../test/interactions';
import {
  createCompanyWithAccount,
  openDisbursement,
  openTreasury,
  pressAndConfirm,
  submitForm,
  SUPPLIER_NAME,
} from '../../../../test/treasury';

/** A disbursement of 3,000 from an account with 5,000. */
async function createCompanyWithDisbursement(status) {
  const { company, bankAccount } = await createCompanyWithAccount({ balance: '5000.00' });
  const disbursement = await createDisbursement(company, { bankAccount, amount: '3000', status });
  return { company, bankAccount, disbursement };
}

describe('the list', () => {
  async function openListOfTwo() {
    const { company, bankAccount } = await createCompanyWithDisbursement('paid');
    await createDisbursement(company, { bankAccount, amount: '100.00', payee: 'CFE' });
    await openTreasury(company);
    await pressOption('Disbursements');
    await screen.findByText('CFE');
  }

  it('filters by status', async () => {
    await openListOfTwo();

    await pressButton('Status');
    await pressOption('Paid');

    expect(await screen.findByText(SUPPLIER_NAME)).toBeVisible();
    expect(screen.queryByText('CFE')).not.toBeOnTheScreen();
  });

  it('finds a payee', async () => {
    await openListOfTwo();

    await fillField('Payee', 'herreria');

    await waitFor(() => expect(screen.queryByText('CFE')).not.toBeOnTheScreen());
    expect(screen.getByText(SUPPLIER_NAME)).toBeVisible();
  });

  it('offers the first request', async () => {
    await openTreasury((await createCompanyWithAccount()).company);
    await pressOption('Disbursements');

    await pressButton('Request a disbursement');

    expect(await screen.findByRole('heading', { name: 'New disbursement' })).toBeVisible();
  });
});

it('names the amount and the available balance before an approval', async () => {
  await openDisbursement((await createCompanyWithDisbursement('requested')).company);

  await pressButton('Approve');

  expect(await screen.findByTestId('confirmation')).toHaveTextContent(
    /Aceros del Norte pays Herrería & Eléctricos \$3,000\.00.*\$5,000\.00 available/,
  );
});

it('offers Mark paid once it is approved', async () => {
  await openDisbursement((await createCompanyWithDisbursement('requested')).company);

  await pressAndConfirm('Approve');

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeEnabled();
});

it('disables Approve and Reject with treasury: write', async () => {
  const { company } = await createCompanyWithDisbursement('requested');

  await openDisbursement(company, await createMember(company, { treasury: 'write' }));

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

it('disables Mark paid with treasury: read', async () => {
  const { company } = await createCompanyWithDisbursement('approved');

  await openDisbursement(company, await createMember(company, { treasury: 'read' }));

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeDisabled();
});

it('says what is left of an invoice that another approval reserves in part', async () => {
  const { company, bankAccount } = await createCompanyWithAccount();
  const invoice = await createSupplierInvoice(company, { total: '1160.00' });
  await createDisbursement(company, { bankAccount, invoices: [invoice], amount: '1160.00' });
  await createDisbursement(company, {
    bankAccount,
    payee: 'Anticipo',
    amount: '1000.00',
    allocations: [{ invoiceId: invoice.id, amount: '1000.00' }],
    status: 'approved',
  });
  await openDisbursement(company);

  await pressAndConfirm('Approve');

  expect(
    await screen.findByText(/only \$160\.00 left to pay, less than \$1,160\.00/),
  ).toBeVisible();
});

it('shows the reason of a rejection', async () => {
  await openDisbursement((await createCompanyWithDisbursement('requested')).company);

  await pressButton('Reject');
  await fillField('Reason', 'No purchase order');
  await submitForm('Reject');

  expect(screen.getByText('No purchase order')).toBeVisible();
});

it('charges the fee of a payment', async () => {
  const { company, bankAccount } = await createCompanyWithDisbursement('approved');
  await openDisbursement(company);

  await pressButton('Mark paid');
  await fillField('Bank fee (optional)', '5.80');
  await submitForm('Mark paid');

  // 5000.00 − 3000.00 − 5.80
  expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '1994.20' });
});

it('says that a reversed disbursement paid nothing', async () => {
  const { company, disbursement } = await createCompanyWithDisbursement('paid');
  await sendReversal(company.owner, disbursement.transactionId);

  await openDisbursement(company);

  expect(await screen.findByText(/was reversed, so it paid nothing/)).toBeVisible();
});
