import type { Geofence } from '@workforce/domain/projects/geofence';
import type {
  AppStatus,
  AuthenticationResult,
  Device,
  FileExchange,
  KeyValueStore,
  LocationPermission,
  PickedFile,
  Position,
} from '../src/device/device';
import { createObservable, type WritableObservable } from '../src/device/observable';
import { createFakeLocalFiles, type FakeLocalFiles } from './fakeLocalFiles';
import { createFakeMap } from './FakeMap';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { FakePdfViewer } from './FakePdfViewer';

/** Inside the geofence of the demo employee's plant. */
const DEFAULT_POSITION: Position = { lat: 25.7804, lng: -100.1803, accuracyM: 12, isMocked: false };

const POSITION_INTERVAL_MS = 2000;

/** A device whose inputs the dev panel and the tests set. */
export interface FakeDevice extends Device {
  appStatus: WritableObservable<AppStatus>;
  isConnected: WritableObservable<boolean>;
  authenticationResult: WritableObservable<AuthenticationResult>;
  /** `undetermined` becomes `granted` when the app requests it. */
  locationPermission: WritableObservable<LocationPermission>;
  /** While undefined, a position request never resolves. */
  position: WritableObservable<Position | undefined>;
  isWatchingPosition: WritableObservable<boolean>;
  /** The geofence that a map drew last. */
  displayedGeofence: WritableObservable<Geofence | undefined>;
  openedLink: WritableObservable<string | undefined>;
  localFiles: FakeLocalFiles;
  notifications: FakeNotifications;
  /** What the camera and the pickers return. */
  pickedFile: WritableObservable<PickedFile | undefined>;
  /** The result of a pick of several files. */
  pickedFiles: WritableObservable<PickedFile[]>;
  sharedFiles: Parameters<FileExchange['shareFile']>[0][];
  sharedTexts: string[];
  /** The URLs that the app handed to the system. */
  openedUrls: string[];
}

export function createMemoryStore(): KeyValueStore & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeDevice(): FakeDevice {
  const authenticationResult = createObservable<AuthenticationResult>('success');
  const locationPermission = createObservable<LocationPermission>('undetermined');
  const position = createObservable<Position | undefined>(DEFAULT_POSITION);
  const isWatchingPosition = createObservable(false);
  const displayedGeofence = createObservable<Geofence | undefined>(undefined);
  const openedLink = createObservable<string | undefined>(undefined);
  const pickedFile = createObservable<PickedFile | undefined>(undefined);
  const pickedFiles = createObservable<PickedFile[]>([]);
  const sharedFiles: FakeDevice['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  const openedUrls: string[] = [];
  const files: FileExchange = {
    pickFile: async () => pickedFile.getValue(),
    pickFiles: async () => pickedFiles.getValue(),
    shareFile: async (file) => void sharedFiles.push(file),
    clearTemporaryFiles: () => void sharedFiles.splice(0),
  };

  return {
    authenticationResult,
    locationPermission,
    position,
    isWatchingPosition,
    displayedGeofence,
    openedLink,
    pickedFile,
    pickedFiles,
    sharedFiles,
    sharedTexts,
    openedUrls,
    languageCode: 'en',
    appStatus: createObservable<AppStatus>('active'),
    isConnected: createObservable(true),
    secureStore: createMemoryStore(),
    encryptedStore: createMemoryStore(),
    location: {
      getPermission: async () => locationPermission.getValue(),
      async requestPermission() {
        if (locationPermission.getValue() === 'undetermined')
          locationPermission.setValue('granted');
        return locationPermission.getValue();
      },
      getCurrentPosition: async () => position.getValue() ?? new Promise(() => undefined),
      watchPosition(onPosition) {
        function reportPosition(): void {
          const currentPosition = position.getValue();
          if (currentPosition) onPosition(currentPosition);
        }

        reportPosition();
        const timer = setInterval(reportPosition, POSITION_INTERVAL_MS);
        const unsubscribe = position.subscribe(reportPosition);
        isWatchingPosition.setValue(true);
        return () => {
          clearInterval(timer);
          unsubscribe();
          isWatchingPosition.setValue(false);
        };
      },
      openSettings: async () => locationPermission.setValue('granted'),
    },
    files,
    localFiles: createFakeLocalFiles(files),
    notifications: createFakeNotifications(),
    authenticateUser: async () => authenticationResult.getValue(),
    subscribeToLinks(listener) {
      const launchLink = openedLink.getValue();
      if (launchLink) listener(launchLink);
      return openedLink.subscribe((url) => url && listener(url));
    },
    openUrl: async (url) => void openedUrls.push(url),
    shareText: async (text) => void sharedTexts.push(text),
    keepScreenOn: (work) => work(),
    generateUuid: () => crypto.randomUUID(),
    createWebSocket: (url) => new WebSocket(url),
    GeofenceMap: createFakeMap(displayedGeofence.setValue),
    PdfViewer: FakePdfViewer,
  };
}
