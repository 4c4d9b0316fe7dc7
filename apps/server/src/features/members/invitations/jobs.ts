import type { Language } from '@workforce/domain/language';
import type { Job } from '../../../jobs/job';
import { sendCodeMail } from '../../auth/codes/mail';
import { insertCode } from '../../auth/codes/repository';
import { findInvitation, type InvitationKey } from './repository';

/** The job generates the code, because a job's payload is stored in clear. */
export const sendInvitationJob: Job<InvitationKey & { language: Language }> = {
  name: 'sendInvitation',
  async run(services, { language, ...invitationKey }) {
    const invitation = await services.transactions.runAsSystem((context) =>
      findInvitation(context, invitationKey),
    );
    if (!invitation || invitation.isExpired) return;

    const { id, companyId, companyName, email, expiresAt } = invitation;
    const purpose = 'invitation';
    const code = await services.transactions.runAsSystem((context) =>
      insertCode(context, {
        purpose,
        email,
        expiresAt,
        invitationCompanyId: companyId,
        invitationId: id,
      }),
    );
    await sendCodeMail(services, { email, language, purpose, code, companyName });
  },
};
