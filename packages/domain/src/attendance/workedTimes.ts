import { DateTime } from 'luxon';
import { ValidationError } from '../errors';
import { resolveTimeZone } from '../timeZones';
import type { Adjustment, NewAdjustment } from './adjustmentSchemas';
import type { Shift } from './shiftSchemas';

/** The first instant after `origin` at which a clock in its zone shows `time`. */
function findNextOccurrence(origin: DateTime, time: string): DateTime {
  const [hour, minute] = time.split(':').map(Number);
  const sameDay = origin.set({ hour, minute });
  return sameDay > origin ? sameDay : origin.plus({ days: 1 }).set({ hour, minute });
}

function serializePastInstant(field: string, dateTime: DateTime, now: Date): string {
  const instant = dateTime.toJSDate().toISOString();
  if (instant > now.toISOString()) {
    throw new ValidationError({
      [field]: { code: 'TIME_IN_FUTURE', detail: `${instant} is after ${now.toISOString()}` },
    });
  }
  return instant;
}

/**
 * Gives an adjustment's wall-clock times their dates: the check-in is within 12 hours of the
 * shift's start, and the check-out follows it.
 */
export function resolveWorkedTimes(
  shift: Pick<Shift, 'startsAt' | 'endsAt' | 'timeZone'>,
  { type, checkInTime, checkOutTime }: Omit<NewAdjustment, 'reason'>,
  now: Date,
): Pick<Adjustment, 'checkInAt' | 'checkOutAt'> {
  if (type !== 'worked' || !checkInTime) return { checkInAt: null, checkOutAt: null };

  const start = DateTime.fromISO(shift.startsAt, { zone: resolveTimeZone(shift.timeZone) });
  const checkIn = findNextOccurrence(start.minus({ hours: 12 }), checkInTime);
  if (checkIn >= DateTime.fromISO(shift.endsAt)) {
    throw new ValidationError({
      checkInTime: { code: 'AFTER_SHIFT_END', detail: `is not before endsAt ${shift.endsAt}` },
    });
  }
  return {
    checkInAt: serializePastInstant('checkInTime', checkIn, now),
    checkOutAt: checkOutTime
      ? serializePastInstant('checkOutTime', findNextOccurrence(checkIn, checkOutTime), now)
      : null,
  };
}
