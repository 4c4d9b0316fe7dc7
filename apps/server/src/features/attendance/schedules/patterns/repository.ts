import type { ShiftPattern } from '@workforce/domain/attendance/schedules/patternSchemas';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql, type RawBuilder } from 'kysely';
import { fetchSqlPage } from '../../../../database/pagination';
import type { ScheduleContext } from '../lock';

/** Ends with its WHERE clause, and yields a `ShiftPattern` also as JSON. */
export function selectPatterns({ companyId }: ScheduleContext): RawBuilder<ShiftPattern> {
  return sql`
    select id, name, template_ids as "templateIds", (
      select json_agg(json_build_object(
        'id', id, 'name', name, 'breaks', breaks,
        'start', to_char(start_time, 'HH24:MI'), 'end', to_char(end_time, 'HH24:MI')
      ) order by start_time, name)
      from shift_templates
      where company_id = shift_patterns.company_id and id = any (template_ids)
    ) as templates
    from shift_patterns
    where company_id = ${companyId}
  `;
}

export function listPatterns(
  context: ScheduleContext,
  pageQuery: PageQuery,
): Promise<Page<ShiftPattern>> {
  return fetchSqlPage(context.db, selectPatterns(context), pageQuery, ['name']);
}

export async function findPattern(
  context: ScheduleContext,
  column: 'id' | 'name',
  value: string,
): Promise<ShiftPattern | undefined> {
  const query = sql<ShiftPattern>`${selectPatterns(context)} and ${sql.ref(column)} = ${value}`;
  return (await query.execute(context.db)).rows[0];
}

export async function listTemplatePatterns(
  context: ScheduleContext,
  templateId: string,
): Promise<ShiftPattern[]> {
  const { rows } = await sql<ShiftPattern>`
    ${selectPatterns(context)} and ${templateId} = any (template_ids) order by name
  `.execute(context.db);
  return rows;
}

/** Inserts the pattern, or replaces the one with its id. */
export async function savePattern(
  { db, companyId }: ScheduleContext,
  { id, name, templateIds }: Omit<ShiftPattern, 'templates'>,
): Promise<void> {
  await sql`
    insert into shift_patterns (company_id, id, name, template_ids)
    values (${companyId}, ${id}, ${name}, ${templateIds})
    on conflict (company_id, id) do update
      set name = excluded.name, template_ids = excluded.template_ids
  `.execute(db);
}

export async function deletePattern(
  { db, companyId }: ScheduleContext,
  patternId: string,
): Promise<void> {
  await db
    .deleteFrom('shiftPatterns')
    .where('companyId', '=', companyId)
    .where('id', '=', patternId)
    .execute();
}
