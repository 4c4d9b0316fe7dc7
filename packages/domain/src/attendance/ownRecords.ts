import type { MemberAccess } from '../access';

/**
 * The employee whose requests, hours and check-ins `member` may not decide on: their own. Null for an
 * owner, who has no superior.
 */
export function getRestrictedEmployeeId({ isOwner, employeeId }: MemberAccess): string | null {
  return isOwner ? null : employeeId;
}
