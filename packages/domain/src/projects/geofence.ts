import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_008.8;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface Geofence extends Coordinates {
  radiusM: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle (haversine) distance, in whole meters. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export function convertMetersToLatitudeDegrees(distanceM: number): number {
  return distanceM / (EARTH_RADIUS_M * convertToRadians(1));
}

export function offsetNorth(origin: Coordinates, distanceM: number): Coordinates {
  return { lat: origin.lat + convertMetersToLatitudeDegrees(distanceM), lng: origin.lng };
}
