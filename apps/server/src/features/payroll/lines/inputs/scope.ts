import type { DateRange } from '@workforce/domain/payroll/frequency';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression, type RawBuilder } from 'kysely';

export interface InputScope {
  period: PayrollPeriod;
  /** Selects the rows of `employees` to read. */
  condition: Expression<boolean>;
}

/** The days whose wages the period pays. */
export function getWageRange({ wageStartDate, end }: PayrollPeriod): DateRange | null {
  return wageStartDate === null ? null : { start: wageStartDate, end };
}

/** A table of one row with the `payable_dates` of the enclosing query's row of `employees`. */
export function selectPayableDates(period: PayrollPeriod): RawBuilder<unknown> {
  const range = getWageRange(period);
  const dates = range ? `[${range.start},${range.end}]` : 'empty';
  return sql`get_payable_dates(employees, ${dates}, ${period.payGroupId})`;
}

/** True for the rows of `employees` that have a day to be paid in `period`. */
export function hasPayableDay(period: PayrollPeriod): Expression<boolean> {
  return sql`(select not isempty(payable_dates) from ${selectPayableDates(period)})`;
}

/** `ids` must be UUIDs. pg would escape each element of an array, which is slow for a large roster. */
export function createIdArray(ids: string[]): RawBuilder<string[]> {
  return sql`${`{${ids.join()}}`}::uuid[]`;
}

export function matchEmployeeIds(employeeIds: string[]): Expression<boolean> {
  return sql`employees.id = any (${createIdArray(employeeIds)})`;
}
