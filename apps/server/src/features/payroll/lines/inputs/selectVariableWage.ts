import type { LocalDate } from '@workforce/domain/calendar';
import type { VariableWageSource } from '@workforce/domain/payroll/engine/lineInput';
import { sql, type RawBuilder } from 'kysely';
import type { RelatedPeriod } from './relatedPeriods';

/** For the enclosing query's row of `employees`. Without `countedPeriods`, every period counts. */
export function selectVariableWage(
  companyId: string,
  bimesterStart: LocalDate,
  countedPeriods?: RelatedPeriod[],
): RawBuilder<VariableWageSource> {
  const periodIds = countedPeriods?.filter(({ employeeId }) => !employeeId).map(({ id }) => id);
  return sql`(
    select json_build_object(
      'variablePay', variable_pay::text, 'wageDays', wage_days::text,
      'bimesterStart', ${bimesterStart}::text, 'enteredAmount', entered_amount::text
    )
    from get_variable_wage_source(${companyId}, employees.id, ${bimesterStart}, ${periodIds ?? null})
  )`;
}
