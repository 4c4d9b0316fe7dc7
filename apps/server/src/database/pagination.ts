import { ValidationError } from '@workforce/domain/errors';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import pg from 'pg';
import { z } from 'zod';
import type { Database } from './database';

/** A selected column, optionally qualified by its table. */
export type SortColumn<Row> = (keyof Row & string) | `${string}.${keyof Row & string}`;

const DATA_EXCEPTION_CLASS = '22';

class InvalidCursorError extends ValidationError {
  constructor() {
    super({ cursor: { code: 'INVALID_VALUE', detail: 'is not a nextCursor of this list' } });
  }
}

export function encodeCursor<Row>(row: Row, sortColumns: SortColumn<Row>[]): string {
  const values = sortColumns.map((column) => String(row[column.split('.').pop() as keyof Row]));
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function decodeCursor(cursor: string, valueCount: number): string[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(valueCount).parse(values);
  } catch {
    throw new InvalidCursorError();
  }
}

/** Runs a query with `condition` added to its WHERE clause, and `ordering` after that. */
type ExecutePage<Row> = (
  condition: Expression<boolean>,
  ordering: Expression<unknown>,
) => Promise<Row[]>;

/** Gives `executePage` the clauses that select up to `limit` + 1 rows after `cursor`. */
export async function executeFromCursor<Result>(
  executePage: (...clauses: Parameters<ExecutePage<unknown>>) => Promise<Result>,
  { limit, cursor }: PageQuery,
  sortColumns: string[],
  direction: 'asc' | 'desc',
): Promise<Result> {
  const columns = sortColumns.map((column) => sql.ref(column));
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const condition = cursor
    ? sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(decodeCursor(cursor, columns.length))})`
    : sql<boolean>`true`;
  const sortKeys = direction === 'asc' ? columns : columns.map((column) => sql`${column} desc`);
  // The extra row tells whether another page follows. With a parameter for the limit, a prepared
  // statement would be planned anew each time.
  const ordering = sql`order by ${sql.join(sortKeys)} limit ${sql.lit(limit + 1)}`;

  return executePage(condition, ordering).catch((error: unknown) => {
    const isDataException =
      error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
    throw cursor && isDataException ? new InvalidCursorError() : error;
  });
}

/** Like `fetchPage`, for rows that code filters. `executePage` returns up to `limit` + 1 of them. */
export async function readPage<Row>(
  executePage: ExecutePage<Row>,
  { limit, cursor }: PageQuery,
  sortColumns: SortColumn<Row>[],
  direction: 'asc' | 'desc',
): Promise<Page<Row>> {
  const rows = await executeFromCursor(executePage, { limit, cursor }, sortColumns, direction);
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? encodeCursor(lastItem, sortColumns) : null,
  };
}

/**
 * Keyset pagination, so that every page costs the same. `sortColumns` must be selected under their
 * own names, not null, and unique together: end with the id.
 */
export function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageQuery: PageQuery,
  sortColumns: SortColumn<Row>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  return readPage<Row>(
    (condition, ordering) => query.where(condition).modifyEnd(ordering).execute(),
    pageQuery,
    sortColumns,
    direction,
  );
}

/**
 * Like `fetchPage`, for a frequent list in plain SQL, which costs less to build. `query` must end
 * with its WHERE clause.
 */
export function fetchSqlPage<Row>(
  db: Database,
  query: RawBuilder<Row>,
  pageQuery: PageQuery,
  sortColumns: SortColumn<Row>[],
): Promise<Page<Row>> {
  const executePage: ExecutePage<Row> = async (condition, ordering) =>
    (await sql<Row>`${query} and ${condition} ${ordering}`.execute(db)).rows;
  return readPage(executePage, pageQuery, sortColumns, 'asc');
}
