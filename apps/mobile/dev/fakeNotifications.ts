import type {
  NotificationPermission,
  NotificationTap,
  PushNotifications,
} from '../src/device/notifications';
import { createObservable, type WritableObservable } from '../src/device/observable';

export interface FakeNotifications extends PushNotifications {
  /** `undetermined` becomes `granted` when the app requests it. */
  permission: WritableObservable<NotificationPermission>;
  token: WritableObservable<string>;
  /** True from `getToken` until `unregister`. */
  isRegistered: WritableObservable<boolean>;
  /** A tap waits here until the app listens. */
  tap: WritableObservable<NotificationTap | undefined>;
}

export function generatePushToken(): string {
  return `ExponentPushToken[${crypto.randomUUID()}]`;
}

export function createFakeNotifications(): FakeNotifications {
  const permission = createObservable<NotificationPermission>('unavailable');
  const token = createObservable(generatePushToken());
  const isRegistered = createObservable(false);
  const tap = createObservable<NotificationTap | undefined>(undefined);

  return {
    permission,
    token,
    isRegistered,
    tap,
    async requestPermission() {
      if (permission.getValue() === 'undetermined') permission.setValue('granted');
    },
    openSettings: async () => permission.setValue('granted'),
    async getToken() {
      isRegistered.setValue(true);
      return token.getValue();
    },
    subscribeToTokenChanges: token.subscribe,
    subscribeToTaps(listener) {
      function reportTap(pendingTap: NotificationTap | undefined): void {
        if (!pendingTap) return;
        tap.setValue(undefined);
        listener(pendingTap);
      }

      reportTap(tap.getValue());
      return tap.subscribe(reportTap);
    },
    unregister: async () => isRegistered.setValue(false),
  };
}
