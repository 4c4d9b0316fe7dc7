import { codeLifetimeHours, type CodeRequest } from '@workforce/domain/auth/schemas';
import { addDuration } from '@workforce/domain/calendar';
import type { Job } from '../../jobs/job';
import { sendCodeMail } from './codes/mail';
import { deleteExpiredCodes, insertCode } from './codes/repository';
import { deleteExpiredSessions } from './sessions/repository';
import { findAccount } from './userRepository';

export interface AccountCodeRequest extends CodeRequest {
  requestedPurpose: 'signUp' | 'passwordReset';
}

/** Someone who signs up with an address that has an account gets a password reset instead. */
export const sendAccountCodeJob: Job<AccountCodeRequest> = {
  name: 'sendAccountCode',
  async run(services, { email, language, requestedPurpose }) {
    const account = await findAccount(services.db, email);
    if (!account && requestedPurpose === 'passwordReset') return;

    const purpose = account ? 'passwordReset' : 'signUp';
    const code = await services.transactions.runAsSystem((context) => {
      const expiresAt = addDuration(context.now, { hours: codeLifetimeHours[purpose] });
      return insertCode(context, { purpose, email, expiresAt: expiresAt.toISOString() });
    });
    await sendCodeMail(services, { email, language, purpose, code });
  },
};

export const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  schedule: '0 9 * * *',
  async run(services) {
    await services.transactions.runAsSystem(deleteExpiredCodes);
    await services.transactions.runAsSystem(deleteExpiredSessions);
    await services.rateLimiter.deleteExpiredCounters();
  },
};
