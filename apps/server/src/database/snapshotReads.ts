import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import type { CompiledQuery } from 'kysely';
import type pg from 'pg';
import { readTextBatches, type Snapshot } from './bulkStatements';
import type { LoadMonitor } from './loadMonitor';
import { parseChanges } from './trackedChanges';

/** After each batch. At full speed, a payroll takes the cores and the disk that check-ins wait for. */
const BUSY_DELAY_MS = 120;

/** The connections on which a transaction's snapshot is read. */
export interface SnapshotSource {
  pool: pg.Pool;
  loadMonitor: LoadMonitor;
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
  { pool, loadMonitor, beginTransaction }: SnapshotSource,
  snapshotId: string,
  query: CompiledQuery,
  batchSize: number,
): AsyncGenerator<string[]> {
  const client = await pool.connect();
  try {
    await beginTransaction(client, snapshotId);
    for await (const batch of readTextBatches(client, query, batchSize)) {
      yield batch;
      if (loadMonitor.isBusy()) await setTimeout(BUSY_DELAY_MS);
    }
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
