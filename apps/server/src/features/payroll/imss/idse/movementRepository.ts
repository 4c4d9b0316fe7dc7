import { NotFoundError } from '@workforce/domain/errors';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import type { BatchMovement } from '@workforce/domain/payroll/imss/schemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../../database/context';
import { fetchSqlPage } from '../../../../database/pagination';
import { streamBatches } from '../../../../database/streamRows';

const RECORD_BATCH_SIZE = 2000;

export interface NewMovement extends Pick<BatchMovement, 'employeeId' | 'date' | 'reason' | 'sbc'> {
  record: string | null;
}

/** Appends `movements` to the `previousCount` that the batch has. */
export async function insertMovements(
  { db, companyId }: CompanyContext,
  batchId: string,
  { movements, previousCount }: { movements: NewMovement[]; previousCount: number },
): Promise<void> {
  const rows = movements.map((movement, index) => ({
    ...movement,
    position: previousCount + index,
  }));
  await sql`
    insert into imss_movements (company_id, batch_id, position, employee_id, date, reason, sbc, record)
    select ${companyId}, ${batchId}, *
    from json_to_recordset(${JSON.stringify(rows)}) as movements (
      position integer, "employeeId" uuid, date date, reason text, sbc numeric, record text
    )
  `.execute(db);
}

/** In the order of the file. */
export function listBatchMovements(
  { db, companyId }: CompanyContext,
  batchId: string,
  pageQuery: PageQuery,
): Promise<Page<BatchMovement>> {
  const query = sql<BatchMovement & { position: number }>`
    select id, position, employee_id, date, reason, sbc, is_rejected, employee.*
    from imss_movements as movement, lateral (
      select name as employee_name, employee_number from employees
      where company_id = movement.company_id and id = movement.employee_id
      limit 1
    ) as employee
    where company_id = ${companyId} and batch_id = ${batchId}
  `;
  return fetchSqlPage(db, query, pageQuery, ['position']);
}

export async function updateRejection(
  { db, companyId }: CompanyContext,
  movementId: string,
  isRejected: boolean,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('imssMovements')
    .set({ isRejected })
    .where('companyId', '=', companyId)
    .where('id', '=', movementId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new NotFoundError('IDSE movement', movementId);
}

export async function* readRecordChunks(
  { db, companyId }: CompanyContext,
  batchId: string,
): AsyncGenerator<Buffer> {
  const query = sql<{ record: string }>`
    select record from imss_movements
    where company_id = ${companyId} and batch_id = ${batchId}
    order by position
  `;
  for await (const rows of streamBatches(db, query, RECORD_BATCH_SIZE)) {
    yield Buffer.from(rows.map(({ record }) => record).join(''));
  }
}
