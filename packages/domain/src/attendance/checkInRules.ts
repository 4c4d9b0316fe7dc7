import type { ErrorDescription } from '../errors';
import type { CheckIn, NewCheckIn } from './checkInSchemas';

export const MAX_ACCURACY_M = 100;
export const CLOCK_TOLERANCE_MS = 2 * 60 * 1000;

const MAX_AGE_MS = 366 * 24 * 60 * 60 * 1000;

interface PositionMeasurement {
  distanceM: number;
  radiusM: number;
  accuracyM: number;
}

/** Why a check-in from this position is not accepted, or undefined if it is. */
export function findPositionError({
  distanceM,
  radiusM,
  accuracyM,
}: PositionMeasurement): ErrorDescription | undefined {
  if (distanceM > radiusM) {
    return {
      code: 'OUTSIDE_GEOFENCE',
      detail: `distanceM ${distanceM} exceeds radiusM ${radiusM}`,
      parameters: { distanceM, radiusM },
    };
  }
  if (accuracyM > MAX_ACCURACY_M) {
    return {
      code: 'LOW_ACCURACY',
      detail: `accuracyM ${accuracyM} exceeds the maximum ${MAX_ACCURACY_M}`,
      parameters: { accuracyM: Math.ceil(accuracyM), maximum: MAX_ACCURACY_M },
    };
  }
  return undefined;
}

/** Moves `at` by the error of the phone's clock, if that is over the tolerance. */
export function correctDeviceTime(
  { at, sentAt }: Pick<NewCheckIn, 'at' | 'sentAt'>,
  now: Date,
): Pick<CheckIn, 'at' | 'deviceAt'> {
  const clockOffsetMs = sentAt ? now.getTime() - Date.parse(sentAt) : 0;
  if (Math.abs(clockOffsetMs) <= CLOCK_TOLERANCE_MS) return { at, deviceAt: null };
  return { at: new Date(Date.parse(at) + clockOffsetMs).toISOString(), deviceAt: at };
}

/** Why the corrected time `at` is not accepted, or undefined if it is. */
export function findTimeError(at: string, now: Date): ErrorDescription | undefined {
  const ageMs = now.getTime() - Date.parse(at);
  if (ageMs < -CLOCK_TOLERANCE_MS) {
    return { code: 'TIME_IN_FUTURE', detail: `${at} is after ${now.toISOString()}` };
  }
  if (ageMs > MAX_AGE_MS) return { code: 'CHECK_IN_EXPIRED', detail: `${at} is over a year ago` };
  return undefined;
}
