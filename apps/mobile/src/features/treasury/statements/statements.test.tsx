import { screen } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { fetchInvoice } from '@workforce/server/test/factories/invoices';
import { importLines } from '@workforce/server/test/factories/statements';
import { createDisbursement } from '@workforce/server/test/factories/treasury';
import { pressButton, pressDialogButton } from '../../../../test/interactions';
import {
  createCompanyWithAccount,
  createOpenInvoice,
  DATE,
  openReconciliation,
} from '../../../../test/statements';

let company;
let bankAccount;

beforeEach(async () => {
  ({ company, bankAccount } = await createCompanyWithAccount());
});

it('confirms a suggestion with one tap', async () => {
  const invoice = await createOpenInvoice(company);
  await importLines(company, bankAccount, [[DATE, '1160.00', 'SPEI XIA190128J61']]);
  await openReconciliation(company);
  expect(await screen.findByText('Pays invoice A-1001')).toBeVisible();

  await pressButton('Confirm');

  expect(await screen.findByText('Balanced')).toBeVisible();
  expect(await fetchInvoice(company, invoice)).toMatchObject({ status: 'paid' });
});

it('asks before it pays a disbursement', async () => {
  await createDisbursement(company, {
    bankAccount,
    amount: '900.00',
    payee: 'Acme',
    status: 'approved',
  });
  await importLines(company, bankAccount, [[DATE, '-900.00']]);
  await openReconciliation(company);

  await pressButton('Confirm');

  expect(
    await screen.findByText('$900.00 to Acme is recorded as paid on Nov 4, 2024.'),
  ).toBeOnTheScreen();
});

it('confirms all sure matches after naming their totals', async () => {
  await createOpenInvoice(company);
  await importLines(company, bankAccount, [
    [DATE, '1160.00', 'XIA190128J61 A1001'],
    [DATE, '-5.00', 'COMISION SPEI'],
    [DATE, '77.00'],
  ]);
  await openReconciliation(company);

  await pressButton('Confirm 2 sure matches');
  expect(await screen.findByText(/Deposits of \$1,160.00 and charges of \$5.00/)).toBeOnTheScreen();
  await pressDialogButton('Confirm');

  expect(await screen.findByText('Pending (1)')).toBeVisible();
});

it('disables its buttons for treasury: read', async () => {
  await importLines(company, bankAccount, [[DATE, '-5.00', 'COMISION SPEI']]);

  await openReconciliation(company, await createMember(company, { treasury: 'read' }));

  for (const name of ['Confirm', 'Confirm 1 sure match', 'Import statement']) {
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  }
});
