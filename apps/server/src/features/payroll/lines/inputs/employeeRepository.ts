import { NotFoundError } from '@workforce/domain/errors';
import { mapPage, type Page, type SearchQuery } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../../database/context';
import { fetchPage } from '../../../../database/pagination';
import { matchSearchWords } from '../../../../database/search';
import type { InputScope } from './scope';

/** Its order and cursors are those of `listStoredLines`. */
export async function listEmployeeIds(
  { db, companyId }: CompanyContext,
  { condition }: InputScope,
  { search, ...pageQuery }: SearchQuery,
): Promise<Page<string>> {
  const query = db
    .selectFrom('employees')
    .select(['searchText', 'id'])
    .where('companyId', '=', companyId)
    .where(condition)
    .where(matchSearchWords('searchText', search));
  return mapPage(await fetchPage(query, pageQuery, ['searchText', 'id']), ({ id }) => id);
}

export async function listAllEmployeeIds(
  { db, companyId }: CompanyContext,
  { condition }: InputScope,
): Promise<string[]> {
  // One value, because 100,000 rows would hold the event loop for a tenth of a second.
  const { ids } = await db
    .selectFrom('employees')
    .select(sql<string[]>`coalesce(json_agg(id order by id), '[]')`.as('ids'))
    .where('companyId', '=', companyId)
    .where(condition)
    .executeTakeFirstOrThrow();
  return ids;
}

/** Works for a draft too, whose lines are not stored. */
export async function getLineEmployeeId(
  { db, companyId }: CompanyContext,
  { period, condition }: InputScope,
  lineId: string,
): Promise<string> {
  const employee = await db
    .selectFrom('employees')
    .select('id')
    .where('companyId', '=', companyId)
    .where(sql`get_payroll_line_id(${period.id}, id)`, '=', lineId)
    .where(condition)
    .executeTakeFirst();
  if (!employee) throw new NotFoundError('payroll line', lineId);
  return employee.id;
}
