import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

// The row of the main pay group is the company's lock between approvals and the writes that change
// which days or entries are paid. An advisory lock would not do: an approval takes its snapshot before
// it waits.

/** Waits for the approvals in progress, and fails those whose snapshot precedes this commit. */
export async function excludeApprovals({ db, companyId }: CompanyContext): Promise<void> {
  await sql`update pay_groups set name = name where company_id = ${companyId} and id = company_id`.execute(
    db,
  );
}

/** In a repeatable-read transaction, it fails if `excludeApprovals` has committed since the snapshot. */
export async function lockForApproval({ db, companyId }: CompanyContext): Promise<void> {
  await sql`select from pay_groups where company_id = ${companyId} and id = company_id for share`.execute(
    db,
  );
}
