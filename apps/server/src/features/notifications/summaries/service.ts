import type { SystemContext } from '../../../database/context';
import { insertMessages } from '../delivery/messageRepository';
import { listStaffRecipients } from '../recipientRepository';
import { claimSummaries } from './keyRepository';
import { countAttendance, listDueSummaries, type DueSummary } from './repository';

/** With the late tolerance, one hour from the shift's start. */
const SUMMARY_LIFETIME_MINUTES = 45;

async function queueSummary(context: SystemContext, summary: DueSummary): Promise<void> {
  const { companyId, plantId, date, start, end, expiresAt } = summary;
  const recipients = await listStaffRecipients(context, companyId);
  if (recipients.length === 0) return;

  const counts = await countAttendance(context, summary);
  if (counts.scheduledCount === 0) return;

  await insertMessages(
    context,
    recipients.map(({ userId, sessionId }) => ({
      sessionId,
      expiresAt,
      data: { kind: 'shiftSummary', userId, companyId, plantId, date, start, end, ...counts },
    })),
  );
}

export async function queueShiftSummaries(context: SystemContext): Promise<void> {
  const dueSummaries = await listDueSummaries(context, SUMMARY_LIFETIME_MINUTES);
  for (const summary of await claimSummaries(context, dueSummaries)) {
    await queueSummary(context, summary);
  }
}
