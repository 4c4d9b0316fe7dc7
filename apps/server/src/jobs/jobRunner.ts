import { parseCronItems, run, type Runner } from 'graphile-worker';
import type { Services } from '../services';
import type { Job } from './job';
import { createWorkerLogger } from './workerLogger';

const JOB_CONCURRENCY = 3;

/** The queue and the schedule are in PostgreSQL, so several processes run each job once. */
export function startJobRunner(services: Services, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: services.auxiliaryPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(services.logger),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
