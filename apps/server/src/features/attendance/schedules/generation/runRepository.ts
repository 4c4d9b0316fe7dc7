import type { ScheduleRun } from '@workforce/domain/attendance/schedules/runSchemas';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import { fetchPage } from '../../../../database/pagination';
import type { ScheduleContext } from '../lock';

export interface UnfinishedRun {
  id: string;
  status: 'queued' | 'running';
  /** The next batch. */
  employeeIds: string[];
}

export type BatchCounts = Pick<
  ScheduleRun,
  'processedCount' | 'createdCount' | 'deletedCount' | 'overlapCount'
>;

/** The latest first. */
export function listRuns(
  { db, companyId }: ScheduleContext,
  pageQuery: PageQuery,
): Promise<Page<ScheduleRun>> {
  const query = db
    .selectFrom('scheduleRuns')
    .select(['id', 'sequenceNumber', 'status', 'requestedAt', 'employeeCount', 'processedCount'])
    .select(['createdCount', 'deletedCount', 'overlapCount'])
    .where('companyId', '=', companyId)
    .$narrowType<Pick<ScheduleRun, 'status'>>();
  return fetchPage(query, pageQuery, ['sequenceNumber'], 'desc');
}

/** A trigger enqueues its job. */
export async function insertRun(
  { db, companyId }: ScheduleContext,
  employeeIds: string[],
): Promise<void> {
  if (employeeIds.length === 0) return;
  await db.insertInto('scheduleRuns').values({ companyId, employeeIds }).execute();
}

/** The running one, or else the earliest that is queued. */
export async function findUnfinishedRun(
  { db, companyId }: ScheduleContext,
  batchSize: number,
): Promise<UnfinishedRun | undefined> {
  const { rows } = await sql<UnfinishedRun>`
    select id, status, employee_ids[processed_count + 1 : processed_count + ${batchSize}]
    from schedule_runs
    where company_id = ${companyId} and status <> 'finished'
    order by status = 'queued', sequence_number
    limit 1
  `.execute(db);
  return rows[0];
}

/** The run takes over the employees of every other queued run, so a burst of changes is one pass. */
export async function startRun({ db, companyId }: ScheduleContext, runId: string): Promise<void> {
  await sql`
    with queued as (
      select id, is_company_wide, employee_ids, requested_at from schedule_runs
      where company_id = ${companyId} and status = 'queued'
    ), merged as (
      delete from schedule_runs
      where company_id = ${companyId} and id <> ${runId} and id = any (array(select id from queued))
    ), affected as (
      select unnest(employee_ids) as employee_id from queued
      union
      select employee_id from schedule_members
      where company_id = ${companyId} and (select bool_or(is_company_wide) from queued)
        and assignment_id = any (array(select id from list_current_assignments(${companyId})))
    )
    update schedule_runs
    set status = 'running',
      (is_company_wide, requested_at) = (select bool_or(is_company_wide), max(requested_at) from queued),
      employee_ids = array(select employee_id from affected order by employee_id),
      employee_count = (select count(*) from affected)
    where company_id = ${companyId} and id = ${runId}
  `.execute(db);
}

/** Finishes the run with its last batch. */
export async function recordBatch(
  { db, companyId }: ScheduleContext,
  runId: string,
  { processedCount, createdCount, deletedCount, overlapCount }: BatchCounts,
): Promise<void> {
  const isLastBatch = sql`processed_count + ${processedCount} >= employee_count`;
  await sql`
    update schedule_runs
    set processed_count = processed_count + ${processedCount},
      created_count = created_count + ${createdCount},
      deleted_count = deleted_count + ${deletedCount},
      overlap_count = overlap_count + ${overlapCount},
      status = case when ${isLastBatch} then 'finished' else status end,
      employee_ids = case when ${isLastBatch} then '{}' else employee_ids end
    where company_id = ${companyId} and id = ${runId}
  `.execute(db);
}
