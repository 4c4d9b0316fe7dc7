import { screen, waitFor } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createSupplierInvoice } from '@workforce/server/test/factories/invoices';
import { uploadTaxpayerList } from '@workforce/server/test/factories/taxpayerLists';
import { createDisbursement, fetchBankAccount } from '@workforce/server/test/factories/treasury';
import { fillField, pressButton, pressText } from '../../../../test/interactions';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  findRow,
  openTreasury,
  submitForm,
  SUPPLIER_NAME,
} from '../../../../test/treasury';

/** One owner's two companies, each with one request. */
async function createRequests() {
  const first = await createCompanyWithAccount();
  const second = await createCompanyWithAccount(
    { balance: '5000.00' },
    { owner: first.company.owner, name: 'Plásticos del Bajío' },
  );
  await createDisbursement(first.company, {
    bankAccount: first.bankAccount,
    amount: '100.00',
    payee: 'Telmex',
  });
  await createDisbursement(second.company, {
    bankAccount: second.bankAccount,
    amount: '3000.00',
    payee: 'CFE',
  });
  return { first, second };
}

async function openApprovals() {
  const requests = await createRequests();
  await openTreasury(requests.first.company);
  await pressText('2 requests to approve');
  return requests;
}

it('shows who asked for what in which company', async () => {
  await openApprovals();

  expect(await findRow('CFE')).toHaveTextContent(/Olivia Dueñas.*Plásticos del Bajío\$3,000\.00/);
});

it('approves a request of another company, and returns to the remaining ones', async () => {
  const { second } = await openApprovals();

  await pressText('CFE');
  await submitForm('Approve');

  await waitFor(() => expect(screen.queryByText('CFE')).not.toBeOnTheScreen());
  expect(screen.getByText('Telmex')).toBeVisible();
  expect(await fetchBankAccount(second.company, second.bankAccount)).toMatchObject({
    availableBalance: '2000.00',
  });
});

it('is empty after each request is approved or rejected', async () => {
  await openApprovals();

  await pressText('CFE');
  await pressButton('Reject');
  await fillField('Reason', 'Duplicate');
  await submitForm('Reject');
  await pressText('Telmex');
  await submitForm('Approve');

  expect(await screen.findByText('Nothing left to approve')).toBeVisible();
});

it('counts only the companies in which the user approves', async () => {
  const { company } = (await createRequests()).first;

  await openTreasury(company, await createMember(company, { treasury: 'approve' }));

  expect(await screen.findByText('1 request to approve')).toBeVisible();
});

it('counts a new request without a refresh', async () => {
  const { company, bankAccount } = await createCompanyWithAccount();
  await openTreasury(company);
  await screen.findByText(ACCOUNT_NAME);

  await createDisbursement(company, { bankAccount, amount: '100.00' });

  expect(await screen.findByText('1 request to approve')).toBeVisible();
});

describe('a supplier on the 69-B list', () => {
  async function openApprovalsWithListedSupplier() {
    const { company, bankAccount } = await createCompanyWithAccount();
    const invoices = [await createSupplierInvoice(company), await createSupplierInvoice(company)];
    await createDisbursement(company, { bankAccount, invoices, amount: '2320.00' });
    await uploadTaxpayerList(company, [[invoices[0].counterpartyRfc, 'Definitivo']]);
    await openTreasury(company);
    await pressText('1 request to approve');
  }

  it('is marked in the list', async () => {
    await openApprovalsWithListedSupplier();

    expect(await findRow(SUPPLIER_NAME)).toHaveTextContent(/Supplier on the 69-B list/);
  });

  it('has one notice in the request', async () => {
    await openApprovalsWithListedSupplier();

    await pressText(SUPPLIER_NAME);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Herrería.*69-B/);
  });

  it('is named in the confirmation', async () => {
    await openApprovalsWithListedSupplier();
    await pressText(SUPPLIER_NAME);

    await pressButton('Approve');

    expect(await screen.findByTestId('confirmation')).toHaveTextContent(/69-B list as definitive/);
  });
});
