import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@workforce/domain/pagination';

/** `data` is the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type FetchPage<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  meta: QueryMeta;
  enabled?: boolean;
  fetchPage: FetchPage<Item>;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    initialPageParam: '',
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}

/** For short lists that must be complete, such as the user's companies. */
export async function fetchAllPages<Item>(fetchPage: FetchPage<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
