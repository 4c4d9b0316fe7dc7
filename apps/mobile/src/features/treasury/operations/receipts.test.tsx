import { screen } from '@testing-library/react-native';
import { createTestCompany } from '@workforce/server/test/factories/companies';
import { createInvoice, fetchInvoice } from '@workforce/server/test/factories/invoices';
import { fetchBankAccount } from '@workforce/server/test/factories/treasury';
import { fillField, pressButton, pressText } from '../../../../test/interactions';
import { failRequests } from '../../../../test/network';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  openOperationForm,
  pressAndConfirm,
  selectInvoices,
  submitForm,
} from '../../../../test/treasury';

const usdInvoiceFields = { currency: 'USD', exchangeRate: '17.00', total: '10000.00' };

/** The receipt form of an empty MXN account, with the given invoices selected. */
async function openReceiptForm(...invoiceFields) {
  const { company, bankAccount } = await createCompanyWithAccount({ balance: '0.00' });
  const invoices = await Promise.all(
    invoiceFields.map((fields, index) =>
      createInvoice(company, { folio: `A-${index}`, ...fields }),
    ),
  );
  await openOperationForm(company, 'Record a receipt');
  await screen.findByText(ACCOUNT_NAME);
  await selectInvoices(
    'Customer invoices',
    invoices.map(({ folio }) => folio),
  );
  return { company, bankAccount, invoices };
}

it('pays an invoice in full, and charges the fee to the account', async () => {
  const { company, bankAccount, invoices } = await openReceiptForm({ total: '1160.00' });

  await fillField('Bank fee (optional)', '5.80');
  await submitForm('Record receipt');

  expect(await fetchInvoice(company, invoices[0])).toMatchObject({ status: 'paid' });
  expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '1154.20' });
});

it('leaves 76,000 open after 40,000 of 116,000', async () => {
  const { company, invoices } = await openReceiptForm({ total: '116000.00' });

  await fillField('Amount for this invoice', '40000');
  await screen.findByText('$76,000.00 stays open');
  await submitForm('Record receipt');

  expect(await fetchInvoice(company, invoices[0])).toMatchObject({ openAmount: '76000.00' });
});

it('applies a smaller amount to the earliest due invoice first', async () => {
  const { company, invoices } = await openReceiptForm(
    { total: '1160.00', dueDate: '2026-12-20' },
    { total: '1160.00', dueDate: '2026-11-20' },
  );

  await fillField('Amount', '1500');
  await screen.findByText('The amount is $820.00 short of the invoices.');
  await pressButton('Apply to the earliest due');
  await submitForm('Record receipt');

  expect(await fetchInvoice(company, invoices[0])).toMatchObject({ openAmount: '820.00' });
  expect(await fetchInvoice(company, invoices[1])).toMatchObject({ status: 'paid' });
});

it('says what remains unapplied', async () => {
  await openReceiptForm({ total: '1160.00' });

  await fillField('Amount', '1500');

  expect(await screen.findByText('$340.00 is not applied to any invoice.')).toBeVisible();
});

it('receives pesos for a part of a USD invoice', async () => {
  const { company, bankAccount, invoices } = await openReceiptForm(usdInvoiceFields);

  await fillField('Amount for this invoice', '4000');
  await fillField('Exchange rate', '18');
  await submitForm('Record receipt');

  expect(await fetchInvoice(company, invoices[0])).toMatchObject({ openAmount: '6000.00' });
  // 4000 × 18
  expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '72000.00' });
});

it('reports no difference that only the rounding of a conversion causes', async () => {
  await openReceiptForm(usdInvoiceFields);
  await fillField('Exchange rate', '17.05');
  await fillField('Amount', '1000');

  await pressButton('Apply to the earliest due');

  // 1000 / 17.05 rounds to 58.65, which converts back to 999.98.
  expect(screen.getByLabelText('Amount for this invoice')).toHaveDisplayValue('58.65');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('offers no invoice in a second currency', async () => {
  const { company } = await createCompanyWithAccount();
  await createInvoice(company, { folio: 'A-1' });
  await createInvoice(company, usdInvoiceFields);
  await openOperationForm(company, 'Record a receipt');
  await pressButton('Customer invoices');

  await pressText(/^A-1 · /);

  expect(screen.getByText('In USD: needs a separate payment')).toBeVisible();
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

it('keeps its values when the server does not respond', async () => {
  await openReceiptForm();
  await fillField('Amount', '250');
  failRequests(/receipts/);

  await pressAndConfirm('Record receipt');

  expect(await screen.findByText(/The server did not respond/)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
});

it('offers to add the first account, and then selects it', async () => {
  await openOperationForm(await createTestCompany(), 'Record a receipt');

  await pressButton('Add account');
  await fillField('CLABE', '012580001234567897');
  await fillField('Opening balance', '0');
  await pressButton('Save');

  expect(await screen.findByText(ACCOUNT_NAME)).toBeVisible();
});
