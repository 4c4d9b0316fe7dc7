import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationPermission, LocationSource, Position } from '../device';
import type { Unsubscribe } from '../observable';

/** Stands for an accuracy that the platform did not report. No geofence accepts it. */
const UNKNOWN_ACCURACY_M = 9999;

const MAX_POSITION_AGE_MS = 10_000;

const locationOptions: LocationOptions = {
  accuracy: Accuracy.Highest,
  timeInterval: 2000,
  distanceInterval: 0,
  // Android's dialog backgrounds and locks the app, and unlocking would open the dialog again.
  mayShowUserSettingsDialog: false,
};

export function mapPermission(response: LocationPermissionResponse): LocationPermission {
  // Android reports an expired "Only this time" as denied, but asks again.
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

export function mapPosition({ coords, mocked = false }: LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an invalid position with a negative accuracy.
    accuracyM:
      coords.accuracy === null || coords.accuracy < 0 ? UNKNOWN_ACCURACY_M : coords.accuracy,
    isMocked: mocked,
  };
}

/**
 * iOS starts a watch with its last known position. Android does not, and its timestamps can come
 * from the satellites, so a wrong phone clock would make every position look old.
 */
export function isCachedPosition(
  { timestamp }: LocationObject,
  platform: string,
  nowMs: number,
): boolean {
  return platform === 'ios' && nowMs - timestamp > MAX_POSITION_AGE_MS;
}

function watchPosition(onPosition: (position: Position) => void, onError: () => void): Unsubscribe {
  function handleUpdate(update: LocationObject): void {
    if (!isCachedPosition(update, Platform.OS, Date.now())) onPosition(mapPosition(update));
  }

  const pendingSubscription = watchPositionAsync(locationOptions, handleUpdate, onError).catch(
    onError,
  );
  return () => void pendingSubscription.then((subscription) => subscription?.remove());
}

async function getPermission(): Promise<LocationPermission> {
  return mapPermission(await getForegroundPermissionsAsync());
}

// On Android a request backgrounds and locks the app, also when the permission is granted.
async function requestPermission(): Promise<LocationPermission> {
  if ((await getPermission()) === 'granted') return 'granted';
  return mapPermission(await requestForegroundPermissionsAsync());
}

export const location: LocationSource = {
  getPermission,
  requestPermission,
  getCurrentPosition: async () => mapPosition(await getCurrentPositionAsync(locationOptions)),
  watchPosition,
  openSettings: () => Linking.openSettings(),
};
