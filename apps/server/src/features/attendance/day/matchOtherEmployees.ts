import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** Omits the rows that `assertNotOwnRecord` rejects, so that "Select all" never includes one. */
export function matchOtherEmployees(
  { member }: CompanyContext,
  employeeIdColumn: string,
): Expression<boolean> {
  return member.isOwner || member.employeeId === null
    ? sql.lit(true)
    : sql<boolean>`${sql.ref(employeeIdColumn)} <> ${member.employeeId}`;
}
