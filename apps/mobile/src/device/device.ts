import type { Coordinates, Geofence } from '@workforce/domain/projects/geofence';
import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import type { LocalFiles } from './localFiles';
import type { PushNotifications } from './notifications';
import type { Observable, Unsubscribe } from './observable';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** iOS is `inactive` in the app switcher and during Face ID. */
export type AppStatus = 'active' | 'inactive' | 'background';

/** `unavailable`: the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'failure' | 'cancelled' | 'unavailable';

/** `approximate`: never accurate enough for a geofence. `undetermined`: the user can be asked. */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface Position extends Coordinates {
  accuracyM: number;
  /** Android reports positions that come from a mock-location app. */
  isMocked: boolean;
}

/** Foreground location only. */
export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Has no timeout of its own. */
  getCurrentPosition(): Promise<Position>;
  /** Reports new positions every few seconds, also while the phone is still. Has no timeout. */
  watchPosition(onPosition: (position: Position) => void, onError: () => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Can be appended to a `FormData`. */
  content: Blob;
}

export interface FileExchange {
  /** Resolves to undefined if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
  /** Like `pickFile`, for several files. Resolves to none if the user cancels. */
  pickFiles(mimeTypes: string[]): Promise<PickedFile[]>;
  shareFile(file: {
    name: string;
    mimeType: string;
    bytes: Uint8Array<ArrayBuffer>;
  }): Promise<void>;
  /** Deletes the unencrypted copies of picked, viewed and shared files. */
  clearTemporaryFiles(): void;
}

export interface GeofenceMapProps {
  geofence?: Geofence;
  position?: Coordinates;
  accessibilityLabel: string;
  /** Makes the map pannable, and reports the tapped point. */
  onPressPoint?: (point: Coordinates) => void;
}

export interface PdfViewerProps {
  url: string;
  onError: (error: unknown) => void;
}

/** Everything outside the JavaScript process. An entry point hands it to `App`. */
export interface Device {
  languageCode: string;
  appStatus: Observable<AppStatus>;
  isConnected: Observable<boolean>;
  /** The keychain or keystore. Values must stay under 2 KB. */
  secureStore: KeyValueStore;
  /** For large values. Encrypted with a key in `secureStore`. */
  encryptedStore: KeyValueStore;
  location: LocationSource;
  files: FileExchange;
  localFiles: LocalFiles;
  notifications: PushNotifications;
  /** Prompts for biometrics, with the device passcode as the fallback. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Reports the link that launched the app, then each link opened while it runs. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Hands a `tel:` or `https:` URL to the system. Rejects if no app can open it. */
  openUrl(url: string): Promise<void>;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  /** For an upload, which stops when the screen turns off. */
  keepScreenOn<Result>(work: () => Promise<Result>): Promise<Result>;
  /** From a cryptographically secure generator. */
  generateUuid(): string;
  createWebSocket(url: string): WebSocket;
  /** Fills its parent. Undefined where the device cannot draw a map. */
  GeofenceMap?: ComponentType<GeofenceMapProps>;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
}

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
