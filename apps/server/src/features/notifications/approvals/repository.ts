import { sql, type RawBuilder } from 'kysely';
import type { SystemContext } from '../../../database/context';

const eventTypes = ['attendanceApproval', 'flaggedCheckIn', 'disbursementApproval'] as const;

/** A record began to wait for a decision. */
export interface ApprovalEvent {
  type: (typeof eventTypes)[number];
  employeeId: string | null;
  /** Null for what a job found. */
  authorId: string | null;
}

/** The events from before the current window. Windows are counted from the full hour. */
function matchDueEvents(windowMinutes: number): RawBuilder<boolean> {
  return sql`
    type = any (${eventTypes})
    and created_at < date_bin(make_interval(mins => ${windowMinutes}), get_current_time(), 'epoch')
  `;
}

export async function listCompanyIdsWithDueEvents(
  { db }: SystemContext,
  windowMinutes: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('notificationEvents')
    .select('sourceCompanyId')
    .distinct()
    .where(matchDueEvents(windowMinutes))
    .execute();
  return rows.map(({ sourceCompanyId }) => sourceCompanyId);
}

/** Deletes and returns them. A concurrent transaction waits, and then gets none. */
export function claimDueEvents(
  { db }: SystemContext,
  companyId: string,
  windowMinutes: number,
): Promise<ApprovalEvent[]> {
  return db
    .deleteFrom('notificationEvents')
    .where('sourceCompanyId', '=', companyId)
    .where(matchDueEvents(windowMinutes))
    .returning(['type', 'employeeId', 'authorId'])
    .$castTo<ApprovalEvent>()
    .execute();
}

export async function countRequestedDisbursements(
  { db }: SystemContext,
  companyId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('disbursements')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where('status', '=', 'requested')
    .executeTakeFirstOrThrow();
  return count;
}
