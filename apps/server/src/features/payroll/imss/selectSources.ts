import { addDays } from '@workforce/domain/calendar';
import type { DateRange } from '@workforce/domain/payroll/frequency';
import type { CoverageSource } from '@workforce/domain/payroll/imss/coverage';
import { listBimesterStarts } from '@workforce/domain/payroll/imss/coverageRules';
import type { RegisteredSbc } from '@workforce/domain/payroll/imss/dueMovements';
import type { InsuredEmployee } from '@workforce/domain/payroll/imss/insuredEmployee';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isEmployeeRow } from '../../employees/isEmployeeRow';
import { selectAssignments, selectWages } from '../lines/inputs/selectInputRows';
import { selectVariableWage } from '../lines/inputs/selectVariableWage';

export interface SourceRow extends CoverageSource, InsuredEmployee {
  employeeId: string;
  employeeName: string;
  searchText: string;
  opening: RegisteredSbc | null;
}

export interface SourceQuery {
  /** The days whose movements the rows must determine. */
  range: DateRange;
  /** These two are on the row of `employees`, and of `employee_identities` as `identity`. */
  condition: Expression<boolean>;
  columns: RawBuilder<unknown>;
}

/** A movement follows from the coverage on its day and on the next or the previous one. */
export function expandRange({ start, end }: DateRange): DateRange {
  return { start: addDays(start, -1), end: addDays(end, 1) };
}

const employments = sql`(
  select json_agg(employment) from (
    select
      employees.hire_date as "hireDate", employees.termination_date as "terminationDate",
      employees.termination_cause as "terminationCause"
    union all
    select hire_date, termination_date, termination_cause from past_employments where ${isEmployeeRow}
  ) as employment
)`;

const dailyAllowances = sql`(
  select coalesce(json_agg(json_build_object(
    'concept', concept, 'startDate', start_date, 'endDate', end_date, 'amount', amount::text
  )), '[]')
  from payroll_entries
  where ${isEmployeeRow} and concept = 'dailyAllowance'
)`;

/** Correlated subqueries, because a join is planned as quadratic until a new roster is analyzed. */
export function selectSources<Row>(
  companyId: string,
  { range, condition, columns }: SourceQuery,
): RawBuilder<Row> {
  const variableWages = listBimesterStarts(expandRange(range)).map((start) =>
    selectVariableWage(companyId, start),
  );
  return sql`
    select
      employees.id as employee_id, name as employee_name, employee_number, search_text,
      given_names, paternal_surname, maternal_surname, nss, curp, rfc, work_days_per_week,
      position, family_clinic, postal_code, worker_type, coalesce(work_schedule, 'full') as work_schedule,
      ${employments} as employments,
      ${selectWages()} as wages,
      ${dailyAllowances} as entries,
      to_json(array[${sql.join(variableWages)}]) as variable_wages,
      ${selectAssignments('registrationMembers', 'registrationId')} as registrations,
      ${selectAssignments('projectAssignments', 'projectId')} as projects,
      (
        select json_build_object('asOf', as_of, 'sbc', registered_sbc::text) from payroll_openings
        where company_id = employees.company_id and id = employees.id
          and registered_sbc is not null and as_of >= ${expandRange(range).start}
      ) as opening,
      ${columns}
    from employees
    cross join lateral (
      select * from employee_identities where company_id = employees.company_id and id = employees.id
      limit 1
    ) as identity
    left join lateral (
      select * from imss_profiles where company_id = employees.company_id and id = employees.id
      limit 1
    ) as profile on true
    where employees.company_id = ${companyId} and ${condition}
    order by search_text, employee_id
  `;
}
