import type { LocalDate } from '@workforce/domain/calendar';
import type { Termination } from '@workforce/domain/employees/employment';
import { sql } from 'kysely';
import type { CompanyContext, SystemContext } from '../../../database/context';

const terminateDueEmployees = sql`
  update employees set status = 'terminated', status_before_termination = status
  where status <> 'terminated' and termination_date <= get_company_date(company_id)
`;

/** In every company, changes the status of the employees whose termination date has come. */
export async function applyDueTerminations({ db }: SystemContext): Promise<void> {
  await terminateDueEmployees.execute(db);
}

/** A trigger deletes the later shifts, and rejects a date before a shift that was worked. */
export async function saveTermination(
  { db, companyId }: CompanyContext,
  employeeId: string,
  { date, cause }: Termination,
): Promise<void> {
  const isEmployee = sql`(company_id, id) = (${companyId}, ${employeeId})`;
  await sql`
    update employees set termination_date = ${date}, termination_cause = ${cause} where ${isEmployee}
  `.execute(db);
  await sql`${terminateDueEmployees} and ${isEmployee}`.execute(db);
}

export async function clearTermination(
  { db, companyId }: CompanyContext,
  employeeId: string,
): Promise<void> {
  await sql`
    update employees
    set status = coalesce(status_before_termination, status), status_before_termination = null,
      termination_date = null, termination_cause = null
    where (company_id, id) = (${companyId}, ${employeeId})
  `.execute(db);
}

/**
 * Moves the ended employment to the history, and starts another. Wages and assignments that were
 * scheduled for after its end never applied, and are deleted.
 */
export async function startNextEmployment(
  { db, companyId }: CompanyContext,
  employeeId: string,
  hireDate: LocalDate,
): Promise<void> {
  const { terminationDate } = await db
    .insertInto('pastEmployments')
    .columns(['companyId', 'employeeId', 'hireDate', 'terminationDate', 'terminationCause'])
    .expression(
      db
        .selectFrom('employees')
        .select(['companyId', 'id', 'hireDate', 'terminationDate', 'terminationCause'])
        .where('companyId', '=', companyId)
        .where('id', '=', employeeId),
    )
    .returning('terminationDate')
    .executeTakeFirstOrThrow();

  const isScheduled = sql`
    (company_id, employee_id) = (${companyId}, ${employeeId}) and valid_from > ${terminationDate}
  `;
  await sql`delete from project_assignments where ${isScheduled}`.execute(db);
  await sql`
    delete from employee_wages
    where ${isScheduled}
      and id <> (select id from get_wage_on_date(${companyId}, ${employeeId}, ${terminationDate}))
  `.execute(db);

  await sql`
    update employees
    set hire_date = ${hireDate}, status = 'onboarding', status_before_termination = null,
      termination_date = null, termination_cause = null
    where (company_id, id) = (${companyId}, ${employeeId})
  `.execute(db);
}

/** The reverse of `startNextEmployment`. A trigger rejects it once a later shift has been worked. */
export async function restorePreviousEmployment(
  { db, companyId }: CompanyContext,
  employeeId: string,
): Promise<boolean> {
  const isOfEmployee = sql`(company_id, employee_id) = (${companyId}, ${employeeId})`;
  const { numAffectedRows } = await sql`
    with previous as (
      delete from past_employments
      where ${isOfEmployee} and hire_date = (select max(hire_date) from past_employments where ${isOfEmployee})
      returning hire_date, termination_date, termination_cause
    )
    update employees
    set hire_date = previous.hire_date, status = 'terminated', status_before_termination = 'active',
      termination_date = previous.termination_date, termination_cause = previous.termination_cause
    from previous
    where (company_id, id) = (${companyId}, ${employeeId})
  `.execute(db);
  return numAffectedRows === 1n;
}

/** The database rejects an employee with attendance, a payslip or an earlier employment. */
export async function deleteOnboardingEmployee(
  { db, companyId }: CompanyContext,
  employeeId: string,
): Promise<void> {
  await sql`select delete_onboarding_employee(${companyId}, ${employeeId})`.execute(db);
}
