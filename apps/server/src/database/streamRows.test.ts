import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { testServer } from '../../test/testServer';
import { streamRows } from './streamRows';

it.each([0, 500, 1201])('reads each of %i rows once, in order', async (rowCount) => {
  const query = sql`select generate_series(0, ${rowCount - 1}::integer) as row_index`;
  const indexes = [];

  await testServer.services.transactions.runAsSystem(async ({ db }) => {
    for await (const { rowIndex } of streamRows(db, query)) indexes.push(rowIndex);
  });

  expect(indexes).toEqual([...Array(rowCount).keys()]);
});
