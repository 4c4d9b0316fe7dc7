import { ANDROID_CHANNEL_ID } from '@workforce/domain/notifications/kinds';
import Constants from 'expo-constants';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setAutoServerRegistrationEnabledAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AppStatus } from '../device';
import type { NotificationPermission, NotificationTap, PushNotifications } from '../notifications';
import { createObservable, type Observable, type Unsubscribe } from '../observable';

/**
 * Android 13 reports `denied` before the first request, and `granted: true` with the status
 * `denied` when the user has switched the app's notifications off.
 */
export function mapPermission(response: NotificationPermissionsStatus): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return !response.granted && response.canAskAgain ? 'undetermined' : 'denied';
}

/** On Android, a notification that replaces another has the same identifier. */
function mapResponse({ notification }: NotificationResponse): NotificationTap {
  const { identifier, content } = notification.request;
  return { id: `${identifier} ${notification.date}`, data: content.data };
}

/** Android shows neither the permission dialog nor a message without a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Workforce',
    importance: AndroidImportance.HIGH,
  });
}

/** The library also reports the unchanged token on each `getToken`, which would then loop. */
function subscribeToTokenChanges(listener: () => void): Unsubscribe {
  let previousToken: unknown;
  const subscription = addPushTokenListener(({ data: token }) => {
    const hasChanged = previousToken !== undefined && token !== previousToken;
    previousToken = token;
    if (hasChanged) listener();
  });
  return () => subscription.remove();
}

function subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe {
  function reportResponse(response: NotificationResponse | null): void {
    if (!response) return;
    clearLastNotificationResponse();
    listener(mapResponse(response));
  }

  const subscription = addNotificationResponseReceivedListener(reportResponse);
  reportResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

async function unregisterDevice(): Promise<void> {
  await dismissAllNotificationsAsync();
  // Otherwise the library registers the phone again at the next launch. On iOS the call rejects,
  // because it passes null to a Swift `String` parameter, and that launch must unregister again.
  await setAutoServerRegistrationEnabledAsync(false).catch(() => undefined);
  await unregisterForNotificationsAsync();
}

export function createPushNotifications(appStatus: Observable<AppStatus>): PushNotifications {
  const { eas, hasGoogleServicesFile } = Constants.expoConfig?.extra ?? {};
  const projectId: string | undefined = eas?.projectId;
  const isAvailable = Boolean(projectId) && (Platform.OS === 'ios' || hasGoogleServicesFile);
  const permission = createObservable<NotificationPermission>('unavailable');

  function refreshPermission(): void {
    if (!isAvailable || appStatus.getValue() !== 'active') return;
    getPermissionsAsync()
      .then((response) => permission.setValue(mapPermission(response)))
      .catch(console.error);
  }

  refreshPermission();
  appStatus.subscribe(refreshPermission);
  // Without a handler, a notification that arrives while the app is open is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission,
    async requestPermission() {
      await createChannel();
      permission.setValue(mapPermission(await requestPermissionsAsync()));
    },
    openSettings: () => Linking.openSettings(),
    async getToken() {
      await createChannel();
      return (await getExpoPushTokenAsync({ projectId })).data;
    },
    subscribeToTokenChanges,
    subscribeToTaps,
    unregister: unregisterDevice,
  };
}
