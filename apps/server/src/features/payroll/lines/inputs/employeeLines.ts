// Conditions on `payroll_lines`, for the enclosing query's row of `employees`.
import { sql, type Expression } from 'kysely';
import { isEmployeeRow } from '../../../employees/isEmployeeRow';
import type { RelatedPeriod } from './relatedPeriods';

/**
 * Each of `sharedPeriodIds` costs a lookup for each employee. A period that belongs to one employee is
 * therefore found by `ownPeriodCondition`, because a company has about as many as former employees.
 *
 * `is true` keeps the planner off the primary key. A scan of it that was planned for a small table
 * would visit, for each employee, all the lines that Calculate has written since.
 */
function matchLines(
  sharedPeriodIds: Expression<string[]>,
  ownPeriodCondition: Expression<boolean> | null,
): Expression<boolean> {
  const periodIds = ownPeriodCondition
    ? sql`${sharedPeriodIds} || array(
        select id from payroll_periods where ${isEmployeeRow} and (${ownPeriodCondition}) is true
      )`
    : sharedPeriodIds;
  return sql`
    employee_id = employees.id and (company_id = employees.company_id) is true and period_id = any (${periodIds})
  `;
}

/** The employee's lines in `periods`. */
export function matchOwnLines(periods: RelatedPeriod[]): Expression<boolean> {
  const calculatedPeriods = periods.filter(({ status }) => status !== 'draft');
  if (calculatedPeriods.length === 0) return sql`false`;

  const sharedIds = calculatedPeriods.filter(({ employeeId }) => !employeeId).map(({ id }) => id);
  const ownIds = calculatedPeriods.filter(({ employeeId }) => employeeId).map(({ id }) => id);
  // The subquery hides the ids from the planner. It would expect one line in a period that is newer
  // than its statistics, and scan that period's index for each employee.
  return matchLines(
    sql`(select ${sharedIds}::uuid[])::uuid[]`,
    ownIds.length > 0 ? sql`id = any (${ownIds})` : null,
  );
}

/** The employee's lines in the periods that match `periodCondition`. */
export function matchLinesOfPeriods(
  companyId: string,
  periodCondition: Expression<boolean>,
): Expression<boolean> {
  const sharedIds = sql<string[]>`array(
    select id from payroll_periods
    where company_id = ${companyId} and employee_id is null and ${periodCondition}
  )`;
  return matchLines(sharedIds, periodCondition);
}
