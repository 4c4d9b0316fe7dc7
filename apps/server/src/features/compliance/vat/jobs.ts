import type { Month } from '@workforce/domain/compliance/months';
import type { Job } from '../../../jobs/job';
import { lockLedger } from '../../invoices/ledgerLock';
import { insertBalance, listCacheableMonths } from './balanceRepository';
import type { LedgerContext } from './paymentRepository';
import { calculateMonthTotals } from './totals';

async function cacheBalance(context: LedgerContext, month: Month): Promise<void> {
  // Without the lock, a payment could commit between the calculation and the insert.
  await lockLedger(context);
  const { balance } = await calculateMonthTotals(context, month);
  await insertBalance(context, balance);
}

/** No figure depends on it: a request calculates each month that is not cached. */
export const cacheVatBalancesJob: Job = {
  name: 'cacheVatBalances',
  schedule: '*/10 * * * *',
  async run({ transactions }) {
    for (const { companyId, month } of await transactions.runAsSystem(listCacheableMonths)) {
      await transactions.runAsSystem(({ db }) => cacheBalance({ db, companyId }, month));
    }
  },
};
