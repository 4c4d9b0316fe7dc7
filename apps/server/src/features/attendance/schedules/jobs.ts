import type { Job } from '../../../jobs/job';

export const scheduleJobs: Job[] = [];
