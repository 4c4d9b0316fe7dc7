import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import type { KeyValueStore } from '../device/device';
import { useAppStatus, useIsConnected } from '../device/hooks';
import { ALL_COMPANIES, createQueryClient } from './queryClient';

/** Change it when the shape of a response changes: a cache with another version is discarded. */
const CACHE_VERSION = '8';
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

// The default drops a query whose last refetch failed, although it still has data.
function shouldPersistQuery({ state, queryKey, meta, gcTime }: Query): boolean {
  // A restored query has the default `gcTime`, so one with 0 would outlive its screen.
  if (meta?.isPersisted === false || gcTime === 0) return false;
  const isRecent = Date.now() - state.dataUpdatedAt < RETENTION_MS;
  return state.data !== undefined && (isRecent || queryKey[0] === ALL_COMPANIES);
}

interface PersistedQueryProviderProps {
  storage: KeyValueStore;
  children: ReactNode;
}

export function PersistedQueryProvider({
  storage,
  children,
}: PersistedQueryProviderProps): ReactNode {
  const isConnected = useIsConnected();
  const appStatus = useAppStatus();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
    maxAge: Infinity,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  }));

  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);
  useEffect(() => focusManager.setFocused(appStatus !== 'background'), [appStatus]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
