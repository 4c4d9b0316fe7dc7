import {
  dropDatabase,
  generateDatabaseName,
  getSiblingDatabaseUrl,
  runAdminQuery,
} from '../dev/databases';
import { migrateDatabase } from '../src/database/migrations';
import { createLogger } from '../src/logger';

// Not a superuser, which would bypass row-level security and hide a missing grant.
const OWNER_ROLE = 'workforce_test_owner';

async function createRoles() {
  for (const statement of [
    `create role ${OWNER_ROLE} nologin role current_user`,
    'create role workforce_app nologin',
    `grant workforce_app to ${OWNER_ROLE}`,
  ]) {
    await runAdminQuery(
      `do $$ begin ${statement}; exception when duplicate_object or unique_violation then null; end $$`,
    );
  }
}

export async function cloneDatabase(templateName: string) {
  const name = generateDatabaseName('test');
  await runAdminQuery(
    `create database ${name} owner ${OWNER_ROLE} encoding 'UTF8' template ${templateName}`,
  );
  const url = new URL(getSiblingDatabaseUrl(name));
  url.searchParams.set('options', `--role=${OWNER_ROLE}`);
  return { name, url: url.href, drop: () => dropDatabase(name) };
}

export async function createTestDatabase() {
  await createRoles();
  const database = await cloneDatabase('template0');
  try {
    await migrateDatabase(database.url, createLogger('warn'));
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
