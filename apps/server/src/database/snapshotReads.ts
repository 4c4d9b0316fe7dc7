import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { CompiledQuery } from 'kysely';
import type pg from 'pg';
import { readTextBatches, type Snapshot } from './bulkStatements';
import { parseChanges } from './trackedChanges';

/** The connections on which a transaction's snapshot is read. */
export interface SnapshotSource {
  pool: pg.Pool;
  /** Begins a transaction with the user and the time of the one that exported `snapshotId`. */
  beginTransaction(client: pg.PoolClient, snapshotId: string): Promise<unknown>;
}

export async function exportSnapshot(client: pg.PoolClient): Promise<Snapshot> {
  const { rows } = await client.query(
    `select pg_export_snapshot() as id, current_setting('app.changes') as changes`,
  );
  const { id, changes } = rows[0];
  return { id, changedEntities: parseChanges(changes).map(({ entity }) => entity) };
}

async function* readSnapshot(
  { pool, beginTransaction }: SnapshotSource,
  snapshotId: string,
  query: CompiledQuery,
  batchSize: number,
): AsyncGenerator<string[]> {
  const client = await pool.connect();
  try {
    await beginTransaction(client, snapshotId);
    yield* readTextBatches(client, query, batchSize);
  } finally {
    await client.query('rollback').then(
      () => client.release(),
      (error: Error) => client.release(error),
    );
  }
}

/** The batches of all `queries`, as they arrive. Destroying the stream releases the connections. */
export function readSnapshotBatches(
  source: SnapshotSource,
  snapshotId: string,
  queries: CompiledQuery[],
  batchSize: number,
): Readable {
  const batches = new PassThrough({ objectMode: true, highWaterMark: 1 });
  const reads = queries.map((query) =>
    pipeline(readSnapshot(source, snapshotId, query, batchSize), batches, { end: false }),
  );
  Promise.all(reads).then(
    () => batches.end(),
    (error: Error) => batches.destroy(error),
  );
  return batches;
}
