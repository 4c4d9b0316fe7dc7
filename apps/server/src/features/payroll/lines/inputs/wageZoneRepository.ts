import type { WageZones } from '@workforce/domain/payroll/wageZones';
import type { CompanyContext } from '../../../../database/context';

export async function loadWageZones({ db, companyId }: CompanyContext): Promise<WageZones> {
  const plants = await db
    .selectFrom('plants')
    .select(['id', 'wageZone'])
    .where('companyId', '=', companyId)
    .execute();
  const projects = await db
    .selectFrom('projects')
    .select(['id', 'plantId'])
    .where('companyId', '=', companyId)
    .execute();
  return {
    zonesByPlantId: new Map(plants.map(({ id, wageZone }) => [id, wageZone])),
    plantIdsByProjectId: new Map(projects.map(({ id, plantId }) => [id, plantId])),
  };
}
