import type { RuleShift } from '@workforce/domain/attendance/schedules/planShifts';
import type { ScheduleOverlap } from '@workforce/domain/attendance/schedules/runSchemas';
import type { LocalDate } from '@workforce/domain/calendar';
import { groupItems } from '@workforce/domain/groupItems';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import { matchCompany } from '../../../../database/matchCompany';
import { fetchSqlPage } from '../../../../database/pagination';
import type { ScheduleContext } from '../lock';

interface SkippedDay {
  employeeId: string;
  date: LocalDate;
  overlapsAt: Date;
}

/** The members of a crew share each `shift` object, so it is sent once with their ids. */
export async function insertGeneratedShifts(
  { db, companyId }: ScheduleContext,
  newShifts: { employeeId: string; shift: RuleShift }[],
): Promise<void> {
  if (newShifts.length === 0) return;

  const crewShifts = [...groupItems(newShifts, ({ shift }) => shift)].map(([shift, members]) => ({
    ...shift,
    employeeIds: members.map(({ employeeId }) => employeeId),
  }));
  await sql`
    insert into shifts (
      company_id, schedule_assignment_id, plant_id, employee_id, date, start_time, end_time, breaks
    )
    select ${companyId}, "assignmentId", "plantId", unnest("employeeIds"), date, start, "end", breaks
    from json_to_recordset(${JSON.stringify(crewShifts)}) as crew_shifts (
      "assignmentId" uuid, "plantId" uuid, "employeeIds" uuid[], date date, start time, "end" time,
      breaks jsonb
    )
    order by date
  `.execute(db);
}

export async function deleteGeneratedShifts(
  context: ScheduleContext,
  shiftIds: string[],
): Promise<void> {
  if (shiftIds.length === 0) return;
  await sql`
    delete from shifts where ${matchCompany(context, 'companyId')} and id = any (${shiftIds})
  `.execute(context.db);
}

/** Makes `days` the only overlaps of `employeeIds`. */
export async function replaceOverlaps(
  { db, companyId }: ScheduleContext,
  employeeIds: string[],
  days: SkippedDay[],
): Promise<void> {
  await sql`
    with days as (
      select * from json_to_recordset(${JSON.stringify(days)})
        as days ("employeeId" uuid, date date, "overlapsAt" timestamptz)
    ), deleted as (
      delete from schedule_exceptions
      where company_id = ${companyId} and reason = 'overlap' and employee_id = any (${employeeIds})
        and (employee_id, date) not in (select "employeeId", date from days)
    )
    insert into schedule_exceptions (company_id, employee_id, date, overlaps_at, reason)
    select ${companyId}, *, 'overlap' from days
    on conflict (company_id, employee_id, date) do update set overlaps_at = excluded.overlaps_at
      where schedule_exceptions.overlaps_at <> excluded.overlaps_at
  `.execute(db);
}

/** The nearest first. */
export function listOverlaps(
  { db, companyId }: ScheduleContext,
  pageQuery: PageQuery,
): Promise<Page<ScheduleOverlap>> {
  const query = sql<ScheduleOverlap>`
    select id, employee_id, date, (
      select name from employees where company_id = ${companyId} and id = employee_id
    ) as employee_name, (
      select id from shifts
      where company_id = ${companyId} and employee_id = schedule_exceptions.employee_id
        and starts_at between overlaps_at - interval '25 hours' and overlaps_at
      order by starts_at desc
      limit 1
    ) as other_shift_id
    from schedule_exceptions
    where company_id = ${companyId} and reason = 'overlap'
      and date >= (select get_company_date(${companyId}))
  `;
  return fetchSqlPage(db, query, pageQuery, ['date', 'employeeId']);
}
