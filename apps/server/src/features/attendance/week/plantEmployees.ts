import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import { addDays } from '@workforce/domain/calendar';
import { sql, type Expression } from 'kysely';
import { isEmployeeRow } from '../../employees/isEmployeeRow';

// Each condition is on the enclosing query's row of `employees`. A scalar subquery stays one lookup
// in the employee's index, whatever the planner's statistics say.

/** Employed on at least one day of the range. */
export function matchEmployed({ startDate, endDate }: DateRange): Expression<boolean> {
  return sql<boolean>`(
    (employees.hire_date <= ${endDate} and (employees.termination_date < ${startDate}) is not true)
    or (
      select true from past_employments
      where ${isEmployeeRow} and hire_date <= ${endDate} and termination_date >= ${startDate}
      limit 1
    )
  )`;
}

/** Has a shift or a record at the plant in the range, or was then in one of its projects. */
export function matchPlantEmployees(
  plantId: string,
  { startDate, endDate }: DateRange,
): Expression<boolean> {
  // Covers every time zone.
  const earliestInstant = `${addDays(startDate, -1)}T00:00Z`;
  const latestInstant = `${addDays(endDate, 2)}T00:00Z`;
  const timeZone = sql`(select time_zone from plants where (company_id, id) = (employees.company_id, ${plantId}))`;

  return sql<boolean>`(
    (
      select true from shifts
      where ${isEmployeeRow} and plant_id = ${plantId}
        and starts_at between ${earliestInstant} and ${latestInstant}
        and date - ${startDate}::date between 0 and ${endDate}::date - ${startDate}::date
      limit 1
    ) or (
      select true from (
        select project_id from get_assignment_on_date(employees.company_id, employees.id, ${startDate})
        union all
        select project_id from project_assignments
        where ${isEmployeeRow} and valid_from between ${startDate} and ${endDate}
      ) as assignment
      where project_id in (
        select id from projects where company_id = employees.company_id and plant_id = ${plantId}
      )
      limit 1
    ) or (
      select true from check_ins
      where ${isEmployeeRow} and shift_id is null and plant_id = ${plantId}
        and at between ${earliestInstant} and ${latestInstant}
        and (at at time zone ${timeZone})::date between ${startDate} and ${endDate}
      limit 1
    ) or (
      select true from attendance_adjustments
      where ${isEmployeeRow} and shift_id is null and plant_id = ${plantId}
        and date between ${startDate} and ${endDate}
      limit 1
    )
  )`;
}
