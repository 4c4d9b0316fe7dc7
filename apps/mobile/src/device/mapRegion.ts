import {
  calculateDistanceMeters,
  convertMetersToLatitudeDegrees,
  type Coordinates,
  type Geofence,
} from '@workforce/domain/projects/geofence';

const MEXICO: Geofence = { lat: 23.6, lng: -102.5, radiusM: 1_000_000 };
const POSITION_ONLY_RADIUS_M = 300;
const MARGIN_FACTOR = 1.3;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** A region centered on the geofence that shows all of it and the position. */
export function getMapRegion(geofence?: Geofence, position?: Coordinates): MapRegion {
  const center = geofence ?? (position ? { ...position, radiusM: POSITION_ONLY_RADIUS_M } : MEXICO);
  const distanceM = position ? calculateDistanceMeters(center, position) : 0;
  const visibleRadiusM = Math.min(Math.max(center.radiusM, distanceM), MEXICO.radiusM);
  const delta = convertMetersToLatitudeDegrees(2 * visibleRadiusM * MARGIN_FACTOR);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: delta,
    longitudeDelta: delta,
  };
}
