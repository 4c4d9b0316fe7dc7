import type {
  ListedOvertimeDecision,
  ProposalDecision,
} from '@workforce/domain/attendance/overtime/schemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

export type EmployeeDay = Pick<ProposalDecision, 'employeeId' | 'date'>;

/** Latest first. */
export async function listDecisions(
  { db, companyId }: CompanyContext,
  days: EmployeeDay[],
): Promise<(ListedOvertimeDecision & EmployeeDay)[]> {
  const employeeIds = days.map(({ employeeId }) => employeeId);
  const dates = days.map(({ date }) => date);
  const { rows } = await sql<ListedOvertimeDecision & EmployeeDay>`
    select decision.*
    from unnest(${employeeIds}::uuid[], ${dates}::date[]) as day (employee_id, date), lateral (
      select * from overtime_decisions
      where company_id = ${companyId} and employee_id = day.employee_id and date = day.date
      order by sequence_number desc
    ) as decision
    order by sequence_number desc
  `.execute(db);
  return rows;
}

/** The caller is the author. */
export async function insertDecisions(
  { db, companyId }: CompanyContext,
  decisions: ProposalDecision[],
  reason: string | null,
): Promise<void> {
  await db
    .insertInto('overtimeDecisions')
    .values(decisions.map((decision) => ({ ...decision, companyId, reason })))
    .execute();
}

export async function findEmployeeName(
  { db, companyId }: CompanyContext,
  employeeId: string,
): Promise<string | undefined> {
  const employee = await db
    .selectFrom('employees')
    .select('name')
    .where((where) => where.and({ companyId, id: employeeId }))
    .executeTakeFirst();
  return employee?.name;
}
