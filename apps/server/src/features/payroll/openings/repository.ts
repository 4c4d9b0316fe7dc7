import type { OpeningRecords, ResolvedOpening } from '@workforce/domain/payroll/openings/types';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { isEmployeeRow } from '../../employees/isEmployeeRow';

const resolvedOpening = sql<ResolvedOpening>`json_build_object(
  'asOf', as_of, 'givenFigures', given_figures, 'figures', derived_figures || given_figures
)`;

/** By employee id. Those of the whole company unless `employeeId` is given. */
export async function getOpenings(
  { db, companyId }: CompanyContext,
  employeeId?: string,
): Promise<Map<string, ResolvedOpening>> {
  const rows = await db
    .selectFrom('payrollOpenings')
    .select(['id', resolvedOpening.as('opening')])
    .where((where) => where.and({ companyId, id: employeeId }))
    .execute();
  return new Map(rows.map(({ id, opening }) => [id, opening]));
}

export async function listOpeningRecords(
  { db, companyId }: CompanyContext,
  employeeIds: string[],
): Promise<OpeningRecords[]> {
  const { rows } = await sql<OpeningRecords>`
    select
      id as employee_id, hire_date,
      least(hire_date, (select min(hire_date) from past_employments where ${isEmployeeRow})) as first_hire_date,
      (
        select ${resolvedOpening} from payroll_openings
        where company_id = employees.company_id and id = employees.id
      ) as saved,
      (
        select frequency from pay_groups
        where company_id = employees.company_id and id = coalesce((
          select pay_group_id from pay_group_members where ${isEmployeeRow} order by valid_from desc limit 1
        ), company_id)
      ) as frequency,
      (
        select min((
          select get_latest_opening_date(payroll_periods) from payroll_periods
          where company_id = line.company_id and id = line.period_id
            and kind = 'ordinary' and status in ('approved', 'closed')
        ))
        from payroll_lines as line where ${isEmployeeRow}
      ) as latest_as_of,
      array_to_json(array(
        select json_build_object('validFrom', valid_from, 'dailyWage', daily_wage::text)
        from employee_wages where ${isEmployeeRow} order by valid_from desc
      )) as wages,
      (
        select coalesce(sum(amount), 0) from payroll_entries
        where ${isEmployeeRow} and concept = 'dailyAllowance' and end_date is null
      ) as daily_allowance,
      (
        select coalesce(json_object_agg(bimester_start, daily_amount::text), '{}')
        from variable_wages where ${isEmployeeRow}
      ) as variable_wages
    from employees
    where company_id = ${companyId} and id = any (${employeeIds}::uuid[])
  `.execute(db);
  return rows;
}
