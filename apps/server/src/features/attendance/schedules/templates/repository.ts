import type { ShiftTemplate } from '@workforce/domain/attendance/schedules/templateSchemas';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql, type RawBuilder } from 'kysely';
import { fetchSqlPage } from '../../../../database/pagination';
import type { ScheduleContext } from '../lock';

type TemplateRow = ShiftTemplate & { startTime: string };

function selectTemplates({ companyId }: ScheduleContext): RawBuilder<TemplateRow> {
  return sql`
    select id, name, start_time, start_time as start, end_time as end, breaks
    from shift_templates
    where company_id = ${companyId}
  `;
}

export function listTemplates(
  context: ScheduleContext,
  pageQuery: PageQuery,
): Promise<Page<ShiftTemplate>> {
  return fetchSqlPage(context.db, selectTemplates(context), pageQuery, ['startTime', 'name']);
}

export async function listTemplatesByIds(
  context: ScheduleContext,
  templateIds: (string | null)[],
): Promise<ShiftTemplate[]> {
  const { rows } = await sql<TemplateRow>`
    ${selectTemplates(context)} and id = any (${templateIds}) order by start_time, name
  `.execute(context.db);
  return rows;
}

export async function findTemplateByName(
  context: ScheduleContext,
  name: string,
): Promise<ShiftTemplate | undefined> {
  const query = sql<TemplateRow>`${selectTemplates(context)} and name = ${name}`;
  return (await query.execute(context.db)).rows[0];
}

/** Inserts the template, or replaces the one with its id. */
export async function saveTemplate(
  { db, companyId }: ScheduleContext,
  { id, name, start, end, breaks }: ShiftTemplate,
): Promise<void> {
  const fields = { name, startTime: start, endTime: end, breaks: JSON.stringify(breaks) };
  await db
    .insertInto('shiftTemplates')
    .values({ ...fields, companyId, id })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(fields))
    .execute();
}

export async function deleteTemplate(
  { db, companyId }: ScheduleContext,
  templateId: string,
): Promise<void> {
  await db
    .deleteFrom('shiftTemplates')
    .where('companyId', '=', companyId)
    .where('id', '=', templateId)
    .execute();
}
