import type { Job } from '../../jobs/job';

export const notificationJobs: Job[] = [];
