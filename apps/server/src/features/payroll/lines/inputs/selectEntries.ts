import type { PayEntry } from '@workforce/domain/payroll/engine/lineInput';
import { isFinalStatus, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { matchOwnLines } from './employeeLines';
import type { RelatedPeriod } from './relatedPeriods';

/** A run that pays no wages withholds only the alimony that is a percentage of all income. */
function matchDueEntries(period: PayrollPeriod, openPeriods: RelatedPeriod[]): Expression<boolean> {
  const { kind, payGroupId, start, end, paymentDate } = period;
  if (kind === 'aguinaldo' || kind === 'ptu') {
    return sql`concept = 'alimony' and percent is not null
      and start_date <= ${paymentDate} and (end_date < ${paymentDate}) is not true`;
  }

  // No payslip follows a settlement, so it also takes the totals that are dated after it.
  if (kind === 'settlement' || kind === 'supplement') {
    return sql`(end_date < ${start}) is not true and (start_date <= ${end}
      or total_amount is not null and (employees.hire_date <= ${end} or start_date < employees.hire_date))`;
  }

  // An entry that is due once waits for the draft in which it is dated.
  const draftRanges = openPeriods
    .filter((other) => other.status === 'draft' && payGroupId && other.payGroupId === payGroupId)
    .map((other) => `[${other.start},${other.end}]`);
  return sql`start_date <= ${end} and (end_date < ${start}) is not true
    and (amount = total_amount and start_date <@ ${`{${draftRanges.join()}}`}::datemultirange) is not true`;
}

/** The entries that are due in `period` for the enclosing query's row of `employees`. */
export function selectDueEntries(
  period: PayrollPeriod,
  precedingPeriods: RelatedPeriod[],
): RawBuilder<PayEntry[]> {
  const openPeriods = precedingPeriods.filter(({ status }) => !isFinalStatus(status));
  return sql`(
    select coalesce(json_agg(due_entry), '[]') from (
      select
        id, concept, description, start_date as "startDate", end_date as "endDate", amount::text,
        percent::text, total_amount::text as "totalAmount",
        (paid_amount + (
          select coalesce(sum((entry_amounts ->> entry.id::text)::numeric), 0)
          from payroll_lines
          where ${matchOwnLines(openPeriods)}
        ))::text as "paidAmount"
      from payroll_entries as entry
      where company_id = employees.company_id and employee_id = employees.id and not is_paid_off
        and ${matchDueEntries(period, openPeriods)}
      order by start_date, id
    ) as due_entry
  )`;
}
