import type { NotificationSettings } from '@workforce/domain/notifications/schemas';
import type { CompanyContext } from '../../database/context';

export async function getSettings(context: CompanyContext): Promise<NotificationSettings> {
  const settings = await context.db
    .selectFrom('notificationSettings')
    .select(['disabledKinds', 'plantIds'])
    .where('sourceCompanyId', '=', context.companyId)
    .where('userId', '=', context.userId)
    .$castTo<NotificationSettings>()
    .executeTakeFirst();
  return settings ?? { disabledKinds: [], plantIds: [] };
}

export async function saveSettings(
  { db, companyId, userId }: CompanyContext,
  settings: NotificationSettings,
): Promise<NotificationSettings> {
  await db
    .insertInto('notificationSettings')
    .values({ ...settings, sourceCompanyId: companyId, userId })
    .onConflict((conflict) => conflict.columns(['sourceCompanyId', 'userId']).doUpdateSet(settings))
    .execute();
  return settings;
}
