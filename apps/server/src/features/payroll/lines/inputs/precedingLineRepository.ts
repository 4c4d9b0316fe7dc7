import type { LocalDate } from '@workforce/domain/calendar';
import type { MonthToDate } from '@workforce/domain/payroll/engine/lineInput';
import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../../../database/context';
import { isInScope, type InputScope } from './scope';

interface PrecedingAmounts {
  employeeId: string;
  monthToDate: MonthToDate;
  insuredBimesters: LocalDate[][] | null;
}

function sumOverMonth(column: keyof MonthToDate): Expression<string> {
  return sql`coalesce(sum(${sql.ref(column)}) filter (where shares_month), 0)::text`;
}

/**
 * By employee id, the month's sums and the bimester's insurance on other lines:
 * those of earlier periods, and those of later periods that can no longer change.
 */
export async function findPrecedingAmounts(
  { db, companyId }: CompanyContext,
  scope: InputScope,
): Promise<Map<string, PrecedingAmounts>> {
  const { start, end, paymentDate } = scope.period;
  const { rows } = await sql<PrecedingAmounts>`
    with periods as (
      select
        id,
        date_trunc('month', payment_date) = date_trunc('month', ${paymentDate}::date) as shares_month,
        end_date >= date_trunc('month', ${start}::date) - interval '1 month'
          and start_date < ${end}::date + interval '2 months' as may_share_bimester
      from payroll_periods
      where company_id = ${companyId}
        and ((payment_date, start_date) < (${paymentDate}, ${start}) or status in ('approved', 'closed'))
    ), lines as (
      select *, period_id in (select id from periods where shares_month) as shares_month
      from payroll_lines
      where company_id = ${companyId} and ${isInScope(scope)}
        and period_id = any (array(select id from periods where shares_month or may_share_bimester))
    )
    select
      employee_id,
      json_build_object(
        'gross', ${sumOverMonth('gross')},
        'taxDays', ${sumOverMonth('taxDays')},
        'subsidy', ${sumOverMonth('subsidy')},
        'netSubsidyApplied', ${sumOverMonth('netSubsidyApplied')}
      ) as month_to_date,
      json_agg(insured_bimesters) filter (where insured_bimesters <> '{}') as insured_bimesters
    from lines
    group by employee_id
  `.execute(db);
  return new Map(rows.map((row) => [row.employeeId, row]));
}
