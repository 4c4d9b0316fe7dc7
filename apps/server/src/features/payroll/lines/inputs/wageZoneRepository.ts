import type { WageZone } from '@workforce/domain/projects/plantSchemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../../database/context';
import { isInScope, type InputScope } from './scope';

interface WageZones {
  /** By employee id, the zone of most of their shifts in the period. The border wins a tie. */
  shiftZones: Map<string, WageZone>;
  /** For an employee with neither a shift nor a project. */
  defaultZone: WageZone;
}

export async function findWageZones(
  { db, companyId }: CompanyContext,
  scope: InputScope,
): Promise<WageZones> {
  const plants = await db
    .selectFrom('plants')
    .select(['id', 'wageZone'])
    .where('companyId', '=', companyId)
    .execute();
  const borderPlantIds = plants
    .filter(({ wageZone }) => wageZone === 'northernBorder')
    .map(({ id }) => id);
  if (borderPlantIds.length === 0) return { shiftZones: new Map(), defaultZone: 'general' };
  if (borderPlantIds.length === plants.length) {
    return { shiftZones: new Map(), defaultZone: 'northernBorder' };
  }

  const { rows } = await sql<{ employeeId: string; wageZone: WageZone }>`
    select
      employee_id,
      case
        when 2 * count(*) filter (where plant_id = any (${borderPlantIds})) >= count(*)
        then 'northernBorder' else 'general'
      end as wage_zone
    from shifts
    where company_id = ${companyId} and ${isInScope(scope)}
      and date between ${scope.period.start} and ${scope.period.end}
    group by employee_id
  `.execute(db);
  const shiftZones = new Map(rows.map(({ employeeId, wageZone }) => [employeeId, wageZone]));
  return { shiftZones, defaultZone: 'general' };
}
