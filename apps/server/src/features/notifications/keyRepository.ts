import { addDuration } from '@workforce/domain/calendar';
import { sql } from 'kysely';
import type { SystemContext } from '../../database/context';

/** Longer than any scheduled notification stays due. */
const KEY_LIFETIME_DAYS = 2;

/** Returns the items whose `key` is new. Of two concurrent transactions, one gets each item. */
export async function claimByKey<Item extends { key: string }>(
  { db }: SystemContext,
  items: Item[],
): Promise<Item[]> {
  // One order for every transaction avoids a deadlock.
  const { rows } = await sql<{ key: string }>`
    insert into notification_keys (key)
    select unnest(${items.map(({ key }) => key)}::text[]) order by 1
    on conflict do nothing
    returning key
  `.execute(db);
  const claimedKeys = new Set(rows.map(({ key }) => key));
  return items.filter(({ key }) => claimedKeys.has(key));
}

export async function deleteExpiredKeys({ db, now }: SystemContext): Promise<void> {
  const createdBefore = addDuration(now, { days: -KEY_LIFETIME_DAYS }).toISOString();
  await db.deleteFrom('notificationKeys').where('createdAt', '<', createdBefore).execute();
}
