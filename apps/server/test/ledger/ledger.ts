import { createInvoice, createSupplierInvoice } from '../factories/invoices';
import { createPayroll } from '../factories/payroll';
import { createBankAccount } from '../factories/treasury';
import { queryAsSystem } from '../sql';

const tablesByName = {
  accounts: 'bank_accounts',
  transactions: 'bank_transactions',
  invoices: 'invoices',
  settlements: 'invoice_settlements',
  disbursements: 'disbursements',
  allocations: 'disbursement_allocations',
  periods: 'payroll_periods',
};

/** Ids are random, so rows are sorted by columns that are the same in each run of a seed. */
const sortColumnsByName = { accounts: 'bank', invoices: 'folio', periods: 'start_date' };

/** Few records and small balances, so that actions compete for them. */
export async function createLedgerCompany() {
  const { company } = await createPayroll({ status: 'approved' });
  await createBankAccount(company, { bank: 'BBVA', balance: '8000.00' });
  await createBankAccount(company, { bank: 'Banorte', balance: '2000.00' });
  await createBankAccount(company, { bank: 'Santander', balance: '300.00', currency: 'USD' });

  const usdFields = { total: '116.01', currency: 'USD', exchangeRate: '17.05' };
  for (const [index, fields] of [{ total: '1160.00' }, { total: '3333.33' }, usdFields].entries()) {
    await createInvoice(company, { ...fields, folio: `C-${index}` });
    await createSupplierInvoice(company, { ...fields, folio: `S-${index}` });
  }
  return company;
}

/** Every row that treasury reads or writes in `company`. */
export async function readLedger(company) {
  const entries = Object.entries(tablesByName).map(async ([name, table]) => [
    name,
    await queryAsSystem(
      `select * from ${table} where company_id = $1 order by ${sortColumnsByName[name] ?? 'sequence_number'}`,
      [company.id],
    ),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
