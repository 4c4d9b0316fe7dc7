import { hash } from '@node-rs/argon2';
import type { PasswordChange, UsernameChange } from '@workforce/domain/auth/accountSchemas';
import type { User } from '@workforce/domain/auth/schemas';
import { BusinessRuleError } from '@workforce/domain/errors';
import type { Caller, UserContext } from '../../../database/context';
import type { Services } from '../../../services';
import { deleteRequestedCodes } from '../codes/repository';
import { deleteOtherSessions } from '../sessions/repository';
import { deleteUser, getUser, updatePasswordHash, updateUsername } from '../userRepository';
import { assertPassword, lockOwnAccountAsSystem } from './ownAccount';
import {
  deleteAllSentInvitations,
  listSoleOwnerships,
  lockOwnersOfUserCompanies,
  removeFromAllCompanies,
} from './repository';

/** Also signs out every other device. */
export async function changePassword(
  services: Services,
  context: UserContext,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const account = await lockOwnAccountAsSystem(context);
  await assertPassword(services, account, currentPassword, 'currentPassword');

  await updatePasswordHash(context.db, account.id, await hash(newPassword));
  if (account.email) await deleteRequestedCodes(context, account.email);
  await deleteOtherSessions(context, caller);
}

export async function changeUsername(
  services: Services,
  context: UserContext,
  { username, password }: UsernameChange,
): Promise<User> {
  const account = await lockOwnAccountAsSystem(context);
  if (account.email) {
    throw new BusinessRuleError('ACCOUNT_HAS_EMAIL', `user ${account.id} signs in with an email`);
  }
  await assertPassword(services, account, password);
  await services.rateLimiter.consumePoint('usernameChoices', account.id);

  await updateUsername(context.db, account.id, username);
  return getUser(context.db, account.id);
}

export async function signOutOtherDevices(context: UserContext, caller: Caller): Promise<void> {
  await lockOwnAccountAsSystem(context);
  await deleteOtherSessions(context, caller);
}

async function assertMembersKeepAnOwner(context: UserContext): Promise<void> {
  await lockOwnersOfUserCompanies(context);
  const soleOwnerships = await listSoleOwnerships(context);
  const ownership = soleOwnerships.find(({ hasOtherMembers }) => hasOtherMembers);
  if (ownership) {
    throw new BusinessRuleError(
      'LAST_OWNER',
      `user ${context.userId} is the last owner of company ${ownership.companyId}, which has other members`,
      { companyName: ownership.companyName },
    );
  }
}

/** Every company's records stay, also those of a company that is left without members. */
export async function deleteAccount(
  services: Services,
  context: UserContext,
  password: string,
): Promise<void> {
  const account = await lockOwnAccountAsSystem(context);
  await assertPassword(services, account, password);

  // First, so that no invitation adds a member after the check.
  await deleteAllSentInvitations(context);
  await assertMembersKeepAnOwner(context);

  await removeFromAllCompanies(context);
  if (account.email) await deleteRequestedCodes(context, account.email);
  await deleteUser(context.db, account.id);
}
