import type { WorkingDayRecords } from '@workforce/domain/attendance/leaves/countedDates';
import type { LeavePeriod } from '@workforce/domain/attendance/leaves/schemas';
import { expandToWeeks } from '@workforce/domain/attendance/results/workCalendar';
import { sql } from 'kysely';
import type { CompanyScope } from './repository';

type EmployeeRecords = Omit<WorkingDayRecords, 'holidays'>;

/** Pairs each of `periods` with the records of its employee and weeks. */
export async function listWorkingDayRecords<Period extends LeavePeriod>(
  { db, companyId }: CompanyScope,
  periods: Period[],
): Promise<{ period: Period; records: EmployeeRecords }[]> {
  const weekRanges = periods.map((period, index) => ({
    index,
    employeeId: period.employeeId,
    ...expandToWeeks(period),
  }));
  const isOwnRow = sql`company_id = ${companyId} and employee_id = "employeeId"`;
  const { rows } = await sql<EmployeeRecords>`
    select
      array(
        select date from shifts
        -- The instants select the employee's index, and cover every time zone.
        where ${isOwnRow}
          and starts_at between ("startDate" - 2)::timestamptz and ("endDate" + 3)::timestamptz
          and date - "startDate" between 0 and "endDate" - "startDate"
      ) as shift_dates,
      array(
        select unnest(counted_dates) from leaves
        where ${isOwnRow} and type = 'sick' and status = 'approved'
          and end_date >= "startDate" and start_date <= "endDate"
      ) as sick_dates,
      -- The employee and the job read the table, and a supervisor the function.
      coalesce(
        (
          select work_days_per_week from employee_identities
          where company_id = ${companyId} and id = "employeeId"
        ),
        get_work_days_per_week(${companyId}, "employeeId")
      ) as work_days_per_week
    from json_to_recordset(${JSON.stringify(weekRanges)})
      as period (index integer, "employeeId" uuid, "startDate" date, "endDate" date)
    order by index
  `.execute(db);
  return periods.flatMap((period, index) => {
    const records = rows[index];
    return records ? [{ period, records }] : [];
  });
}
