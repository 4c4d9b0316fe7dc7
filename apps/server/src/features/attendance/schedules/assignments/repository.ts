import type {
  ScheduleAssignment,
  ScheduleAssignmentChanges,
  ScheduleAssignmentFields,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { NotFoundError } from '@workforce/domain/errors';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql, type RawBuilder } from 'kysely';
import { hasChanges } from '../../../../database/changes';
import { fetchSqlPage } from '../../../../database/pagination';
import type { ScheduleContext } from '../lock';
import { selectPatterns } from '../patterns/repository';

export type AssignmentRow = Omit<ScheduleAssignment, 'crewSizes'> & {
  sequenceNumber: number;
  createdAt: string;
  /** Ascends from the latest assignment to the earliest. */
  sortKey: number;
};

/** For a FROM clause. */
function selectAssignments(context: ScheduleContext): RawBuilder<unknown> {
  const { companyId } = context;
  return sql`(
    select
      assignment.*, plants.name as plant_name, time_zone, -sequence_number as sort_key,
      (end_date < (get_current_time() at time zone time_zone)::date) is true as is_ended,
      exists (
        select from schedule_assignments
        where company_id = ${companyId} and project_id = assignment.project_id
          and sequence_number > assignment.sequence_number
          and daterange(start_date, end_date, '[]') @> (get_current_time() at time zone time_zone)::date
      ) as is_replaced,
      (select name from projects where company_id = ${companyId} and id = project_id) as project_name,
      (select to_json(pattern) from (${selectPatterns(context)} and id = pattern_id) as pattern) as pattern
    from schedule_assignments as assignment
    join plants on plants.company_id = assignment.company_id and plants.id = plant_id
    where assignment.company_id = ${companyId}
  ) as assignment`;
}

/** For a query with `assignment` in its FROM clause. */
const crewSizes = sql`array(
  select (
    select count(*)::integer
    from schedule_members as member
    where company_id = assignment.company_id and assignment_id = assignment.id and crew_index = crew
      and (select status from employees where company_id = member.company_id and id = employee_id)
        <> 'terminated'
  )
  from generate_series(0, crew_count - 1) as crew
)`;

/** The current and future ones first, then the ended. */
export function listScheduleAssignments(
  context: ScheduleContext,
  pageQuery: PageQuery,
): Promise<Page<ScheduleAssignment>> {
  const query = sql<AssignmentRow & ScheduleAssignment>`
    select *, ${crewSizes} as crew_sizes from ${selectAssignments(context)} where true
  `;
  return fetchSqlPage(context.db, query, pageQuery, ['isEnded', 'sortKey']);
}

export async function findScheduleAssignment(
  context: ScheduleContext,
  assignmentId: string,
): Promise<ScheduleAssignment | undefined> {
  const { rows } = await sql<ScheduleAssignment>`
    select *, ${crewSizes} as crew_sizes from ${selectAssignments(context)} where id = ${assignmentId}
  `.execute(context.db);
  return rows[0];
}

export async function getScheduleAssignment(
  context: ScheduleContext,
  assignmentId: string,
): Promise<ScheduleAssignment> {
  const assignment = await findScheduleAssignment(context, assignmentId);
  if (!assignment) throw new NotFoundError('schedule assignment', assignmentId);
  return assignment;
}

async function listAssignmentRows(
  context: ScheduleContext,
  condition: RawBuilder<unknown>,
): Promise<AssignmentRow[]> {
  const query = sql<AssignmentRow>`select * from ${selectAssignments(context)} where ${condition}`;
  return (await query.execute(context.db)).rows;
}

export function listAssignmentsByIds(
  context: ScheduleContext,
  assignmentIds: string[],
): Promise<AssignmentRow[]> {
  return listAssignmentRows(context, sql`id = any (${assignmentIds})`);
}

export function listPatternAssignments(
  context: ScheduleContext,
  patternIds: string[],
): Promise<AssignmentRow[]> {
  return listAssignmentRows(context, sql`pattern_id = any (${patternIds})`);
}

export function listCurrentProjectAssignments(context: ScheduleContext): Promise<AssignmentRow[]> {
  return listAssignmentRows(context, sql`project_id is not null and not is_ended`);
}

export async function insertScheduleAssignment(
  { db, companyId }: ScheduleContext,
  fields: ScheduleAssignmentFields & Pick<ScheduleAssignment, 'id' | 'projectId'>,
): Promise<void> {
  await db
    .insertInto('scheduleAssignments')
    .values({ ...fields, companyId })
    .execute();
}

export async function updateScheduleAssignment(
  { db, companyId }: ScheduleContext,
  assignmentId: string,
  changes: ScheduleAssignmentChanges,
): Promise<void> {
  if (!hasChanges(changes)) return;
  await db
    .updateTable('scheduleAssignments')
    .set(changes)
    .where('companyId', '=', companyId)
    .where('id', '=', assignmentId)
    .execute();
}

export async function deleteScheduleAssignment(
  { db, companyId }: ScheduleContext,
  assignmentId: string,
): Promise<void> {
  await db
    .deleteFrom('scheduleAssignments')
    .where('companyId', '=', companyId)
    .where('id', '=', assignmentId)
    .execute();
}
