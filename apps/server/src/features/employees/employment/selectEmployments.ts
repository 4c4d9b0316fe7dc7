import type { Employment } from '@workforce/domain/employees/employment';
import { sql, type RawBuilder } from 'kysely';

/** Those of the enclosing query's row of `employees`, latest first. */
export function selectEmployments(): RawBuilder<Employment[]> {
  return sql`(
    select json_agg(
      json_build_object('hireDate', hire_date, 'terminationDate', termination_date)
      order by hire_date desc
    )
    from (
      select employees.hire_date, employees.termination_date
      union all
      select hire_date, termination_date
      from past_employments
      where company_id = employees.company_id and employee_id = employees.id
    ) as employments
  )`;
}
