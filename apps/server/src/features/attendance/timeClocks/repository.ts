import type { ClockEmployee, SavedLink } from '@workforce/domain/attendance/timeClocks/clockUsers';
import type { ClockImport, ClockUserLink } from '@workforce/domain/attendance/timeClocks/schemas';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { fetchPage } from '../../../database/pagination';

/** Makes other imports and changes to shifts wait. Phones still check in. */
export async function lockClockImports({ db, companyId }: CompanyContext): Promise<void> {
  await sql`select lock_clock_imports(${companyId}, is_exclusive => true)`.execute(db);
}

/** Former employees too. */
export function listClockEmployees({ db, companyId }: CompanyContext): Promise<ClockEmployee[]> {
  return db
    .selectFrom('employees')
    .select(['id', 'name', 'employeeNumber'])
    .where('companyId', '=', companyId)
    .execute();
}

export function listLinks(
  { db, companyId }: CompanyContext,
  plantId: string,
): Promise<SavedLink[]> {
  return db
    .selectFrom('timeClockUsers')
    .select(['clockUserId', 'employeeId'])
    .where('companyId', '=', companyId)
    .where('plantId', '=', plantId)
    .execute();
}

export async function upsertLink(
  { db, companyId }: CompanyContext,
  link: ClockUserLink & SavedLink,
): Promise<void> {
  await db
    .insertInto('timeClockUsers')
    .values({ companyId, ...link })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'plantId', 'clockUserId'])
        .doUpdateSet({ employeeId: link.employeeId }),
    )
    .execute();
}

export async function deleteLink(
  { db, companyId }: CompanyContext,
  { plantId, clockUserId }: ClockUserLink,
): Promise<void> {
  await db
    .deleteFrom('timeClockUsers')
    .where('companyId', '=', companyId)
    .where('plantId', '=', plantId)
    .where('clockUserId', '=', clockUserId)
    .execute();
}

/** Returns the import's id. */
export async function insertClockImport(
  { db, companyId }: CompanyContext,
  fields: Omit<ClockImport, 'id' | 'plantName' | 'timeZone' | 'authorName' | 'createdAt'>,
): Promise<string> {
  const { id } = await db
    .insertInto('timeClockImports')
    .values({ companyId, ...fields })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The latest first. */
export function listClockImports(
  { db, companyId }: CompanyContext,
  pageQuery: PageQuery,
): Promise<Page<ClockImport>> {
  const query = db
    .selectFrom('timeClockImports as clockImport')
    .innerJoin('plants', (join) =>
      join
        .onRef('plants.companyId', '=', 'clockImport.companyId')
        .onRef('plants.id', '=', 'plantId'),
    )
    .selectAll('clockImport')
    .select(['plants.name as plantName', 'timeZone'])
    .where('clockImport.companyId', '=', companyId)
    .$castTo<ClockImport & { sequenceNumber: number }>();
  return fetchPage(query, pageQuery, ['sequenceNumber'], 'desc');
}
