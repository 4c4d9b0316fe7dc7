import { DateTime } from 'luxon';
import { addDuration } from '../../calendar';
import { ValidationError } from '../../errors';
import { resolveTimeZone } from '../../timeZones';
import type { CheckInKind } from '../checkInSchemas';
import type { Shift } from '../shiftSchemas';
import type { RollCall, RollCallTimeType } from './rollCallSchemas';
import type { ShiftInterval } from './shiftPhase';

// The same limits as `get_early_check_in_limit` and `get_late_check_out_limit` in SQL.
const EARLY_CHECK_IN_LIMIT = { hours: -4 };
const LATE_CHECK_OUT_LIMIT = { hours: 9 };

type ShiftRecords = Pick<Shift, 'status' | 'checkInAt' | 'checkOutAt'>;

export function getRecordedInstant(shift: ShiftRecords, kind: CheckInKind): string | null {
  return kind === 'in' ? shift.checkInAt : shift.checkOutAt;
}

export function isRecordPending(shift: ShiftRecords, kind: CheckInKind): boolean {
  const isExpected = shift.checkInAt !== null || !['leave', 'excused'].includes(shift.status);
  return isExpected && getRecordedInstant(shift, kind) === null;
}

export function getScheduledInstant(shift: ShiftInterval, kind: CheckInKind): Date {
  return new Date(kind === 'in' ? shift.startsAt : shift.endsAt);
}

export function isRollCallOpen({ startsAt }: ShiftInterval, now: Date): boolean {
  return now >= addDuration(new Date(startsAt), EARLY_CHECK_IN_LIMIT);
}

/** The exit, once half of the shift has passed and someone is inside. */
export function suggestRollCallKind(
  shift: ShiftInterval & { insideCount: number },
  now: Date,
): CheckInKind {
  const midpointMs = (Date.parse(shift.startsAt) + Date.parse(shift.endsAt)) / 2;
  return shift.insideCount > 0 && now.getTime() >= midpointMs ? 'out' : 'in';
}

function isWithinLimits(shift: ShiftInterval, kind: CheckInKind, instant: Date): boolean {
  const end = new Date(shift.endsAt);
  return (
    isRollCallOpen(shift, instant) &&
    (kind === 'in' ? instant < end : instant <= addDuration(end, LATE_CHECK_OUT_LIMIT))
  );
}

/** Offers `now` only while it differs from `scheduled` and still belongs to the shift. */
export function listTimeTypes(
  shift: ShiftInterval,
  kind: CheckInKind,
  now: Date,
): RollCallTimeType[] {
  return now > getScheduledInstant(shift, kind) && isWithinLimits(shift, kind, now)
    ? ['scheduled', 'now', 'typed']
    : ['scheduled', 'typed'];
}

/** The instant within 12 hours of `origin` at which a clock in `timeZone` shows `time`. */
function findNearestOccurrence(origin: Date, time: string, timeZone: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  const localOrigin = DateTime.fromJSDate(origin, { zone: resolveTimeZone(timeZone) });
  const hoursFromOrigin = localOrigin.set({ hour, minute }).diff(localOrigin).as('hours');
  const days = -Math.round(hoursFromOrigin / 24);
  return localOrigin.plus({ days }).set({ hour, minute }).toJSDate();
}

type RollCallTime = Pick<RollCall, 'kind' | 'timeType' | 'time'>;
type ZonedShift = ShiftInterval & Pick<Shift, 'timeZone'>;

function getRequestedInstant(
  shift: ZonedShift,
  { kind, timeType, time }: RollCallTime,
  now: Date,
): Date {
  const scheduledInstant = getScheduledInstant(shift, kind);
  if (timeType === 'typed' && time) {
    return findNearestOccurrence(scheduledInstant, time, shift.timeZone);
  }
  return timeType === 'scheduled' && scheduledInstant < now ? scheduledInstant : now;
}

/** The `at` of a roll call's check-ins. */
export function resolveRollCallInstant(
  shift: ZonedShift,
  rollCallTime: RollCallTime,
  now: Date,
): string {
  const instant = getRequestedInstant(shift, rollCallTime, now);
  const at = instant.toISOString();
  const field = rollCallTime.timeType === 'typed' ? 'time' : 'timeType';
  if (instant > now) {
    const detail = `${at} is after ${now.toISOString()}`;
    throw new ValidationError({ [field]: { code: 'TIME_IN_FUTURE', detail } });
  }
  if (!isWithinLimits(shift, rollCallTime.kind, instant)) {
    const detail = `${at} is outside the limits of the shift from ${shift.startsAt} to ${shift.endsAt}`;
    throw new ValidationError({ [field]: { code: 'TIME_OUTSIDE_SHIFT', detail } });
  }
  return at;
}
