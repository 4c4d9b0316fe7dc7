import { pipeline } from 'node:stream/promises';
import type { CompiledQuery } from 'kysely';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import Cursor from 'pg-cursor';

/** What a transaction sees of committed data, for other connections to read until it ends. */
export interface Snapshot {
  id: string;
  /** The tables that the transaction has written so far. The snapshot lacks those writes. */
  changedEntities: string[];
}

/** Statements that stream their rows. Until one ends, its transaction accepts no other. */
export interface BulkStatements {
  /** The only column of `query`, as unparsed text. PostgreSQL runs one batch ahead of the caller. */
  readTextBatches(query: CompiledQuery, batchSize: number): AsyncGenerator<string[]>;
  /** `query` is a `COPY … FROM STDIN`, which a table with row-level security rejects. */
  copyRows(query: CompiledQuery, chunks: AsyncIterable<Buffer>): Promise<void>;
  exportSnapshot(): Promise<Snapshot>;
  /**
   * `readTextBatches` for all `queries` at once, each on another connection, as the same user. It is
   * the exception to the rule above: the transaction accepts statements meanwhile.
   */
  readSnapshotBatches(
    snapshotId: string,
    queries: CompiledQuery[],
    batchSize: number,
  ): AsyncGenerator<string[]>;
}

/**
 * For a transaction that writes or evicts many pages. Otherwise the operating system writes hundreds
 * of megabytes at once, and every commit waits for them.
 */
export const STEADY_WRITEBACK_STATEMENT = `set local backend_flush_after = '256kB'`;

const textTypes = { getTypeParser: () => String } as pg.CustomTypesConfig;

/** A cursor that has sent its last message waits forever if the connection is then lost. */
function rejectOnDisconnect<Result>(
  client: pg.PoolClient,
  result: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    client.once('error', reject);
    result.then(resolve, reject).finally(() => client.off('error', reject));
  });
}

export async function* readTextBatches(
  client: pg.PoolClient,
  { sql, parameters }: CompiledQuery,
  batchSize: number,
): AsyncGenerator<string[]> {
  const cursor = new Cursor<[string]>(sql, [...parameters], { rowMode: 'array', types: textTypes });
  let hasFailed = false;
  client.query(cursor).on('error', () => (hasFailed = true));

  let nextRows = rejectOnDisconnect(client, cursor.read(batchSize));
  try {
    for (let rows = await nextRows; rows.length > 0; rows = await nextRows) {
      nextRows = rejectOnDisconnect(client, cursor.read(batchSize));
      // The rejection is thrown by the next `await`, and must not count as unhandled until then.
      nextRows.catch(() => undefined);
      yield rows.map(([text]) => text);
    }
  } finally {
    await Promise.allSettled([nextRows]);
    // After an error, `close` waits for a response that never comes.
    if (!hasFailed) await rejectOnDisconnect(client, cursor.close());
  }
}

export function copyRows(
  client: pg.PoolClient,
  { sql }: CompiledQuery,
  chunks: AsyncIterable<Buffer>,
): Promise<void> {
  return pipeline(chunks, client.query(copyFrom(sql)));
}
