import type { EntryTerms } from '@workforce/domain/payroll/entries/terms';
import type { EntryConcept } from '@workforce/domain/payroll/items/concepts';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { excludeApprovals } from '../periods/approvalLock';
import { lockCalculatedPeriods } from '../periods/repository';

/** An entry that is due once has `amount` equal to `totalAmount`. */
export interface EntryRow extends Partial<EntryTerms> {
  id?: string;
  employeeId: string;
  concept: EntryConcept;
  startDate: string;
  /** The balance came with the opening figures. */
  isOpening?: boolean;
}

const termColumns = sql`
  description text, "startDate" date, "endDate" date, amount numeric, percent numeric,
  "totalAmount" numeric
`;

/** Excludes approvals, waits for a calculation in progress, and serializes a company's writes to entries. */
export async function lockEntries(context: CompanyContext): Promise<void> {
  await excludeApprovals(context);
  await lockCalculatedPeriods(context);
  await sql`select lock_payroll_entries(${context.companyId})`.execute(context.db);
}

/** One statement, which checks no rule of the concept. It skips an `id` that exists. */
export async function insertEntries(
  { db, companyId }: CompanyContext,
  rows: EntryRow[],
): Promise<void> {
  await sql`
    insert into payroll_entries (
      company_id, id, employee_id, concept, is_opening, description, start_date, end_date, amount,
      percent, total_amount
    )
    select
      ${companyId}, coalesce(id, gen_random_uuid()), "employeeId", concept, "isOpening" is true,
      description, "startDate", "endDate", amount, percent, "totalAmount"
    from json_to_recordset(${JSON.stringify(rows)})
      as entries (id uuid, "employeeId" uuid, concept text, "isOpening" boolean, ${termColumns})
    on conflict do nothing
  `.execute(db);
}

export async function updateEntries(
  { db, companyId }: CompanyContext,
  rows: (EntryTerms & { id: string })[],
): Promise<void> {
  await sql`
    update payroll_entries
    set (description, start_date, end_date, amount, percent, total_amount) = (
      select description, "startDate", "endDate", amount, percent, "totalAmount"
      from jsonb_to_record(
        ${JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, row])))}::jsonb -> id::text
      ) as terms (${termColumns})
    )
    where company_id = ${companyId} and id = any (${rows.map(({ id }) => id)}::uuid[])
  `.execute(db);
}

/** The database rejects an entry of which an approved line has paid any part. */
export async function deleteEntries(
  { db, companyId }: CompanyContext,
  entryIds: string[],
): Promise<void> {
  await sql`
    delete from payroll_entries where company_id = ${companyId} and id = any (${entryIds}::uuid[])
  `.execute(db);
}
