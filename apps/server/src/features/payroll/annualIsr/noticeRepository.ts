import type { CompanyContext } from '../../../database/context';

export async function setOwnReturnNotice(
  { db, companyId }: CompanyContext,
  { year, employeeId }: { year: number; employeeId: string },
  filesOwnReturn: boolean,
): Promise<void> {
  if (filesOwnReturn) {
    await db
      .insertInto('ownReturnNotices')
      .values({ companyId, employeeId, year })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return;
  }
  await db
    .deleteFrom('ownReturnNotices')
    .where('companyId', '=', companyId)
    .where('employeeId', '=', employeeId)
    .where('year', '=', year)
    .execute();
}
