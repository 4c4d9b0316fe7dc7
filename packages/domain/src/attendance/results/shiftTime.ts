import { countMinutesBetween } from '../../calendar';
import type { Break } from '../breaks';
import { measureOverlap, type Interval } from '../workingTime';
import type { EpochMinute, ShiftRecord } from './records';

export interface ShiftTime {
  /** Inside the scheduled hours. */
  workedMinutes: number;
  breakMinutes: number;
  /** From the scheduled end to a later check-out. */
  overrunMinutes: number;
  overrunStart: EpochMinute;
}

export type AttendedShift = ShiftRecord & { checkInAt: EpochMinute };

/** An excused shift has hours only if both of its times are known. */
export function isAttended(shift: ShiftRecord): shift is AttendedShift {
  return shift.checkInAt !== null && (shift.status !== 'excused' || shift.checkOutAt !== null);
}

function sumBreakMinutes(shift: ShiftRecord, breaks: Break[], presence: Interval): number {
  return breaks.reduce((sum, { start, minutes }) => {
    const breakStart = shift.startsAt + countMinutesBetween(shift.start, start);
    return sum + measureOverlap(presence, { start: breakStart, end: breakStart + minutes });
  }, 0);
}

/**
 * Without a check-out the shift counts through its end, because the employer must prove the hours
 * (LFT art. 784). Time away uses up the breaks first, whenever they were taken.
 */
export function measureShiftTime(
  shift: AttendedShift,
  nextAttendedShift: AttendedShift | undefined,
  now: EpochMinute,
): ShiftTime {
  const { startsAt, endsAt, checkInAt, checkOutAt, awayMinutes } = shift;
  const presence = {
    start: Math.max(startsAt, checkInAt),
    end: Math.min(endsAt, checkOutAt ?? now),
  };

  const breakMinutes = Math.max(awayMinutes, sumBreakMinutes(shift, shift.breaks, presence));
  const paidBreaks = shift.breaks.filter(({ isPaid }) => isPaid);
  const unpaidMinutes = breakMinutes - sumBreakMinutes(shift, paidBreaks, presence);
  // Time in a later shift is that shift's, if it has its own check-in.
  const nextShiftArrival = nextAttendedShift
    ? Math.max(nextAttendedShift.startsAt, nextAttendedShift.checkInAt)
    : Infinity;
  const overrunStart = Math.max(endsAt, checkInAt);
  const overrunEnd = Math.min(checkOutAt ?? endsAt, nextShiftArrival);
  return {
    workedMinutes: Math.max(0, presence.end - presence.start - unpaidMinutes),
    breakMinutes,
    overrunMinutes: Math.max(0, overrunEnd - overrunStart),
    overrunStart,
  };
}
