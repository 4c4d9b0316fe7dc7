import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { migrateDatabase } from '../src/database/migrations';
import { createLogger } from '../src/logger';

export function getDevDatabaseUrl(): string {
  const { username } = userInfo();
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost/workforce_dev');
  // pg's own default is the USER variable, which may be unset.
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER ?? username);
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The URL of another database on the dev database's server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export function generateDatabaseName(purpose: string): string {
  return `workforce_${purpose}_${randomBytes(6).toString('hex')}`;
}

/** Runs one statement in the server's maintenance database. */
export async function runAdminQuery(
  statement: string,
  parameters: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getSiblingDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.message || error.code}): ` +
        'start it, or set DATABASE_URL to postgres://user:password@host:5432/workforce_dev',
    );
  });
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

export async function createMigratedDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    );
  }
  await migrateDatabase(databaseUrl, createLogger('warn'));
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Runs `work` on a new migrated database, and drops it afterwards. */
export async function withTemporaryDatabase<Result>(
  purpose: string,
  work: (databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  const databaseName = generateDatabaseName(purpose);
  const databaseUrl = getSiblingDatabaseUrl(databaseName);
  try {
    await createMigratedDatabase(databaseUrl);
    return await work(databaseUrl);
  } finally {
    await dropDatabase(databaseName);
  }
}
