import { satisfiesAccessRule, type AccessRule } from '@workforce/domain/access';
import { sumApprovalCounts } from '@workforce/domain/attendance/approvals/schemas';
import { addDuration } from '@workforce/domain/calendar';
import { groupItems } from '@workforce/domain/groupItems';
import type { SystemContext } from '../../../database/context';
import type { Services } from '../../../services';
import { countApprovals } from '../../attendance/approvals/service';
import { insertMessages } from '../delivery/messageRepository';
import { listStaffRecipients, type Recipient } from '../recipientRepository';
import {
  claimDueEvents,
  countRequestedDisbursements,
  listCompanyIdsWithDueEvents,
  type ApprovalEvent,
} from './repository';

/** The events of one window become one notification for each approver. */
export const WINDOW_MINUTES = 10;

const MESSAGE_LIFETIME = { hours: 12 };

type ApprovalKind = 'attendanceApprovals' | 'disbursementApprovals';

/** Each event's notification, and who can decide on its record. */
const eventRules: Record<ApprovalEvent['type'], { kind: ApprovalKind; access: AccessRule }> = {
  attendanceApproval: { kind: 'attendanceApprovals', access: { attendance: 'approve' } },
  flaggedCheckIn: { kind: 'attendanceApprovals', access: { attendance: 'write' } },
  disbursementApproval: { kind: 'disbursementApprovals', access: { treasury: 'approve' } },
};

/** Only an owner decides on their own record. */
function isAddressedTo(event: ApprovalEvent, { userId, member }: Recipient): boolean {
  const isOwnRecord = event.employeeId !== null && event.employeeId === member.employeeId;
  if (event.authorId === userId || (isOwnRecord && !member.isOwner)) return false;
  return satisfiesAccessRule(member, eventRules[event.type].access);
}

/** Returns a function that gives the number of records that wait for one recipient. */
async function readPendingCounts(
  context: SystemContext,
  companyId: string,
  kind: ApprovalKind,
): Promise<(recipient: Recipient) => number> {
  if (kind === 'disbursementApprovals') {
    const count = await countRequestedDisbursements(context, companyId);
    return () => count;
  }
  const counts = await countApprovals({ ...context, companyId });
  return ({ member }) =>
    satisfiesAccessRule(member, eventRules.attendanceApproval.access)
      ? sumApprovalCounts(counts)
      : counts.flaggedCheckInCount;
}

async function queueCompanyMessages(context: SystemContext, companyId: string): Promise<void> {
  const events = await claimDueEvents(context, companyId, WINDOW_MINUTES);
  const staff = await listStaffRecipients(context, companyId);
  const expiresAt = addDuration(context.now, MESSAGE_LIFETIME).toISOString();

  for (const [kind, kindEvents] of groupItems(events, ({ type }) => eventRules[type].kind)) {
    const recipients = staff.filter((recipient) =>
      kindEvents.some((event) => isAddressedTo(event, recipient)),
    );
    if (recipients.length === 0) continue;

    const getPendingCount = await readPendingCounts(context, companyId, kind);
    const messages = recipients.map((recipient) => ({
      sessionId: recipient.sessionId,
      expiresAt,
      data: { kind, companyId, userId: recipient.userId, pendingCount: getPendingCount(recipient) },
    }));
    await insertMessages(
      context,
      messages.filter(({ data }) => data.pendingCount > 0),
    );
  }
}

export async function queueApprovalMessages({ transactions }: Services): Promise<void> {
  const companyIds = await transactions.runAsSystem((context) =>
    listCompanyIdsWithDueEvents(context, WINDOW_MINUTES),
  );
  for (const companyId of companyIds) {
    await transactions.runAsSystem((context) => queueCompanyMessages(context, companyId));
  }
}
