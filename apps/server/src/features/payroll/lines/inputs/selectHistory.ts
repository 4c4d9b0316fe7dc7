import { monthTotalNames, yearTotalNames } from '@workforce/domain/payroll/engine/totals';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { matchOwnLines } from './employeeLines';
import type { PeriodGroups, RelatedPeriod } from './relatedPeriods';
import type { History } from './sourceRow';

// Each of these reads the other lines of the enclosing query's row of `employees`.

const openingMonthColumns = {
  taxable: 'monthTaxable',
  ordinaryIsr: 'monthIsr',
  taxDays: 'monthTaxDays',
  subsidy: 'monthSubsidy',
  netSubsidyApplied: 'monthSubsidyApplied',
};

interface SumSource {
  /** By the name of a line's column, the column of `payroll_openings` that adds to it. */
  columns: [name: string, openingColumn: string][];
  periods: RelatedPeriod[];
  isOpeningIncluded: Expression<boolean>;
}

function selectSums({ columns, periods, isOpeningIncluded }: SumSource): RawBuilder<unknown> {
  const sums = columns.map(
    ([name]) => sql`${sql.lit(name)}, coalesce(sum(${sql.ref(name)}), 0)::text`,
  );
  return sql`(
    select json_build_object(${sql.join(sums)})
    from (
      select ${sql.join(columns.map(([name]) => sql.ref(name)))}
      from payroll_lines
      where ${matchOwnLines(periods)}
      union all
      select ${sql.join(columns.map(([, openingColumn]) => sql.ref(openingColumn)))}
      from payroll_openings
      where company_id = employees.company_id and id = employees.id and ${isOpeningIncluded}
    ) as amounts
  )`;
}

export function selectHistory(
  { paymentDate }: PayrollPeriod,
  groups: PeriodGroups,
): RawBuilder<History> {
  const monthToDate = selectSums({
    columns: monthTotalNames.map((name) => [name, openingMonthColumns[name]]),
    periods: groups.sameMonth,
    isOpeningIncluded: sql`date_trunc('month', as_of) = date_trunc('month', ${paymentDate}::date)`,
  });
  const yearToDate = selectSums({
    columns: yearTotalNames.map((name) => [name, name]),
    periods: groups.sameYear,
    isOpeningIncluded: sql`date_trunc('year', as_of) = date_trunc('year', ${paymentDate}::date)`,
  });
  const isNearby = matchOwnLines(groups.nearby);
  return sql`json_build_object(
    'monthToDate', ${monthToDate},
    'yearToDate', ${yearToDate},
    'otherAbsenceDates', array(select unnest(absence_dates) from payroll_lines where ${isNearby} order by 1),
    'insuredBimesters', array(select unnest(insured_bimesters) from payroll_lines where ${isNearby} order by 1)
  )`;
}
