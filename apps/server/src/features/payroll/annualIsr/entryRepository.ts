import { getDecemberStart } from '@workforce/domain/payroll/annualIsr/yearFigures';
import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** A condition on `payroll_entries`. Only the adjustment creates entries of these concepts. */
export function matchAdjustmentEntries(year: number): Expression<boolean> {
  return sql`concept in ('annualIsr', 'isrCredit') and start_date = ${getDecemberStart(year)}`;
}

export async function hasPaidEntry(
  { db, companyId }: CompanyContext,
  year: number,
): Promise<boolean> {
  const entry = await db
    .selectFrom('payrollEntries')
    .select('id')
    .where('companyId', '=', companyId)
    .where(matchAdjustmentEntries(year))
    .where('paidAmount', '>', '0')
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

/** Ends the year's entries at what they have paid, for `employeeIds` or else for everyone. */
export async function removeUnpaidAmounts(
  { db, companyId }: CompanyContext,
  year: number,
  employeeIds?: string[],
): Promise<void> {
  const condition = sql`
    company_id = ${companyId} and ${matchAdjustmentEntries(year)}
    and ${employeeIds ? sql`employee_id = any (${employeeIds}::uuid[])` : sql`true`}
  `;
  await sql`delete from payroll_entries where ${condition} and paid_amount = 0`.execute(db);
  await sql`
    update payroll_entries set total_amount = paid_amount, amount = least(amount, paid_amount)
    where ${condition} and not is_paid_off
  `.execute(db);
}
