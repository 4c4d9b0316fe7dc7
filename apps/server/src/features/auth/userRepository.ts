import type { User } from '@workforce/domain/auth/schemas';
import type { Database } from '../../database/database';

export interface Account extends User {
  passwordHash: string;
}

export function findAccount(db: Database, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function insertAccount(db: Database, account: Account): Promise<void> {
  await db.insertInto('users').values(account).execute();
}

export async function updatePasswordHash(
  db: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
}
