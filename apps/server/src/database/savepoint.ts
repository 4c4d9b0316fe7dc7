import { sql } from 'kysely';
import type { SystemContext } from './context';

/** If `work` throws, its writes are undone and the transaction can continue. */
export async function withSavepoint<Result>(
  { db }: SystemContext,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql`savepoint work`.execute(db);
  try {
    return await work();
  } catch (error) {
    await sql`rollback to savepoint work`.execute(db);
    throw error;
  } finally {
    await sql`release savepoint work`.execute(db);
  }
}
