import { sql } from 'kysely';
import type { CompanyContext } from '../../database/context';

/**
 * Serializes the company's writes to invoices and treasury until the transaction ends. Call it
 * before reading anything that a write depends on.
 */
export async function lockLedger(context: Pick<CompanyContext, 'db' | 'companyId'>): Promise<void> {
  await sql`select lock_ledger(${context.companyId})`.execute(context.db);
}
