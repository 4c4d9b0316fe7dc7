import type { Readable } from 'node:stream';
import type pg from 'pg';
import { copyRows, readTextBatches, type BulkStatements } from './bulkStatements';
import { createDatabase, type Database } from './database';
import { exportSnapshot, readSnapshotBatches, type SnapshotSource } from './snapshotReads';

/** Bounds the memory that plans take in each PostgreSQL backend. */
const MAX_PREPARED_STATEMENT_COUNT = 200;

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNamesByText.has(text) && statementNamesByText.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return statementNamesByText.get(text);
}

/** Runs `work` with a query builder on `client`, whose transaction the caller begins and ends. */
export async function withTransactionDatabase<Result>(
  client: pg.PoolClient,
  { reusesPlans, snapshotSource }: { reusesPlans?: boolean; snapshotSource: SnapshotSource },
  work: (db: Database, bulk: BulkStatements) => Promise<Result>,
): Promise<Result> {
  let isOpen = true;
  let openBatches: AsyncGenerator<string[]> | undefined;
  const snapshotStreams: Readable[] = [];

  function assertIsAvailable(): void {
    // A late query would run outside the transaction, with the owner's privileges.
    if (!isOpen) throw new Error('a query was sent after its transaction ended');
    // It would wait for the last batch, which its caller would never read.
    if (openBatches) throw new Error('a query was sent before readTextBatches ended');
  }

  const db = createDatabase(async (query) => {
    assertIsAvailable();
    return client.query(reusesPlans ? { ...query, name: getStatementName(query.text) } : query);
  });

  const bulk: BulkStatements = {
    async *readTextBatches(query, batchSize) {
      assertIsAvailable();
      openBatches = readTextBatches(client, query, batchSize);
      try {
        yield* openBatches;
      } finally {
        openBatches = undefined;
      }
    },
    async copyRows(query, chunks) {
      assertIsAvailable();
      await copyRows(client, query, chunks);
    },
    exportSnapshot() {
      assertIsAvailable();
      return exportSnapshot(client);
    },
    async *readSnapshotBatches(snapshotId, queries, batchSize) {
      const stream = readSnapshotBatches(snapshotSource, snapshotId, queries, batchSize);
      snapshotStreams.push(stream);
      yield* stream;
    },
  };

  try {
    return await work(db, bulk);
  } finally {
    isOpen = false;
    for (const stream of snapshotStreams) stream.destroy();
    // Otherwise the commit or rollback would wait behind a statement that `work` has abandoned.
    await openBatches?.return(undefined);
  }
}
