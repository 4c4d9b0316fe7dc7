import { sql, type Expression } from 'kysely';
import type { CompanyContext } from './context';

/**
 * For a query that joins large tables. The subquery hides the id from the planner, which would
 * expect one row for a company that is newer than its statistics, and choose a quadratic join.
 */
export function matchCompany(
  { companyId }: Pick<CompanyContext, 'companyId'>,
  column: string,
): Expression<boolean> {
  return sql<boolean>`${sql.ref(column)} = (select ${companyId}::uuid)`;
}
