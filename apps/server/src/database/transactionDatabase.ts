import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { createDatabase, type Database } from './database';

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
  reusesPlans: boolean,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  let isOpen = true;

  async function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    // A late query would run outside the transaction, with the owner's privileges.
    if (!isOpen) throw new Error('a query was sent after its transaction ended');
    return client.query({ text, values, name: reusesPlans ? getStatementName(text) : undefined });
  }

  const connection = { query: runQuery, release: () => undefined } as unknown as PostgresPoolClient;
  try {
    return await work(
      createDatabase({ connect: async () => connection, end: async () => undefined }),
    );
  } finally {
    isOpen = false;
  }
}
