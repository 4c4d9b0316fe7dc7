import { hash, verify } from '@node-rs/argon2';
import type { Credentials, SignInResult, Tokens } from '@workforce/domain/auth/schemas';
import { addDuration } from '@workforce/domain/calendar';
import { UnauthorizedError } from '@workforce/domain/errors';
import type { Caller, SystemContext } from '../../../database/context';
import type { Services } from '../../../services';
import { signAccessToken } from '../accessTokens';
import { generateRefreshToken, hashSecret } from '../secrets';
import { findAccount, getUser, lockAccount, type Account } from '../userRepository';
import {
  deleteSession,
  extendSession,
  insertRefreshToken,
  insertSession,
  isTokenSuperseded,
  lockSession,
  supersedeOtherTokens,
} from './repository';

const REFRESH_TOKEN_LIFETIME = { days: 60 };

/** Verified when the account does not exist, so that the response time does not reveal it. */
const decoyPasswordHash = hash(generateRefreshToken());

class InvalidCredentialsError extends UnauthorizedError {
  constructor() {
    super('INVALID_CREDENTIALS', 'email, username or password is incorrect');
  }
}

export async function verifyCredentials(
  services: Services,
  { username, password }: Credentials,
): Promise<Account> {
  await services.rateLimiter.consumePoint('failedSignInsPerAccount', username);

  const account = await findAccount(services.db, username);
  const isPasswordCorrect = await verify(
    account?.passwordHash ?? (await decoyPasswordHash),
    password,
  );
  if (!account || !isPasswordCorrect) throw new InvalidCredentialsError();

  await services.rateLimiter.resetPoints('failedSignInsPerAccount', username);
  return account;
}

async function issueTokens(
  services: Services,
  context: SystemContext,
  caller: Caller,
  parentTokenHash: string | null,
): Promise<Tokens> {
  const refreshToken = generateRefreshToken();
  await insertRefreshToken(context, {
    tokenHash: hashSecret(refreshToken),
    sessionId: caller.sessionId,
    parentTokenHash,
    expiresAt: addDuration(context.now, REFRESH_TOKEN_LIFETIME),
  });
  return { accessToken: signAccessToken(services, caller), refreshToken };
}

/** A sign-in that overlaps a password change would otherwise keep a session that should have ended. */
export async function assertPasswordUnchanged(
  context: SystemContext,
  { id, passwordHash }: Pick<Account, 'id' | 'passwordHash'>,
): Promise<void> {
  const account = await lockAccount(context.db, id);
  if (account?.passwordHash !== passwordHash) throw new InvalidCredentialsError();
}

export async function startSession(
  services: Services,
  context: SystemContext,
  { id }: Pick<Account, 'id'>,
): Promise<SignInResult> {
  const caller = await insertSession(context, id, addDuration(context.now, REFRESH_TOKEN_LIFETIME));
  const tokens = await issueTokens(services, context, caller, null);
  return { ...tokens, user: await getUser(context.db, id) };
}

export async function signIn(services: Services, credentials: Credentials): Promise<SignInResult> {
  const account = await verifyCredentials(services, credentials);
  return services.transactions.runAsSystem(async (context) => {
    await assertPasswordUnchanged(context, account);
    return startSession(services, context, account);
  });
}

/**
 * A refresh token stays valid until a successor is used, so a lost response signs nobody out.
 * Using it after that means that two parties hold the session, which is then revoked.
 */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const tokenHash = hashSecret(refreshToken);
  const tokens = await services.transactions.runAsSystem(async (context) => {
    const caller = await lockSession(context, tokenHash);
    if (!caller) return undefined;

    if (await isTokenSuperseded(context, tokenHash)) {
      await deleteSession(context, caller.sessionId);
      return undefined;
    }

    await supersedeOtherTokens(context, caller.sessionId, tokenHash);
    await extendSession(
      context,
      caller.sessionId,
      addDuration(context.now, REFRESH_TOKEN_LIFETIME),
    );
    return issueTokens(services, context, caller, tokenHash);
  });

  // Thrown after the commit, or the revocation would roll back.
  if (!tokens) {
    throw new UnauthorizedError(
      'INVALID_REFRESH_TOKEN',
      'refreshToken is unknown, expired or revoked',
    );
  }
  return tokens;
}

export function signOut(services: Services, refreshToken: string): Promise<void> {
  return services.transactions.runAsSystem(async (context) => {
    const caller = await lockSession(context, hashSecret(refreshToken));
    if (caller) await deleteSession(context, caller.sessionId);
  });
}
