import { useState, useSyncExternalStore } from 'react';
import { useDevice, type AppStatus } from './device';
import type { NotificationPermission } from './notifications';

export function useAppStatus(): AppStatus {
  const { appStatus } = useDevice();
  return useSyncExternalStore(appStatus.subscribe, appStatus.getValue);
}

export function useIsConnected(): boolean {
  const { isConnected } = useDevice();
  return useSyncExternalStore(isConnected.subscribe, isConnected.getValue);
}

export function useNotificationPermission(): NotificationPermission {
  const { permission } = useDevice().notifications;
  return useSyncExternalStore(permission.subscribe, permission.getValue);
}

/** The id of the record that a form creates. It is stable, so a retry cannot create a second one. */
export function useNewRecordId(): string {
  const [id] = useState(useDevice().generateUuid);
  return id;
}
