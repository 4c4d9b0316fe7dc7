import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Linking, Platform, Share, type AppStateStatus } from 'react-native';
import type { AppStatus, Device } from '../device';
import { createObservable, type Unsubscribe } from '../observable';
import { authenticateUser } from './authentication';
import { files } from './files';
import { GeofenceMap } from './GeofenceMap';
import { keepScreenOn } from './keepScreenOn';
import { localFiles } from './localFiles';
import { location } from './location';
import { createPushNotifications } from './notifications';
import { PdfViewer } from './PdfViewer';
import { createEncryptedStore, secureStore } from './stores';
import { deleteFilesOfPreviousLaunch } from './temporaryFiles';

function mapAppState(state: AppStateStatus): AppStatus {
  return state === 'inactive' || state === 'background' ? state : 'active';
}

function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** The system takes its snapshot before JavaScript can draw the lock screen. */
function hideAppSwitcherSnapshot(): Promise<void> {
  // The library ignores a key that it has seen.
  return Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(1)
    : preventScreenCaptureAsync(randomUUID());
}

function handleActivation(): void {
  // Android's protection belongs to a window, which a change of font size replaces.
  if (Platform.OS === 'android') hideAppSwitcherSnapshot().catch(console.error);
  // iOS reports no network change to an app in the background.
  NetInfo.refresh().catch(console.error);
}

export function createPhoneDevice(): Device {
  hideAppSwitcherSnapshot().catch(console.error);
  deleteFilesOfPreviousLaunch();

  const appStatus = createObservable(mapAppState(AppState.currentState));
  AppState.addEventListener('change', (state) => appStatus.setValue(mapAppState(state)));
  appStatus.subscribe((status) => status === 'active' && handleActivation());

  // `isConnected` is null while unknown.
  const isConnected = createObservable(true);
  NetInfo.addEventListener((state) => isConnected.setValue(state.isConnected !== false));

  // Google's map view crashes the app when the build has no API key.
  const canDrawMap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

  return {
    languageCode: getLocales()[0].languageCode ?? 'es',
    appStatus,
    isConnected,
    secureStore,
    encryptedStore: createEncryptedStore(),
    location,
    files,
    localFiles,
    notifications: createPushNotifications(appStatus),
    authenticateUser,
    subscribeToLinks,
    openUrl: (url) => Linking.openURL(url),
    shareText: async (message) => void (await Share.share({ message })),
    keepScreenOn,
    generateUuid: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    GeofenceMap: canDrawMap ? GeofenceMap : undefined,
    PdfViewer,
  };
}
