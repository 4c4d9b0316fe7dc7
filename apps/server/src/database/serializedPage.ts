import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { encodeCursor, executeFromCursor, type SortColumn } from './pagination';

/** A page that PostgreSQL serialized. A route sends it as it is, without its response schema. */
export class SerializedPage<Item> implements Page<Item> {
  readonly nextCursor: string | null;
  private readonly itemsJson: string;

  constructor(itemsJson: string, nextCursor: string | null) {
    this.itemsJson = itemsJson;
    this.nextCursor = nextCursor;
  }

  get items(): Item[] {
    return JSON.parse(this.itemsJson);
  }

  get json(): string {
    return `{"items":${this.itemsJson},"nextCursor":${JSON.stringify(this.nextCursor)}}`;
  }
}

interface PageRow<Item> {
  itemsJson: string;
  /** Null on the last page. */
  cursorItem: Item | null;
}

/**
 * Like `fetchSqlPage`, for wide rows, which cost Node more to parse than PostgreSQL to serialize.
 * `query` must select exactly the response's fields, under their names, and amounts as text.
 */
export async function fetchSerializedPage<Item>(
  db: Database,
  query: RawBuilder<Item>,
  pageQuery: PageQuery,
  sortColumns: SortColumn<Item>[],
  direction: 'asc' | 'desc',
): Promise<SerializedPage<Item>> {
  const limit = sql.lit(pageQuery.limit);
  const [page] = await executeFromCursor(
    async (condition, ordering) => {
      const { rows } = await sql<PageRow<Item>>`
        with page as materialized (
          select array(select item from (${query} and ${condition} ${ordering}) as item) as items
        )
        select
          array_to_json(items[:${limit}])::text as items_json,
          case when cardinality(items) > ${limit} then to_json(items[${limit}]) end as cursor_item
        from page
      `.execute(db);
      return rows as [PageRow<Item>];
    },
    pageQuery,
    sortColumns,
    direction,
  );
  const { itemsJson, cursorItem } = page;
  return new SerializedPage(itemsJson, cursorItem ? encodeCursor(cursorItem, sortColumns) : null);
}
