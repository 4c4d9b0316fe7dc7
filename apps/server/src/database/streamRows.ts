import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';

const BATCH_SIZE = 500;

/**
 * Reads `query` through a cursor, which ends with the transaction. Memory holds one batch, and the
 * event loop serves other requests between batches.
 */
export async function* streamBatches<Row>(
  db: Database,
  query: RawBuilder<Row>,
  batchSize: number,
): AsyncGenerator<Row[]> {
  const cursor = sql.id(randomUUID());
  const fetchBatch = sql<Row>`fetch ${sql.lit(batchSize)} from ${cursor}`;
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(db);

  let rows: Row[];
  do {
    ({ rows } = await fetchBatch.execute(db));
    yield rows;
  } while (rows.length === batchSize);
}

export async function* streamRows<Row>(db: Database, query: RawBuilder<Row>): AsyncGenerator<Row> {
  for await (const rows of streamBatches(db, query, BATCH_SIZE)) yield* rows;
}
