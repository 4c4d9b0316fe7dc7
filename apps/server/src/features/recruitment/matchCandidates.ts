import type { CandidateFilter } from '@workforce/domain/recruitment/schemas';
import { normalizeCandidateSearch } from '@workforce/domain/recruitment/search';
import { sql, type Expression } from 'kysely';
import { matchSearchWords } from '../../database/search';

/** A condition on `candidates` or `candidate_details`. */
export function matchCandidates(
  companyId: string,
  { search = '', plantId }: CandidateFilter,
): Expression<boolean> {
  const conditions = [
    sql`company_id = ${companyId}`,
    matchSearchWords('searchText', normalizeCandidateSearch(search)),
  ];
  if (plantId) conditions.push(sql`plant_id = ${plantId}`);
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}
