import type { WageZone } from '../projects/plantSchemas';

export interface WageZones {
  zonesByPlantId: Map<string, WageZone>;
  plantIdsByProjectId: Map<string, string>;
}

/** Without a project, it is the border zone only in a company whose plants are all there. */
export function getProjectWageZone(zones: WageZones, projectId: string | null): WageZone {
  const plantId = projectId && zones.plantIdsByProjectId.get(projectId);
  const projectZone = plantId && zones.zonesByPlantId.get(plantId);
  if (projectZone) return projectZone;

  const plantZones = new Set(zones.zonesByPlantId.values());
  return plantZones.size === 1 && plantZones.has('northernBorder') ? 'northernBorder' : 'general';
}

/** The zone of most of `shifts`, where the border wins a tie. Without any, that of the project. */
export function getWageZone(
  zones: WageZones,
  shifts: { plantId: string }[],
  projectId: string | null,
): WageZone {
  if (shifts.length === 0) return getProjectWageZone(zones, projectId);

  const borderShifts = shifts.filter(
    ({ plantId }) => zones.zonesByPlantId.get(plantId) === 'northernBorder',
  );
  return 2 * borderShifts.length >= shifts.length ? 'northernBorder' : 'general';
}
