import { satisfiesAccessRule, type MemberAccess } from '@workforce/domain/access';
import { entityEventRules, type ServerMessage } from '@workforce/domain/entities';
import { sql } from 'kysely';
import type { WebSocket } from 'ws';
import type { Database } from '../database/database';
import { mapRowToMemberAccess, memberAccessColumns } from '../features/members/memberAccess';
import type { CompanyChanges } from './changePublisher';

/** The authenticated sockets of this process, each with its session id. */
export type Subscribers = Map<WebSocket, string>;

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

async function getAccessBySessionId(
  db: Database,
  companyId: string,
  sessionIds: string[],
): Promise<Map<string, MemberAccess>> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('memberAccess', 'memberAccess.userId', 'sessions.userId')
    .select(['sessions.id', ...memberAccessColumns])
    .where('companyId', '=', companyId)
    .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
    .execute();
  return new Map(rows.map((row) => [row.id, mapRowToMemberAccess(row)]));
}

/** Reads access anew for each notification, so a removed member or ended session gets nothing. */
export async function notifySubscribers(
  db: Database,
  subscribers: Subscribers,
  { companyId, entities }: CompanyChanges,
): Promise<void> {
  if (subscribers.size === 0) return;

  const accessBySessionId = await getAccessBySessionId(db, companyId, [...subscribers.values()]);
  for (const [socket, sessionId] of subscribers) {
    const member = accessBySessionId.get(sessionId);
    for (const entity of entities) {
      if (member && satisfiesAccessRule(member, entityEventRules[entity])) {
        sendMessage(socket, { type: 'change', companyId, entity });
      }
    }
  }
}
