import { sql } from 'kysely';
import type { SystemContext } from '../../../database/context';

/** A request's context, or a job's. Queries filter by `companyId`, as no policy applies to a job. */
export interface ScheduleContext extends SystemContext {
  companyId: string;
}

/**
 * Serializes a company's writes to templates, patterns, assignments and runs. Check-ins do not
 * wait for it. Take it before `lockSchedule`.
 */
export async function lockScheduleRules({ db, companyId }: ScheduleContext): Promise<void> {
  const lockName = `schedule rules ${companyId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(db);
}
