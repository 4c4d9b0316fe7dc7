import { satisfiesAccessRule, type AccessRule } from '@workforce/domain/access';
import { getRestrictedEmployeeId } from '@workforce/domain/attendance/ownRecords';
import { BusinessRuleError } from '@workforce/domain/errors';
import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../database/context';

export const attendanceReadRule: AccessRule = { anyOf: [{ attendance: 'read' }, 'employee'] };

/**
 * Limits a caller without `attendance` to their own rows. The policies alone would show every row
 * to a linked employee who also has `payroll`.
 */
export function matchVisibleEmployees(
  { member }: CompanyContext,
  employeeIdColumn: string,
): Expression<boolean> {
  return satisfiesAccessRule(member, { attendance: 'read' })
    ? sql.lit(true)
    : sql<boolean>`${sql.ref(employeeIdColumn)} = ${member.employeeId}`;
}

export function assertNotOwnRecord({ member }: CompanyContext, employeeIds: string[]): void {
  const restrictedId = getRestrictedEmployeeId(member);
  if (restrictedId !== null && employeeIds.includes(restrictedId)) {
    const detail = `employeeId ${restrictedId} is the caller's own`;
    throw new BusinessRuleError('OWN_RECORD', detail);
  }
}
