import type { SystemContext } from '../../../database/context';
import { deleteUserSessions } from '../sessions/repository';
import { clearCredentials, lockAccount } from '../userRepository';
import { hasAnyCompany } from './repository';

/**
 * Frees the username and ends the sessions of an account that has no e-mail and no company. Any
 * other account is unchanged. The row stays, so that the audit log still has its name.
 */
export async function deactivateOrphanedAccount(
  context: SystemContext,
  userId: string,
): Promise<void> {
  const account = await lockAccount(context.db, userId);
  if (!account?.username || (await hasAnyCompany(context, userId))) return;

  await clearCredentials(context.db, userId);
  await deleteUserSessions(context, userId);
}
