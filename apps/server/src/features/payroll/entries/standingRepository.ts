import { debtConcepts } from '@workforce/domain/payroll/entries/conceptRules';
import type { EmployeeStanding } from '@workforce/domain/payroll/entries/employeeRules';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** By id, for those of `employeeIds` that are in the company. */
export async function getStandings(
  { db, companyId }: CompanyContext,
  employeeIds: string[],
): Promise<Map<string, EmployeeStanding>> {
  const { rows } = await sql<EmployeeStanding>`
    select
      id as employee_id, name as employee_name, termination_date,
      coalesce((
        select daily_wage
        from get_wage_on_date(company_id, employees.id, (select get_company_date(${companyId})))
      ), 0) as daily_wage,
      (
        select coalesce(sum(total_amount - paid_amount), 0) from payroll_entries
        where company_id = employees.company_id and employee_id = employees.id
          and not is_paid_off and end_date is null and concept = any (${debtConcepts})
      ) as debt_balance,
      (
        select json_build_object('start', start_date, 'end', end_date)
        from get_last_final_period(company_id, employees.id)
      ) as last_final_period,
      (
        select true from payroll_periods
        where company_id = employees.company_id and employee_id = employees.id and kind = 'supplement'
          and end_date = employees.termination_date and status in ('draft', 'calculated')
        limit 1
      ) is true as has_open_supplement
    from employees
    where company_id = ${companyId} and id = any (${employeeIds}::uuid[])
  `.execute(db);
  return new Map(rows.map((row) => [row.employeeId, row]));
}
