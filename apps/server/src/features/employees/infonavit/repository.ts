import type { LocalDate } from '@workforce/domain/calendar';
import type { WithholdingNotice } from '@workforce/domain/employees/infonavitCredit';
import type { CompanyContext } from '../../../database/context';
import { withholdingNotices } from './withholdingNotices';

export async function findLatestNotice(
  { db, companyId }: CompanyContext,
  employeeId: string,
): Promise<WithholdingNotice | undefined> {
  const identity = await db
    .selectFrom('employeeIdentities')
    .select(withholdingNotices.as('notices'))
    .where('companyId', '=', companyId)
    .where('id', '=', employeeId)
    .executeTakeFirst();
  return identity?.notices?.[0];
}

export async function updateSuspensionDate(
  { db, companyId }: CompanyContext,
  employeeId: string,
  infonavitSuspensionDate: LocalDate | null,
): Promise<void> {
  await db
    .updateTable('employeeIdentities')
    .set({ infonavitSuspensionDate })
    .where('companyId', '=', companyId)
    .where('id', '=', employeeId)
    .execute();
}
