import type { Month } from '@workforce/domain/compliance/months';
import type { VatBalance } from '@workforce/domain/compliance/vat/result';
import { sql } from 'kysely';
import type { SystemContext } from '../../../database/context';
import type { LedgerContext } from './paymentRepository';

export function listCachedBalances(context: LedgerContext, endMonth: Month): Promise<VatBalance[]> {
  return context.db
    .selectFrom('vatBalances')
    .select(['month', 'netVat', 'deferredCredit'])
    .where('companyId', '=', context.companyId)
    .where('month', '<', endMonth)
    .execute();
}

/** The months before `endMonth` that have settlements and no cached balance. */
export async function listUncachedMonths(
  context: LedgerContext,
  endMonth: Month,
): Promise<Month[]> {
  const { rows } = await sql<{ month: Month }>`
    select month from list_uncached_vat_months(${context.companyId}, ${endMonth}) as month
  `.execute(context.db);
  return rows.map(({ month }) => month);
}

/** Of every company. The current month changes too often to be cached. */
export async function listCacheableMonths(
  context: SystemContext,
): Promise<{ companyId: string; month: Month }[]> {
  const { rows } = await sql<{ companyId: string; month: Month }>`
    select id as company_id, month
    from companies, list_uncached_vat_months(id, get_month(get_company_date(id))) as month
  `.execute(context.db);
  return rows;
}

export async function insertBalance(context: LedgerContext, balance: VatBalance): Promise<void> {
  await context.db
    .insertInto('vatBalances')
    .values({ ...balance, companyId: context.companyId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
