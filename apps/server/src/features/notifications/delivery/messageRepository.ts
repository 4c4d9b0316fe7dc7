import type { NotificationData } from '@workforce/domain/notifications/schemas';
import { sql } from 'kysely';
import type { SystemContext } from '../../../database/context';
import { mapRecipient, type Recipient, type RecipientRow } from '../recipientRepository';

export interface NewMessage {
  sessionId: string;
  data: NotificationData;
  expiresAt: string;
}

export interface ClaimedMessage extends Omit<NewMessage, 'sessionId'> {
  id: number;
  /** Undefined if the registration, the session or the membership has ended. */
  recipient: Recipient | undefined;
}

export async function insertMessages({ db }: SystemContext, messages: NewMessage[]): Promise<void> {
  await sql`
    insert into push_messages (session_id, source_company_id, data, expires_at)
    select "sessionId", (data ->> 'companyId')::uuid, data, "expiresAt"
    from jsonb_to_recordset(${JSON.stringify(messages)})
      as message ("sessionId" uuid, data jsonb, "expiresAt" timestamptz)
  `.execute(db);
}

/**
 * Takes the due messages that expire first, and schedules their next attempt: after 45 seconds,
 * doubling up to 24 minutes. Until then no other process takes them.
 */
export async function claimDueMessages(
  { db }: SystemContext,
  limit: number,
): Promise<ClaimedMessage[]> {
  const { rows } = await sql<Omit<ClaimedMessage, 'recipient'> & RecipientRow>`
    with claimed as (
      update push_messages
      set attempt_count = attempt_count + 1,
        next_attempt_at = get_current_time() + interval '45 seconds' * 2 ^ least(attempt_count, 5)
      where id = any (array(
        select id from push_messages
        where next_attempt_at <= get_current_time() and expires_at > get_current_time()
        order by expires_at, id
        limit ${limit}
        for update skip locked
      ))
      returning *
    )
    select id, data, expires_at, recipient.*
    from claimed left join lateral (
      select * from push_recipients
      where session_id = claimed.session_id and company_id = source_company_id
        and user_id = (data ->> 'userId')::uuid
      offset 0
    ) as recipient on true
    order by expires_at, id
  `.execute(db);
  return rows.map(({ id, data, expiresAt, ...row }) => ({
    id,
    data,
    expiresAt,
    recipient: row.token ? mapRecipient(row) : undefined,
  }));
}

export async function deleteMessages({ db }: SystemContext, ids: number[]): Promise<void> {
  await sql`delete from push_messages where id = any (${ids})`.execute(db);
}

export async function deleteExpiredMessages({ db, now }: SystemContext): Promise<void> {
  await db.deleteFrom('pushMessages').where('expiresAt', '<=', now.toISOString()).execute();
}
