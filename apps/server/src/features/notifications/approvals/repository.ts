import { sql, type RawBuilder } from 'kysely';
import type { CompanyContext, SystemContext } from '../../../database/context';

export type ApprovalEventType =
  'attendanceRequest' | 'flaggedCheckIn' | 'attendanceReminder' | 'disbursementRequest';

export interface ApprovalEvent {
  type: ApprovalEventType;
  /** Null for a reminder. */
  authorId: string | null;
}

/** The events from before the current window. Windows are counted from the full hour. */
function matchDueEvents(windowMinutes: number): RawBuilder<boolean> {
  return sql<boolean>`
    type in ('attendanceRequest', 'flaggedCheckIn', 'attendanceReminder', 'disbursementRequest')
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
    .returning(['type', 'authorId'])
    .$castTo<ApprovalEvent>()
    .execute();
}

/** The companies whose local time is within `hour`, each with a key for its local date. */
export async function listDueReminders(
  { db }: SystemContext,
  hour: number,
): Promise<{ key: string; companyId: string }[]> {
  const { rows } = await sql<{ key: string; companyId: string }>`
    select concat_ws(' ', 'attendanceReminder', id, local_time::date) as key, id as company_id
    from companies, timezone(time_zone, get_current_time()) as local_time
    where date_part('hour', local_time) = ${hour}
  `.execute(db);
  return rows;
}

export async function insertReminderEvents(
  { db }: SystemContext,
  companyIds: string[],
): Promise<void> {
  await sql`
    insert into notification_events (type, source_company_id)
    select 'attendanceReminder', unnest(${companyIds}::uuid[])
  `.execute(db);
}

export async function countRequestedDisbursements(context: CompanyContext): Promise<number> {
  const { count } = await context.db
    .selectFrom('disbursements')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', context.companyId)
    .where('status', '=', 'requested')
    .executeTakeFirstOrThrow();
  return count;
}
