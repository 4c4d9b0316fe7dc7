import type { Assignment, DatedWage } from '@workforce/domain/payroll/engine/lineInput';
import { getBimester } from '@workforce/domain/payroll/engine/periodRules';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { selectAttendanceRecords } from '../../../attendance/results/repository';
import { selectEmployments } from '../../../employees/employment/selectEmployments';
import { withholdingNotices } from '../../../employees/infonavit/withholdingNotices';
import { isEmployeeRow } from '../../../employees/isEmployeeRow';
import { groupPeriods, type RelatedPeriod } from './relatedPeriods';
import { getWageRange, selectPayableDates, type InputScope } from './scope';
import { selectDueEntries } from './selectEntries';
import { selectHistory } from './selectHistory';
import { selectVariableWage } from './selectVariableWage';
import type { SourceRow, TermSource, TimeSource } from './sourceRow';

/** Those of the enclosing query's row of `employees`, latest first. */
export function selectWages(): RawBuilder<DatedWage[]> {
  return sql`(
    select coalesce(json_agg(
      json_build_object('validFrom', valid_from, 'dailyWage', daily_wage::text) order by valid_from desc
    ), '[]')
    from employee_wages
    where ${isEmployeeRow}
  )`;
}

/** The same for a table of dated assignments, whose `column` holds the assigned record. */
export function selectAssignments(table: string, column: string): RawBuilder<Assignment[]> {
  return sql`(
    select coalesce(json_agg(
      json_build_object('validFrom', valid_from, 'id', ${sql.ref(column)}) order by valid_from desc
    ), '[]')
    from ${sql.table(table)}
    where ${isEmployeeRow}
  )`;
}

export function selectTimeSource(period: PayrollPeriod): RawBuilder<TimeSource> {
  const range = getWageRange(period);
  const records = range
    ? selectAttendanceRecords({ startDate: range.start, endDate: range.end })
    : sql`null`;
  return sql`json_build_object(
    'employments', ${selectEmployments()},
    'payableRanges', array(
      select json_build_object('start', lower(dates), 'end', upper(dates) - 1)
      from (select unnest(payable_dates) from ${selectPayableDates(period)}) as ranges (dates)
    ),
    'wages', ${selectWages()},
    'records', ${records}
  )`;
}

/** Only inside `selectInputRows`, because it also reads the row of `employee_identities`. */
export function selectTermSource(
  period: PayrollPeriod,
  precedingPeriods: RelatedPeriod[],
): RawBuilder<TermSource> {
  const bimesterStarts = new Set(
    [period.wageStartDate ?? period.end, period.end].map((date) => getBimester(date).start),
  );
  const variableWages = [...bimesterStarts].map((start) =>
    selectVariableWage(period.companyId, start, precedingPeriods),
  );
  return sql`json_build_object(
    'workDaysPerWeek', work_days_per_week,
    'appliesSubsidy', applies_subsidy,
    'notices', ${withholdingNotices},
    'registrations', ${selectAssignments('registrationMembers', 'registrationId')},
    'projects', ${selectAssignments('projectAssignments', 'projectId')},
    'entries', ${selectDueEntries(period, precedingPeriods)},
    'variableWages', json_build_array(${sql.join(variableWages)}),
    'history', ${selectHistory(period, groupPeriods(period, precedingPeriods))},
    'entered', (
      select json_build_object(
        'daysWorked', days_worked::text, 'isr', isr::text, 'imss', imss::text,
        'infonavit', infonavit::text, 'waivesAdjustment', waives_adjustment
      )
      from payroll_entered_values
      where ${isEmployeeRow} and period_id = ${period.id}
    )
  )`;
}

/**
 * One JSON value for each employee, in the order of their ids, which is that of every index it reads.
 * Correlated subqueries, because a join is planned as quadratic until a new roster is analyzed.
 */
export function selectInputRows<Details>(
  { period, condition }: InputScope,
  precedingPeriods: RelatedPeriod[],
  details: Expression<Details>,
): RawBuilder<{ row: SourceRow<Details> }> {
  return sql`
    select json_build_object(
      'header', json_build_object(
        'id', get_payroll_line_id(${period.id}, employees.id), 'periodId', ${period.id}::uuid,
        'employeeId', employees.id, 'employeeName', name, 'employeeNumber', employee_number,
        'searchText', search_text, 'curp', curp, 'rfc', rfc, 'nss', nss
      ),
      'time', ${selectTimeSource(period)},
      'terms', ${selectTermSource(period, precedingPeriods)},
      'details', ${details}
    ) as row
    from employees, lateral (
      select * from employee_identities
      where company_id = employees.company_id and id = employees.id
      limit 1
    ) as identity
    where employees.company_id = ${period.companyId} and ${condition}
    order by employees.id
  `;
}
