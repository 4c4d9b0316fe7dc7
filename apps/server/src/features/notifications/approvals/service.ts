import { satisfiesAccessRule, type AccessRule } from '@workforce/domain/access';
import { addDuration } from '@workforce/domain/calendar';
import type { CompanyContext, SystemContext } from '../../../database/context';
import type { Services } from '../../../services';
import { countApprovals } from '../../attendance/approvals/service';
import { insertMessages, type NewMessage } from '../delivery/messageRepository';
import { claimByKey } from '../keyRepository';
import { listStaffRecipients, type Recipient } from '../recipientRepository';
import {
  claimDueEvents,
  countRequestedDisbursements,
  insertReminderEvents,
  listCompanyIdsWithDueEvents,
  listDueReminders,
  type ApprovalEvent,
  type ApprovalEventType,
} from './repository';

/** The requests of one window become one notification for each approver. */
export const WINDOW_MINUTES = 10;

/** In the company's time zone. Overtime is derived and has no event, so only a reminder reports it. */
const REMINDER_HOUR = 9;

const MESSAGE_LIFETIME = { hours: 12 };

type ApprovalKind = 'attendanceApprovals' | 'disbursementApprovals';

/** Each event's notification, and who can decide on its record. */
const eventRules: Record<ApprovalEventType, { kind: ApprovalKind; access: AccessRule }> = {
  attendanceRequest: { kind: 'attendanceApprovals', access: { attendance: 'approve' } },
  flaggedCheckIn: { kind: 'attendanceApprovals', access: { attendance: 'write' } },
  attendanceReminder: { kind: 'attendanceApprovals', access: { attendance: 'write' } },
  disbursementRequest: { kind: 'disbursementApprovals', access: { treasury: 'approve' } },
};

function listDueKinds(recipient: Recipient, events: ApprovalEvent[]): ApprovalKind[] {
  const kinds = events
    .filter(({ authorId }) => authorId !== recipient.userId)
    .map(({ type }) => eventRules[type])
    .filter(({ access }) => satisfiesAccessRule(recipient.member, access))
    .map(({ kind }) => kind);
  return [...new Set(kinds)].filter((kind) => !recipient.settings.disabledKinds.includes(kind));
}

async function countPending(context: CompanyContext, kind: ApprovalKind): Promise<number> {
  if (kind === 'disbursementApprovals') return countRequestedDisbursements(context);
  return Object.values(await countApprovals(context)).reduce((sum, count) => sum + count, 0);
}

async function queueCompanyMessages(
  { transactions }: Services,
  context: SystemContext,
  companyId: string,
): Promise<void> {
  const events = await claimDueEvents(context, companyId, WINDOW_MINUTES);
  const expiresAt = addDuration(context.now, MESSAGE_LIFETIME).toISOString();
  const messages: NewMessage[] = [];
  for (const recipient of await listStaffRecipients(context, companyId)) {
    const { userId, sessionId } = recipient;
    for (const kind of listDueKinds(recipient, events)) {
      // Read as the recipient, so the count is the one that their screen shows.
      const pendingCount = await transactions.runAsMember(
        { userId, sessionId, companyId, isReadOnly: true },
        (memberContext) => countPending(memberContext, kind),
      );
      if (pendingCount > 0) {
        messages.push({ sessionId, expiresAt, data: { kind, userId, companyId, pendingCount } });
      }
    }
  }
  await insertMessages(context, messages);
}

async function recordDueReminders(context: SystemContext): Promise<void> {
  const reminders = await claimByKey(context, await listDueReminders(context, REMINDER_HOUR));
  await insertReminderEvents(
    context,
    reminders.map(({ companyId }) => companyId),
  );
}

/** A company whose transaction fails keeps its events for the next run, and delays no other. */
export async function queueApprovalMessages(services: Services): Promise<void> {
  const { transactions, logger } = services;
  await transactions.runAsSystem(recordDueReminders);
  const companyIds = await transactions.runAsSystem((context) =>
    listCompanyIdsWithDueEvents(context, WINDOW_MINUTES),
  );
  for (const companyId of companyIds) {
    await transactions
      .runAsSystem((context) => queueCompanyMessages(services, context, companyId))
      .catch((error) => logger.error({ err: error, companyId }, 'queuing approvals failed'));
  }
}
