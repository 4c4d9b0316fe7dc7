import { verify } from '@node-rs/argon2';
import { UnauthorizedError, ValidationError } from '@workforce/domain/errors';
import type { UserContext } from '../../../database/context';
import type { Services } from '../../../services';
import { lockAccount, type Account } from '../userRepository';
import { restoreSystemRole } from './repository';

/** Locks the requesting user's account. No policy applies to the rest of the transaction. */
export async function lockOwnAccountAsSystem(context: UserContext): Promise<Account> {
  await restoreSystemRole(context);
  const account = await lockAccount(context.db, context.userId);
  if (!account) {
    throw new UnauthorizedError('SESSION_REVOKED', `user ${context.userId} no longer exists`);
  }
  return account;
}

/** Fails with a 422 at `field`. A 401 would tell the client that its session has ended. */
export async function assertPassword(
  { rateLimiter }: Services,
  account: Account,
  password: string,
  field = 'password',
): Promise<void> {
  await rateLimiter.consumePoint('failedPasswordChecksPerUser', account.id);
  if (!(await verify(account.passwordHash, password))) {
    throw new ValidationError({
      [field]: { code: 'WRONG_PASSWORD', detail: "is not the account's password" },
    });
  }
  await rateLimiter.resetPoints('failedPasswordChecksPerUser', account.id);
}
