import type { Job } from '../../jobs/job';
import { queueApprovalMessages, WINDOW_MINUTES } from './approvals/service';
import { checkReceipts } from './delivery/checkReceipts';
import { deleteExpiredMessages } from './delivery/messageRepository';
import { sendDueMessages } from './delivery/sendMessages';
import { deleteExpiredTickets } from './delivery/ticketRepository';
import { queueEmployeeMessages } from './employeeMessageRepository';
import { deleteExpiredKeys } from './summaries/keyRepository';
import { queueShiftSummaries } from './summaries/service';

export const sendNotificationsJob: Job = {
  name: 'sendNotifications',
  schedule: '* * * * *',
  async run(services) {
    await services.transactions.runAsSystem(queueShiftSummaries);
    await services.transactions.runAsSystem(queueEmployeeMessages);
    await sendDueMessages(services);
  },
};

/** A job of its own, so that counting overtime never delays a shift summary. */
export const queueApprovalNotificationsJob: Job = {
  name: 'queueApprovalNotifications',
  schedule: `*/${WINDOW_MINUTES} * * * *`,
  run: queueApprovalMessages,
};

/** Catches a failure, because the next run repeats the check and retries would accumulate. */
export const checkPushReceiptsJob: Job = {
  name: 'checkPushReceipts',
  schedule: '*/15 * * * *',
  async run(services) {
    await services.transactions.runAsSystem(async (context) => {
      await deleteExpiredKeys(context);
      await deleteExpiredMessages(context);
      await deleteExpiredTickets(context);
    });
    await checkReceipts(services).catch((error) =>
      services.logger.warn({ err: error }, 'checking push receipts failed'),
    );
  },
};

export const notificationJobs: Job[] = [
  sendNotificationsJob,
  queueApprovalNotificationsJob,
  checkPushReceiptsJob,
];
