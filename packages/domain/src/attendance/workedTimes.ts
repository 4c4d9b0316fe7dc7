import { DateTime } from 'luxon';
import { ValidationError } from '../errors';
import { resolveTimeZone } from '../timeZones';
import type { Adjustment, NewAdjustment } from './adjustmentSchemas';
import type { Shift } from './shiftSchemas';

export type WorkedTimes = Pick<Adjustment, 'checkInAt' | 'checkOutAt'>;
type ZonedShift = Pick<Shift, 'startsAt' | 'endsAt' | 'timeZone'>;

function parseInZone(isoText: string, timeZone: string): DateTime {
  return DateTime.fromISO(isoText, { zone: resolveTimeZone(timeZone) });
}

/** The first instant after `origin` at which a clock in its zone shows `time`. */
function findNextOccurrence(origin: DateTime, time: string): DateTime {
  const [hour, minute] = time.split(':').map(Number);
  const sameDay = origin.set({ hour, minute }).startOf('minute');
  return sameDay > origin
    ? sameDay
    : origin.plus({ days: 1 }).set({ hour, minute }).startOf('minute');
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

/** The instant of `time` within 12 hours of the shift's start. */
export function resolveShiftCheckIn(shift: ZonedShift, time: string, now: Date): string {
  const start = parseInZone(shift.startsAt, shift.timeZone);
  const checkIn = findNextOccurrence(start.minus({ hours: 12 }), time);
  if (checkIn >= DateTime.fromISO(shift.endsAt)) {
    throw new ValidationError({
      checkInTime: { code: 'AFTER_SHIFT_END', detail: `is not before endsAt ${shift.endsAt}` },
    });
  }
  return serializePastInstant('checkInTime', checkIn, now);
}

/** The instant of `time` on `date`. */
export function resolveUnscheduledCheckIn(
  { date, timeZone }: Pick<Shift, 'date' | 'timeZone'>,
  time: string,
  now: Date,
): string {
  return serializePastInstant('checkInTime', parseInZone(`${date}T${time}`, timeZone), now);
}

/** The first instant of `time` after `checkInAt`. */
export function resolveCheckOut(
  { checkInAt, timeZone }: { checkInAt: string; timeZone: string },
  time: string,
  now: Date,
): string {
  const checkOut = findNextOccurrence(parseInZone(checkInAt, timeZone), time);
  return serializePastInstant('checkOutTime', checkOut, now);
}

/** Gives an adjustment's wall-clock times their dates. */
export function resolveWorkedTimes(
  shift: ZonedShift,
  { type, checkInTime, checkOutTime }: Omit<NewAdjustment, 'reason'>,
  now: Date,
): WorkedTimes {
  if (type !== 'worked' || !checkInTime) return { checkInAt: null, checkOutAt: null };

  const checkInAt = resolveShiftCheckIn(shift, checkInTime, now);
  const arrival = { checkInAt, timeZone: shift.timeZone };
  return {
    checkInAt,
    checkOutAt: checkOutTime ? resolveCheckOut(arrival, checkOutTime, now) : null,
  };
}
