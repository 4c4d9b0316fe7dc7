import { sql, type RawBuilder } from 'kysely';
import type { SystemContext } from '../../../database/context';

/** A request's context, or a job's. Queries filter by `companyId`, as no policy applies to a job. */
export interface ScheduleContext extends SystemContext {
  companyId: string;
}

function getRulesLockKey(companyId: string): RawBuilder<unknown> {
  return sql`hashtextextended(${`schedule rules ${companyId}`}, 0)`;
}

/**
 * Serializes a company's writes to templates, patterns, assignments and runs. Check-ins do not
 * wait for it. Take it before `lockSchedule`.
 */
export async function lockScheduleRules({ db, companyId }: ScheduleContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(${getRulesLockKey(companyId)})`.execute(db);
}

/** False, without waiting, during a time-clock import or another holder of `lockScheduleRules`. */
export async function tryLockGeneration({ db, companyId }: ScheduleContext): Promise<boolean> {
  const isLocked = sql<boolean>`
    pg_try_advisory_xact_lock_shared(get_clock_import_lock_key(${companyId}))
      and pg_try_advisory_xact_lock(${getRulesLockKey(companyId)})
  `;
  const row = await db.selectNoFrom(isLocked.as('isLocked')).executeTakeFirstOrThrow();
  return row.isLocked;
}
