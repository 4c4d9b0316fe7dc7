import { screen, waitFor } from '@testing-library/react-native';
import { createSupplierInvoice } from '@workforce/server/test/factories/invoices';
import { createDisbursement } from '@workforce/server/test/factories/treasury';
import { pressButton } from '../interactions';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  findRow,
  openDisbursement,
  pressAndConfirm,
  submitForm,
} from '../treasury';

it('acceptance check 10: refuses to approve a disbursement of 6000 from a balance of 5000', async () => {
  const { company, bankAccount } = await createCompanyWithAccount({ balance: '5000.00' });
  await createDisbursement(company, { bankAccount, amount: '6000.00' });
  await openDisbursement(company);

  await pressAndConfirm('Approve');

  expect(
    await screen.findByText('This needs $6,000.00, and the account has only $5,000.00 available.'),
  ).toBeVisible();
  expect(screen.queryByText('Approved')).not.toBeOnTheScreen();
});

it('acceptance check 12: marks both invoices paid and reduces the balance', async () => {
  const { company, bankAccount } = await createCompanyWithAccount({ balance: '5000.00' });
  const invoices = [
    await createSupplierInvoice(company, { folio: 'F-1', total: '1160.00' }),
    await createSupplierInvoice(company, { folio: 'F-2', total: '2320.00' }),
  ];
  await createDisbursement(company, {
    bankAccount,
    invoices,
    amount: '3480.00',
    status: 'approved',
  });
  await openDisbursement(company);

  await pressButton('Mark paid');
  await submitForm('Mark paid');

  expect(await findRow('F-1')).toHaveTextContent(/Paid\$1,160\.00/);
  expect(await findRow('F-2')).toHaveTextContent(/Paid\$2,320\.00/);
  const accountRow = await findRow(ACCOUNT_NAME);
  // 5000.00 − 3480.00
  await waitFor(() => expect(accountRow).toHaveTextContent(/Balance\$1,520\.00/));
});
