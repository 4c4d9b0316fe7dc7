import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking } from 'react-native';
import type { LocationPermission, LocationSource, Position } from '../device';

/** Stands for an accuracy that the platform did not report. No geofence accepts it. */
const UNKNOWN_ACCURACY_M = 9999;

export function mapPermission(response: LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.status === 'undetermined' ? 'undetermined' : 'denied';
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

export const location: LocationSource = {
  getPermission: async () => mapPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => mapPermission(await requestForegroundPermissionsAsync()),
  getCurrentPosition: async () =>
    mapPosition(await getCurrentPositionAsync({ accuracy: Accuracy.High })),
  openSettings: () => Linking.openSettings(),
};
