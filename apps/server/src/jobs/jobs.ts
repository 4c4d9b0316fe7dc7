import { generateAlertsJob } from '../features/attendance/alerts/jobs';
import { refreshOvertimeCandidatesJob } from '../features/attendance/overtime/jobs';
import { recountLeavesJob } from '../features/attendance/leaves/jobs';
import { scheduleJobs } from '../features/attendance/schedules/jobs';
import { deleteExpiredCredentialsJob, sendAccountCodeJob } from '../features/auth/jobs';
import { cacheVatBalancesJob } from '../features/compliance/vat/jobs';
import { deleteFileJob } from '../features/files/jobs';
import { applyScheduledChangesJob } from '../features/employees/employment/jobs';
import { sendInvitationJob } from '../features/members/invitations/jobs';
import { notificationJobs } from '../features/notifications/jobs';
import type { Job } from './job';

export const jobs: Job[] = [
  applyScheduledChangesJob,
  cacheVatBalancesJob,
  deleteExpiredCredentialsJob,
  deleteFileJob,
  generateAlertsJob,
  ...notificationJobs,
  recountLeavesJob,
  refreshOvertimeCandidatesJob,
  ...scheduleJobs,
  sendAccountCodeJob,
  sendInvitationJob,
];
