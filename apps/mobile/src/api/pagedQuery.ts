import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@workforce/domain/pagination';
import { useIsConnected } from '../device/hooks';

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

function serializeWithoutSearch(queryKey: QueryKey | undefined): string {
  return JSON.stringify(queryKey, (name, value) => (name === 'search' ? undefined : value));
}

/** A `placeholderData`: while the user types a search, the previous rows stay until new ones arrive. */
export function useSearchPlaceholder(
  queryKey: QueryKey,
): <Data>(previousData: Data, previousQuery?: { queryKey: QueryKey }) => Data | undefined {
  const isConnected = useIsConnected();
  return (previousData, previousQuery) =>
    isConnected &&
    serializeWithoutSearch(previousQuery?.queryKey) === serializeWithoutSearch(queryKey)
      ? previousData
      : undefined;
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
    placeholderData: useSearchPlaceholder(options.queryKey),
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
