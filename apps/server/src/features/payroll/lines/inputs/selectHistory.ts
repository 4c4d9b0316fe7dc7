import type { LocalDate } from '@workforce/domain/calendar';
import type { VariableWageSource } from '@workforce/domain/payroll/engine/lineInput';
import { monthTotalNames, yearTotalNames } from '@workforce/domain/payroll/engine/totals';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isEmployeeRow } from '../../../employees/isEmployeeRow';
import { getPreviousBimester, type PeriodGroups, type RelatedPeriod } from './relatedPeriods';
import type { History } from './sourceRow';

// Each of these reads the other lines of the enclosing query's row of `employees`.

const openingMonthColumns = {
  taxable: 'monthTaxable',
  isr: 'monthIsr',
  taxDays: 'monthTaxDays',
  subsidy: 'monthSubsidy',
  netSubsidyApplied: 'monthSubsidyApplied',
};

/**
 * `is true` keeps the planner off the primary key. A scan of it that was planned for a small table
 * would visit, for each employee, all the lines that Calculate has written since.
 */
const isEmployeeLine = sql`employee_id = employees.id and (company_id = employees.company_id) is true`;

/**
 * Each period id costs a lookup for each employee. Settlements are therefore found by employee,
 * because a company has about as many as former employees.
 */
export function matchOwnLines(periods: RelatedPeriod[]): Expression<boolean> {
  const calculatedPeriods = periods.filter(({ status }) => status !== 'draft');
  const [settlementIds = [], sharedIds] = [true, false].map((isSettlement) =>
    calculatedPeriods
      .filter(({ kind }) => (kind === 'settlement') === isSettlement)
      .map(({ id }) => id),
  );
  if (calculatedPeriods.length === 0) return sql`false`;

  // The subquery hides the ids from the planner. It would expect one line in a period that is newer
  // than its statistics, and scan that period's index for each employee.
  const hiddenIds = sql`(select ${sharedIds}::uuid[])::uuid[]`;
  if (settlementIds.length === 0) return sql`${isEmployeeLine} and period_id = any (${hiddenIds})`;

  return sql`${isEmployeeLine} and period_id = any (${hiddenIds} || array(
    select id from payroll_periods where ${isEmployeeRow} and (id = any (${settlementIds})) is true
  ))`;
}

interface SumSource {
  /** By the name of a line's column, the column of `payroll_openings` that adds to it. */
  columns: [name: string, openingColumn: string][];
  periods: RelatedPeriod[];
  isOpeningIncluded: Expression<boolean>;
}

/** `otherFields` are further keys and values of the resulting object. */
function selectSums<Sums>(
  { columns, periods, isOpeningIncluded }: SumSource,
  otherFields: Expression<unknown>[] = [],
): RawBuilder<Sums> {
  const sums = columns.map(
    ([name]) => sql`${sql.lit(name)}, coalesce(sum(${sql.ref(name)}), 0)::text`,
  );
  return sql`(
    select json_build_object(${sql.join([...sums, ...otherFields])})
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

/** The variable pay belongs to the bimester in which one of `periods` pays it. */
export function selectVariableWage(
  bimesterStart: LocalDate,
  periods: RelatedPeriod[],
): RawBuilder<VariableWageSource> {
  const { start, end } = getPreviousBimester(bimesterStart);
  const source: SumSource = {
    columns: [
      ['variablePay', 'bimesterVariablePay'],
      ['wageDays', 'bimesterWageDays'],
    ],
    periods: periods.filter(
      ({ kind, paymentDate }) => kind === 'ordinary' && paymentDate >= start && paymentDate <= end,
    ),
    isOpeningIncluded: sql`as_of between ${start} and ${end}`,
  };
  const enteredAmount = sql`(
    select daily_amount::text from variable_wages where ${isEmployeeRow} and bimester_start = ${bimesterStart}
  )`;
  return selectSums(source, [
    sql`'bimesterStart', ${bimesterStart}::text`,
    sql`'enteredAmount', ${enteredAmount}`,
  ]);
}
