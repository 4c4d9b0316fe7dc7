import { sql } from 'kysely';
import { vi } from 'vitest';
import { queryAsSystem } from './sql';
import { testServer } from './testServer';

export const BLOCKED_BACKENDS =
  "pg_stat_activity where datname = current_database() and pg_blocking_pids(pid) <> '{}'";

export function waitForBlockedRequests(requestCount) {
  return vi.waitUntil(
    async () =>
      (await queryAsSystem(`select pid from ${BLOCKED_BACKENDS}`)).length === requestCount,
    { timeout: 10_000 },
  );
}

/** Starts both requests while a row is locked, so that they overlap and then run in order. */
export async function sendOverlappingRequests({ table, id }, sendFirst, sendSecond) {
  const pendingResponses = await testServer.services.transactions.runAsSystem(async ({ db }) => {
    await sql`select from ${sql.table(table)} where id = ${id} for no key update`.execute(db);
    const firstResponse = sendFirst();
    await waitForBlockedRequests(1);
    const secondResponse = sendSecond();
    await waitForBlockedRequests(2);
    return [firstResponse, secondResponse];
  });
  return (await Promise.all(pendingResponses)).map((response) => response.status);
}
