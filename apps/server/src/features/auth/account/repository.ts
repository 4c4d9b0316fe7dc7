import type { SoleOwnership } from '@workforce/domain/auth/accountSchemas';
import { sql } from 'kysely';
import type { SystemContext, UserContext } from '../../../database/context';

/**
 * Ends row-level security for the rest of the transaction, because the unprivileged role cannot
 * read or write credentials. A second transaction would hold two connections of one pool.
 */
export async function restoreSystemRole(context: UserContext): Promise<void> {
  await sql`set local role none`.execute(context.db);
}

export async function listSoleOwnerships({ db, userId }: UserContext): Promise<SoleOwnership[]> {
  const { rows } = await sql<SoleOwnership>`
    select companies.id as company_id, name as company_name, member_count > 1 as has_other_members
    from members as ownership
    join companies on companies.id = ownership.company_id,
    lateral (
      select count(*) as member_count, count(*) filter (where is_owner) as owner_count
      from members where members.company_id = ownership.company_id
    ) as counts
    where ownership.user_id = ${userId} and ownership.is_owner and owner_count = 1
    order by search_text
  `.execute(db);
  return rows;
}

/** Locks the owners of each of the user's companies, in the order that `lockOwners` uses. */
export async function lockOwnersOfUserCompanies({ db, userId }: UserContext): Promise<void> {
  await sql`
    select from members
    where is_owner and company_id in (select company_id from members where user_id = ${userId})
    order by company_id, user_id
    for no key update
  `.execute(db);
}

export async function hasAnyCompany({ db }: SystemContext, userId: string): Promise<boolean> {
  const member = await db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return member !== undefined;
}

export async function deleteAllSentInvitations({ db, userId }: UserContext): Promise<void> {
  await sql`
    delete from invitations
    where (company_id, invited_by) in (select company_id, user_id from members where user_id = ${userId})
  `.execute(db);
}

/** Foreign keys also delete the user's levels, and unlink their employees. */
export async function removeFromAllCompanies({ db, userId }: UserContext): Promise<void> {
  await db.deleteFrom('members').where('userId', '=', userId).execute();
}
