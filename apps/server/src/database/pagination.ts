import { ValidationError } from '@workforce/domain/errors';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import pg from 'pg';
import { z } from 'zod';

/** A selected column, optionally qualified by its table. */
type SortColumn<Row> = (keyof Row & string) | `${string}.${keyof Row & string}`;

const DATA_EXCEPTION_CLASS = '22';

class InvalidCursorError extends ValidationError {
  constructor() {
    super({ cursor: { code: 'INVALID_VALUE', detail: 'is not a nextCursor of this list' } });
  }
}

function encodeCursor<Row>(row: Row, sortColumns: SortColumn<Row>[]): string {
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

/**
 * Keyset pagination, so that every page costs the same. `sortColumns` must be selected under their
 * own names, not null, and unique together: end with the id.
 */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  sortColumns: SortColumn<Row>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = sortColumns.map((column) => sql.ref(column));
  // The extra row tells whether another page follows. With a parameter here, a prepared
  // statement would be planned anew each time.
  let pageQuery = query.limit(sql.lit(limit + 1));
  for (const column of columns) pageQuery = pageQuery.orderBy(column, direction);
  if (cursor) {
    const values = decodeCursor(cursor, columns.length);
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(values)})`,
    );
  }

  const rows: Row[] = await pageQuery.execute().catch((error: unknown) => {
    const isDataException =
      error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
    throw cursor && isDataException ? new InvalidCursorError() : error;
  });
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? encodeCursor(lastItem, sortColumns) : null,
  };
}
