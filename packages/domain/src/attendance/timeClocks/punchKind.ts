// The kind of a punch depends only on the schedule and on earlier records. A stored check-in is
// final, so a rule that looked ahead would give a night shift another result in daily files.

import type { CheckInKind } from '../checkInSchemas';
import { EARLY_CHECK_IN_LIMIT_MS, LATE_CHECK_OUT_LIMIT_MS, MAX_WORKDAY_MS } from '../nextCheckIn';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** A record this soon after another one repeats it. */
const REPEAT_LIMIT_MS = 5 * MINUTE_MS;
const ENTRY_WINDOW = { beforeMs: HOUR_MS, afterMs: 30 * MINUTE_MS };
const EXIT_WINDOW = { beforeMs: HOUR_MS, afterMs: HOUR_MS };
/** Shifts with a shorter gap are adjacent: the time cannot tell an exit from the next entry. */
const MIN_SHIFT_GAP_MS = 30 * MINUTE_MS;
/** Without a shift, an entry after a shorter pause is a return, and its stay is shorter too. */
const MIN_REST_MS = 8 * HOUR_MS;
const MAX_STAY_AFTER_RETURN_MS = 10 * HOUR_MS;

/** Instants are epoch milliseconds. */
export interface ShiftSpan {
  startsAt: number;
  endsAt: number;
}

export interface PunchContext {
  at: number;
  /** The last shift that started by `at`, and the ones before and after it. */
  shift: ShiftSpan | undefined;
  previousShift: ShiftSpan | undefined;
  nextShift: ShiftSpan | undefined;
  /** The employee's last check-in of any source before this punch. */
  lastRecord: { kind: CheckInKind; at: number } | undefined;
  lastExitAt: number;
}

/** A window takes at most this much of a short shift. */
function getMaxWindowMs({ startsAt, endsAt }: ShiftSpan): number {
  return (endsAt - startsAt) / 4;
}

function findStartingShift({ at, shift, nextShift }: PunchContext): ShiftSpan | undefined {
  if (shift && at - shift.startsAt <= Math.min(ENTRY_WINDOW.afterMs, getMaxWindowMs(shift))) {
    return shift;
  }
  return nextShift && nextShift.startsAt - at <= ENTRY_WINDOW.beforeMs ? nextShift : undefined;
}

function findEndingShift({ at, shift, previousShift }: PunchContext): ShiftSpan | undefined {
  return [shift, previousShift].find(
    (item) =>
      item &&
      item.endsAt - at <= Math.min(EXIT_WINDOW.beforeMs, getMaxWindowMs(item)) &&
      at - item.endsAt <= EXIT_WINDOW.afterMs,
  );
}

function areAdjacent(first: ShiftSpan, second: ShiftSpan): boolean {
  return second.startsAt - first.endsAt < MIN_SHIFT_GAP_MS;
}

/** The kind that the time alone decides: `in` near a shift's start, and `out` near its end. */
export function findScheduledKind(context: PunchContext): CheckInKind | undefined {
  const startingShift = findStartingShift(context);
  const endingShift = findEndingShift(context);
  if (!endingShift) return startingShift && 'in';
  if (!startingShift) return 'out';
  if (areAdjacent(endingShift, startingShift)) return undefined;
  return context.at < (endingShift.endsAt + startingShift.startsAt) / 2 ? 'out' : 'in';
}

function hasEnteredFor(shift: ShiftSpan, { lastRecord }: PunchContext): boolean {
  return lastRecord?.kind === 'in' && lastRecord.at >= shift.startsAt - EARLY_CHECK_IN_LIMIT_MS;
}

function hasOpenStay({ at, lastRecord, lastExitAt }: PunchContext): boolean {
  if (lastRecord?.kind !== 'in') return false;
  const isReturn = lastRecord.at - lastExitAt < MIN_REST_MS;
  return at - lastRecord.at <= (isReturn ? MAX_STAY_AFTER_RETURN_MS : MAX_WORKDAY_MS);
}

function isExit(context: PunchContext): boolean {
  const { at, shift, previousShift, nextShift, lastRecord } = context;

  // Between adjacent shifts, the first punch ends one and any further punch starts the other.
  const endingShift = findEndingShift(context);
  if (endingShift) {
    const isFirstPunch = (lastRecord?.at ?? at) < endingShift.endsAt - EXIT_WINDOW.beforeMs;
    return isFirstPunch && hasEnteredFor(endingShift, context);
  }

  if (lastRecord && at - lastRecord.at <= REPEAT_LIMIT_MS) return lastRecord.kind === 'out';
  if (!shift || at - shift.endsAt > LATE_CHECK_OUT_LIMIT_MS) return hasOpenStay(context);
  if (at < shift.endsAt) {
    const isContinued = previousShift && areAdjacent(previousShift, shift);
    return hasEnteredFor(isContinued ? previousShift : shift, context);
  }

  // After the shift it ends overtime, unless it is an early arrival for the next one.
  const isEarlyArrival =
    nextShift && nextShift.startsAt - at <= Math.min(EARLY_CHECK_IN_LIMIT_MS, at - shift.endsAt);
  return !isEarlyArrival || hasEnteredFor(shift, context);
}

/** Away from a shift's start and end, punches alternate. */
export function getPunchKind(context: PunchContext): CheckInKind {
  return findScheduledKind(context) ?? (isExit(context) ? 'out' : 'in');
}
