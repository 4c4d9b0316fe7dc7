import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type {
  AcceptInviteInput,
  CodeDetails,
  ResetPasswordInput,
  SignInResult,
} from '@workforce/domain/auth/schemas';
import { ValidationError } from '@workforce/domain/errors';
import type { SystemContext } from '../../../database/context';
import { setAuditUser } from '../../../database/transactions';
import { enqueueJob } from '../../../jobs/job';
import type { Services } from '../../../services';
import { applyInvitation } from '../../members/invitations/service';
import { findActivation } from '../activation/repository';
import { sendAccountCodeJob, type AccountCodeRequest } from '../jobs';
import { deleteUserSessions } from '../sessions/repository';
import { assertPasswordUnchanged, startSession, verifyCredentials } from '../sessions/service';
import { findAccount, insertAccount, updatePasswordHash } from '../userRepository';
import {
  deleteCode,
  deleteRequestedCodes,
  findMailedCodeDetails,
  type AccountCode,
} from './repository';

export class InvalidCodeError extends ValidationError {
  constructor() {
    super({
      code: { code: 'INVALID_CODE', detail: 'is unknown, used, expired or for another purpose' },
    });
  }
}

/** Does the same work for every address. Only the job looks for the account. */
export async function requestCode(services: Services, request: AccountCodeRequest): Promise<void> {
  await services.rateLimiter.consumePoint('codeMailsPerAddress', request.email);
  await services.transactions.runAsSystem((context) =>
    enqueueJob(context, sendAccountCodeJob, request),
  );
}

export async function inspectCode(services: Services, code: string): Promise<CodeDetails> {
  const details = await services.transactions.runAsSystem(
    async (context) =>
      (await findMailedCodeDetails(context, code)) ?? findActivation(context, code),
  );
  if (!details) throw new InvalidCodeError();
  return details;
}

export async function consumeCode(context: SystemContext, code: string): Promise<AccountCode> {
  const accountCode = await deleteCode(context, code);
  if (!accountCode) throw new InvalidCodeError();
  return accountCode;
}

/** Creates the account. If it exists, `password` must be its password, and nothing of it changes. */
export async function acceptInvite(
  services: Services,
  { code, displayName, password }: AcceptInviteInput,
): Promise<SignInResult> {
  const details = await inspectCode(services, code);
  if (details.purpose !== 'signUp' && details.purpose !== 'invitation')
    throw new InvalidCodeError();

  const { email, hasAccount } = details;
  const account = hasAccount
    ? await verifyCredentials(services, { username: email, password })
    : { id: randomUUID(), email, displayName, passwordHash: await hash(password) };

  return services.transactions.runAsSystem(async (context) => {
    if (hasAccount) await assertPasswordUnchanged(context, account);
    const { invitationCompanyId, invitationId } = await consumeCode(context, code);
    if (!hasAccount) await insertAccount(context.db, account);
    if (invitationCompanyId && invitationId) {
      await setAuditUser(context, account.id);
      await applyInvitation(context, { companyId: invitationCompanyId, invitationId }, account.id);
    }
    return startSession(services, context, account);
  });
}

/** Also signs out every other device. */
export async function resetPassword(
  services: Services,
  { code, password }: ResetPasswordInput,
): Promise<SignInResult> {
  const details = await inspectCode(services, code);
  if (details.purpose !== 'passwordReset') throw new InvalidCodeError();

  const { email } = details;
  const account = await findAccount(services.db, email);
  if (!account) throw new InvalidCodeError();

  const passwordHash = await hash(password);
  await services.rateLimiter.resetPoints('failedSignInsPerAccount', email);
  return services.transactions.runAsSystem(async (context) => {
    await updatePasswordHash(context.db, account.id, passwordHash);
    await consumeCode(context, code);
    await deleteRequestedCodes(context, email);
    await deleteUserSessions(context, account.id);
    return startSession(services, context, account);
  });
}
