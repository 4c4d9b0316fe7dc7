import type { DateRange } from '@workforce/domain/payroll/frequency';
import type { YearRecords } from '@workforce/domain/payroll/ptu/yearWork';
import { sql, type RawBuilder } from 'kysely';
import { selectEmployments } from '../../employees/employment/selectEmployments';
import {
  selectApprovedRevisions,
  selectLeaveDates,
  selectUnworkedDays,
} from '../aguinaldo/selectUnworkedDays';
import { matchLinesOfPeriods } from '../lines/inputs/employeeLines';
import { selectWages } from '../lines/inputs/selectInputRows';
import { selectLinePeriod } from '../yearlyRuns/yearScope';

/**
 * For the enclosing query's row of `employees`. A line that spans two years is left out, and the
 * wage history values its days.
 */
export function selectYearRecords(companyId: string, year: DateRange): RawBuilder<YearRecords> {
  const { start, end } = year;
  const isWithinYear = sql<boolean>`
    status in ('approved', 'closed') and wage_start_date >= ${start} and end_date <= ${end}
  `;
  const isProtected = sql<boolean>`sick_leave_kind in ('maternity', 'workRisk')`;
  return sql`(
    select json_build_object(
      'employments', ${selectEmployments()},
      'wages', ${selectWages()},
      'unworkedDays', ${selectUnworkedDays(companyId, year)},
      'protectedDates', array(${selectLeaveDates(year, isProtected)}),
      'paidWages', amount::text,
      'paidRanges', array(
        select json_build_object('start', lower(dates), 'end', upper(dates) - 1)
        from unnest(paid_dates) as dates
      ),
      'hasOpeningWages', has_opening
    )
    from (
      select
        coalesce(sum(amount), 0) as amount, range_agg(dates) as paid_dates,
        bool_or(is_opening) is true as has_opening
      from (
        select round(days_worked * daily_wage, 2), wage_dates, false
        from payroll_lines, ${selectLinePeriod()}
        where ${matchLinesOfPeriods(companyId, isWithinYear)}
        union all
        select
          (revision ->> 'wagePay')::numeric,
          daterange((revision ->> 'start')::date, (revision ->> 'end')::date, '[]'), false
        from (${selectApprovedRevisions(companyId, start)}) as revisions
        where revision ->> 'start' >= ${start}::text and revision ->> 'end' <= ${end}::text
        union all
        select year_wage_pay, daterange(${start}, as_of, '[]'), true
        from payroll_openings
        where company_id = employees.company_id and id = employees.id and year_wage_pay is not null
          and as_of between ${start} and ${end}
      ) as payments (amount, dates, is_opening)
    ) as paid
  )`;
}
