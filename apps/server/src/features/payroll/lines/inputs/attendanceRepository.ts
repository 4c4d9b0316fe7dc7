import { addDays, type LocalDate } from '@workforce/domain/calendar';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../../database/context';
import { isInScope, type InputScope } from './scope';

/** By employee id, from the first day of the month. A date counts if all its shifts were missed. */
export async function findAbsenceDates(
  { db, companyId }: CompanyContext,
  scope: InputScope,
): Promise<Map<string, LocalDate[]>> {
  const { start, end } = scope.period;
  const monthStart = `${start.slice(0, 'YYYY-MM'.length)}-01`;
  // `shift_attendance` decides what an absence is, at the cost of two lookups for each shift. It is
  // asked only about shifts that lack an undisputed check-in, which are few. Set operations stay
  // linear when the planner's statistics are stale, and joins do not.
  const { rows } = await sql<{ employeeId: string; dates: LocalDate[] }>`
    with month_shifts as (
      select company_id, id, employee_id, date
      from shifts
      where company_id = ${companyId} and ${isInScope(scope)} and date between ${monthStart} and ${end}
    ), candidates as (
      select company_id, id from month_shifts
      except
      select company_id, shift_id
      from check_ins
      where company_id = ${companyId} and ${isInScope(scope)} and kind = 'in' and not is_mocked
        and at between ${monthStart} and ${addDays(end, 2)}
        and shift_id not in (
          select shift_id from attendance_adjustments
          where company_id = ${companyId} and type = 'absent' and created_at >= ${addDays(monthStart, -1)}
        )
    ), absences as (
      select employee_id, date, count(*)
      from candidates, lateral (
        select employee_id, date
        from shift_attendance
        where company_id = candidates.company_id and id = candidates.id and is_absent
        limit 1
      ) as absent_shift
      group by employee_id, date
    ), absent_dates as (
      select * from absences
      intersect
      select employee_id, date, count(*) from month_shifts group by employee_id, date
    )
    select employee_id, json_agg(date order by date) as dates from absent_dates group by employee_id
  `.execute(db);
  return new Map(rows.map(({ employeeId, dates }) => [employeeId, dates]));
}
