import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../../../useRequiredContext';
import type { CheckInQueue, QueuedCheckIn } from './checkInQueue';

export const CheckInQueueContext = createContext<CheckInQueue | undefined>(undefined);

export function useCheckInQueue(): CheckInQueue {
  return useRequiredContext(CheckInQueueContext, 'CheckInQueueContext');
}

/** Pending and rejected, of every company, oldest first. */
export function useQueuedCheckIns(): QueuedCheckIn[] {
  const { checkIns } = useCheckInQueue();
  return useSyncExternalStore(checkIns.subscribe, checkIns.getValue);
}
