import { satisfiesAccessRule, type MemberAccess } from '@workforce/domain/access';
import {
  entityEventRules,
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
} from '@workforce/domain/entities';
import { UnauthorizedError } from '@workforce/domain/errors';
import { sql } from 'kysely';
import type { WebSocket } from 'ws';
import type { Caller } from '../database/context';
import type { Database } from '../database/database';
import { mapRowToMemberAccess, memberAccessColumns } from '../features/members/memberAccess';
import type { CompanyChanges } from './changePublisher';

/** Makes the app reconnect, and so refetch everything. */
export const RECONNECT_CLOSE_CODE = 1012;

interface Subscriber {
  sessionId: string;
  /** The companies that the user has been a member of while connected. */
  companyIds: Set<string>;
}

/** The authenticated sockets of this process. */
export type Subscribers = Map<WebSocket, Subscriber>;

export async function loadSubscriber(
  db: Database,
  { userId, sessionId }: Caller,
): Promise<Subscriber> {
  const companyIds = sql<string[]>`array(select company_id from members where user_id = ${userId})`;
  const session = await db
    .selectFrom('sessions')
    .select(companyIds.as('companyIds'))
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new UnauthorizedError('SESSION_REVOKED', `session ${sessionId} has ended`);
  return { sessionId, companyIds: new Set(session.companyIds) };
}

export function closeSessionSockets(subscribers: Subscribers, endedSessionId: string): void {
  for (const [socket, { sessionId }] of subscribers) {
    if (sessionId === endedSessionId) socket.close(UNAUTHORIZED_CLOSE_CODE);
  }
}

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

  const recipients = [...subscribers];
  const sessionIds = recipients.map(([, subscriber]) => subscriber.sessionId);
  const accessBySessionId = await getAccessBySessionId(db, companyId, sessionIds);
  for (const [socket, { sessionId, companyIds }] of recipients) {
    const member = accessBySessionId.get(sessionId);
    if (!member) {
      if (companyIds.has(companyId)) socket.close(RECONNECT_CLOSE_CODE);
      continue;
    }

    companyIds.add(companyId);
    for (const entity of entities) {
      if (satisfiesAccessRule(member, entityEventRules[entity])) {
        sendMessage(socket, { type: 'change', companyId, entity });
      }
    }
  }
}
