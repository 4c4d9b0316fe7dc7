import {
  resolveAccessLevels,
  type AccessLevels,
  type MemberAccess,
} from '@workforce/domain/access';
import type { Language } from '@workforce/domain/language';
import type { NotificationSettings } from '@workforce/domain/notifications/schemas';
import { sql } from 'kysely';
import type { Caller, SystemContext } from '../../database/context';

/** One phone of one member. */
export interface Recipient extends Caller {
  token: string;
  language: Language;
  member: MemberAccess;
  settings: NotificationSettings;
}

/** A row of the view `push_recipients`. */
export interface RecipientRow extends Omit<Recipient, 'member' | 'settings'>, NotificationSettings {
  isOwner: boolean;
  grantedLevels: Partial<AccessLevels>;
  employeeId: string | null;
}

export function mapRecipient(row: RecipientRow): Recipient {
  const { userId, sessionId, token, language, isOwner, employeeId, disabledKinds, plantIds } = row;
  const accessLevels = resolveAccessLevels(row.grantedLevels, isOwner);
  return {
    userId,
    sessionId,
    token,
    language,
    member: { isOwner, accessLevels, employeeId },
    settings: { disabledKinds, plantIds },
  };
}

/** The phones of the company's owners, and of its members with a level in any module. */
export async function listStaffRecipients(
  { db }: SystemContext,
  companyId: string,
): Promise<Recipient[]> {
  const { rows } = await sql<RecipientRow>`
    select recipient.*
    from (
      select user_id from members where company_id = ${companyId} and is_owner
      union
      select user_id from memberships where company_id = ${companyId} and level <> 'none'
    ) as staff, lateral (
      select * from push_recipients
      where company_id = ${companyId} and user_id = staff.user_id
      offset 0
    ) as recipient
  `.execute(db);
  return rows.map(mapRecipient);
}
