import { expect, it } from 'vitest';
import { calculateDistanceMeters, offsetNorth } from './geofence';

it('measures one degree of latitude as 2π × 6,371,008.8 m / 360', () => {
  expect(calculateDistanceMeters({ lat: 25, lng: -100 }, { lat: 26, lng: -100 })).toBe(111_195);
});

it('measures longitude at 60° north as half its length at the equator', () => {
  expect(calculateDistanceMeters({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 })).toBe(556);
});

it('offsets a point by the given distance', () => {
  const origin = { lat: 25.78, lng: -100.18 };

  expect(calculateDistanceMeters(origin, offsetNorth(origin, 500))).toBe(500);
});
