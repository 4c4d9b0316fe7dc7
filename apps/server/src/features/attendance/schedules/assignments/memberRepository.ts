import type {
  ScheduleAssignment,
  ScheduleMember,
  ScheduleMemberQuery,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { CrewPlacement } from '@workforce/domain/attendance/schedules/crews';
import type { Page } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import { matchCompany } from '../../../../database/matchCompany';
import { fetchSqlPage } from '../../../../database/pagination';
import { matchSearchWords } from '../../../../database/search';
import type { ScheduleContext } from '../lock';

/** By name, without the terminated. */
export function listScheduleMembers(
  { db, companyId }: ScheduleContext,
  assignmentId: string,
  { search, crewIndex, ...pageQuery }: ScheduleMemberQuery,
): Promise<Page<ScheduleMember>> {
  const query = sql<ScheduleMember & { searchText: string }>`
    select id, name, employee_number, search_text, crew_index
    from employees, lateral (
      select crew_index from schedule_members
      where company_id = employees.company_id and employee_id = employees.id
        and assignment_id = ${assignmentId}
      limit 1
    ) as member
    where company_id = ${companyId} and status <> 'terminated'
      and ${matchSearchWords('searchText', search)}
      and crew_index = coalesce(${crewIndex ?? null}, crew_index)
  `;
  return fetchSqlPage(db, query, pageQuery, ['searchText', 'id']);
}

/** The terminated too. */
export async function listMemberIds(
  context: ScheduleContext,
  assignmentId: string,
): Promise<string[]> {
  const rows = await context.db
    .selectFrom('scheduleMembers')
    .select('employeeId')
    .where(matchCompany(context, 'companyId'))
    .where('assignmentId', '=', assignmentId)
    .execute();
  return rows.map(({ employeeId }) => employeeId);
}

/** Those of `employeeIds` that are in the company, by name and with the terminated last. */
export async function sortEmployeeIds(
  context: ScheduleContext,
  employeeIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from employees
    where ${matchCompany(context, 'companyId')} and id = any (${employeeIds})
    order by status = 'terminated', search_text
  `.execute(context.db);
  return rows.map(({ id }) => id);
}

/** Who works on the assignment's project on any of its days from today on. */
export async function listProjectEmployeeIds(
  context: ScheduleContext,
  assignment: Pick<ScheduleAssignment, 'projectId' | 'startDate' | 'endDate' | 'timeZone'>,
): Promise<string[]> {
  const { projectId, startDate, endDate, timeZone } = assignment;
  const firstDate = sql`(
    select greatest(${startDate}, (get_current_time() at time zone ${timeZone})::date)
  )`;
  const { rows } = await sql<{ employeeId: string }>`
    select distinct employee_id
    from project_assignments as entry
    where ${matchCompany(context, 'companyId')} and project_id = ${projectId}
      and valid_from <= coalesce(${endDate}::date, 'infinity')
      and greatest(valid_from, ${firstDate}) <= least('infinity', (
        select termination_date from employees
        where company_id = entry.company_id and id = entry.employee_id
      ), (
        select min(valid_from) - 1 from project_assignments
        where company_id = entry.company_id and employee_id = entry.employee_id
          and valid_from > entry.valid_from
      ))
  `.execute(context.db);
  return rows.map(({ employeeId }) => employeeId);
}

/** Adds each employee, or changes the crew of one who is a member. */
export async function saveMembers(
  { db, companyId }: ScheduleContext,
  assignmentId: string,
  placements: CrewPlacement[],
): Promise<void> {
  await sql`
    insert into schedule_members (company_id, assignment_id, employee_id, crew_index)
    select ${companyId}, ${assignmentId}, *
    from json_to_recordset(${JSON.stringify(placements)})
      as placements ("employeeId" uuid, "crewIndex" integer)
    on conflict (company_id, employee_id, assignment_id) do update set crew_index = excluded.crew_index
  `.execute(db);
}

export async function deleteMembers(
  context: ScheduleContext,
  assignmentId: string,
  employeeIds: string[],
): Promise<void> {
  await sql`
    delete from schedule_members
    where ${matchCompany(context, 'companyId')} and assignment_id = ${assignmentId}
      and employee_id = any (${employeeIds})
  `.execute(context.db);
}
