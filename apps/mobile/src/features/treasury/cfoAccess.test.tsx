import { screen } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createSupplierInvoice } from '@workforce/server/test/factories/invoices';
import { createDisbursement } from '@workforce/server/test/factories/treasury';
import { renderFinance } from '../../../test/cfo';
import { pressText } from '../../../test/interactions';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  findRow,
  SUPPLIER_NAME,
} from '../../../test/treasury';

/** From the dashboard, as a member with only `cfo: read`. The account has paid one invoice. */
async function openAccount() {
  const { company, bankAccount } = await createCompanyWithAccount({
    balance: '5000.00',
    openingDate: '2020-01-01',
  });
  const invoices = [await createSupplierInvoice(company, { folio: 'F-1', total: '1160.00' })];
  await createDisbursement(company, { bankAccount, invoices, amount: '1160.00', status: 'paid' });
  await renderFinance(await createMember(company, { cfo: 'read' }), company);
  await pressText('Bank balance');
  await pressText(ACCOUNT_NAME);
}

it('shows an account, and disables editing it', async () => {
  await openAccount();

  expect(await screen.findByRole('button', { name: 'Edit account' })).toBeDisabled();
  expect(screen.getByText('$3,840.00')).toBeVisible();
  expect(screen.queryByText('New operation')).not.toBeOnTheScreen();
});

it('shows a transaction, and disables reversing it', async () => {
  await openAccount();

  await pressText(SUPPLIER_NAME);

  expect(await screen.findByRole('button', { name: 'Reverse transaction' })).toBeDisabled();
});

it('shows the disbursement of a transaction', async () => {
  await openAccount();
  await pressText(SUPPLIER_NAME);

  await pressText('Request and approval');

  expect(await screen.findByText('Timeline')).toBeVisible();
  expect(await findRow('F-1')).toHaveTextContent(/Paid/);
});
