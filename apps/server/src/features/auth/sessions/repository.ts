import type { Caller, SystemContext } from '../../../database/context';

export async function insertSession(
  context: SystemContext,
  userId: string,
  expiresAt: Date,
): Promise<Caller> {
  return context.db
    .insertInto('sessions')
    .values({ userId, expiresAt: expiresAt.toISOString() })
    .returning(['id as sessionId', 'userId'])
    .executeTakeFirstOrThrow();
}

/** The row lock serializes refreshes of one session. */
export function lockSession(
  context: SystemContext,
  tokenHash: string,
): Promise<Caller | undefined> {
  return context.db
    .selectFrom('sessions')
    .innerJoin('refreshTokens', 'refreshTokens.sessionId', 'sessions.id')
    .select(['sessionId', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .where('refreshTokens.expiresAt', '>', context.now.toISOString())
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
}

export async function extendSession(
  context: SystemContext,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await context.db
    .updateTable('sessions')
    .set({ expiresAt: expiresAt.toISOString() })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(context: SystemContext, sessionId: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(context: SystemContext, userId: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteOtherSessions(context: SystemContext, caller: Caller): Promise<void> {
  await context.db
    .deleteFrom('sessions')
    .where('userId', '=', caller.userId)
    .where('id', '<>', caller.sessionId)
    .execute();
}

export async function insertRefreshToken(
  context: SystemContext,
  token: { tokenHash: string; sessionId: string; parentTokenHash: string | null; expiresAt: Date },
): Promise<void> {
  await context.db
    .insertInto('refreshTokens')
    .values({ ...token, expiresAt: token.expiresAt.toISOString() })
    .execute();
}

export async function isTokenSuperseded(
  context: SystemContext,
  tokenHash: string,
): Promise<boolean> {
  const token = await context.db
    .selectFrom('refreshTokens')
    .select('isSuperseded')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return token.isSuperseded;
}

/** Supersedes every token of the session except the used one and those issued in exchange for it. */
export async function supersedeOtherTokens(
  context: SystemContext,
  sessionId: string,
  usedTokenHash: string,
): Promise<void> {
  await context.db
    .updateTable('refreshTokens')
    .set({ isSuperseded: true })
    .where('sessionId', '=', sessionId)
    .where('isSuperseded', '=', false)
    .where('tokenHash', '<>', usedTokenHash)
    .where('parentTokenHash', 'is distinct from', usedTokenHash)
    .execute();
}

export async function deleteExpiredSessions({ db, now }: SystemContext): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now.toISOString()).execute();
  await db.deleteFrom('refreshTokens').where('expiresAt', '<=', now.toISOString()).execute();
}
