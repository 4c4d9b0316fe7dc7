import { NotFoundError } from '@workforce/domain/errors';
import {
  resolvePayingAccounts,
  type PayingAccountRecord,
  type PayingAccountRow,
  type PayingAccountSettings,
} from '@workforce/domain/payroll/payments/payingAccounts';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../../database/context';

/** Every MXN account of the company, whether it pays payroll or not. */
export async function listPayingAccounts({
  db,
  companyId,
}: CompanyContext): Promise<PayingAccountRecord[]> {
  const { rows } = await sql<PayingAccountRow>`
    select account.*, coalesce(role, 'none') as role, customer_number
    from list_payroll_bank_accounts(${companyId}) as account
    left join paying_accounts on (company_id, paying_accounts.id) = (${companyId}, account.id)
    order by bank, clabe, account.id
  `.execute(db);
  return resolvePayingAccounts(rows);
}

export function selectAccount(accounts: PayingAccountRecord[], id: string): PayingAccountRecord {
  const account = accounts.find((candidate) => candidate.id === id);
  if (!account) throw new NotFoundError('MXN bank account', id);
  return account;
}

/** A new default leaves the previous one paying the employees of its own bank. */
export async function upsertPayingAccount(
  { db, companyId }: CompanyContext,
  id: string,
  settings: PayingAccountSettings,
): Promise<void> {
  if (settings.role === 'default') {
    await db
      .updateTable('payingAccounts')
      .set({ role: 'ownBank' })
      .where('companyId', '=', companyId)
      .where('role', '=', 'default')
      .where('id', '<>', id)
      .execute();
  }
  await db
    .insertInto('payingAccounts')
    .values({ ...settings, companyId, id })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(settings))
    .execute();
}
