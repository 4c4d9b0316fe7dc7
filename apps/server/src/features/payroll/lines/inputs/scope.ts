import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression } from 'kysely';

export interface InputScope {
  period: PayrollPeriod;
  /** Every employee by default. */
  employeeIds?: string[];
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
