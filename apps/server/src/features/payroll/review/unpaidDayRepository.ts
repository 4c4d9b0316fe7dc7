import type { Page, PageQuery } from '@workforce/domain/pagination';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReviewedEmployee } from '@workforce/domain/payroll/review/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { fetchSqlPage } from '../../../database/pagination';

const LOOKBACK_DAY_COUNT = 31;

/** By pay group, the days through the period's end that none of its periods covers. */
function selectGaps({ companyId, start, end }: PayrollPeriod): RawBuilder<unknown> {
  return sql`
    select
      id as pay_group_id, dates, dates_with_periods, first_date,
      datemultirange(dates) - dates_with_periods as gap_dates
    from (
      select min(start_date) as first_date from payroll_periods
      where company_id = ${companyId} and kind = 'ordinary'
    ) as company,
    daterange(greatest(first_date, ${start}::date - ${LOOKBACK_DAY_COUNT}::integer), ${end}, '[]') as dates,
    pay_groups, lateral (
      select coalesce(range_agg(daterange(start_date, end_date, '[]')), '{}') as dates_with_periods
      from payroll_periods
      where company_id = pay_groups.company_id and pay_group_id = pay_groups.id and kind = 'ordinary'
    ) as periods
    where company_id = ${companyId} and not dates <@ dates_with_periods
  `;
}

/** Whoever was hired before the company's first period was paid by other means until their first line. */
const firstDueDate = sql`case when hire_date < first_date then (
  select min((
    select start_date from payroll_periods
    where company_id = line.company_id and id = line.period_id and kind = 'ordinary'
  ))
  from payroll_lines as line
  where company_id = employees.company_id and employee_id = employees.id
) end`;

/**
 * The days after a group's last period only await its next one. For an employee of `period`, those
 * before its start count all the same: a move has left them behind.
 */
function selectFirstAwaitingDate({ companyId, id, start }: PayrollPeriod): RawBuilder<unknown> {
  // A hashed set. A lookup for each employee is quadratic for a period that the statistics lack.
  return sql`case
    when upper(dates_with_periods) < ${start} and employees.id in (
      select employee_id from payroll_lines where company_id = ${companyId} and period_id = ${id}
    )
    then ${start}::date
    else upper(dates_with_periods)
  end`;
}

/** Ends with its WHERE clause. */
function selectUnpaidEmployees(
  period: PayrollPeriod,
): RawBuilder<ReviewedEmployee & { searchText: string }> {
  return sql`
    with gaps as materialized (${selectGaps(period)})
    select
      id, name, employee_number, search_text, null as line_id, null as net, null as previous_net,
      array(
        select day::date
        from unnest(unpaid_dates) as range, generate_series(lower(range), upper(range) - 1, '1 day') as day
      ) as dates
    from employees, lateral (
      select range_agg(
        payable_dates * gap_dates
        * datemultirange(daterange(${firstDueDate}, null))
        * datemultirange(daterange(null, ${selectFirstAwaitingDate(period)}))
      ) as unpaid_dates
      from gaps, get_payable_dates(employees, dates, pay_group_id)
      where payable_dates && gap_dates
    ) as unpaid
    where company_id = ${period.companyId} and exists (select from gaps) and not isempty(unpaid_dates)
  `;
}

export async function countUnpaidEmployees(
  { db }: CompanyContext,
  period: PayrollPeriod,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (${selectUnpaidEmployees(period)}) as employees
  `.execute(db);
  return rows[0]?.count ?? 0;
}

/** The company's employees with days that fall in no period of their pay group. */
export function listUnpaidEmployees(
  { db }: CompanyContext,
  period: PayrollPeriod,
  pageQuery: PageQuery,
): Promise<Page<ReviewedEmployee>> {
  return fetchSqlPage(db, selectUnpaidEmployees(period), pageQuery, ['searchText', 'id']);
}
