import type { LocalDate } from '@workforce/domain/calendar';
import { storedFigureNames } from '@workforce/domain/payroll/openings/figures';
import type { ResolvedOpening } from '@workforce/domain/payroll/openings/types';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

interface VariableWageKey {
  employeeId: string;
  bimesterStart: LocalDate;
}

const nullableNames = ['yearWagePay', 'registeredSbc'];

export async function upsertOpenings(
  { db, companyId }: CompanyContext,
  openings: (ResolvedOpening & { id: string })[],
): Promise<void> {
  const columns = [...storedFigureNames, 'asOf', 'givenFigures', 'derivedFigures'];
  const figures = storedFigureNames.map((name) => {
    const value = sql`(figures ->> ${sql.lit(name)})::numeric`;
    return nullableNames.includes(name) ? value : sql`coalesce(${value}, 0)`;
  });
  await sql`
    insert into payroll_openings (company_id, id, ${sql.join(columns.map(sql.ref))})
    select
      ${companyId}, id, ${sql.join(figures)}, "asOf", "givenFigures",
      figures - array(select jsonb_object_keys("givenFigures"))
    from json_to_recordset(${JSON.stringify(openings)})
      as openings (id uuid, "asOf" date, figures jsonb, "givenFigures" jsonb)
    on conflict (company_id, id) do update
    set ${sql.join(columns.map((name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`))}
  `.execute(db);
}

export async function deleteOpenings(
  { db, companyId }: CompanyContext,
  employeeIds: string[],
): Promise<void> {
  await sql`
    delete from payroll_openings where company_id = ${companyId} and id = any (${employeeIds}::uuid[])
  `.execute(db);
}

export async function upsertVariableWages(
  { db, companyId }: CompanyContext,
  wages: (VariableWageKey & { dailyAmount: string })[],
): Promise<void> {
  await sql`
    insert into variable_wages (company_id, employee_id, bimester_start, daily_amount)
    select ${companyId}, *
    from json_to_recordset(${JSON.stringify(wages)})
      as wages ("employeeId" uuid, "bimesterStart" date, "dailyAmount" numeric)
    on conflict (company_id, employee_id, bimester_start)
    do update set daily_amount = excluded.daily_amount
  `.execute(db);
}

/** `keys` has at most one bimester for each employee. */
export async function deleteVariableWages(
  { db, companyId }: CompanyContext,
  keys: VariableWageKey[],
): Promise<void> {
  const datesById = Object.fromEntries(keys.map((key) => [key.employeeId, key.bimesterStart]));
  await sql`
    delete from variable_wages
    where company_id = ${companyId} and employee_id = any (${Object.keys(datesById)}::uuid[])
      and bimester_start = (${JSON.stringify(datesById)}::jsonb ->> employee_id::text)::date
  `.execute(db);
}
