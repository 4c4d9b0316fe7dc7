import type { WeekDay } from '@workforce/domain/attendance/week/schemas';
import type { StatusStyle } from '../../../ui/StatusChip';
import { dayStatusStyles } from '../history/dayStyles';

/** What a cell of the grid can show, in the order of the legend. */
export const cellStyles = {
  scheduled: dayStatusStyles.scheduled,
  worked: dayStatusStyles.worked,
  incident: { tone: 'warning', icon: 'alert-outline' },
  absent: dayStatusStyles.absent,
  excused: dayStatusStyles.excused,
  vacation: { tone: 'info', icon: 'beach' },
  paid: dayStatusStyles.leave,
  unpaid: dayStatusStyles.leave,
  sick: { tone: 'info', icon: 'medical-bag' },
  holiday: dayStatusStyles.holiday,
  rest: dayStatusStyles.rest,
  otherPlant: { tone: 'neutral', icon: 'swap-horizontal' },
  unscheduled: dayStatusStyles.unscheduled,
} satisfies Record<string, StatusStyle>;
export type CellKind = keyof typeof cellStyles;

/** `plantId` is that of the grid, if it shows one plant. */
export function getCellKind(day: WeekDay, plantId: string | undefined): CellKind {
  const { status, leaveType, shifts, incidents } = day;
  if (status === 'leave') return leaveType ?? 'paid';
  if (status !== 'scheduled' && status !== 'worked') return status;
  if (plantId && shifts.length > 0 && shifts.every((shift) => shift.plantId !== plantId)) {
    return 'otherPlant';
  }
  return incidents.some((incident) => incident !== 'adjusted') ? 'incident' : status;
}
