import { getLocalDate, type LocalDate } from '@workforce/domain/calendar';
import type { Company } from '@workforce/domain/companies/schemas';
import {
  calendarSettingsSchema,
  createDefaultSettings,
  type CalendarSettings,
  type CalendarSettingsChanges,
} from '@workforce/domain/compliance/calendar/settings';
import { hasChanges } from '../../../database/changes';
import type { UserContext } from '../../../database/context';

export type CalendarCompany = Pick<Company, 'id' | 'rfc' | 'timeZone' | 'createdAt'>;

const settingsColumns = calendarSettingsSchema.keyof().options;

export function getCreationDate(company: CalendarCompany): LocalDate {
  return getLocalDate(new Date(company.createdAt), company.timeZone);
}

export async function getCalendarSettings(
  { db }: UserContext,
  company: CalendarCompany,
): Promise<CalendarSettings> {
  const settings = await db
    .selectFrom('complianceSettings')
    .select(settingsColumns)
    .where('companyId', '=', company.id)
    .$castTo<CalendarSettings>()
    .executeTakeFirst();
  return settings ?? createDefaultSettings(getCreationDate(company));
}

export async function upsertCalendarSettings(
  { db }: UserContext,
  company: CalendarCompany,
  changes: CalendarSettingsChanges,
): Promise<void> {
  if (!hasChanges(changes)) return;
  await db
    .insertInto('complianceSettings')
    .values({
      ...createDefaultSettings(getCreationDate(company)),
      ...changes,
      companyId: company.id,
    })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(changes))
    .execute();
}
