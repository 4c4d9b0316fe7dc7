import { addCalendarMonths } from '@workforce/domain/calendar';
import { getBimester } from '@workforce/domain/payroll/engine/periodRules';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyContext } from '../../../../database/context';

export type RelatedPeriod = Pick<
  PayrollPeriod,
  'id' | 'kind' | 'payGroupId' | 'employeeId' | 'status' | 'start' | 'end' | 'paymentDate'
>;

/** The other periods whose lines a period's lines depend on. */
export interface PeriodGroups {
  sameMonth: RelatedPeriod[];
  sameYear: RelatedPeriod[];
  /** Those that may share a month or a bimester of days. */
  nearby: RelatedPeriod[];
}

/**
 * A condition on `payroll_periods`: paid before `period`, or final. For a settlement or a supplement, an
 * open period does not count if it may hold a line from before the termination, which it will not pay.
 */
export function matchPrecedingPeriods(period: PayrollPeriod): RawBuilder<boolean> {
  const { id, employeeId, start, end, paymentDate } = period;
  const isSuperseded = employeeId
    ? sql`kind = 'ordinary' and end_date >= ${start} or kind = 'aguinaldo' and payment_date >= ${end}`
    : sql`false`;
  return sql`id <> ${id} and (
    (payment_date, start_date, id) < (${paymentDate}, ${start}, ${id}) and not (${isSuperseded})
    or status in ('approved', 'closed')
  )`;
}

/** Leaves out the settlements of those who have no line in `period`, which can be thousands. */
function matchRelevantPeriods({ kind, employeeId, start }: PayrollPeriod): RawBuilder<boolean> {
  if (employeeId) return sql`(employee_id is null or employee_id = ${employeeId})`;
  if (kind !== 'ordinary') return sql`true`;
  return sql`(employee_id is null or end_date >= ${start} or end_date < (
    select hire_date from employees where company_id = payroll_periods.company_id and id = employee_id
  ))`;
}

/**
 * The periods whose lines count as paid when `period` is calculated: those that are paid before it,
 * and those that can no longer change. A draft has no lines.
 */
export async function listPrecedingPeriods(
  { db, companyId }: CompanyContext,
  period: PayrollPeriod,
): Promise<RelatedPeriod[]> {
  return db
    .selectFrom('payrollPeriods')
    .select(['id', 'kind', 'payGroupId', 'employeeId', 'status', 'paymentDate'])
    .select(['startDate as start', 'endDate as end'])
    .where('companyId', '=', companyId)
    .where(matchPrecedingPeriods(period))
    .where(matchRelevantPeriods(period))
    .execute();
}

export function groupPeriods(
  period: PayrollPeriod,
  precedingPeriods: RelatedPeriod[],
): PeriodGroups {
  const month = period.paymentDate.slice(0, 'YYYY-MM'.length);
  const year = period.paymentDate.slice(0, 'YYYY'.length);
  const firstDate = getBimester(period.start).start;
  const lastDate = addCalendarMonths(getBimester(period.end).start, 2);
  return {
    sameMonth: precedingPeriods.filter(({ paymentDate }) => paymentDate.startsWith(month)),
    sameYear: precedingPeriods.filter(({ paymentDate }) => paymentDate.startsWith(year)),
    nearby: precedingPeriods.filter(({ start, end }) => end >= firstDate && start < lastDate),
  };
}
