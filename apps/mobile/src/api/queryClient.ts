import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { ChangeEvent, Entity } from '@workforce/domain/entities';
import { ProblemError } from '@workforce/domain/errors';
import { shouldRetryRequest } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The tables that the query reads. A change event for one of them refetches it. */
      entities: Entity[];
      /** False keeps a large response out of the cache that survives a restart. */
      isPersisted?: boolean;
    };
  }
}

/** A query key starts with a company's id, or with this if the query spans companies. */
export const ALL_COMPANIES = 'allCompanies';

export const COMPANIES_QUERY_KEY = [ALL_COMPANIES, 'companies'];

const STALE_TIME_MS = 30_000;
/** Not 0, because react-query polls a pending mutation that has no observer at this interval. */
const MUTATION_GC_TIME_MS = 500;

export function isAffectedByChange(query: Query, { companyId, entity }: ChangeEvent): boolean {
  const [scope] = query.queryKey;
  return (
    (scope === companyId || scope === ALL_COMPANIES) &&
    query.meta?.entities.includes(entity) === true
  );
}

/** Refetches the matching queries that are on screen, and marks the others as stale. */
export async function invalidateQueries(
  queryClient: QueryClient,
  predicate?: (query: Query) => boolean,
): Promise<void> {
  // react-query does not restart a first load, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

function isAccessError(error: unknown): boolean {
  return error instanceof ProblemError && [403, 404].includes(error.problem.status);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Loaded data stays readable offline. The persister bounds what survives a restart.
        gcTime: Infinity,
        retry: shouldRetryRequest,
      },
      // Offline, a write fails at once. The default would pause it and send it later, unannounced.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
    queryCache: new QueryCache({
      // The user's access may have changed.
      onError(error) {
        if (isAccessError(error))
          void queryClient.invalidateQueries({ queryKey: COMPANIES_QUERY_KEY });
      },
    }),
    // Every list shows a saved change, and no mutation has to name the queries that it affects.
    mutationCache: new MutationCache({ onSuccess: () => void invalidateQueries(queryClient) }),
  });
  return queryClient;
}
