import type { EmployerCostName } from '@workforce/domain/payroll/engine/employerCostNames';
import { sql, type RawBuilder } from 'kysely';

/** An aggregate over `payroll_lines`. */
export function sumEmployerCosts(...names: EmployerCostName[]): RawBuilder<string> {
  const amounts = names.map((name) => sql`(employer_costs ->> ${sql.lit(name)})::numeric`);
  return sql`coalesce(sum(${sql.join(amounts, sql` + `)}), 0)`;
}
