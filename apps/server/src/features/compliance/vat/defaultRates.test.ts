import { beforeEach, expect, it } from 'vitest';
import { createRate } from '../../../../test/factories/cfo';
import { createTestCompany } from '../../../../test/factories/companies';
import { insertComplement } from '../../../../test/factories/complements';
import { createInvoice } from '../../../../test/factories/invoices';
import { createBankAccount, createReceipt } from '../../../../test/factories/treasury';
import { fetchVatFigures, markPaid } from '../../../../test/factories/vat';

let company;
let invoice;

// Its VAT is USD 160.
beforeEach(async () => {
  company = await createTestCompany();
  invoice = await createInvoice(company, { total: '1160', currency: 'USD', exchangeRate: '17' });
});

it.each([
  ['2026-12-08', '3200.00'],
  ['2026-12-07', '2720.00'],
])(
  "takes a table's rate of 20 from %s for Mark paid only within a week",
  async (date, expectedVat) => {
    await createRate(company, { date, usdMxn: '20' });

    await markPaid(company, invoice, '2026-12-15');

    expect((await fetchVatFigures(company)).standardCollected).toBe(expectedVat);
  },
);

it("prefers the rate of a receipt's complement to the table's", async () => {
  const payment = { amount: '1160', date: '2026-12-15' };
  await createRate(company, { date: '2026-12-15', usdMxn: '20' });
  await insertComplement(company, invoice, { ...payment, exchangeRate: '18' });
  const bankAccount = await createBankAccount(company, { currency: 'USD' });

  await createReceipt(company, { ...payment, bankAccount, invoices: [invoice] });

  expect((await fetchVatFigures(company)).standardCollected).toBe('2880.00');
});
