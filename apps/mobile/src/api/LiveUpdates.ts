import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDevice } from '../device/device';
import { useAppStatus, useIsConnected } from '../device/hooks';
import { useSession } from '../features/auth/session/sessionContext';
import { openEventSocket } from './eventSocket';
import { isAffectedByChange } from './queryClient';
import { createRefetchScheduler } from './refetchScheduler';

/** Refetches the queries that other users' changes affect, while the app is in the foreground. */
export function LiveUpdates(): null {
  const device = useDevice();
  const session = useSession();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const isConnected = useIsConnected();
  const isInForeground = useAppStatus() !== 'background';

  // It outlives the socket, so that a reconnect does not restart its interval.
  const scheduler = useMemo(() => createRefetchScheduler(queryClient), [queryClient]);
  useEffect(() => scheduler.cancelRefetches, [scheduler]);

  useEffect(() => {
    if (isRestoring || !isConnected || !isInForeground) return undefined;

    return openEventSocket({
      createWebSocket: () =>
        device.createWebSocket(`${session.serverUrl.replace(/^http/, 'ws')}/events`),
      getAccessToken: session.getAccessToken,
      refreshTokens: session.refreshTokens,
      onConnect: () => scheduler.scheduleRefetch(),
      onChange: (change) => scheduler.scheduleRefetch((query) => isAffectedByChange(query, change)),
    });
  }, [device, session, scheduler, isRestoring, isConnected, isInForeground]);

  return null;
}
