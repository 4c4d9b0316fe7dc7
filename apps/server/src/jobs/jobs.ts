import { generateAlertsJob } from '../features/attendance/alerts/jobs';
import { deleteExpiredCredentialsJob, sendAccountCodeJob } from '../features/auth/jobs';
import { sendInvitationJob } from '../features/members/invitations/jobs';
import type { Job } from './job';

export const jobs: Job[] = [
  deleteExpiredCredentialsJob,
  generateAlertsJob,
  sendAccountCodeJob,
  sendInvitationJob,
];
