import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { EmploymentHistory } from '@workforce/domain/payroll/settlements/settlementInput';
import { sql, type RawBuilder } from 'kysely';
import { isEmployeeRow } from '../../employees/isEmployeeRow';
import { selectAguinaldoHistory } from '../aguinaldo/selectAguinaldoHistory';

/** Enough for 30 days of daily periods, with some that have no wage day. */
const MAX_VARIABLE_PAY_LINE_COUNT = 60;

export type StoredHistory = Omit<EmploymentHistory, 'hireDate' | 'terminationDate'>;

/** True if `date` belongs to the employment that ends on `end`, as the vacation balance assigns it. */
function matchEmployment(date: RawBuilder<unknown>, end: string): RawBuilder<boolean> {
  return sql`(employees.hire_date <= ${end} or ${date} <= ${end}) and ${date} > (
    select coalesce(max(termination_date), '-infinity') from past_employments
    where ${isEmployeeRow} and termination_date < ${end}
  )`;
}

function selectVacation({ end }: PayrollPeriod): RawBuilder<StoredHistory['vacation']> {
  const isOfEmployment = matchEmployment(sql`date`, end);
  return sql`json_build_object(
    'openingDate', (
      select (employees.created_at at time zone time_zone)::date from companies where id = employees.company_id
    ),
    'adjustedDays', (
      select coalesce(sum(day_count), 0) from vacation_adjustments where ${isEmployeeRow} and ${isOfEmployment}
    ),
    'approvedDates', array(
      select date from leaves, unnest(counted_dates) as date
      where ${isEmployeeRow} and type = 'vacation' and status = 'approved' and date <= ${end} and ${isOfEmployment}
      order by date
    )
  )`;
}

/** An open period may still hold a line for the settlement's own days, which is left out. */
function selectVariablePayRecords({
  end,
  wageStartDate,
}: PayrollPeriod): RawBuilder<StoredHistory['variablePayRecords']> {
  return sql`array(
    select json_build_object('variablePay', variable_pay::text, 'wageDays', wage_days::text)
    from (
      select end_date, variable_pay, wage_days
      from payroll_lines as line, lateral (
        select end_date from payroll_periods
        where (company_id, id, kind) = (line.company_id, line.period_id, 'ordinary')
          and start_date <= ${end} and (end_date >= ${wageStartDate}::date) is not true
        limit 1
      ) as period
      where ${isEmployeeRow} and ${matchEmployment(sql`line.hire_date`, end)}
      union all
      select as_of, bimester_variable_pay, bimester_wage_days from payroll_openings
      where company_id = employees.company_id and id = employees.id and ${matchEmployment(sql`as_of`, end)}
    ) as records
    order by end_date desc, variable_pay, wage_days
    limit ${MAX_VARIABLE_PAY_LINE_COUNT}
  )`;
}

/** For the enclosing query's row of `employees`, and the employment that `period` settles. */
export function selectEmploymentHistory(period: PayrollPeriod): RawBuilder<StoredHistory> {
  return sql`json_build_object(
    'isFixedTerm', has_fixed_term_contract(employees.company_id, employees.id, ${period.end}),
    'aguinaldo', ${selectAguinaldoHistory(period)},
    'vacation', ${selectVacation(period)},
    'variablePayRecords', ${selectVariablePayRecords(period)}
  )`;
}
