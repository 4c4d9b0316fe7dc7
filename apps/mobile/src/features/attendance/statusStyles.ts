import type { AlertSeverity } from '@workforce/domain/attendance/alertSchemas';
import type { CheckInKind } from '@workforce/domain/attendance/checkInSchemas';
import type { ShiftStatus } from '@workforce/domain/attendance/shiftSchemas';
import type { StatusStyle } from '../../ui/StatusChip';
import type { IconName } from '../../ui/theme';

export const shiftStatusStyles: Record<ShiftStatus, StatusStyle> = {
  scheduled: { tone: 'neutral', icon: 'calendar-blank-outline' },
  missing: { tone: 'warning', icon: 'account-question-outline' },
  present: { tone: 'success', icon: 'check' },
  late: { tone: 'warning', icon: 'clock-alert-outline' },
  absent: { tone: 'critical', icon: 'close' },
  excused: { tone: 'info', icon: 'file-check-outline' },
  leave: { tone: 'info', icon: 'calendar-remove-outline' },
};

export const severityStyles: Record<AlertSeverity, StatusStyle> = {
  critical: { tone: 'critical', icon: 'alert-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  info: { tone: 'info', icon: 'information-outline' },
};

export const checkInIcons: Record<CheckInKind, IconName> = { in: 'login', out: 'logout' };
