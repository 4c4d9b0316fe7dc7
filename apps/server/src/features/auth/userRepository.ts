import type { User } from '@workforce/domain/auth/schemas';
import { ProblemError } from '@workforce/domain/errors';
import type { Insertable } from 'kysely';
import pg from 'pg';
import type { Database } from '../../database/database';
import type { Users } from '../../database/schema.generated';

const UNIQUE_VIOLATION = '23505';

export interface Account extends User {
  passwordHash: string;
}

class UsernameTakenError extends ProblemError {
  constructor() {
    const description = { code: 'USERNAME_TAKEN', detail: 'username belongs to another account' };
    super({ status: 409, ...description, errors: { username: description } });
  }
}

const userColumns = ['id', 'email', 'username', 'displayName'] as const;
const accountColumns = [...userColumns, 'passwordHash'] as const;

export function getUser(db: Database, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(userColumns)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** `loginName` is a normalized e-mail address or username. */
export function findAccount(db: Database, loginName: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select(accountColumns)
    .where((eb) => eb.or({ email: loginName, username: loginName }))
    .$narrowType<{ passwordHash: string }>()
    .executeTakeFirst();
}

/**
 * The row lock serializes sign-ins and changes to one account. Undefined if the account is deleted
 * or deactivated.
 */
export function lockAccount(db: Database, userId: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select(accountColumns)
    .where('id', '=', userId)
    .where('passwordHash', 'is not', null)
    .$narrowType<{ passwordHash: string }>()
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function insertAccount(db: Database, account: Insertable<Users>): Promise<void> {
  await db.insertInto('users').values(account).execute();
}

export async function updatePasswordHash(
  db: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
}

export async function updateUsername(
  db: Database,
  userId: string,
  username: string,
): Promise<void> {
  try {
    await db.updateTable('users').set({ username }).where('id', '=', userId).execute();
  } catch (error) {
    const isDuplicate = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw isDuplicate ? new UsernameTakenError() : error;
  }
}

export async function clearCredentials(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ username: null, passwordHash: null })
    .where('id', '=', userId)
    .execute();
}

/** Foreign keys also delete the user's sessions. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
