import { addDuration } from '@workforce/domain/calendar';
import { sql } from 'kysely';
import type { SystemContext } from '../../../database/context';
import type { DueSummary } from './repository';

/** Longer than a summary stays due. */
const KEY_LIFETIME_DAYS = 2;

/** Returns the summaries whose `key` is new. Of two concurrent transactions, only one gets each. */
export async function claimSummaries(
  { db }: SystemContext,
  summaries: DueSummary[],
): Promise<DueSummary[]> {
  // One order for every transaction avoids a deadlock.
  const { rows } = await sql<{ key: string }>`
    insert into shift_summary_keys (key)
    select unnest(${summaries.map(({ key }) => key)}::text[]) order by 1
    on conflict do nothing
    returning key
  `.execute(db);
  const claimedKeys = new Set(rows.map(({ key }) => key));
  return summaries.filter(({ key }) => claimedKeys.has(key));
}

export async function deleteExpiredKeys({ db, now }: SystemContext): Promise<void> {
  const createdBefore = addDuration(now, { days: -KEY_LIFETIME_DAYS }).toISOString();
  await db.deleteFrom('shiftSummaryKeys').where('createdAt', '<', createdBefore).execute();
}
