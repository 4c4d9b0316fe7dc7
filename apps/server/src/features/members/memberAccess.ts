import {
  resolveAccessLevels,
  type AccessLevels,
  type MemberAccess,
} from '@workforce/domain/access';

/** The columns of the `member_access` view, whose generated types are all nullable. */
export interface MemberAccessRow {
  isOwner: boolean | null;
  grantedLevels: unknown;
  employeeId: string | null;
}

export const memberAccessColumns = ['isOwner', 'grantedLevels', 'employeeId'] as const;

export function mapRowToMemberAccess(row: MemberAccessRow): MemberAccess {
  const isOwner = row.isOwner === true;
  return {
    isOwner,
    accessLevels: resolveAccessLevels(row.grantedLevels as Partial<AccessLevels>, isOwner),
    employeeId: row.employeeId,
  };
}
