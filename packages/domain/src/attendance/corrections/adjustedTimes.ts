import type { ShiftStatus } from '../shiftSchemas';
import type { WorkedTimes } from '../workedTimes';
import type { ListedCorrectionRequest } from './schemas';

export function isExcusable(status: ShiftStatus | undefined): boolean {
  return status === 'absent' || status === 'missing';
}

/**
 * The times of the adjustment that approves a request. Undefined if the record has changed so that
 * the request no longer applies to it.
 */
export function findAdjustedTimes({
  type,
  record,
  ...request
}: Pick<ListedCorrectionRequest, 'type' | 'record' | 'checkInAt' | 'checkOutAt'>):
  WorkedTimes | undefined {
  if (!record) return undefined;
  if (type === 'excused') {
    const status = record.shift?.status;
    const isAbsence = isExcusable(status) || status === 'excused';
    return isAbsence ? { checkInAt: null, checkOutAt: null } : undefined;
  }

  const checkInAt = request.checkInAt ?? record.checkInAt;
  const checkOutAt = request.checkOutAt ?? record.checkOutAt;
  const hasValidCheckOut = checkOutAt ? checkInAt && checkOutAt > checkInAt : record.shift;
  if (!checkInAt || !hasValidCheckOut) return undefined;

  // An adjustment without a check-out leaves the employee's own in force, also a later one.
  const hasOwnCheckOut = !request.checkOutAt && record.shift?.isAdjusted === false;
  return { checkInAt, checkOutAt: hasOwnCheckOut ? null : checkOutAt };
}
