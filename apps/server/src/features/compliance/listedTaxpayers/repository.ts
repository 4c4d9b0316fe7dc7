import type { ParsedTaxpayerList } from '@workforce/domain/compliance/listedTaxpayers/parseList';
import type { TaxpayerList } from '@workforce/domain/compliance/listedTaxpayers/schemas';
import { sql } from 'kysely';
import type { UserContext } from '../../../database/context';

/** In a fixed order, so that concurrent uploads cannot deadlock. */
export async function listWritableCompanyIds(context: UserContext): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(get_permitted_company_ids('{invoices}', 'write')) as id order by id
  `.execute(context.db);
  return rows.map(({ id }) => id);
}

/** Serializes the company's uploads. Before the first there is no row to lock. */
export async function lockTaxpayerList(
  context: UserContext,
  companyId: string,
): Promise<TaxpayerList | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`taxpayer list ${companyId}`}, 0))`.execute(
    context.db,
  );
  return context.db
    .selectFrom('taxpayerLists')
    .select(['date', 'rowCount'])
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

/** Writes only the taxpayers that differ, which keeps the audit log of a monthly upload small. */
export async function replaceTaxpayerList(
  { db }: UserContext,
  companyId: string,
  { date, rowCount, taxpayers }: ParsedTaxpayerList,
): Promise<void> {
  await db
    .insertInto('taxpayerLists')
    .values({ companyId, date, rowCount })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ date, rowCount }))
    .execute();

  const uploadedRows = sql`
    select * from json_to_recordset(${JSON.stringify(taxpayers)})
      as taxpayer (rfc text, name text, status text, "publicationDate" date)
  `;
  const savedRows = sql`select rfc, name, status, publication_date from listed_taxpayers where company_id = ${companyId}`;
  const { rows: outdatedRows } = await sql<{
    rfc: string;
  }>`${savedRows} except ${uploadedRows}`.execute(db);
  await sql`
    delete from listed_taxpayers
    where company_id = ${companyId} and rfc = any (${outdatedRows.map(({ rfc }) => rfc)}::text[])
  `.execute(db);
  await sql`
    insert into listed_taxpayers (company_id, rfc, name, status, publication_date)
    select ${companyId}, * from (${uploadedRows} except ${savedRows}) as new_rows
  `.execute(db);
}
