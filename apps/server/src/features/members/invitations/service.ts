import { randomUUID } from 'node:crypto';
import { assertAccessRule } from '@workforce/domain/access';
import { codeLifetimeHours } from '@workforce/domain/auth/schemas';
import { addDuration } from '@workforce/domain/calendar';
import { BusinessRuleError, DuplicateError } from '@workforce/domain/errors';
import {
  employeeInvitationRule,
  type Invitation,
  type NewInvitation,
} from '@workforce/domain/members/schemas';
import type { SystemContext, UserContext } from '../../../database/context';
import { enqueueJob } from '../../../jobs/job';
import { deactivateOrphanedAccount } from '../../auth/account/deactivation';
import { getCompany } from '../../companies/repository';
import {
  deleteEmployeeOnlyMember,
  findLinkedEmployeeId,
  insertMember,
  linkEmployee,
  updateOwnership,
  upsertLevels,
  type MemberKey,
} from '../repository';
import { sendInvitationJob } from './jobs';
import {
  deleteInvitation,
  deleteReplacedInvitations,
  findInvitation,
  insertInvitation,
  type InvitationKey,
} from './repository';

export async function createInvitation(
  context: UserContext,
  newInvitation: NewInvitation,
): Promise<Invitation> {
  const { id = randomUUID(), language, ...fields } = newInvitation;
  const grantedEntries = Object.entries(fields.accessLevels).filter(
    ([, level]) => level !== 'none',
  );
  const isEmployeeLinkOnly =
    fields.employeeId !== null && !fields.isOwner && grantedEntries.length === 0;

  const company = await getCompany(context, fields.companyId);
  assertAccessRule(company, isEmployeeLinkOnly ? employeeInvitationRule : 'owner');

  const isInserted = await insertInvitation(context, {
    ...fields,
    id,
    accessLevels: Object.fromEntries(grantedEntries),
    expiresAt: addDuration(context.now, { hours: codeLifetimeHours.invitation }).toISOString(),
  });
  const invitationKey = { companyId: company.id, invitationId: id };
  const invitation = await findInvitation(context, invitationKey);
  if (!invitation) throw new DuplicateError('id');

  if (isInserted) {
    await deleteReplacedInvitations(context, invitation);
    await enqueueJob(context, sendInvitationJob, { ...invitationKey, language });
  }
  return invitation;
}

/** Moves the employee's link to `member`, away from any account that had it. */
async function moveEmployeeLink(
  context: SystemContext,
  member: MemberKey,
  employeeId: string,
): Promise<void> {
  const linkedEmployeeId = await findLinkedEmployeeId(context, member);
  if (linkedEmployeeId === employeeId) return;
  if (linkedEmployeeId) {
    throw new BusinessRuleError(
      'ACCOUNT_ALREADY_LINKED',
      `user ${member.userId} is linked to employee ${linkedEmployeeId} of the same company`,
    );
  }

  const removedUserId = await deleteEmployeeOnlyMember(context, member.companyId, employeeId);
  if (removedUserId) await deactivateOrphanedAccount(context, removedUserId);
  await linkEmployee(context, member, employeeId);
}

/** Gives `userId` the access that the invitation grants. Access in other modules is unchanged. */
export async function applyInvitation(
  context: SystemContext,
  invitationKey: InvitationKey,
  userId: string,
): Promise<void> {
  const invitation = await deleteInvitation(context, invitationKey);
  const member = { companyId: invitation.companyId, userId };
  // Policies hide an owner's invitation from a clerk, whose own then did not replace it.
  await deleteReplacedInvitations(context, invitation);

  await insertMember(context, member);
  await upsertLevels(context, member, invitation.accessLevels);
  if (invitation.isOwner) await updateOwnership(context, member, true);
  if (invitation.employeeId) await moveEmployeeLink(context, member, invitation.employeeId);
}
