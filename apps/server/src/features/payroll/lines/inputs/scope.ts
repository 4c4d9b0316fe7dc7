import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import { listDates } from '@workforce/domain/calendar';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression } from 'kysely';

export interface InputScope {
  period: PayrollPeriod;
  /** Every employee by default. */
  employeeIds?: string[];
}

/** From the first day of the month, because IMSS limits a month's absences. */
export function getAttendanceRange({ start, end }: PayrollPeriod): DateRange {
  return { startDate: `${start.slice(0, 'YYYY-MM'.length)}-01`, endDate: end };
}

export function isInScope({ employeeIds }: InputScope, column = 'employeeId'): Expression<boolean> {
  return employeeIds ? sql`${sql.ref(column)} = any (${employeeIds})` : sql`true`;
}

/** True for the rows of `employees` that get a line in `period`. */
export function isEmployedInPeriod({ companyId, start, end }: PayrollPeriod): Expression<boolean> {
  return sql`(
    employees.company_id = ${companyId}
    and (
      employees.hire_date <= ${end} and (employees.termination_date < ${start}) is not true
      or employees.id in (
        select employee_id from past_employments
        where company_id = ${companyId} and hire_date <= ${end} and termination_date >= ${start}
      )
    )
  )`;
}

/** The `(employee id, date)` of each day of `period` that an employee's line does not cover. */
export function selectUnemployedDays(period: PayrollPeriod): Expression<unknown> {
  return sql`
    select id, day
    from employees, unnest(${listDates(period.start, period.end)}::date[]) as day
    where ${isEmployedInPeriod(period)} and (day < hire_date or day > termination_date)
      and not exists (
        select from past_employments
        where (company_id, employee_id) = (employees.company_id, employees.id)
          and day between hire_date and termination_date
      )
  `;
}
