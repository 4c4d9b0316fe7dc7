import type { CompanyHoliday, NewHoliday } from '@workforce/domain/attendance/holidays/schemas';
import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import type { CompanyContext } from '../../../database/context';

type CompanyScope = Pick<CompanyContext, 'db' | 'companyId'>;

export async function listCompanyHolidays(
  { db, companyId }: CompanyScope,
  { startDate, endDate }: DateRange,
): Promise<CompanyHoliday[]> {
  const rows = await db
    .selectFrom('holidays')
    .select(['id', 'date', 'name'])
    .where('companyId', '=', companyId)
    .where((where) => where.between('date', startDate, endDate))
    .execute();
  return rows.map((row) => ({ ...row, type: 'company' }));
}

export async function findHoliday(
  { db, companyId }: CompanyContext,
  holidayId: string,
): Promise<CompanyHoliday | undefined> {
  const row = await db
    .selectFrom('holidays')
    .select(['id', 'date', 'name'])
    .where('companyId', '=', companyId)
    .where('id', '=', holidayId)
    .executeTakeFirst();
  return row && { ...row, type: 'company' };
}

/** Does nothing if the id or the date exists. */
export async function insertHoliday(
  { db, companyId }: CompanyContext,
  holiday: NewHoliday,
): Promise<void> {
  await db
    .insertInto('holidays')
    .values({ ...holiday, companyId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteHoliday(
  { db, companyId }: CompanyContext,
  holidayId: string,
): Promise<void> {
  await db
    .deleteFrom('holidays')
    .where('companyId', '=', companyId)
    .where('id', '=', holidayId)
    .execute();
}
