import type { PtuSettings } from '@workforce/domain/payroll/ptu/schemas';
import type { CompanyContext } from '../../../database/context';

export async function upsertPtuSettings(
  { db, companyId }: CompanyContext,
  key: { year: number; employeeId: string },
  settings: PtuSettings,
): Promise<void> {
  await db
    .insertInto('ptuSettings')
    .values({ companyId, ...key, ...settings })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'employeeId', 'year']).doUpdateSet(settings),
    )
    .execute();
}
