import type { AlertGroup, AlertType } from '@workforce/domain/attendance/alertSchemas';

/** `missing` is a `late` alert whose employee has not checked in. */
export type AlertCounts = Record<AlertType | 'missing', number>;

export function countAlerts(
  groups: Pick<AlertGroup, 'type' | 'hasCheckIn' | 'alertIds'>[],
): AlertCounts {
  const counts = { absent: 0, missing: 0, late: 0, missingCheckout: 0 };
  for (const { type, hasCheckIn, alertIds } of groups) {
    counts[type === 'late' && !hasCheckIn ? 'missing' : type] += alertIds.length;
  }
  return counts;
}
