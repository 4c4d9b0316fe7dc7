import { getRestrictedEmployeeId } from '@workforce/domain/attendance/ownRecords';
import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** Omits the rows that `assertNotOwnRecord` rejects, so that "Select all" never includes one. */
export function matchOtherEmployees(
  { member }: CompanyContext,
  employeeIdColumn: string,
): Expression<boolean> {
  const restrictedId = getRestrictedEmployeeId(member);
  return restrictedId === null
    ? sql.lit(true)
    : sql<boolean>`${sql.ref(employeeIdColumn)} <> ${restrictedId}`;
}
