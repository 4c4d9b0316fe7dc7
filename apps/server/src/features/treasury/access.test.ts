import { beforeAll, expect, it } from 'vitest';
import { createMember, createTestCompany } from '../../../test/factories/companies';
import { createCreditNote, createSupplierInvoice } from '../../../test/factories/invoices';
import { createBankAccount, createDisbursement } from '../../../test/factories/treasury';
import { queryAsUser } from '../../../test/sql';

const invoiceTables = [
  'invoices',
  'counterparties',
  'invoice_events',
  'invoice_settlements',
  'invoice_relations',
];
const treasuryTables = [
  'bank_accounts',
  'bank_transactions',
  'disbursements',
  'disbursement_allocations',
];

let company;
let disbursement;

beforeAll(async () => {
  company = await createTestCompany();
  const invoices = [await createSupplierInvoice(company)];
  await createCreditNote(company, invoices, { total: '160.00' });
  const bankAccount = await createBankAccount(company);
  disbursement = await createDisbursement(company, { bankAccount, amount: '1000', invoices });
});

async function listVisibleTables(client) {
  const selects = [...invoiceTables, ...treasuryTables].map(
    (table) => `select '${table}' as name where exists (select from ${table})`,
  );
  return (await queryAsUser(client, selects.join(' union all '))).map(({ name }) => name);
}

it.each([
  [{ invoices: 'approve' }, invoiceTables],
  [{ treasury: 'read' }, [...invoiceTables, ...treasuryTables]],
  [{ cfo: 'read' }, [...invoiceTables, ...treasuryTables]],
  [{ dashboard: 'read', payroll: 'approve' }, []],
])('shows %j the rows of %j', async (accessLevels, expectedTables) => {
  expect(await listVisibleTables(await createMember(company, accessLevels))).toEqual(
    expectedTables,
  );
});

it("shows no row to another company's owner", async () => {
  expect(await listVisibleTables((await createTestCompany()).owner)).toEqual([]);
});

it.each([
  [{ treasury: 'write' }, '/disbursements/:id/approve'],
  [{ treasury: 'write' }, '/disbursements/:id/reject'],
  [{ treasury: 'read', cfo: 'approve' }, '/disbursements/:id/pay'],
  [{ treasury: 'read', invoices: 'approve' }, '/receipts'],
  [{ treasury: 'approve', invoices: 'read' }, '/invoices/mark-paid'],
])('returns 403 to %j for %s', async (accessLevels, path) => {
  const member = await createMember(company, accessLevels);

  expect(await member.post(path.replace(':id', disbursement.id), {})).toMatchObject({
    status: 403,
  });
});

it.each([
  ["update disbursements set status = 'approved'", 'row-level security'],
  ["update disbursements set status = 'paid'", 'RECORD_IS_FINAL'],
  ['update disbursements set amount = 1', 'permission denied'],
  ['update bank_accounts set balance = 1', 'permission denied'],
  ['update invoices set settled_amount = 0', 'permission denied'],
  ["update invoices set status = 'paid' where type = 'invoice'", 'check constraint'],
  ['delete from invoice_settlements', 'permission denied'],
])('rejects %j for a writer in the database', async (statement, expectedMessage) => {
  const accountant = await createMember(company, { invoices: 'write', treasury: 'write' });

  await expect(queryAsUser(accountant, statement)).rejects.toThrow(expectedMessage);
});
