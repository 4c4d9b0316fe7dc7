import type { Registration } from '@workforce/domain/payroll/engine/registrations';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** The company's registrations, as the engine reads them. */
export async function listRegistrationRules({
  db,
  companyId,
}: CompanyContext): Promise<Registration[]> {
  const { rows } = await sql<Registration>`
    select
      id,
      id = company_id as is_main,
      coalesce(number, (select employer_reg from companies where id = ${companyId})) as number,
      untaxed_concepts,
      (
        select coalesce(json_agg(json_build_object(
          'validFrom', valid_from,
          'workRiskPercent', work_risk_percent::text,
          'stateTaxPercent', state_tax_percent::text
        ) order by valid_from desc), '[]')
        from registration_rates
        where company_id = registration.company_id and registration_id = registration.id
      ) as rates
    from employer_registrations as registration
    where company_id = ${companyId}
    order by id
  `.execute(db);
  return rows;
}
