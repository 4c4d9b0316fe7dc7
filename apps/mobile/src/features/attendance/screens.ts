import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { AcceptCheckInScreen } from './adjustments/AcceptCheckInScreen';
import { AdjustmentFormScreen } from './adjustments/AdjustmentFormScreen';
import { ResolveAlertScreen } from './alerts/ResolveAlertScreen';
import { ScheduleFormScreen } from './shifts/ScheduleFormScreen';
import { ShiftFormScreen } from './shifts/ShiftFormScreen';
import { ShiftScreen } from './shifts/ShiftScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    AcceptCheckIn: { shift: Shift; checkIn: ListedCheckIn };
    AdjustmentForm: { shift: Shift };
    ResolveAlert: { alert: Alert };
    ScheduleForm: { date: LocalDate; plant: Plant | null };
    Shift: { shiftId: string };
    ShiftForm: { shift: Shift };
  }
}

export const attendanceScreens = {
  AcceptCheckIn: AcceptCheckInScreen,
  AdjustmentForm: AdjustmentFormScreen,
  ResolveAlert: ResolveAlertScreen,
  ScheduleForm: ScheduleFormScreen,
  Shift: ShiftScreen,
  ShiftForm: ShiftFormScreen,
};
