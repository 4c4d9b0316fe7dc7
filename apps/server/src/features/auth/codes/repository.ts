import {
  MAILED_CODE_LENGTH,
  type CodePurpose,
  type MailedCodeDetails,
  type MailedCodePurpose,
} from '@workforce/domain/auth/schemas';
import type { SystemContext } from '../../../database/context';
import { generateCode, hashSecret } from '../secrets';

export interface AccountCode {
  purpose: CodePurpose;
  email: string | null;
  expiresAt: string;
  invitationCompanyId?: string | null;
  invitationId?: string | null;
}

/** Returns the new code. Only its hash is stored. */
export async function insertCode(
  context: SystemContext,
  accountCode: AccountCode,
): Promise<string> {
  const code = generateCode(MAILED_CODE_LENGTH);
  await context.db
    .insertInto('accountCodes')
    .values({ ...accountCode, codeHash: hashSecret(code) })
    .execute();
  return code;
}

export function findMailedCodeDetails(
  context: SystemContext,
  code: string,
): Promise<MailedCodeDetails | undefined> {
  return context.db
    .selectFrom('accountCodes')
    .leftJoin('users', 'users.email', 'accountCodes.email')
    .leftJoin('companies', 'companies.id', 'invitationCompanyId')
    .leftJoin('invitations', (join) =>
      join
        .onRef('invitations.companyId', '=', 'invitationCompanyId')
        .onRef('invitations.id', '=', 'invitationId'),
    )
    .leftJoin('employees', (join) =>
      join
        .onRef('employees.companyId', '=', 'invitations.companyId')
        .onRef('employees.id', '=', 'invitations.employeeId'),
    )
    .select((eb) => [
      'purpose',
      'accountCodes.email',
      'companies.name as companyName',
      eb.fn.coalesce('users.displayName', 'employees.name').as('displayName'),
      eb('users.id', 'is not', null).$castTo<boolean>().as('hasAccount'),
    ])
    .where('codeHash', '=', hashSecret(code))
    .where('accountCodes.expiresAt', '>', context.now.toISOString())
    .where('purpose', '<>', 'activation')
    .$narrowType<{ purpose: MailedCodePurpose; email: string }>()
    .executeTakeFirst();
}

/** Of two concurrent calls for one code, only one gets the row. */
export function deleteCode(context: SystemContext, code: string): Promise<AccountCode | undefined> {
  return context.db
    .deleteFrom('accountCodes')
    .where('codeHash', '=', hashSecret(code))
    .returningAll()
    .executeTakeFirst();
}

/** Deletes the sign-up and password reset codes of `email`. Invitations belong to their companies. */
export async function deleteRequestedCodes(context: SystemContext, email: string): Promise<void> {
  await context.db
    .deleteFrom('accountCodes')
    .where('email', '=', email)
    .where('purpose', 'in', ['signUp', 'passwordReset'])
    .execute();
}

export async function deleteExpiredCodes({ db, now }: SystemContext): Promise<void> {
  await db.deleteFrom('accountCodes').where('expiresAt', '<=', now.toISOString()).execute();
}
