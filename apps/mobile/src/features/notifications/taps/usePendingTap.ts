import {
  notificationDataSchema,
  type NotificationData,
} from '@workforce/domain/notifications/schemas';
import { useEffect, useState } from 'react';
import { useDevice } from '../../../device/device';
import type { SessionStorage } from '../../auth/session/session';
import { useSession } from '../../auth/session/sessionContext';

const MAX_STORED_ID_COUNT = 20;

/** Android reports the launching tap again when it restores the app, also in a new process. */
async function recordTap(storage: SessionStorage, tapId: string): Promise<{ isNew: boolean }> {
  const ids: string[] = JSON.parse((await storage.getItem('openedNotificationIds')) ?? '[]');
  if (ids.includes(tapId)) return { isNew: false };

  const latestIds = [...ids, tapId].slice(-MAX_STORED_ID_COUNT);
  await storage.setItem('openedNotificationIds', JSON.stringify(latestIds));
  return { isNew: true };
}

/** The data of the last tap that has not been handled. Invalid data and repeats are ignored. */
export function usePendingTap(): { data: NotificationData | undefined; clearTap: () => void } {
  const { notifications } = useDevice();
  const { storage } = useSession();
  const [data, setData] = useState<NotificationData>();

  useEffect(() => {
    // In sequence, because a launch can report one tap twice at once.
    let pendingWork = Promise.resolve();
    return notifications.subscribeToTaps((tap) => {
      const result = notificationDataSchema.safeParse(tap.data);
      if (!result.success) return;
      pendingWork = pendingWork
        .then(() => recordTap(storage, tap.id))
        .then(({ isNew }) => (isNew ? setData(result.data) : undefined))
        .catch(console.error);
    });
  }, [notifications, storage]);

  return { data, clearTap: () => setData(undefined) };
}
