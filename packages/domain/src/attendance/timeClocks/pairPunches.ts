import type { LocalDate } from '../../calendar';
import { findEmployment, type Employment } from '../../employees/employment';
import type { CheckInKind } from '../checkInSchemas';
import { EARLY_CHECK_IN_LIMIT_MS, LATE_CHECK_OUT_LIMIT_MS } from '../nextCheckIn';
import { findScheduledKind, getPunchKind, type PunchContext, type ShiftSpan } from './punchKind';
import type { ClockDirection } from './schemas';

const MINUTE_MS = 60_000;

/** One row of a clock's file. `at` is in epoch milliseconds, and `date` is the plant's. */
export interface Punch {
  at: number;
  date: LocalDate;
}

export interface StoredCheckIn {
  kind: CheckInKind;
  at: number;
  isPunch: boolean;
}

/** What is stored about one employee around their punches. */
export interface PunchHistory {
  employments: Employment[];
  /** In order of their start. */
  shifts: (ShiftSpan & { plantId: string; date: LocalDate })[];
  checkIns: StoredCheckIn[];
}

export interface PairedPunch extends Punch {
  kind: CheckInKind;
  /** Undefined unless the punch is near a shift's start or end. */
  scheduledKind: CheckInKind | undefined;
  /** The plant of the shift that the punch is near. */
  shiftPlantId: string | undefined;
  /** An exit that is the first record of its shift. */
  isMissingEntry: boolean;
}

/** Excel drops the seconds when it saves a file again, so 06:02:00 is the same punch as 06:02:41. */
export function listNewPunches(punches: Punch[], checkIns: StoredCheckIn[]): Punch[] {
  const truncateToMinute = (at: number): number => at - (at % MINUTE_MS);
  const storedInstants = new Set(checkIns.filter(({ isPunch }) => isPunch).map(({ at }) => at));
  const storedMinutes = new Set([...storedInstants].map(truncateToMinute));
  const distinctPunches = new Map(punches.map((punch) => [punch.at, punch]));
  return [...distinctPunches.values()].filter(
    ({ at }) =>
      !storedInstants.has(at) &&
      !storedMinutes.has(at) &&
      !storedInstants.has(truncateToMinute(at)),
  );
}

function isNearShift(at: number, { startsAt, endsAt }: ShiftSpan): boolean {
  return at >= startsAt - EARLY_CHECK_IN_LIMIT_MS && at <= endsAt + LATE_CHECK_OUT_LIMIT_MS;
}

function isFirstRecordOfShift({ at, shift, lastRecord }: PunchContext): boolean {
  return !!shift && isNearShift(at, shift) && !(lastRecord && isNearShift(lastRecord.at, shift));
}

/** Gives each of one employee's new `punches` its kind, and drops those outside an employment. */
export function pairPunches(
  punches: Punch[],
  { employments, shifts, checkIns }: PunchHistory,
  direction: ClockDirection,
): PairedPunch[] {
  const pairedPunches: PairedPunch[] = [];
  let lastRecord: PunchContext['lastRecord'];
  let lastExitAt = -Infinity;
  let nextShiftIndex = 0;

  function pairPunch({ at, date }: Punch): PairedPunch | undefined {
    while ((shifts[nextShiftIndex]?.startsAt ?? Infinity) <= at) nextShiftIndex += 1;
    const [previousShift, shift, nextShift] = [-2, -1, 0].map(
      (offset) => shifts[nextShiftIndex + offset],
    );
    // The last night shift of an employment ends on the day after it.
    const nearShift = [shift, nextShift].find((item) => item && isNearShift(at, item));
    const workDates = nearShift ? [date, nearShift.date] : [date];
    if (!workDates.some((workDate) => findEmployment(employments, workDate))) return undefined;

    const context = { at, previousShift, shift, nextShift, lastRecord, lastExitAt };
    const kind = direction === 'both' ? getPunchKind(context) : direction;
    return {
      at,
      date,
      kind,
      scheduledKind: findScheduledKind(context),
      shiftPlantId: nearShift?.plantId,
      isMissingEntry: kind === 'out' && isFirstRecordOfShift(context),
    };
  }

  for (const item of [...checkIns, ...punches].sort((first, second) => first.at - second.at)) {
    const record = 'kind' in item ? item : pairPunch(item);
    if (!record) continue;
    if ('date' in record) pairedPunches.push(record);
    lastRecord = record;
    if (record.kind === 'out') lastExitAt = record.at;
  }
  return pairedPunches;
}
