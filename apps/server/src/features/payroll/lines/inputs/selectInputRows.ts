import type { AttendanceRecords } from '@workforce/domain/attendance/results/records';
import type { WithholdingNotice } from '@workforce/domain/employees/infonavitCredit';
import type { Assignment, DatedWage, LineInput } from '@workforce/domain/payroll/engine/lineInput';
import { getBimester } from '@workforce/domain/payroll/engine/periodRules';
import type {
  EnteredValues,
  LineAmounts,
  PayrollLine,
} from '@workforce/domain/payroll/lineSchemas';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { selectAttendanceRecords } from '../../../attendance/results/repository';
import { selectEmployments } from '../../../employees/employment/selectEmployments';
import { groupPeriodIds, type RelatedPeriod } from './relatedPeriods';
import { getWageRange, selectPayableDates, type InputScope } from './scope';
import { selectDueEntries } from './selectEntries';
import { selectHistory, selectVariableWage, type History } from './selectHistory';

/** The columns of a line that are not calculated. */
export type LineHeader = Omit<PayrollLine, keyof LineAmounts> & { searchText: string };

type StoredInput = Pick<
  LineInput,
  | 'employments'
  | 'payableRanges'
  | 'wages'
  | 'workDaysPerWeek'
  | 'appliesSubsidy'
  | 'registrations'
  | 'projects'
  | 'entries'
  | 'variableWages'
>;

export interface SourceRow<Details> extends StoredInput {
  header: Omit<LineHeader, 'hireDate'>;
  notices: WithholdingNotice[] | null;
  /** Null if the period pays no wages. */
  records: AttendanceRecords | null;
  history: History;
  entered: EnteredValues | null;
  details: Details;
}

const isOwnRow = sql`company_id = employees.company_id and employee_id = employees.id`;

/** Those of the enclosing query's row of `employees`, latest first. */
export function selectWages(): RawBuilder<DatedWage[]> {
  return sql`(
    select coalesce(json_agg(
      json_build_object('validFrom', valid_from, 'dailyWage', daily_wage::text) order by valid_from desc
    ), '[]')
    from employee_wages
    where ${isOwnRow}
  )`;
}

/** The same for a table of dated assignments, whose `column` holds the assigned record. */
export function selectAssignments(table: string, column: string): RawBuilder<Assignment[]> {
  return sql`(
    select coalesce(json_agg(
      json_build_object('validFrom', valid_from, 'id', ${sql.ref(column)}) order by valid_from desc
    ), '[]')
    from ${sql.table(table)}
    where ${isOwnRow}
  )`;
}

/** Correlated subqueries, because a join is planned as quadratic until a new roster is analyzed. */
export function selectInputRows<Details>(
  { period, condition }: InputScope,
  precedingPeriods: RelatedPeriod[],
  details: Expression<Details>,
): RawBuilder<SourceRow<Details>> {
  const range = getWageRange(period);
  const records = range
    ? selectAttendanceRecords({ startDate: range.start, endDate: range.end })
    : sql`null`;
  const bimesterStarts = new Set(
    [range?.start ?? period.end, period.end].map((date) => getBimester(date).start),
  );
  const variableWages = [...bimesterStarts].map((start) =>
    selectVariableWage(start, precedingPeriods),
  );

  return sql`
    select
      json_build_object(
        'id', get_payroll_line_id(${period.id}, employees.id), 'periodId', ${period.id}::uuid,
        'employeeId', employees.id, 'employeeName', name, 'employeeNumber', employee_number,
        'searchText', search_text, 'curp', curp, 'rfc', rfc, 'nss', nss
      ) as header,
      ${selectEmployments()} as employments,
      (
        select coalesce(json_agg(json_build_object('start', lower(dates), 'end', upper(dates) - 1)), '[]')
        from ${selectPayableDates(period)}, unnest(payable_dates) as dates
      ) as payable_ranges,
      work_days_per_week,
      applies_subsidy,
      case when infonavit_credit_type is not null then jsonb_build_object(
        'type', infonavit_credit_type,
        'value', infonavit_credit_value::text,
        'startDate', infonavit_start_date
      ) || earlier_infonavit_notices end as notices,
      ${selectWages()} as wages,
      ${selectAssignments('registrationMembers', 'registrationId')} as registrations,
      ${selectAssignments('projectAssignments', 'projectId')} as projects,
      ${records} as records,
      ${selectDueEntries(period, precedingPeriods)} as entries,
      json_build_array(${sql.join(variableWages)}) as variable_wages,
      ${selectHistory(period, groupPeriodIds(period, precedingPeriods))} as history,
      (
        select json_build_object(
          'daysWorked', days_worked::text, 'isr', isr::text, 'imss', imss::text,
          'infonavit', infonavit::text, 'waivesAdjustment', waives_adjustment
        )
        from payroll_entered_values
        where ${isOwnRow} and period_id = ${period.id}
      ) as entered,
      ${details} as details
    from employees, lateral (
      select * from employee_identities
      where company_id = employees.company_id and id = employees.id
      limit 1
    ) as identity
    where employees.company_id = ${period.companyId} and ${condition}
    order by search_text, employees.id
  `;
}
