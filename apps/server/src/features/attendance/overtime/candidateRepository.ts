import type { OvertimeQuery } from '@workforce/domain/attendance/overtime/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Page } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import type { CompanyContext, SystemContext } from '../../../database/context';
import { fetchSqlPage } from '../../../database/pagination';

/** Also that of a job, which has no member. */
export type CompanyScope = Pick<CompanyContext, 'db' | 'companyId' | 'now'>;

export type CandidateStatus = 'none' | 'pending' | 'decided';

/** A work date that may have unscheduled time. */
export interface Candidate {
  id: string;
  employeeId: string;
  date: LocalDate;
  /** Outdated while the row is stale. */
  status: CandidateStatus;
}

export interface ListedCandidate extends Candidate {
  dateRank: number;
  employeeName: string;
  searchText: string;
  plantId: string;
  plantName: string;
  timeZone: string;
}

/** Latest date first, then by plant and name. Any stale row may be pending by now. */
export function listCandidates(
  { db, companyId }: CompanyContext,
  { status, plantId, startDate, endDate, ...pageQuery }: OvertimeQuery,
): Promise<Page<ListedCandidate>> {
  const conditions = [
    status === 'pending' ? sql`(is_stale or status = 'pending')` : sql`status = 'decided'`,
    plantId && sql`plant_id = ${plantId}`,
    startDate && sql`date_rank <= get_date_rank(${startDate})`,
    endDate && sql`date_rank >= get_date_rank(${endDate})`,
  ].filter(Boolean);
  const query = sql<ListedCandidate>`
    select
      id, employee_id, date, status, date_rank, employee_name, search_text, plant_id, plant_name,
      time_zone
    from overtime_candidates as candidate, lateral (
      select name as employee_name, search_text from employees
      where company_id = candidate.company_id and id = candidate.employee_id
      limit 1
    ) as employee, lateral (
      select name as plant_name, time_zone from plants
      where company_id = candidate.company_id and id = candidate.plant_id
      limit 1
    ) as plant
    where company_id = ${companyId} and ${sql.join(conditions, sql` and `)}
  `;
  return fetchSqlPage(db, query, pageQuery, [
    'dateRank',
    'plantName',
    'plantId',
    'searchText',
    'id',
  ]);
}

/** The stored count, and up to `limit` of the rows whose status may have changed, from one snapshot. */
export async function getStoredPendingCount(
  { db, companyId }: CompanyScope,
  limit: number,
): Promise<{ pendingCount: number; staleCandidates: Candidate[] }> {
  const pendingCount = sql<number>`(
    select count(*)::integer from overtime_candidates
    where company_id = ${companyId} and status = 'pending'
  )`;
  const staleCandidates = sql<Candidate[]>`(
    select coalesce(json_agg(candidate), '[]') from (
      select id, employee_id as "employeeId", date, status from overtime_candidates
      where company_id = ${companyId} and is_stale
      order by date_rank
      limit ${limit}
    ) as candidate
  )`;
  return db
    .selectNoFrom([pendingCount.as('pendingCount'), staleCandidates.as('staleCandidates')])
    .executeTakeFirstOrThrow();
}

export async function listStaleCompanyIds({ db }: SystemContext): Promise<string[]> {
  const rows = await db
    .selectFrom('overtimeCandidates')
    .select('companyId')
    .distinct()
    .where(sql<boolean>`is_stale`)
    .execute();
  return rows.map(({ companyId }) => companyId);
}

/** Skips the rows that another job run, or a write that has not committed, holds. */
export function lockStaleCandidates(
  { db, companyId }: CompanyScope,
  limit: number,
): Promise<Candidate[]> {
  return db
    .selectFrom('overtimeCandidates')
    .select(['id', 'employeeId', 'date', 'status'])
    .where('companyId', '=', companyId)
    .where(sql<boolean>`is_stale`)
    .orderBy('dateRank')
    .limit(limit)
    .forNoKeyUpdate()
    .skipLocked()
    .$narrowType<{ status: CandidateStatus }>()
    .execute();
}

export async function saveCandidateStatuses(
  { db, companyId }: CompanyScope,
  candidates: Candidate[],
): Promise<void> {
  const ids = candidates.map(({ id }) => id);
  const statuses = candidates.map(({ status }) => status);
  await sql`
    update overtime_candidates
    set is_stale = false, status = (${statuses}::text[])[array_position(${ids}::uuid[], id)]
    where company_id = (select ${companyId}::uuid) and id = any (${ids}::uuid[])
  `.execute(db);
}
