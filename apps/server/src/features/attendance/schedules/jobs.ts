import { enqueueJob, type Job } from '../../../jobs/job';
import {
  deleteExpiredRows,
  insertDailyRuns,
  listCompaniesWithUnfinishedRuns,
  postponeGeneration,
} from './generation/maintenanceRepository';
import { advanceRun } from './generation/service';
import { tryLockGeneration } from './lock';

/**
 * Enqueued by a trigger on `schedule_runs`. It does one step and enqueues the next, and waits for no
 * long lock, so it never keeps the workers from the alert job.
 */
const generateShiftsJob: Job<{ companyId: string }> = {
  name: 'generateShifts',
  run: ({ transactions }, { companyId }) =>
    transactions.runAsSystem(async (context) => {
      const scope = { ...context, companyId };
      if (!(await tryLockGeneration(scope))) {
        await postponeGeneration(scope);
      } else if (await advanceRun(scope)) {
        await enqueueJob(context, generateShiftsJob, { companyId });
      }
    }),
};

/** Requests each company's daily run, and resumes a run whose process was killed. */
export const extendSchedulesJob: Job = {
  name: 'extendSchedules',
  schedule: '*/5 * * * *',
  run: ({ transactions }) =>
    transactions.runAsSystem(async (context) => {
      for (const companyId of await listCompaniesWithUnfinishedRuns(context)) {
        await enqueueJob(context, generateShiftsJob, { companyId });
      }
      await insertDailyRuns(context);
      await deleteExpiredRows(context);
    }),
};

export const scheduleJobs: Job[] = [generateShiftsJob, extendSchedulesJob];
