import { getYearRange } from '@workforce/domain/payroll/aguinaldo/workedDays';
import type { YearFigures } from '@workforce/domain/payroll/annualIsr/yearFigures';
import type { DateRange } from '@workforce/domain/payroll/frequency';
import { sql, type RawBuilder } from 'kysely';
import { selectEmployments } from '../../employees/employment/selectEmployments';
import { isEmployeeRow } from '../../employees/isEmployeeRow';
import { matchLinesOfPeriods } from '../lines/inputs/employeeLines';
import { selectWages } from '../lines/inputs/selectInputRows';
import { isEmployedIn, selectEmployedDates, selectLinePeriod } from '../yearlyRuns/yearScope';
import { matchAdjustmentEntries } from './entryRepository';

export type FigureRow = YearFigures & { searchText: string };

/**
 * A row for each month of payment. A line that covers days of the year and is paid in another only
 * adds to `paid_dates`. A month whose subsidy was reversed had no right to any.
 */
function selectMonths(companyId: string, { start, end }: DateRange): RawBuilder<unknown> {
  const isRelated = sql<boolean>`status in ('approved', 'closed') and (
    payment_date between ${start} and ${end} or wage_start_date <= ${end} and end_date >= ${start}
  )`;
  return sql`
    select
      date_trunc('month', payment_date)::date as month, range_agg(wage_dates) as paid_dates,
      sum(taxable) as taxable, sum(isr) as isr, sum(subsidy) as subsidy,
      bool_or(net_subsidy_applied < 0) as has_reversal, sum(taxable_severance) as severance,
      max(daily_wage) filter (where taxable_severance > 0) as severance_daily_wage
    from payroll_lines, ${selectLinePeriod()}
    where ${matchLinesOfPeriods(companyId, isRelated)}
    group by 1
  `;
}

/** The sums of `selectMonths`. They refer to the enclosing query's `opening`. */
function selectLineSums(companyId: string, year: DateRange): RawBuilder<unknown> {
  const isInYear = sql`month between ${year.start} and ${year.end}`;
  return sql`
    select
      coalesce(range_agg(paid_dates), '{}') as paid_dates,
      coalesce(sum(taxable) filter (where ${isInYear}), 0) as taxable,
      coalesce(sum(isr) filter (where ${isInYear}), 0) as isr,
      coalesce(sum(subsidy) filter (where ${isInYear} and not has_reversal), 0) as subsidy,
      bool_or(has_reversal and month = date_trunc('month', opening.as_of)::date) as reverses_opening,
      coalesce(sum(severance) filter (where ${isInYear}), 0) as severance,
      coalesce(max(severance_daily_wage) filter (where ${isInYear}), 0) as severance_daily_wage
    from (${selectMonths(companyId, year)}) as months
  `;
}

/** The zone of one of the employee's lines of December, or else of their project's plant. */
function selectWageZone(companyId: string, { end }: DateRange): RawBuilder<string> {
  const isInDecember = sql<boolean>`kind = 'ordinary' and end_date between ${end}::date - 31 and ${end}`;
  return sql`coalesce((
    select input ->> 'wageZone' from payroll_lines
    where ${matchLinesOfPeriods(companyId, isInDecember)}
    order by period_id
    limit 1
  ), (
    select wage_zone from projects
    join plants on (plants.company_id, plants.id) = (projects.company_id, plant_id)
    where projects.company_id = employees.company_id and projects.id = employees.project_id
  ), 'general')`;
}

/** Everyone who was employed in `year`. It ends with its WHERE clause. */
export function selectYearFigures(companyId: string, year: number): RawBuilder<FigureRow> {
  const range = getYearRange(year);
  const { start, end } = range;
  const sign = sql`case concept when 'isrCredit' then -1 else 1 end`;
  return sql`
    select
      id, name, search_text,
      ${selectEmployments()} as employments,
      ${selectWages()} as wages,
      ${selectWageZone(companyId, range)} as wage_zone,
      (select true from own_return_notices where ${isEmployeeRow} and year = ${year}) is true as files_own_return,
      lower(
        ${selectEmployedDates(range)} - lines.paid_dates
          - datemultirange(daterange(${start}, coalesce(opening.as_of + 1, ${start})))
      ) as first_unpaid_date,
      opening.taxable as opening_taxable,
      lines.taxable as line_taxable,
      opening.isr + lines.isr as withheld_isr,
      opening.subsidy + lines.subsidy
        - case when reverses_opening then opening.month_subsidy else 0 end as subsidy,
      lines.severance as taxable_severance, severance_daily_wage, applied_amount, paid_amount
    from employees, lateral (
      select
        max(as_of) as as_of, coalesce(max(year_taxable), 0) as taxable,
        coalesce(max(year_isr), 0) as isr, coalesce(max(year_subsidy), 0) as subsidy,
        max(month_subsidy) as month_subsidy
      from payroll_openings
      where company_id = employees.company_id and id = employees.id and as_of between ${start} and ${end}
    ) as opening, lateral (${selectLineSums(companyId, range)}) as lines, lateral (
      select
        coalesce(sum(${sign} * total_amount), 0) as applied_amount,
        coalesce(sum(${sign} * paid_amount), 0) as paid_amount
      from payroll_entries
      where ${isEmployeeRow} and ${matchAdjustmentEntries(year)}
    ) as entries
    where company_id = ${companyId} and ${isEmployedIn(range)}
  `;
}
