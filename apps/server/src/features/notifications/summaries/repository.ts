import type { PlantShiftKey } from '@workforce/domain/attendance/day/schemas';
import { sql } from 'kysely';
import type { SystemContext } from '../../../database/context';

/** The shifts of one plant that have the same date and hours. */
export interface DueSummary extends PlantShiftKey {
  key: string;
  companyId: string;
  startsAt: string;
  expiresAt: string;
}

interface SummaryCounts {
  scheduledCount: number;
  presentCount: number;
  missingCount: number;
}

/** A summary is due from the end of the late tolerance. After `lifetimeMinutes` it is stale. */
export async function listDueSummaries(
  { db, now }: SystemContext,
  lifetimeMinutes: number,
): Promise<DueSummary[]> {
  const latestStart = sql`(${now}::timestamptz - get_late_tolerance())`;
  const lifetime = sql`make_interval(mins => ${lifetimeMinutes})`;
  const utcDate = sql`${now.toISOString().slice(0, 10)}::date`;
  // A plant's date is within one day of UTC's. Naming each date makes the index lookup exact.
  const { rows } = await sql<DueSummary>`
    select
      concat_ws(' ', companies.id, plant_id, date, start_time, end_time) as key,
      companies.id as company_id, plant_id, date, start_time as start, end_time as "end", starts_at,
      starts_at + get_late_tolerance() + ${lifetime} as expires_at
    from companies, unnest(array[${utcDate} - 1, ${utcDate}, ${utcDate} + 1]) as work_date, lateral (
      select distinct plant_id, date, start_time, end_time, starts_at
      from shifts
      where company_id = companies.id and date = work_date
        and starts_at > ${latestStart} - ${lifetime} and starts_at <= ${latestStart}
    ) as plant_shifts
  `.execute(db);
  return rows;
}

export function countAttendance(
  { db }: SystemContext,
  { companyId, plantId, date, startsAt, end }: DueSummary,
): Promise<SummaryCounts> {
  return db
    .selectFrom('shiftAttendance')
    .select([
      sql<number>`count(*) filter (where status <> 'leave')`.as('scheduledCount'),
      sql<number>`count(check_in_at)`.as('presentCount'),
      sql<number>`count(*) filter (where status in ('missing', 'absent'))`.as('missingCount'),
    ])
    .where('companyId', '=', companyId)
    .where('date', '=', date)
    .where('startsAt', '=', startsAt)
    .where('plantId', '=', plantId)
    .where('endTime', '=', end)
    .executeTakeFirstOrThrow();
}
