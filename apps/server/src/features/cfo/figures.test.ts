// For random books of two companies, every figure equals the sum of the list that it opens.
import { addDays } from '@workforce/domain/calendar';
import { negateAmount, serializeMoney, sumValues } from '@workforce/domain/money';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createRate, fetchCfoList, sendCfoRequest } from '../../../test/factories/cfo';
import { createTestCompany } from '../../../test/factories/companies';
import {
  createCreditNote,
  createInvoice,
  sendInvoiceAction,
} from '../../../test/factories/invoices';
import { createBankAccount, createReceipt, sendReversal } from '../../../test/factories/treasury';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 3, endOnFailure: true };
const COMPANY_RFCS = ['EKU9003173C9', 'IIA040805DZ4'];

const dateArbitrary = fc.nat(150).map((dayCount) => addDays('2027-01-12', -dayCount));
const recentDateArbitrary = fc.nat(9).map((dayCount) => addDays('2027-01-12', -dayCount));
const amountArbitrary = fc.stringMatching(/^[1-9]\d{0,5}\.\d\d$/);
const rateArbitrary = fc.stringMatching(/^1[6-9]\.\d{4}$/);

const invoiceArbitrary = fc.record({
  companyIndex: fc.nat(1),
  fields: fc.record({
    direction: fc.constantFrom('issued', 'received'),
    counterpartyRfc: fc.constantFrom(
      'XIA190128J61',
      'H&E951128469',
      'XEXX010101000',
      ...COMPANY_RFCS,
    ),
    issueDate: dateArbitrary,
    total: amountArbitrary,
  }),
  conversion: fc.oneof(
    fc.constantFrom({ currency: 'MXN' }, { currency: 'EUR' }),
    fc.record({ currency: fc.constant('USD'), exchangeRate: rateArbitrary }),
  ),
  creditTotal: fc.option(amountArbitrary, { freq: 2 }),
  isPaid: fc.constantFrom(false, false, true),
});

const receiptArbitrary = fc.record({
  accountIndex: fc.nat(3),
  fields: fc.record({
    date: recentDateArbitrary,
    amount: amountArbitrary,
    fee: fc.constant('0.99'),
  }),
  isReversed: fc.constantFrom(false, false, true),
});

async function createGroup() {
  const first = await createTestCompany({ rfc: COMPANY_RFCS[0] });
  return [first, await createTestCompany({ owner: first.owner, rfc: COMPANY_RFCS[1] })];
}

async function sumList(client, path, query) {
  const items = await fetchCfoList(client, path, { ...query, limit: 4 });
  return serializeMoney(sumValues(items.map(({ amountMxn }) => amountMxn)));
}

async function saveInvoice(company, { fields, conversion, creditTotal, isPaid }) {
  const dueDate = addDays(fields.issueDate, 15);
  const invoice = await createInvoice(company, { ...fields, ...conversion, dueDate });
  if (creditTotal)
    await createCreditNote(company, [invoice], { ...conversion, total: creditTotal });
  if (isPaid) await sendInvoiceAction(company.owner, invoice, 'mark-paid', { date: '2027-01-12' });
}

function listRankingFigures({ total, topCounterparties }, filter) {
  return [
    [total, filter],
    ...topCounterparties.map(({ amount, counterpartyKey }) => [
      amount,
      { ...filter, counterpartyKey },
    ]),
  ];
}

function listOpenFigures(figures, direction) {
  return [
    ...listRankingFigures(figures, { direction }),
    ...Object.entries(figures.aging).map(([agingBucket, amount]) => [
      amount,
      { direction, agingBucket },
    ]),
    [figures.unappliedCredit.total, { direction, category: 'unappliedCredit' }],
    [figures.intercompany.total, { direction, category: 'intercompany' }],
  ];
}

/** Each figure with the filter of its list. */
async function fetchInvoiceFigures(client, scope) {
  const { receivables, payables } = await getBody(sendCfoRequest(client, '', scope));
  const { customers, suppliers } = await getBody(
    sendCfoRequest(client, '/invoiced-rankings', scope),
  );
  return [
    ...listOpenFigures(receivables, 'issued'),
    ...listOpenFigures(payables, 'received'),
    ...listRankingFigures(customers, { basis: 'invoiced', direction: 'issued' }),
    ...listRankingFigures(suppliers, { basis: 'invoiced', direction: 'received' }),
  ];
}

it('each invoice figure equals the sum of its list', async () => {
  const invoicesArbitrary = fc.noBias(fc.array(invoiceArbitrary, { minLength: 30, maxLength: 30 }));
  const property = fc.asyncProperty(
    invoicesArbitrary,
    recentDateArbitrary,
    async (invoices, asOf) => {
      const companies = await createGroup();
      const [{ owner, id: companyId }] = companies;
      for (const invoice of invoices) await saveInvoice(companies[invoice.companyIndex], invoice);

      for (const scope of [{ companyId }, { asOf }]) {
        for (const [amount, filter] of await fetchInvoiceFigures(owner, scope)) {
          expect(await sumList(owner, '/invoices', { ...scope, ...filter })).toBe(amount);
        }
      }
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('each cash figure equals the sum of its list', async () => {
  const receiptsArbitrary = fc.noBias(fc.array(receiptArbitrary, { minLength: 20, maxLength: 20 }));
  const property = fc.asyncProperty(
    receiptsArbitrary,
    rateArbitrary,
    recentDateArbitrary,
    async (receipts, usdMxn, asOf) => {
      const accounts = [];
      for (const company of await createGroup()) {
        await createRate(company, { date: '2027-01-05', usdMxn });
        await createRate(company, { date: '2027-01-09', usdMxn: '17.0537' });
        for (const currency of ['MXN', 'USD']) {
          accounts.push({ company, bankAccount: await createBankAccount(company, { currency }) });
        }
      }
      for (const { accountIndex, fields, isReversed } of receipts) {
        const { company, bankAccount } = accounts[accountIndex];
        const receipt = await createReceipt(company, { bankAccount, ...fields });
        if (isReversed) await sendReversal(company.owner, receipt.id);
      }

      const { owner } = accounts[0].company;
      const { bankBalance, cashFlow } = await getBody(sendCfoRequest(owner, '', { asOf }));
      expect(await sumList(owner, '/bank-accounts', { asOf })).toBe(bankBalance);
      for (const { date, inflow, outflow } of [cashFlow, ...cashFlow.days.slice(-10)]) {
        expect(await sumList(owner, '/transactions', { asOf, date, flow: 'inflow' })).toBe(inflow);
        expect(await sumList(owner, '/transactions', { asOf, date, flow: 'outflow' })).toBe(
          negateAmount(outflow),
        );
      }
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
