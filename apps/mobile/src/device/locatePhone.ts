import type { LocationSource, Position } from './device';
import type { Unsubscribe } from './observable';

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

/**
 * Reports each new position. After 15 seconds without one it reports a failure, so that the last
 * position is never taken for the current one. The permission must be granted.
 */
export function trackPhone(
  location: LocationSource,
  listener: (result: LocationResult) => void,
): Unsubscribe {
  let isTracking = true;
  let timer = setTimeout(reportFailure, LOCATION_TIMEOUT_MS);

  function reportFailure(): void {
    if (isTracking) listener({ failure: 'unavailable' });
  }

  function reportPosition(position: Position): void {
    if (!isTracking) return;
    clearTimeout(timer);
    timer = setTimeout(reportFailure, LOCATION_TIMEOUT_MS);
    listener({ position });
  }

  const unsubscribe = location.watchPosition(reportPosition, reportFailure);
  return () => {
    isTracking = false;
    clearTimeout(timer);
    unsubscribe();
  };
}
