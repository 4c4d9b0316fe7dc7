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
export function isEmployedInPeriod(period: PayrollPeriod): Expression<boolean> {
  return sql`(
    employees.company_id = ${period.companyId}
    and employees.hire_date <= ${period.end}
    and employees.status <> 'terminated'
  )`;
}
