import { sql } from 'kysely';
import type { SystemContext } from '../../../../database/context';
import type { ScheduleContext } from '../lock';

const RETENTION_DAY_COUNT = 7;

export async function listCompaniesWithUnfinishedRuns({ db }: SystemContext): Promise<string[]> {
  const rows = await db
    .selectFrom('scheduleRuns')
    .select('companyId')
    .distinct()
    .where('status', '<>', 'finished')
    .execute();
  return rows.map(({ companyId }) => companyId);
}

/** For each company with a current schedule and no company-wide run yet on its local day. */
export async function insertDailyRuns({ db }: SystemContext): Promise<void> {
  await sql`
    insert into schedule_runs (company_id, is_company_wide)
    select id, true
    from companies
    where has_current_schedule(id) and not exists (
      select from schedule_runs
      where company_id = companies.id and is_company_wide
        and requested_at >= date_trunc('day', get_current_time(), time_zone)
    )
  `.execute(db);
}

/** Finished runs, and the exceptions of days that no run looks at any more. */
export async function deleteExpiredRows({ db }: SystemContext): Promise<void> {
  const expiryDate = sql`get_current_time()::date - ${RETENTION_DAY_COUNT}::integer`;
  await sql`
    with deleted_runs as (
      delete from schedule_runs where status = 'finished' and requested_at < ${expiryDate}
    )
    delete from schedule_exceptions where date < ${expiryDate}
  `.execute(db);
}

/** Enqueues `generateShifts` for a second later. The key merges the company's postponed jobs. */
export async function postponeGeneration({ db, companyId }: ScheduleContext): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      'generateShifts', ${JSON.stringify({ companyId })},
      run_at => now() + interval '1 second', job_key => ${`generateShifts ${companyId}`}
    )
  `.execute(db);
}
