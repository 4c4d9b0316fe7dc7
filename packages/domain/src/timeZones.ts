import { IANAZone } from 'luxon';

/** Zones whose rules have long been what each Mexican zone has had since 2022. */
const equivalentZones = new Map([
  ['America/Mexico_City', 'America/Guatemala'],
  ['America/Monterrey', 'America/Guatemala'],
  ['America/Merida', 'America/Guatemala'],
  ['America/Bahia_Banderas', 'America/Guatemala'],
  ['America/Chihuahua', 'America/Guatemala'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Ojinaga', 'America/Chicago'],
  ['America/Mazatlan', 'America/Phoenix'],
]);

// This zone was added just after Mexico ended daylight saving time.
const hasCurrentZoneRules = IANAZone.isValidZone('America/Ciudad_Juarez');

/** The zone to calculate with. A phone that has had no update since 2022 has the old rules. */
export function resolveTimeZone(timeZone: string): string {
  return hasCurrentZoneRules ? timeZone : (equivalentZones.get(timeZone) ?? timeZone);
}
