import { screen } from '@testing-library/react-native';
import { addDays, DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import { createMember, createTestCompany } from '@workforce/server/test/factories/companies';
import { setCalendarSettings } from '@workforce/server/test/factories/filings';
import { createSupplierInvoice } from '@workforce/server/test/factories/invoices';
import { createPayroll } from '@workforce/server/test/factories/payroll';
import { createBankAccount } from '@workforce/server/test/factories/treasury';
import { openSection, pressText } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

const today = getLocalDate(new Date(), DEFAULT_TIME_ZONE);
// The line's monthly branches, 653.48 + 82.77, and an assumed work risk of 2.5984% on the SBC that its
// retirement contribution implies, 125.92 / 2%.
const OVERDUE_IMSS_AMOUNT = '-$899.85';

function formatDay(date) {
  return new Date(date).toLocaleDateString('en-US', {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
}

/** A balance of 100,000, and a payroll of one employee at 400 whose taxes are overdue. */
async function createFundedCompany() {
  const { company } = await createPayroll({
    status: 'calculated',
    start: '2026-07-01',
    end: '2026-07-15',
  });
  await createBankAccount(company, { balance: '100000.00' });
  await setCalendarSettings(company, { startDate: '2026-08-15' });
  return company;
}

async function openFinance(company, client = company.owner) {
  await renderSignedInApp(client, company);
  await openSection('Finance');
}

it('says yes through the last of the 56 days', async () => {
  await openFinance(await createFundedCompany());

  expect(
    await screen.findByText(`Yes, through ${formatDay(addDays(today, 55))}`),
  ).toBeOnTheScreen();
});

it('changes to no when a supplier invoice exceeds the balance', async () => {
  const company = await createFundedCompany();
  await openFinance(company);
  await screen.findByText(/^Yes, through/);

  await createSupplierInvoice(company, { total: '116000.00', dueDate: today });

  expect(await screen.findByText(`No: cash runs out on ${formatDay(today)}`)).toBeOnTheScreen();
});

it('names what is missing in a new company', async () => {
  await openFinance(await createTestCompany());

  expect(
    await screen.findByText('Add a bank account in Treasury. Calculate a period in Payroll.'),
  ).toBeOnTheScreen();
});

it('does not say yes while an invoice has no exchange rate', async () => {
  const company = await createFundedCompany();
  await createSupplierInvoice(company, { currency: 'EUR' });

  await openFinance(company);

  expect(await screen.findByText('Exchange rates are missing')).toBeOnTheScreen();
});

it('opens the invoices behind an item', async () => {
  const company = await createFundedCompany();
  await createSupplierInvoice(company, { total: '1160.00', folio: 'B-77' });
  await openFinance(company);
  await pressText('Next eight weeks');

  await pressText('Overdue supplier invoices');

  expect(await screen.findByText(/^B-77/)).toBeOnTheScreen();
});

it('opens the obligation behind an item', async () => {
  await openFinance(await createFundedCompany());
  await pressText('Next eight weeks');

  await pressText(OVERDUE_IMSS_AMOUNT);

  expect(await screen.findByText('Aug 17, 2026')).toBeOnTheScreen();
});

it('shows an obligation without opening it to a member who has only cfo', async () => {
  const company = await createFundedCompany();
  await openFinance(company, await createMember(company, { cfo: 'read' }));

  await pressText('Next eight weeks');

  expect(await screen.findByText(OVERDUE_IMSS_AMOUNT)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: OVERDUE_IMSS_AMOUNT })).toBeNull();
});
