import { addDays } from '@workforce/domain/calendar';
import type { CompanyContext } from '../../src/database/context';
import { saveRate } from '../../src/features/cfo/rates/repository';
import { getToday } from '../../src/features/companies/repository';
import type { Services } from '../../src/services';
import { seedFilings } from './seedFilings';
import { DEMO_USD_RATE, seedInvoices, seedOtherDocuments, type DemoLedger } from './seedInvoices';
import { seedPayrollPayments } from './seedPayrollPayments';
import { seedStatement } from './seedStatement';
import { seedTaxpayerList } from './seedTaxpayerList';
import { seedBankAccounts, seedReceipts, seedSupplierPayments } from './seedTreasury';
import { seedVat } from './seedVat';

const LARGEST_HEADCOUNT = 42;

/** The latest first. */
const weeklyRates = [DEMO_USD_RATE, '17.1230', '16.9875', '17.2140'];

export async function seedFinances(
  context: CompanyContext & { services: Services },
  headcount: number,
): Promise<void> {
  const today = await getToday(context);
  const scale = headcount / LARGEST_HEADCOUNT;
  const ledger: DemoLedger = { today, scale, monthCount: scale < 1 ? 3 : 5 };

  for (const [weekCount, usdMxn] of weeklyRates.entries()) {
    const date = addDays(today, -1 - 7 * weekCount);
    await saveRate(context, { date, usdMxn, isForAllCompanies: false });
  }
  const accountIds = await seedBankAccounts(context, ledger);
  const invoices = await seedInvoices(context, ledger);
  await seedReceipts(context, ledger, accountIds, invoices);
  await seedPayrollPayments(context, ledger, accountIds);
  await seedSupplierPayments(context, ledger, accountIds, invoices);
  await seedOtherDocuments(context, ledger, invoices);
  await seedTaxpayerList(context, ledger, accountIds, invoices);
  if (scale >= 1) await seedStatement(context, ledger, accountIds);
  await seedVat(context, ledger);
  await seedFilings(context);
}
