import type { ActivationCodeDetails } from '@workforce/domain/auth/schemas';
import { sql } from 'kysely';
import type { SystemContext } from '../../../database/context';
import { hashSecret } from '../secrets';

export interface Activation extends ActivationCodeDetails {
  invitationId: string;
}

export async function findActivation(
  context: SystemContext,
  code: string,
): Promise<Activation | undefined> {
  const { rows } = await sql<Activation>`
    select
      purpose, invitations.company_id, invitation_id, employee_id, companies.name as company_name,
      employees.name as employee_name, employee_number, phone, user_id is not null as is_linked
    from account_codes
    join invitations
      on (invitations.company_id, invitations.id) = (invitation_company_id, invitation_id)
    join employees on (employees.company_id, employees.id) = (invitations.company_id, employee_id)
    join companies on companies.id = invitations.company_id
    where code_hash = ${hashSecret(code)} and purpose = 'activation'
      and account_codes.expires_at > get_current_time()
  `.execute(context.db);
  return rows[0];
}

/** Returns the linked user's id. The row lock serializes issuing and redeeming the employee's codes. */
export async function lockEmployeeLink(
  context: SystemContext,
  { companyId, employeeId }: Activation,
): Promise<string | null> {
  const employee = await context.db
    .selectFrom('employees')
    .select('userId')
    .where('companyId', '=', companyId)
    .where('id', '=', employeeId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return employee?.userId ?? null;
}
