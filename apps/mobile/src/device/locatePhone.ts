import type { LocationSource, Position } from './device';

const LOCATION_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'approximate' | 'unavailable';

export type LocationResult =
  { position: Position; failure?: undefined } | { position?: undefined; failure: LocationFailure };

/** Reads the position without prompting for permission. Gives up after 15 seconds. */
export async function locatePhone(location: LocationSource): Promise<LocationResult> {
  const permission = await location.getPermission();
  if (permission === 'approximate') return { failure: 'approximate' };
  if (permission !== 'granted') return { failure: 'denied' };

  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ failure: 'unavailable' }), LOCATION_TIMEOUT_MS);
    location
      .getCurrentPosition()
      .then((position) => resolve({ position }))
      .catch(() => resolve({ failure: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}
