// These tests read PostgreSQL's catalog, so they cover a new table or function without a change.
import { entityEventRules } from '@workforce/domain/entities';
import { expect, it } from 'vitest';
import { createTestUser } from '../../test/factories/accounts';
import { queryAsSystem, queryAsUser } from '../../test/sql';

function listCompanyTables() {
  return queryAsSystem(`
    select
      relname as name,
      relrowsecurity and not relforcerowsecurity as has_row_security,
      (select count(*) = 3 from pg_trigger where tgrelid = pg_class.oid and tgname like 'audit\\_%') as is_audited
    from pg_class
    join pg_attribute on attrelid = pg_class.oid and attname = 'company_id'
    where relkind = 'r' and relnamespace = 'public'::regnamespace
  `);
}

it('runs the tests as an owner that is not a superuser', async () => {
  expect(await queryAsSystem('select rolsuper from pg_roles where rolname = current_user')).toEqual(
    [{ rolsuper: false }],
  );
});

it('enables row-level security on every company table', async () => {
  expect((await listCompanyTables()).filter((table) => !table.hasRowSecurity)).toEqual([]);
});

it('audits every company table except the log itself', async () => {
  expect((await listCompanyTables()).filter((table) => !table.isAudited)).toMatchObject([
    { name: 'audit_log' },
  ]);
});

it('has an event rule for exactly the audited tables', async () => {
  const auditedTables = (await listCompanyTables()).filter((table) => table.isAudited);

  expect(Object.keys(entityEventRules).sort()).toEqual(
    auditedTables.map(({ name }) => name).sort(),
  );
});

it('includes company_id in every key of a company table', async () => {
  const constraints = await queryAsSystem(`
    select conname
    from pg_constraint
    join pg_attribute on attrelid = conrelid and attname = 'company_id'
    where contype in ('p', 'u', 'x', 'f') and attnum <> all (conkey)
      and conrelid <> 'companies'::regclass and confrelid <> 'users'::regclass
  `);

  expect(constraints).toEqual([]);
});

it("applies the caller's policies in every view", async () => {
  const views = await queryAsSystem(`
    select relname from pg_class
    where relkind = 'v' and relnamespace = 'public'::regnamespace
      and not coalesce(reloptions, '{}') @> '{security_invoker=true}'
  `);

  expect(views).toEqual([]);
});

it('gives every security definer function a fixed search_path and no public grant', async () => {
  const functions = await queryAsSystem(`
    select proname from pg_proc
    where prosecdef and pronamespace = 'public'::regnamespace
      and (coalesce(proconfig::text, '') not like '%search_path=%' or has_function_privilege('public', oid, 'execute'))
  `);

  expect(functions).toEqual([]);
});

it.each([
  'select password_hash from users',
  'select * from sessions',
  'select * from refresh_tokens',
  'select * from account_codes',
])('denies %j to the unprivileged role', async (statement) => {
  await expect(queryAsUser(await createTestUser(), statement)).rejects.toThrow('permission denied');
});
