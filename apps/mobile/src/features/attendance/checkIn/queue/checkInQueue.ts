import type { CheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { ErrorDescription } from '@workforce/domain/errors';
import type { KeyValueStore, Position } from '../../../../device/device';
import { createObservable, type Observable } from '../../../../device/observable';

/** Part of the storage key. A release that changes it must upload what the old key holds. */
const FORMAT_VERSION = 1;

export interface QueuedCheckIn extends Position, Pick<CheckIn, 'id' | 'plantId' | 'kind' | 'at'> {
  companyId: string;
  plantName: string;
  timeZone: string;
  /** Why the server rejected it. It then stays until the employee dismisses it. */
  rejection?: ErrorDescription;
}

/** Each method resolves once the store holds the change. */
export interface CheckInQueue {
  /** Oldest first. */
  checkIns: Observable<QueuedCheckIn[]>;
  loadCheckIns(): Promise<void>;
  addCheckIn(checkIn: QueuedCheckIn): Promise<void>;
  removeCheckIn(id: string): Promise<void>;
  markRejected(id: string, rejection: ErrorDescription): Promise<void>;
}

/** Stored outside the session's storage and the query cache, so that it survives a sign-out. */
export function createCheckInQueue(store: KeyValueStore, userId: string): CheckInQueue {
  const storageKey = `${userId}.checkInQueue.v${FORMAT_VERSION}`;
  const checkIns = createObservable<QueuedCheckIn[]>([]);
  let lastUpdate = Promise.resolve();

  // Updates run one at a time, or an upload that finishes could overwrite a new check-in.
  function updateQueue(transform: (items: QueuedCheckIn[]) => QueuedCheckIn[]): Promise<void> {
    const update = lastUpdate.then(async () => {
      const storedItems: QueuedCheckIn[] = JSON.parse((await store.getItem(storageKey)) ?? '[]');
      const items = transform(storedItems);
      if (items.length === 0) await store.removeItem(storageKey);
      else if (items !== storedItems) await store.setItem(storageKey, JSON.stringify(items));
      checkIns.setValue(items);
    });
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  return {
    checkIns,
    loadCheckIns: () => updateQueue((items) => items),
    addCheckIn: (checkIn) => updateQueue((items) => [...items, checkIn]),
    removeCheckIn: (id) => updateQueue((items) => items.filter((item) => item.id !== id)),
    markRejected: (id, rejection) =>
      updateQueue((items) => items.map((item) => (item.id === id ? { ...item, rejection } : item))),
  };
}
