import type { Query, QueryClient } from '@tanstack/react-query';

/** During a burst of changes, such as a shift's check-ins, the app refetches this often at most. */
const REFETCH_INTERVAL_MS = 2000;

interface RefetchScheduler {
  /** Refetches the matching queries, or all, as soon as the interval allows. */
  scheduleRefetch(predicate?: (query: Query) => boolean): void;
  cancelRefetches(): void;
}

export function createRefetchScheduler(queryClient: QueryClient): RefetchScheduler {
  const pendingQueries = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refetchPendingQueries(): void {
    timer = undefined;
    if (pendingQueries.size === 0) return;

    // A query in flight stays pending: its response may predate the change, and restarting it on
    // every interval would keep a slow list from ever loading.
    const idleQueries = [...pendingQueries].filter(({ state }) => state.fetchStatus === 'idle');
    for (const query of idleQueries) pendingQueries.delete(query);
    timer = setTimeout(refetchPendingQueries, REFETCH_INTERVAL_MS);
    void queryClient.invalidateQueries({ predicate: (query) => idleQueries.includes(query) });
  }

  return {
    scheduleRefetch(predicate) {
      for (const query of queryClient.getQueryCache().findAll({ predicate })) {
        pendingQueries.add(query);
      }
      if (timer === undefined) refetchPendingQueries();
    },
    cancelRefetches() {
      clearTimeout(timer);
      timer = undefined;
      pendingQueries.clear();
    },
  };
}
