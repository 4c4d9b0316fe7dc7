import { expect, it } from 'vitest';
import { createClient } from '../../../../test/client';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { fetchForecast, fetchForecastInvoices } from '../../../../test/factories/forecast';
import { createInvoice, createSupplierInvoice } from '../../../../test/factories/invoices';
import { createBankAccount, createDisbursement } from '../../../../test/factories/treasury';

/** Two companies of one owner. The debtor owes the creditor 1,160 on 20 January. */
async function createGroup(debtorBalance) {
  const debtor = await createTestCompany({ name: 'Deudora', rfc: 'EKU9003173C9' });
  const creditor = await createTestCompany({ owner: debtor.owner, rfc: 'IIA040805DZ4' });
  const bankAccount = await createBankAccount(debtor, { balance: debtorBalance });
  await createBankAccount(creditor, { balance: '5000' });
  const fields = { total: '1160.00', dueDate: '2027-01-20' };
  const invoice = await createSupplierInvoice(debtor, { ...fields, counterpartyRfc: creditor.rfc });
  await createInvoice(creditor, { ...fields, counterpartyRfc: debtor.rfc });
  return { debtor, creditor, bankAccount, invoice };
}

it('leaves out invoices between the companies, and warns of the one that goes negative', async () => {
  const { debtor } = await createGroup('1000');

  const forecast = await fetchForecast(debtor.owner);

  expect(forecast.weeks.flatMap(({ items }) => items)).toEqual([]);
  expect(forecast).toMatchObject({
    lowestBalance: { amount: '6000.00' },
    companyShortfalls: [{ companyName: 'Deudora', date: '2027-01-20', amount: '-160.00' }],
  });
});

it('lists an invoice between the companies only in the view of one', async () => {
  const { debtor, invoice } = await createGroup('1000');

  expect(await fetchForecastInvoices(debtor.owner, debtor)).toMatchObject([{ id: invoice.id }]);
  expect(await fetchForecastInvoices(debtor.owner)).toEqual([]);
});

it('leaves out an approved disbursement for an invoice between the companies', async () => {
  const { debtor, bankAccount, invoice } = await createGroup('2000');
  await createDisbursement(debtor, {
    bankAccount,
    invoices: [invoice],
    amount: '1160',
    status: 'approved',
  });

  expect((await fetchForecast(debtor.owner)).lowestBalance.amount).toBe('7000.00');
});

it('counts an invoice from a company that the user may not see', async () => {
  const { debtor } = await createGroup('1000');

  const forecast = await fetchForecast(await createMember(debtor, { cfo: 'read' }));

  expect(forecast).toMatchObject({
    openingBalance: '1000.00',
    lowestBalance: { amount: '-160.00' },
  });
});

it('returns 403 without cfo, and 404 for a company of others', async () => {
  const { debtor, creditor } = await createGroup('1000');
  const client = createClient((await createMember(debtor, { treasury: 'approve' })).account);

  const responses = await Promise.all(
    [debtor, creditor].map(({ id }) => client.get(`/cash-forecast?companyId=${id}`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([403, 404]);
});
