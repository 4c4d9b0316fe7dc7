import { addDays } from '@workforce/domain/calendar';
import { serializeMoney } from '@workforce/domain/money';
import { MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import { setPayingAccount } from '../../src/features/payroll/payments/accounts/service';
import { createDispersalFile } from '../../src/features/payroll/payments/dispersal/fileService';
import { requestPayment } from '../../src/features/payroll/payments/service';
import { listPayrollPayables } from '../../src/features/treasury/disbursements/payrollRepository';
import {
  approveDisbursement,
  payDisbursement,
} from '../../src/features/treasury/disbursements/service';
import { recordTransfer } from '../../src/features/treasury/transactions/service';
import type { SeedContext } from './demoPdf';
import type { DemoLedger } from './seedInvoices';
import { disburseAmount, type DemoAccountIds } from './seedTreasury';

/** A half-month's wages with their taxes, in the largest company. */
const TYPICAL_PAYROLL_COST = 430_000;

async function payPeriod(context: SeedContext, periodId: string, date: string): Promise<void> {
  for (const { id } of (await requestPayment(context, periodId)).disbursements) {
    await approveDisbursement(context, id);
    await createDispersalFile(context.services, context, id, {});
    await payDisbursement(context, id, { date });
  }
}

/**
 * The latest ordinary period is funded and left to request. Half-months before the demo's first
 * period are paid without one.
 */
export async function seedPayrollPayments(
  context: SeedContext,
  { today, scale, monthCount }: DemoLedger,
  accountIds: DemoAccountIds,
): Promise<void> {
  await setPayingAccount(context, accountIds.payroll, { role: 'default', customerNumber: '48213' });
  const { items } = await listPayrollPayables(context, { limit: MAX_PAGE_SIZE });
  const periods = items.filter(({ kind }) => kind === 'ordinary');
  for (const [index, { id, netTotal: amount, paymentDate }] of periods.entries()) {
    const date = paymentDate < today ? paymentDate : today;
    const transfer = { sourceAccountId: accountIds.main, targetAccountId: accountIds.payroll };
    await recordTransfer(context, { ...transfer, amount, date, fee: '5.80' });
    if (index > 0) await payPeriod(context, id, date);
  }

  const firstDate = addDays(today, -(monthCount - 1) * 30);
  const amount = serializeMoney(Math.round(TYPICAL_PAYROLL_COST * scale));
  const fields = { bankAccountId: accountIds.main, amount, payee: 'Nómina' };
  let date = addDays(periods.at(-1)?.paymentDate ?? today, -15);
  for (; date > firstDate; date = addDays(date, -15)) await disburseAmount(context, fields, date);
}
