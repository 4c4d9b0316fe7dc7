import type { Page } from '@workforce/domain/pagination';
import {
  BOARD_PAGE_SIZE,
  type ArrivalQuery,
  type Board,
  type Candidate,
  type CandidateFilter,
  type Column,
} from '@workforce/domain/recruitment/schemas';
import { stages, type Stage } from '@workforce/domain/recruitment/stages';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { fetchSqlPage } from '../../../database/pagination';
import { matchCandidates } from '../matchCandidates';

// Expressions on a row of `candidate_details`.
const today = sql`((select get_current_time()) at time zone time_zone)::date`;
const isArrivalDue = sql`stage = 'hired' and expected_arrival <= ${today}`;

async function countByStage(
  { db, companyId }: CompanyContext,
  filter: CandidateFilter,
): Promise<Omit<Column, 'items'>[]> {
  const { rows } = await sql<Omit<Column, 'items'>>`
    select stage, count(*) as candidate_count
    from candidates
    where ${matchCandidates(companyId, filter)}
    group by stage
  `.execute(db);
  return rows;
}

async function countDueArrivals(
  { db, companyId }: CompanyContext,
  filter: CandidateFilter,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*)
    from candidate_details
    where ${matchCandidates(companyId, filter)} and ${isArrivalDue}
  `.execute(db);
  return rows[0]?.count ?? 0;
}

/** The first page of each of `pageStages`, in the order of `listCandidates`. */
async function listFirstPages(
  { db, companyId }: CompanyContext,
  filter: CandidateFilter,
  pageStages: Stage[],
): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    select page.*
    from unnest(${pageStages}::text[]) as column_stage, lateral (
      select *
      from candidate_details
      where ${matchCandidates(companyId, filter)} and stage = column_stage
      order by rank desc, id desc
      limit ${sql.lit(BOARD_PAGE_SIZE)}
    ) as page
    order by rank desc, id desc
  `.execute(db);
  return rows;
}

export async function getBoard(context: CompanyContext, filter: CandidateFilter): Promise<Board> {
  const counts = await countByStage(context, filter);
  // Skipping the stages without a match saves a search a second scan of them.
  const matchedStages = counts.map(({ stage }) => stage);
  const candidates = await listFirstPages(context, filter, matchedStages);
  return {
    columns: stages.map((stage) => ({
      stage,
      candidateCount: counts.find((count) => count.stage === stage)?.candidateCount ?? 0,
      items: candidates.filter((candidate) => candidate.stage === stage),
    })),
    dueArrivalCount: await countDueArrivals(context, filter),
  };
}

/** The due arrivals, today's first. A confirmed one keeps its position until it is converted. */
export function listArrivals(
  { db, companyId }: CompanyContext,
  query: ArrivalQuery,
): Promise<Page<Candidate>> {
  const arrivals = sql<Candidate & { overdueDayCount: number; searchText: string }>`
    select *
    from candidate_details,
      lateral (select greatest(${today} - expected_arrival, 0) as overdue_day_count) as delay
    where ${matchCandidates(companyId, query)}
      and employee_id is null
      and (${isArrivalDue} or stage = 'arrived')
  `;
  return fetchSqlPage(db, arrivals, query, ['overdueDayCount', 'searchText', 'id']);
}
