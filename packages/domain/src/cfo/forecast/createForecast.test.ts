import { expect, it } from 'vitest';
import { createCompanyInput, createPeriodTotals } from '../../../test/forecast';
import { createForecast } from './createForecast';

const TODAY = '2027-01-12';

function forecastCompanies(...companies) {
  return createForecast(companies.map(createCompanyInput), TODAY);
}

function createInvoiceTotal(direction, dueDate, amount, isIntercompany = false) {
  return { direction, dueDate, amount, isIntercompany, invoiceCount: 1 };
}

it('projects 56 days from today', () => {
  const { balances } = forecastCompanies({});

  expect([balances.length, balances[0].date, balances.at(-1).date]).toEqual([
    56,
    TODAY,
    '2027-03-08',
  ]);
});

it('reports the first negative day and the lowest balance', () => {
  expect(forecastCompanies({ balance: '10000.00', periods: [createPeriodTotals()] })).toMatchObject(
    {
      // 10,000 − 2 × 5,684.26
      firstNegativeBalance: { date: '2027-01-31', amount: '-1368.52' },
      // 10,000 − 4 × 5,684.26 − 360 of ISN − 324.28 of ISR − 1,665.94 of IMSS
      lowestBalance: { date: '2027-02-28', amount: '-15087.26' },
    },
  );
});

it('does not take a balance of zero as negative', () => {
  const invoiceTotals = [createInvoiceTotal('received', TODAY, '100000.00')];

  expect(forecastCompanies({ invoiceTotals }).firstNegativeBalance).toBeNull();
});

it('counts overdue supplier invoices today, and keeps overdue customer invoices apart', () => {
  const forecast = forecastCompanies({
    invoiceTotals: [
      createInvoiceTotal('received', '2027-01-11', '300.00'),
      createInvoiceTotal('issued', '2027-01-11', '5000.00'),
      createInvoiceTotal('issued', TODAY, '20.00'),
    ],
  });

  expect([forecast.balances[0].amount, forecast.overdueReceivables]).toEqual([
    '99720.00',
    '5000.00',
  ]);
});

it("sums a week's invoices into one item", () => {
  const { weeks } = forecastCompanies({
    invoiceTotals: ['2027-01-18', '2027-01-19', '2027-01-25'].map((date) =>
      createInvoiceTotal('issued', date, '100.00'),
    ),
  });

  expect(weeks[1]).toMatchObject({
    start: '2027-01-19',
    end: '2027-01-25',
    closingBalance: '100300.00',
    items: [{ kind: 'receivables', amount: '200.00', invoiceCount: 2 }],
  });
});

it('leaves intercompany invoices out of the sum, but not out of the debtor on its own', () => {
  const forecast = forecastCompanies(
    {
      companyId: 'A',
      balance: '100.00',
      invoiceTotals: [createInvoiceTotal('received', '2027-01-20', '500.00', true)],
    },
    { companyId: 'B', balance: '50.00' },
  );

  expect(forecast).toMatchObject({
    lowestBalance: { amount: '150.00' },
    companyShortfalls: [{ companyId: 'A', date: '2027-01-20', amount: '-400.00' }],
  });
});

it('reports a missing bank account, and a payroll that is only a draft', () => {
  const company = { hasBankAccount: false, periods: [createPeriodTotals({ lineCount: 0 })] };

  expect(forecastCompanies(company).missingInputs).toEqual(['bankAccount', 'payroll']);
});
