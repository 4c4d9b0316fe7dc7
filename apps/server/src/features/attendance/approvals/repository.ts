import type { ApprovalCounts } from '@workforce/domain/attendance/approvals/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyScope } from '../overtime/candidateRepository';

export function countPendingRecords({
  db,
  companyId,
}: CompanyScope): Promise<Omit<ApprovalCounts, 'overtimeProposalCount'>> {
  function countRequested(table: 'leaves' | 'correctionRequests'): RawBuilder<number> {
    return sql`(
      select count(*)::integer from ${sql.table(table)}
      where company_id = ${companyId} and status = 'requested'
    )`;
  }

  // A set operation is linear, whatever the planner's statistics say.
  const flaggedCheckInCount = sql<number>`(
    select count(*)::integer from (
      select id from check_ins where company_id = ${companyId} and is_flagged
      except
      select check_in_id from check_in_reviews where company_id = ${companyId}
    ) as unreviewed
  )`;
  return db
    .selectNoFrom([
      countRequested('leaves').as('leaveRequestCount'),
      countRequested('correctionRequests').as('correctionRequestCount'),
      flaggedCheckInCount.as('flaggedCheckInCount'),
    ])
    .executeTakeFirstOrThrow();
}
