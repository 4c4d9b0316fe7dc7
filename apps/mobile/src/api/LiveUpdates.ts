import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import type { ChangeEvent } from '@workforce/domain/entities';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useDevice } from '../device/device';
import { useAppStatus, useIsConnected } from '../device/hooks';
import { useSession } from '../features/auth/session/sessionContext';
import { openEventSocket } from './eventSocket';
import { invalidateQueries, isAffectedByChange } from './queryClient';

/** During a burst of changes, such as a shift's check-ins, a query refetches this often at most. */
const REFETCH_INTERVAL_MS = 2000;

/** Refetches the queries that other users' changes affect, while the app is in the foreground. */
export function LiveUpdates(): null {
  const device = useDevice();
  const session = useSession();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const isConnected = useIsConnected();
  const isInForeground = useAppStatus() !== 'background';

  const invalidateAffectedQueries = useThrottledCallback((pendingChanges: ChangeEvent[]) => {
    const changes = pendingChanges.splice(0);
    void invalidateQueries(queryClient, (query) =>
      changes.some((change) => isAffectedByChange(query, change)),
    );
  }, REFETCH_INTERVAL_MS);

  useEffect(() => {
    if (isRestoring || !isConnected || !isInForeground) return undefined;

    const pendingChanges: ChangeEvent[] = [];
    return openEventSocket({
      createWebSocket: () =>
        device.createWebSocket(`${session.serverUrl.replace(/^http/, 'ws')}/events`),
      getAccessToken: session.getAccessToken,
      refreshTokens: session.refreshTokens,
      onConnect: () => void invalidateQueries(queryClient),
      onChange(change) {
        pendingChanges.push(change);
        invalidateAffectedQueries(pendingChanges);
      },
    });
  }, [
    device,
    session,
    queryClient,
    invalidateAffectedQueries,
    isRestoring,
    isConnected,
    isInForeground,
  ]);

  return null;
}
