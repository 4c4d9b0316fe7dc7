import { addDuration, getLocalTime, type LocalDate } from '../../calendar';
import { ValidationError } from '../../errors';
import { MAX_WORKDAY_MS } from '../nextCheckIn';
import {
  resolveCheckOut,
  resolveShiftCheckIn,
  resolveUnscheduledCheckIn,
  type WorkedTimes,
} from '../workedTimes';
import type { CurrentRecord, NewCorrectionRequest } from './schemas';

/** The limit within which a shift takes a check-out. */
const MAX_OVERRUN_HOURS = 9;

export interface CorrectionTarget extends CurrentRecord {
  date: LocalDate;
  plantId: string;
  timeZone: string;
}

function createFieldError(field: string, code: string, detail: string): ValidationError {
  return new ValidationError({ [field]: { code, detail } });
}

function assertValidCheckOut(
  { shift }: CorrectionTarget,
  checkInAt: string,
  checkOutAt: string | null,
): void {
  if (!checkOutAt) {
    if (shift) return;
    throw createFieldError('checkOutTime', 'REQUIRED', 'is required on a day without a shift');
  }
  if (checkOutAt <= checkInAt) {
    throw createFieldError('checkInTime', 'AFTER_CHECK_OUT', `is not before ${checkOutAt}`);
  }
  const latestCheckOutAt = (
    shift
      ? addDuration(new Date(shift.endsAt), { hours: MAX_OVERRUN_HOURS })
      : addDuration(new Date(checkInAt), { milliseconds: MAX_WORKDAY_MS })
  ).toISOString();
  if (checkOutAt > latestCheckOutAt) {
    const detail = `${checkOutAt} is after ${latestCheckOutAt}`;
    throw createFieldError('checkOutTime', 'WORKDAY_TOO_LONG', detail);
  }
}

/** The instants of the times that differ from the record. The others are null. */
export function resolveRequestedTimes(
  target: CorrectionTarget,
  { checkInTime, checkOutTime }: Pick<NewCorrectionRequest, 'checkInTime' | 'checkOutTime'>,
  now: Date,
): WorkedTimes {
  const { shift, timeZone } = target;
  const isChanged = (time: string, recordedAt: string | null): boolean =>
    !recordedAt || getLocalTime(new Date(recordedAt), timeZone) !== time;

  const times: WorkedTimes = { checkInAt: null, checkOutAt: null };
  if (checkInTime && isChanged(checkInTime, target.checkInAt)) {
    times.checkInAt = shift
      ? resolveShiftCheckIn({ ...shift, timeZone }, checkInTime, now)
      : resolveUnscheduledCheckIn(target, checkInTime, now);
  }
  const checkInAt = times.checkInAt ?? target.checkInAt;
  if (!checkInAt) {
    throw createFieldError('checkInTime', 'REQUIRED', 'is required when none is recorded');
  }
  if (checkOutTime && isChanged(checkOutTime, target.checkOutAt)) {
    times.checkOutAt = resolveCheckOut({ checkInAt, timeZone }, checkOutTime, now);
  }

  assertValidCheckOut(target, checkInAt, times.checkOutAt ?? target.checkOutAt);
  if (!times.checkInAt && !times.checkOutAt) {
    throw createFieldError('checkInTime', 'TIMES_UNCHANGED', 'and checkOutTime equal the record');
  }
  return times;
}
