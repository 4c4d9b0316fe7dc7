import type { DayStatus } from '@workforce/domain/attendance/results/dayResult';
import type { StatusStyle } from '../../../ui/StatusChip';
import { shiftStatusStyles } from '../statusStyles';

export const dayStatusStyles: Record<DayStatus, StatusStyle> = {
  worked: shiftStatusStyles.present,
  absent: shiftStatusStyles.absent,
  excused: shiftStatusStyles.excused,
  leave: shiftStatusStyles.leave,
  scheduled: shiftStatusStyles.scheduled,
  holiday: { tone: 'info', icon: 'flag-variant-outline' },
  rest: { tone: 'neutral', icon: 'home-outline' },
  unscheduled: { tone: 'neutral', icon: 'minus' },
};
