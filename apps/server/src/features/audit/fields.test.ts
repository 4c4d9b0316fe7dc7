// These tests read PostgreSQL's catalog. To pass them, add the column to `auditedEntities`.
import {
  entityNames,
  getAuditedEntity,
  isReferenceFormat,
  listAuditedFields,
} from '@workforce/domain/audit/fields';
import { expect, it } from 'vitest';
import { queryAsSystem } from '../../../test/sql';
import { getColumnName } from './historyRepository';

async function listAuditedColumns() {
  const columns = await queryAsSystem(`
    select tgrelid::regclass::text as entity, attname as name, atttypid::regtype::text as type,
      tgfoid = 'audit_updated_values'::regproc as has_logged_values,
      has_column_privilege('workforce_app', attrelid, attnum, 'select') as is_readable
    from pg_trigger
    join pg_attribute on attrelid = tgrelid and attnum > 0 and not attisdropped
    where tgname = 'audit_update'
  `);
  return columns.map((column) => {
    const isColumn = (field) => getColumnName(field) === column.name;
    const { fields, hiddenFields = [] } = getAuditedEntity(column.entity);
    return {
      ...column,
      path: `${column.entity}.${column.name}`,
      format: fields[Object.keys(fields).find(isColumn)],
      isHidden: ['companyId', 'id', 'searchText', ...hiddenFields].some(isColumn),
    };
  });
}

async function listColumnPaths(predicate) {
  return (await listAuditedColumns()).filter(predicate).map(({ path }) => path);
}

it('shows or hides every column whose values are logged', async () => {
  expect(
    await listColumnPaths((column) => column.hasLoggedValues && !column.format && !column.isHidden),
  ).toEqual([]);
});

it('shows only columns that exist and that a request may read', async () => {
  const shownPaths = entityNames.flatMap((entity) =>
    listAuditedFields(entity).map(([field]) => `${entity}.${getColumnName(field)}`),
  );

  expect(shownPaths.sort()).toEqual(
    (await listColumnPaths((column) => column.format && column.isReadable)).sort(),
  );
});

it('shows a uuid only as a reference', async () => {
  expect(
    await listColumnPaths(
      ({ type, format }) =>
        type === 'uuid' && format && format !== 'user' && !isReferenceFormat(format),
    ),
  ).toEqual([]);
});

it('gives the text format only to text columns', async () => {
  expect(await listColumnPaths(({ type, format }) => format === 'text' && type !== 'text')).toEqual(
    [],
  );
});

it('finds a row by an index on its id, in every table that has several for a company', async () => {
  const tables = await queryAsSystem(`
    select tgrelid::regclass::text as name
    from pg_trigger
    where tgname = 'audit_update' and not exists (
      select from pg_index
      where indrelid = tgrelid and pg_get_indexdef(indexrelid) ~ '\\(company_id, id\\)( WHERE \\(id IS NOT NULL\\))?$'
    )
    order by name
  `);

  expect(tables).toEqual([
    { name: 'companies' },
    { name: 'imss_settings' },
    { name: 'payroll_settings' },
  ]);
});

it('names a record only by fields that it shows', () => {
  const missingFields = entityNames.flatMap((entity) => {
    const { nameFields, fields } = getAuditedEntity(entity);
    return nameFields.filter((field) => !fields[field]).map((field) => `${entity}.${field}`);
  });

  expect(missingFields).toEqual([]);
});
