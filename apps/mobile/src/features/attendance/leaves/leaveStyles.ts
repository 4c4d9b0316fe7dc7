import type { LeaveType } from '@workforce/domain/attendance/leaves/leaveTypes';
import type { LeaveStatus } from '@workforce/domain/attendance/leaves/schemas';
import type { StatusStyle } from '../../../ui/StatusChip';
import type { IconName } from '../../../ui/theme';

export const leaveStatusStyles: Record<LeaveStatus, StatusStyle> = {
  requested: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'critical', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export const leaveTypeIcons: Record<LeaveType, IconName> = {
  vacation: 'beach',
  paid: 'calendar-check-outline',
  unpaid: 'calendar-minus-outline',
  sick: 'medical-bag',
};
