import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type {
  ActivationInput,
  ActivationResult,
  EmployeeLink,
} from '@workforce/domain/auth/activationSchemas';
import { BusinessRuleError } from '@workforce/domain/errors';
import type { SystemContext, UserContext } from '../../../database/context';
import { setAuditUser } from '../../../database/transactions';
import type { Services } from '../../../services';
import { applyInvitation } from '../../members/invitations/service';
import { deactivateOrphanedAccount } from '../account/deactivation';
import { lockOwnAccountAsSystem } from '../account/ownAccount';
import { consumeCode, InvalidCodeError } from '../codes/service';
import { startSession } from '../sessions/service';
import { findAccount, insertAccount, updateUsername } from '../userRepository';
import { findActivation, lockEmployeeLink, type Activation } from './repository';

async function getActivation(context: SystemContext, code: string): Promise<Activation> {
  const activation = await findActivation(context, code);
  if (!activation) throw new InvalidCodeError();
  return activation;
}

async function redeemCode(
  context: SystemContext,
  code: string,
  userId: string,
): Promise<EmployeeLink> {
  const activation = await getActivation(context, code);
  const previousUserId = await lockEmployeeLink(context, activation);
  await consumeCode(context, code);
  await applyInvitation(context, activation, userId);
  return { companyId: activation.companyId, employeeId: activation.employeeId, previousUserId };
}

/** An employee whose account was removed from the company has no link that leads to it. */
async function releasePhoneUsername(context: SystemContext, phone: string): Promise<void> {
  const account = await findAccount(context.db, phone);
  if (account) await deactivateOrphanedAccount(context, account.id);
}

/** Links the code's employee to a new account. If `username` is taken, the code stays valid. */
export async function activateAccount(
  services: Services,
  { code, username, password }: ActivationInput,
): Promise<ActivationResult> {
  const { transactions, rateLimiter } = services;
  const { companyId, employeeId, employeeName, phone } = await transactions.runAsSystem((context) =>
    getActivation(context, code),
  );
  await rateLimiter.consumePoint('usernameChoices', `${companyId}/${employeeId}`);
  const passwordHash = await hash(password);
  const account = { id: randomUUID(), displayName: employeeName, passwordHash };

  return transactions.runAsSystem(async (context) => {
    await insertAccount(context.db, account);
    await setAuditUser(context, account.id);
    const link = await redeemCode(context, code, account.id);

    // The username is set last, because moving the link can free it.
    if (username === phone) await releasePhoneUsername(context, phone);
    await updateUsername(context.db, account.id, username);
    await rateLimiter.resetPoints('failedSignInsPerAccount', username);
    return { ...(await startSession(services, context, account)), link };
  });
}

/** Links the code's employee to the signed-in account. */
export async function linkOwnAccount(context: UserContext, code: string): Promise<EmployeeLink> {
  const account = await lockOwnAccountAsSystem(context);
  const link = await redeemCode(context, code, account.id);
  // Such a code was issued for a forgotten password. The rollback keeps it valid for that.
  if (link.previousUserId === account.id) {
    throw new BusinessRuleError(
      'LINK_UNCHANGED',
      `user ${account.id} is already linked to employee ${link.employeeId}`,
    );
  }
  return link;
}
