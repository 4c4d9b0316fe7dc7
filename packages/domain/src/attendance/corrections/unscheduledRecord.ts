import type { DayResult } from '../results/dayResult';
import { getEpochMinute, serializeEpochMinute } from '../results/records';
import type { WorkedTimes } from '../workedTimes';
import { measureOverlap } from '../workingTime';
import type { CurrentRecord } from './schemas';

/** The first check-in and last check-out of a day without a shift. Null if `day` has one. */
export function getUnscheduledRecord({ shifts, unscheduledWork }: DayResult): CurrentRecord | null {
  if (shifts.length > 0) return null;

  const checkIn = unscheduledWork[0]?.checkIn;
  const checkOut = unscheduledWork.at(-1)?.checkOut;
  return {
    shift: null,
    checkInAt: checkIn ? serializeEpochMinute(checkIn.at) : null,
    checkOutAt: checkOut ? serializeEpochMinute(checkOut.at) : null,
  };
}

/** Whether `times` includes minutes that already belong to a shift or a stay of `otherDays`. */
export function overlapsOtherWork(
  { checkInAt, checkOutAt }: WorkedTimes,
  otherDays: DayResult[],
): boolean {
  if (!checkInAt || !checkOutAt) return false;

  const requested = {
    start: getEpochMinute(new Date(checkInAt)),
    end: getEpochMinute(new Date(checkOutAt)),
  };
  return otherDays
    .flatMap(({ shifts, unscheduledWork }) => [
      ...shifts.map((shift) => ({
        start: shift.startsAt,
        end: Math.max(shift.endsAt, shift.checkOutAt ?? shift.endsAt),
      })),
      ...unscheduledWork.map(({ checkIn, checkOut }) => ({
        start: checkIn.at,
        end: (checkOut ?? checkIn).at,
      })),
    ])
    .some((interval) => measureOverlap(requested, interval) > 0);
}
