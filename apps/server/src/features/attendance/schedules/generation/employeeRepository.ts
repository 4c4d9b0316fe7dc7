import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import type { SavedShift } from '@workforce/domain/attendance/schedules/diffShifts';
import type { ScheduledEmployee } from '@workforce/domain/attendance/schedules/planShifts';
import type { LocalDate } from '@workforce/domain/calendar';
import { sql } from 'kysely';
import { selectEmployments } from '../../../employees/employment/selectEmployments';
import type { ScheduleContext } from '../lock';

export interface EmployeeSchedule extends ScheduledEmployee {
  id: string;
  name: string;
  savedShifts: SavedShift[];
  manualDates: LocalDate[];
  /** Those that the last run skipped. */
  overlapDates: LocalDate[];
}

/** `fixed` leaves out the generated shifts that have not started. */
export type SavedShiftScope = 'all' | 'fixed';

/**
 * Every subquery is a lookup by one employee, so the plan is the same whatever the statistics say
 * about the company. The bounds on `starts_at` hold the days around `range` in any time zone.
 */
export async function listEmployeeSchedules(
  { db, companyId, now }: ScheduleContext,
  employeeIds: string[],
  { startDate, endDate }: DateRange,
  scope: SavedShiftScope,
): Promise<EmployeeSchedule[]> {
  const matchEmployee = sql`company_id = employees.company_id and employee_id = employees.id`;
  const matchShift = sql`company_id = shifts.company_id and shift_id = shifts.id`;
  const { rows } = await sql<EmployeeSchedule>`
    select
      employees.id, name,
      ${selectEmployments()} as employments,
      to_json(array(
        select json_build_object('validFrom', valid_from, 'projectId', project_id)
        from project_assignments where ${matchEmployee} order by valid_from desc
      )) as project_entries,
      to_json(array(
        select json_build_object('assignmentId', assignment_id, 'crewIndex', crew_index)
        from schedule_members where ${matchEmployee} order by assignment_id
      )) as crews,
      to_json(array(
        select json_build_object(
          'id', id, 'assignmentId', schedule_assignment_id, 'plantId', plant_id, 'date', date,
          'start', left(start_time::text, 5), 'end', left(end_time::text, 5), 'breaks', breaks,
          'startsAt', 1000 * date_part('epoch', starts_at), 'endsAt', 1000 * date_part('epoch', ends_at),
          'hasRecords', coalesce(
            (select true from check_ins where ${matchShift} limit 1),
            (select true from attendance_adjustments where ${matchShift} limit 1),
            false
          )
        )
        from shifts
        where ${matchEmployee}
          and starts_at between (select (${startDate}::date - 2)::timestamptz)
            and (select (${endDate}::date + 3)::timestamptz)
          and (${scope === 'all'} or schedule_assignment_id is null or starts_at <= ${now})
        order by starts_at
      )) as saved_shifts,
      coalesce(manual_dates, '[]') as manual_dates,
      coalesce(overlap_dates, '[]') as overlap_dates
    from unnest(${employeeIds}::uuid[]) as requested (id)
    cross join lateral (
      select * from employees where company_id = (select ${companyId}::uuid) and id = requested.id limit 1
    ) as employees
    cross join lateral (
      select
        json_agg(date) filter (where reason = 'manual') as manual_dates,
        json_agg(date) filter (where reason = 'overlap') as overlap_dates
      from schedule_exceptions
      where ${matchEmployee} and date between ${startDate} and ${endDate}
    ) as exceptions
  `.execute(db);
  return rows;
}

/**
 * Those of `employeeIds` with a second assignment, or with a shift from around `startDate` on. A
 * pattern has no overlap in itself, so the others cannot have one.
 */
export async function listOverlapCandidateIds(
  { db, companyId }: ScheduleContext,
  employeeIds: string[],
  startDate: LocalDate,
): Promise<string[]> {
  const matchEmployee = sql`company_id = (select ${companyId}::uuid) and employee_id = requested.id`;
  const { rows } = await sql<{ id: string }>`
    select id
    from unnest(${employeeIds}::uuid[]) as requested (id)
    where (select count(*) from schedule_members where ${matchEmployee}) > 1
      or (select starts_at from shifts where ${matchEmployee} order by starts_at desc limit 1)
        >= ${startDate}::date - 2
  `.execute(db);
  return rows.map(({ id }) => id);
}
