import type { AguinaldoHistory } from '@workforce/domain/payroll/aguinaldo/aguinaldo';
import { getYear, getYearRange } from '@workforce/domain/payroll/aguinaldo/workedDays';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type RawBuilder } from 'kysely';
import { matchPrecedingPeriods } from '../lines/inputs/relatedPeriods';
import { matchLinesOfPeriods } from '../lines/inputs/employeeLines';
import { selectUnworkedDays } from './selectUnworkedDays';

/** The last day of the employment before the one that `end` falls in or follows. */
function selectPreviousTermination(end: string): RawBuilder<string> {
  return sql`coalesce((
    select termination_date from past_employments
    where company_id = employees.company_id and employee_id = employees.id and hire_date <= ${end}
    order by hire_date desc
    offset case when employees.hire_date <= ${end} then 0 else 1 end
    limit 1
  ), '-infinity')`;
}

/** By other runs and settlements, and by the system from which the opening figures come. */
export function selectPaidAguinaldo(period: PayrollPeriod): RawBuilder<string> {
  const { companyId, end } = period;
  const year = getYearRange(getYear(end));
  const paysAguinaldo = sql<boolean>`
    kind in ('aguinaldo', 'settlement') and end_date between ${year.start} and ${year.end}
    and ${matchPrecedingPeriods(period)}
  `;
  return sql`(
    select coalesce(sum(amount), 0)::text from (
      select (item ->> 'amount')::numeric as amount
      from payroll_lines, json_array_elements(items) as item
      where ${matchLinesOfPeriods(companyId, paysAguinaldo)} and item ->> 'concept' = 'aguinaldo'
        and hire_date > ${selectPreviousTermination(end)}
      union all
      select year_aguinaldo from payroll_openings
      where company_id = employees.company_id and id = employees.id
        and as_of between ${year.start} and ${year.end} and as_of > ${selectPreviousTermination(end)}
    ) as payments
  )`;
}

/**
 * For the enclosing query's row of `employees`: the year of `period.end`, and the latest employment
 * that has begun by then.
 */
export function selectAguinaldoHistory(period: PayrollPeriod): RawBuilder<AguinaldoHistory> {
  const { companyId, end } = period;
  const range = { start: getYearRange(getYear(end)).start, end };
  const hireDate = sql<string>`${selectPreviousTermination(end)} + 1`;
  return sql`${selectUnworkedDays(companyId, range, hireDate)}::jsonb
    || jsonb_build_object('paidAmount', ${selectPaidAguinaldo(period)})`;
}
