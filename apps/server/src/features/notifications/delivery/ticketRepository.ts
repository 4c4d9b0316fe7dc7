import { sql } from 'kysely';
import type { SystemContext } from '../../../database/context';
import type { SessionToken } from '../registrationRepository';

export interface Ticket extends SessionToken {
  id: string;
}

export async function insertTickets({ db }: SystemContext, tickets: Ticket[]): Promise<void> {
  if (tickets.length > 0) await db.insertInto('pushTickets').values(tickets).execute();
}

/** One page of the tickets whose receipts should exist: Expo asks for a wait of 15 minutes. */
export function listDueTickets(
  { db }: SystemContext,
  previousId: string,
  limit: number,
): Promise<Ticket[]> {
  return db
    .selectFrom('pushTickets')
    .select(['id', 'sessionId', 'token'])
    .where('createdAt', '<=', sql<string>`get_current_time() - interval '15 minutes'`)
    .where('id', '>', previousId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function deleteTickets({ db }: SystemContext, ids: string[]): Promise<void> {
  await sql`delete from push_tickets where id = any (${ids})`.execute(db);
}

/** Expo keeps a receipt for 24 hours. */
export async function deleteExpiredTickets({ db }: SystemContext): Promise<void> {
  await db
    .deleteFrom('pushTickets')
    .where('createdAt', '<', sql<string>`get_current_time() - interval '24 hours'`)
    .execute();
}
