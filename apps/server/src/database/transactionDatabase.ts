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

  const db = createDatabase(async (query) => {
    // A late query would run outside the transaction, with the owner's privileges.
    if (!isOpen) throw new Error('a query was sent after its transaction ended');
    return client.query(reusesPlans ? { ...query, name: getStatementName(query.text) } : query);
  });

  try {
    return await work(db);
  } finally {
    isOpen = false;
  }
}
