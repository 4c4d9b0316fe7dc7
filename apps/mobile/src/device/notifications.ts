import type { Observable, Unsubscribe } from './observable';

/**
 * `undetermined`: the user can be asked. `denied`: only the system's settings can allow it.
 * `unavailable`: this build cannot receive notifications, or the permission has not been read yet.
 */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface NotificationTap {
  /** The same each time that the system reports this notification. */
  id: string;
  /** Not validated. */
  data: unknown;
}

export interface PushNotifications {
  /** Follows changes in the system's settings. */
  permission: Observable<NotificationPermission>;
  /** On Android the dialog backgrounds and locks the app, so call it only from a button. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** The phone's Expo push token. Needs a connection. */
  getToken(): Promise<string>;
  subscribeToTokenChanges(listener: () => void): Unsubscribe;
  /** Reports the tap that no listener has received, such as the one that launched the app, then each new one. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
  /** Removes the delivered notifications, and stops new ones until the next `getToken`. */
  unregister(): Promise<void>;
}
