import { NotFoundError } from '@workforce/domain/errors';
import type { Page, SearchQuery } from '@workforce/domain/pagination';
import type { EnteredValues } from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { fetchPage } from '../../../database/pagination';
import { matchSearchWords } from '../../../database/search';
import { isEmployedInPeriod, selectInputRows, type InputRow, type LineHeader } from './inputQuery';

/** Bounds the memory of a calculation, and the time for which it holds the event loop. */
const BATCH_SIZE = 200;

export async function* readInputBatches(
  { db }: CompanyContext,
  period: PayrollPeriod,
): AsyncGenerator<InputRow[]> {
  await sql`declare payroll_inputs no scroll cursor for ${selectInputRows(period)}`.execute(db);
  const fetchBatch = sql<InputRow>`fetch ${sql.lit(BATCH_SIZE)} from payroll_inputs`;
  while (true) {
    const { rows } = await fetchBatch.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close payroll_inputs`.execute(db);
}

/** Its order and cursors are those of `listStoredLines`. */
export async function listInputRows(
  { db }: CompanyContext,
  period: PayrollPeriod,
  { search, ...pageQuery }: SearchQuery,
): Promise<Page<InputRow>> {
  const employeeQuery = db
    .selectFrom('employees')
    .select(['searchText', 'id'])
    .where(isEmployedInPeriod(period))
    .where(matchSearchWords('searchText', search));
  const { items, nextCursor } = await fetchPage(employeeQuery, pageQuery, ['searchText', 'id']);
  const isOnPage = sql<boolean>`employees.id = any (${items.map(({ id }) => id)})`;
  const { rows } = await selectInputRows(period, isOnPage).execute(db);
  return { items: rows, nextCursor };
}

export async function getInputRow(
  { db }: CompanyContext,
  period: PayrollPeriod,
  lineId: string,
): Promise<InputRow> {
  const hasLineId = sql<boolean>`get_payroll_line_id(${period.id}, employees.id) = ${lineId}`;
  const { rows } = await selectInputRows(period, hasLineId).execute(db);
  if (!rows[0]) throw new NotFoundError('payroll line', lineId);
  return rows[0];
}

export async function upsertEnteredValues(
  { db, companyId }: CompanyContext,
  { periodId, employeeId }: LineHeader,
  entered: EnteredValues,
): Promise<void> {
  await db
    .insertInto('payrollEnteredValues')
    .values({ companyId, periodId, employeeId, ...entered })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'periodId', 'employeeId']).doUpdateSet(entered),
    )
    .execute();
}
