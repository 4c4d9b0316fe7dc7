import { MAX_WORKDAY_MS } from '../nextCheckIn';
import type { UnscheduledCheckIn } from './records';

export const MAX_WORKDAY_MINUTES = MAX_WORKDAY_MS / 60_000;

/** A stay at a plant outside any shift. Its work date is that of `checkIn`. */
export interface UnscheduledWork {
  checkIn: UnscheduledCheckIn;
  checkOut: UnscheduledCheckIn | null;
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

export function sumUnscheduledMinutes(stays: UnscheduledWork[]): number {
  return stays.reduce(
    (sum, { checkIn, checkOut }) => sum + (checkOut ?? checkIn).at - checkIn.at,
    0,
  );
}
