import type { ImportDates } from '@workforce/domain/employees/roster/planRow';
import type { RosterEmployee, RosterProject } from '@workforce/domain/employees/roster/types';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** The row locks keep every record and wage history as the import has compared them. */
export async function lockEmployees({ db, companyId }: CompanyContext): Promise<void> {
  await sql`
    select from employees where company_id = ${companyId} order by id for no key update
  `.execute(db);
}

/** Every employee of the company, by name. */
export async function listRosterEmployees(
  { db, companyId }: CompanyContext,
  { today, wageValidFrom }: ImportDates,
): Promise<RosterEmployee[]> {
  const { rows } = await sql<RosterEmployee>`
    select identities.*, employee_number, employees.name, given_names, paternal_surname,
      maternal_surname, phone, position, hire_date, termination_date, status, project_id,
      projects.name as project_name, plants.name as plant_name,
      (
        select daily_wage
        from get_wage_on_date(employees.company_id, employees.id, clamp_to_employment(hire_date, termination_date, ${today}))
      ) as daily_wage,
      (
        select daily_wage
        from get_wage_on_date(employees.company_id, employees.id, clamp_to_employment(hire_date, termination_date, ${wageValidFrom}))
      ) as replaced_daily_wage,
      (
        select max(valid_from) from employee_wages
        where (company_id, employee_id) = (employees.company_id, employees.id)
          and valid_from > hire_date
      ) as last_wage_change_date,
      (
        select max(termination_date) from past_employments
        where (company_id, employee_id) = (employees.company_id, employees.id)
      ) as previous_termination_date
    from employees
    -- The limit forces one index lookup for each employee. Until the next ANALYZE, the planner
    -- expects one row in a new company, and runs a plain join in quadratic time.
    cross join lateral (
      select * from employee_identities
      where (company_id, id) = (employees.company_id, employees.id)
      limit 1
    ) as identities
    left join projects on (projects.company_id, projects.id) = (employees.company_id, project_id)
    left join plants on (plants.company_id, plants.id) = (projects.company_id, plant_id)
    where employees.company_id = ${companyId}
    order by employees.search_text
  `.execute(db);
  return rows;
}

export async function listActiveProjects(context: CompanyContext): Promise<RosterProject[]> {
  const { rows } = await sql<RosterProject>`
    select projects.id as project_id, projects.name as project_name, plants.name as plant_name
    from projects
    join plants on (plants.company_id, plants.id) = (projects.company_id, plant_id)
    where projects.company_id = ${context.companyId} and active
  `.execute(context.db);
  return rows;
}
