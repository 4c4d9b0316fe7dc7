import type { DateRange } from '@workforce/domain/payroll/frequency';
import { yearSchema } from '@workforce/domain/payroll/yearlyRuns/schemas';
import { idSchema } from '@workforce/domain/text';
import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import { companyParamsSchema } from '../../../http/api';

/** Bounds the time for which a pass over all employees holds the event loop. */
export const BATCH_SIZE = 100;

export const yearParamsSchema = companyParamsSchema.extend({
  year: z.coerce.number().pipe(yearSchema),
});
export const yearEmployeeParamsSchema = yearParamsSchema.extend({ id: idSchema });

/** The days of `range` on which the enclosing query's row of `employees` is employed. */
export function selectEmployedDates({ start, end }: DateRange): Expression<unknown> {
  return sql`(select payable_dates from get_payable_dates(employees, ${`[${start},${end}]`}, null))`;
}

export function isEmployedIn(range: DateRange): Expression<boolean> {
  return sql`not isempty(${selectEmployedDates(range)})`;
}

/** Joins a row of `payroll_lines` to its period's `payment_date` and `wage_dates`. */
export function selectLinePeriod(): Expression<unknown> {
  return sql`lateral (
    select
      payment_date,
      case when wage_start_date is not null then daterange(wage_start_date, end_date, '[]') end
        as wage_dates
    from payroll_periods
    where company_id = payroll_lines.company_id and id = payroll_lines.period_id
    limit 1
  ) as period`;
}
