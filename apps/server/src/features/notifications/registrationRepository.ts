import { UnauthorizedError } from '@workforce/domain/errors';
import type {
  PushRegistration,
  PushRegistrationInput,
} from '@workforce/domain/notifications/schemas';
import { sql } from 'kysely';
import type { Caller, UserContext } from '../../database/context';
import type { Database } from '../../database/database';

export interface SessionToken {
  sessionId: string;
  token: string;
}

export async function saveRegistration(
  { db }: UserContext,
  { sessionId }: Caller,
  { token, language }: PushRegistrationInput,
): Promise<PushRegistration> {
  const { id } = await db
    .selectNoFrom(
      sql<string | null>`save_push_registration(${sessionId}, ${token}, ${language})`.as('id'),
    )
    .executeTakeFirstOrThrow();
  if (!id) throw new UnauthorizedError('SESSION_REVOKED', `session ${sessionId} has ended`);
  return { id };
}

export async function deleteRegistration(db: Database, id: string): Promise<void> {
  await db.deleteFrom('pushRegistrations').where('id', '=', id).execute();
}

/** Keeps a token that a later session has registered again. */
export async function deleteSessionTokens(db: Database, tokens: SessionToken[]): Promise<void> {
  await sql`
    delete from push_registrations
    where (session_id, token) in (
      select * from unnest(
        ${tokens.map(({ sessionId }) => sessionId)}::uuid[],
        ${tokens.map(({ token }) => token)}::text[]
      )
    )
  `.execute(db);
}
