import type { RegistrationMove } from '@workforce/domain/payroll/registrations/schemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** By registration id, the employees who have not left. A later hire counts on their hire date. */
export async function countMembers({
  db,
  companyId,
}: CompanyContext): Promise<Map<string, number>> {
  const { rows } = await sql<{ registrationId: string; employeeCount: number }>`
    select
      coalesce((
        select registration_id from registration_members
        where company_id = employees.company_id and employee_id = employees.id
          and valid_from <= greatest(today, hire_date)
        order by valid_from desc
        limit 1
      ), company_id) as registration_id,
      count(*)::integer as employee_count
    from employees, get_company_date(${companyId}) as today
    where company_id = ${companyId} and (termination_date < today) is not true
    group by 1
  `.execute(db);
  return new Map(rows.map((row) => [row.registrationId, row.employeeCount]));
}

export async function saveMembers(
  { db, companyId }: CompanyContext,
  registrationId: string,
  { employeeIds, validFrom }: RegistrationMove,
): Promise<void> {
  await sql`
    delete from registration_members
    where company_id = ${companyId} and employee_id = any (${employeeIds}::uuid[])
      and valid_from > ${validFrom}
  `.execute(db);
  await sql`
    insert into registration_members (company_id, employee_id, valid_from, registration_id)
    select ${companyId}, employee_id, ${validFrom}, ${registrationId}
    from unnest(${[...new Set(employeeIds)]}::uuid[]) as employee_id
    order by employee_id
    on conflict (company_id, employee_id, valid_from)
      do update set registration_id = excluded.registration_id
  `.execute(db);
}

/** True if an employee's history, an IDSE batch or a payroll line names the registration. */
export async function isRegistrationInUse(
  { db, companyId }: CompanyContext,
  registrationId: string,
): Promise<boolean> {
  const isOwnRow = sql`company_id = ${companyId} and registration_id = ${registrationId}`;
  const { rows } = await sql`
    select from registration_members where ${isOwnRow}
    union all
    select from imss_batches where ${isOwnRow}
    union all
    select from payroll_lines where ${isOwnRow}
    limit 1
  `.execute(db);
  return rows.length > 0;
}
