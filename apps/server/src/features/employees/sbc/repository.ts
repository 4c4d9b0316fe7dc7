import type { LocalDate } from '@workforce/domain/calendar';
import type { PayrollSbcSources } from '@workforce/domain/employees/sbcDerivation';
import type { VariableWage } from '@workforce/domain/employees/sbcSchemas';
import { NotFoundError } from '@workforce/domain/errors';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { getBimester } from '@workforce/domain/payroll/engine/periodRules';
import {
  DEFAULT_IMSS_PROFILE,
  type ImssProfile,
} from '@workforce/domain/payroll/imss/profileSchemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { fetchPage } from '../../../database/pagination';

export async function getPayrollSbcSources(
  { db, companyId }: CompanyContext,
  employeeId: string,
  date: LocalDate,
): Promise<PayrollSbcSources & { employerReg: string }> {
  const { rows } = await sql<PayrollSbcSources & { employerReg: string }>`
    select employer_reg, daily_allowance, entered_amount, variable_pay, wage_days::text
    from get_payroll_sbc_sources(${companyId}, ${employeeId}, ${date}, ${getBimester(date).start})
  `.execute(db);
  if (!rows[0]) throw new NotFoundError('employee', employeeId);
  return rows[0];
}

export async function getImssProfile(
  { db, companyId }: CompanyContext,
  employeeId: string,
): Promise<ImssProfile> {
  const profile = await db
    .selectFrom('imssProfiles')
    .select(['familyClinic', 'postalCode', 'workerType', 'workSchedule'])
    .where('companyId', '=', companyId)
    .where('id', '=', employeeId)
    .$castTo<ImssProfile>()
    .executeTakeFirst();
  return profile ?? DEFAULT_IMSS_PROFILE;
}

export async function upsertImssProfile(
  { db, companyId }: CompanyContext,
  employeeId: string,
  profile: ImssProfile,
): Promise<ImssProfile> {
  await db
    .insertInto('imssProfiles')
    .values({ ...profile, companyId, id: employeeId })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(profile))
    .execute();
  return profile;
}

/** The latest first. */
export function listVariableWages(
  { db, companyId }: CompanyContext,
  employeeId: string,
  pageQuery: PageQuery,
): Promise<Page<VariableWage>> {
  const query = db
    .selectFrom('variableWages')
    .select(['bimesterStart', 'dailyAmount'])
    .where('companyId', '=', companyId)
    .where('employeeId', '=', employeeId);
  return fetchPage(query, pageQuery, ['bimesterStart'], 'desc');
}

export async function upsertVariableWage(
  { db, companyId }: CompanyContext,
  employeeId: string,
  wage: VariableWage,
): Promise<VariableWage> {
  await db
    .insertInto('variableWages')
    .values({ ...wage, companyId, employeeId })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'employeeId', 'bimesterStart'])
        .doUpdateSet({ dailyAmount: wage.dailyAmount }),
    )
    .execute();
  return wage;
}

export async function deleteVariableWage(
  { db, companyId }: CompanyContext,
  employeeId: string,
  bimesterStart: LocalDate,
): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('variableWages')
    .where('companyId', '=', companyId)
    .where('employeeId', '=', employeeId)
    .where('bimesterStart', '=', bimesterStart)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw new NotFoundError('variable wage', bimesterStart);
}
