import type { CalculationProgress } from '@workforce/domain/payroll/progress/schemas';
import type { Database } from '../../../database/database';
import { sql } from 'kysely';

export async function upsertProgress(
  db: Database,
  key: string,
  progress: CalculationProgress,
): Promise<void> {
  await db
    .insertInto('calculationProgress')
    .values({ key, ...progress })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ ...progress, updatedAt: sql`now()` }),
    )
    .execute();
}

export async function deleteProgress(db: Database, key: string): Promise<void> {
  await db.deleteFrom('calculationProgress').where('key', '=', key).execute();
}

/** A server that dies leaves its row, which then stops being updated. */
export function findProgress(db: Database, key: string): Promise<CalculationProgress | undefined> {
  return db
    .selectFrom('calculationProgress')
    .select(['doneCount', 'totalCount'])
    .where('key', '=', key)
    .where(sql<boolean>`updated_at > now() - interval '10 seconds'`)
    .executeTakeFirst();
}
