import { DateTime } from 'luxon';
import { addDays, type LocalDate } from '../../calendar';
import { resolveTimeZone } from '../../timeZones';
import type { ShiftHours } from '../breaks';
import type { AttendanceDay } from '../results/schemas';

export interface OwnShift extends ShiftHours {
  id: string;
  date: LocalDate;
  plantName: string;
  timeZone: string;
  hasCheckedOut: boolean;
}

/** Omits a shift that leave or an excuse has replaced. */
export function listDueShifts({ date, status, periods }: AttendanceDay): OwnShift[] {
  if (status !== 'scheduled' && status !== 'worked') return [];
  return periods.flatMap(({ shift, plantName, timeZone, checkOutAt }) =>
    shift ? [{ ...shift, date, plantName, timeZone, hasCheckedOut: checkOutAt !== null }] : [],
  );
}

function getInstant(date: LocalDate, time: string, timeZone: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: resolveTimeZone(timeZone) }).toJSDate();
}

export function hasShiftStarted({ date, start, timeZone }: OwnShift, now: Date): boolean {
  return getInstant(date, start, timeZone) <= now;
}

/** The first shift that has not ended. It goes by `now`, because `days` may be from the cache. */
export function findNextShift(days: AttendanceDay[], now: Date): OwnShift | undefined {
  return days
    .flatMap(listDueShifts)
    .find(
      ({ date, start, end, timeZone, hasCheckedOut }) =>
        !hasCheckedOut && getInstant(addDays(date, end < start ? 1 : 0), end, timeZone) > now,
    );
}
