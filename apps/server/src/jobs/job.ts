import { sql } from 'kysely';
import type { SystemContext } from '../database/context';
import type { Services } from '../services';

/** Work that runs outside a request. A job that throws is retried, so it must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab expression in UTC, for a job that repeats. */
  schedule?: string;
  run(services: Services, payload: Payload): Promise<void>;
}

/** The job runs only if the transaction commits. `payload` is stored in clear: put no secret in it. */
export async function enqueueJob<Payload>(
  context: SystemContext,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)})`.execute(context.db);
}
