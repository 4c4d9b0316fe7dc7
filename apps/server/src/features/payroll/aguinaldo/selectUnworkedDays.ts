import type { LocalDate } from '@workforce/domain/calendar';
import type { UnworkedDays } from '@workforce/domain/payroll/aguinaldo/workedDays';
import type { DateRange } from '@workforce/domain/payroll/frequency';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { matchLinesOfPeriods } from '../lines/inputs/employeeLines';

// Each of these reads the rows of the enclosing query's row of `employees`.

export function selectLeaveDates(
  { start, end }: DateRange,
  condition: Expression<boolean>,
): RawBuilder<unknown> {
  return sql`
    select date from leaves, unnest(counted_dates) as date
    where company_id = employees.company_id and employee_id = employees.id and end_date >= ${start}
      and date between ${start} and ${end} and status = 'approved' and ${condition}
  `;
}

/** The `revision` rows on approved lines, for periods that end on or after `start`. */
export function selectApprovedRevisions(companyId: string, start: LocalDate): RawBuilder<unknown> {
  const isLater = sql<boolean>`status in ('approved', 'closed') and end_date >= ${start}`;
  return sql`
    select revision from payroll_lines, jsonb_array_elements(revisions) as revision
    where ${matchLinesOfPeriods(companyId, isLater)} and revision ->> 'end' >= ${start}::text
  `;
}

/** The absences on the approved lines of `range`, as later adjustments have corrected them. */
function selectDeductedAbsences(companyId: string, { start, end }: DateRange): RawBuilder<unknown> {
  const isInRange = sql<boolean>`
    status in ('approved', 'closed') and wage_start_date <= ${end} and end_date >= ${start}
  `;
  return sql`
    with revisions as (${selectApprovedRevisions(companyId, start)})
    select unnest(absence_dates) from payroll_lines where ${matchLinesOfPeriods(companyId, isInRange)}
    union all
    select jsonb_array_elements_text(revision -> 'addedAbsenceDates')::date from revisions
    except all
    select jsonb_array_elements_text(revision -> 'removedAbsenceDates')::date from revisions
  `;
}

/**
 * The unworked days in `range`, from approved lines, leaves and opening figures. A leave that was
 * approved later excuses a line's absence. Opening figures dated before `hireDate` are left out.
 */
export function selectUnworkedDays(
  companyId: string,
  range: DateRange,
  hireDate: Expression<string> = sql`'-infinity'::date`,
): RawBuilder<UnworkedDays> {
  const { start, end } = range;
  const isIllness = sql<boolean>`type = 'sick' and coalesce(sick_leave_kind, 'illness') = 'illness'`;
  return sql`(
    select json_build_object(
      'absenceDates', array(
        select date from (
          (${selectDeductedAbsences(companyId, range)})
          except ${selectLeaveDates(range, sql`true`)}
          union ${selectLeaveDates(range, sql`type = 'unpaid'`)}
        ) as absences (date)
        where date between ${start} and ${end} and (date <= opening.as_of) is not true
        order by date
      ),
      'illnessDates', array(${selectLeaveDates(range, isIllness)} order by date),
      'openingAbsenceCount', coalesce(opening.absence_count, 0)
    )
    from (
      select max(as_of) as as_of, max(year_absence_count) as absence_count
      from payroll_openings
      where company_id = employees.company_id and id = employees.id
        and as_of >= greatest(${start}::date, ${hireDate})
        and date_trunc('year', as_of) = date_trunc('year', ${start}::date)
    ) as opening
  )`;
}
