import { MAX_WORKDAY_MS } from '../nextCheckIn';
import type { ShiftRecord, UnscheduledAdjustment, UnscheduledCheckIn } from './records';

export const MAX_WORKDAY_MINUTES = MAX_WORKDAY_MS / 60_000;

/** A stay at a plant outside any shift. Its work date is that of `checkIn`. */
export interface UnscheduledWork {
  checkIn: UnscheduledCheckIn;
  checkOut: UnscheduledCheckIn | null;
  isAdjusted?: true;
}

/** Pairs the first of consecutive `in`s with the last of the `out`s that follow. */
export function pairCheckIns(checkIns: UnscheduledCheckIn[]): UnscheduledWork[] {
  const stays: UnscheduledWork[] = [];
  for (const record of checkIns) {
    const lastStay = stays.at(-1);
    const isSameWorkday = lastStay && record.at - lastStay.checkIn.at <= MAX_WORKDAY_MINUTES;
    if (record.kind === 'out') {
      if (isSameWorkday) lastStay.checkOut = record;
    } else if (!isSameWorkday || lastStay.checkOut) {
      stays.push({ checkIn: record, checkOut: null });
    }
  }
  return stays;
}

/**
 * Replaces the first check-in and the last check-out of one date's `stays`, and keeps the gaps
 * between them. A shift that was scheduled over `adjustment` supersedes it.
 */
export function adjustStays(
  stays: UnscheduledWork[],
  adjustment: UnscheduledAdjustment | undefined,
  shifts: ShiftRecord[],
): UnscheduledWork[] {
  if (!adjustment) return stays;

  const { checkIn, checkOut } = adjustment;
  const isOverlapping = (start: number, end: number): boolean =>
    start < checkOut.at && end > checkIn.at;
  if (shifts.some(({ startsAt, endsAt }) => isOverlapping(startsAt, endsAt))) return stays;

  const keptStays = stays.filter((stay) =>
    isOverlapping(stay.checkIn.at, stay.checkOut?.at ?? Infinity),
  );
  return (keptStays.length > 0 ? keptStays : [adjustment]).map((stay, index, { length }) => ({
    checkIn: index === 0 ? checkIn : stay.checkIn,
    checkOut: index === length - 1 ? checkOut : stay.checkOut,
    isAdjusted: true,
  }));
}

export function sumUnscheduledMinutes(stays: UnscheduledWork[]): number {
  return stays.reduce(
    (sum, { checkIn, checkOut }) => sum + (checkOut ?? checkIn).at - checkIn.at,
    0,
  );
}
