import { fireEvent, screen } from '@testing-library/react-native';
import { createSupplierInvoice } from '@workforce/server/test/factories/invoices';
import { createPayroll } from '@workforce/server/test/factories/payroll';
import { createBankAccount, createDisbursement } from '@workforce/server/test/factories/treasury';
import { fillField, pressButton, pressOption } from '../../../../test/interactions';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  findRow,
  openOperationForm,
  selectInvoices,
  SUPPLIER_NAME,
} from '../../../../test/treasury';

const usdInvoiceFields = { currency: 'USD', exchangeRate: '17.00', total: '1160.00' };

async function openForm(company) {
  await openOperationForm(company, 'Request a disbursement');
  await screen.findByText(ACCOUNT_NAME);
}

/** The invoices get the folios F-0, F-1 and so on, and are all selected. */
async function openFormWithInvoices(invoiceFields, accountFields = {}) {
  const { company } = await createCompanyWithAccount(accountFields);
  const folios = invoiceFields.map((_, index) => `F-${index}`);
  for (const [index, fields] of invoiceFields.entries()) {
    await createSupplierInvoice(company, { ...fields, folio: folios[index] });
  }
  await openForm(company);
  await selectInvoices('Supplier invoices', folios);
}

async function sendRequest() {
  await pressButton('Request approval');
  await screen.findByText('Timeline');
}

describe('with invoices', () => {
  it('fills the payee and the amount', async () => {
    await openFormWithInvoices([{ total: '1160.00' }, { total: '2320.00' }]);

    expect(screen.getByLabelText('Payee')).toHaveDisplayValue(SUPPLIER_NAME);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3480.00');
  });

  it('requests only the remaining invoice after one is removed', async () => {
    await openFormWithInvoices([{ total: '1160.00' }, { total: '2320.00' }]);
    fireEvent.changeText(screen.getAllByLabelText('Amount for this invoice')[1], '2000');

    fireEvent.press(screen.getAllByRole('button', { name: 'Remove invoice' })[0]);
    await sendRequest();

    expect(await findRow('F-1')).toHaveTextContent(/\$2,000\.00Part of a total of \$2,320\.00/);
    expect(screen.queryByText(/^F-0/)).not.toBeOnTheScreen();
  });

  it('names both amounts when 1,000 does not cover 2,320', async () => {
    await openFormWithInvoices([{ total: '1160.00' }, { total: '1160.00' }]);

    await fillField('Amount', '1000');
    await pressButton('Request approval');

    expect(
      await screen.findByText(/add up to \$2,320\.00, but the amount is \$1,000\.00/),
    ).toBeVisible();
  });

  it('warns when they belong to different suppliers', async () => {
    await openFormWithInvoices([{}, { counterpartyRfc: 'LME060822IH5' }]);

    expect(screen.getByText('The invoices belong to 2 different RFCs.')).toBeVisible();
  });

  it('converts a USD invoice at the typed rate', async () => {
    await openFormWithInvoices([usdInvoiceFields]);

    await fillField('Exchange rate', '18.25');

    // 1160 × 18.25
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('21170.00');
  });

  it('saves the rate of a USD invoice that a USD account pays', async () => {
    await openFormWithInvoices([usdInvoiceFields], { currency: 'USD' });

    await fillField('Exchange rate', '18.25');
    await sendRequest();

    expect(screen.getByText('18.25')).toBeVisible();
  });

  it('needs at least one', async () => {
    await openForm((await createCompanyWithAccount()).company);
    await fillField('Amount', '1000');
    await fillField('Payee', 'CFE');

    await pressButton('Request approval');

    expect(await screen.findByText('Choose the invoices, or select Other.')).toBeVisible();
  });
});

describe('the sheet of open invoices', () => {
  it('lists the earliest due first', async () => {
    const { company } = await createCompanyWithAccount();
    await createSupplierInvoice(company, { issueDate: '2026-10-01', dueDate: '2026-11-01' });
    await createSupplierInvoice(company, { issueDate: '2026-10-02', dueDate: '2026-12-01' });
    await openForm(company);

    await pressButton('Supplier invoices');

    expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/Due Nov 1, 2026/);
  });

  it('does not offer an invoice that an approved disbursement pays', async () => {
    const { company, bankAccount } = await createCompanyWithAccount();
    const invoices = [await createSupplierInvoice(company, { total: '1160.00' })];
    await createDisbursement(company, {
      bankAccount,
      invoices,
      amount: '1160',
      status: 'approved',
    });
    await openForm(company);

    await pressButton('Supplier invoices');

    expect(await screen.findByText('Already in an approved disbursement')).toBeVisible();
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });
});

it('requests the net total of an approved payroll period', async () => {
  const { company } = await createPayroll({ status: 'approved' });
  await createBankAccount(company);
  await openForm(company);

  await pressOption('Payroll');
  await pressButton('Payroll period');
  await pressOption(/Jan 1 – Jan 15, 2027/);
  await sendRequest();

  expect(screen.getByText('Payroll Jan 1 – Jan 15, 2027')).toBeVisible();
  // 6000.00 − 162.14 − 153.60
  expect(screen.getByText('$5,684.26')).toBeVisible();
});

it('drops the invoices, and what they filled, for another purpose', async () => {
  await openFormWithInvoices([{ total: '1160.00' }]);

  await pressOption('Other');

  expect(screen.getByLabelText('Payee')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

it('requests a disbursement without invoices or a period', async () => {
  await openForm((await createCompanyWithAccount()).company);

  await pressOption('Other');
  await fillField('Amount', '8450.5');
  await fillField('Payee', 'CFE');
  await sendRequest();

  expect(screen.getByText('$8,450.50')).toBeVisible();
});
