import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { AdjustmentFormScreen } from './adjustments/AdjustmentFormScreen';
import { approvalScreens } from './approvals/screens';
import { correctionScreens } from './corrections/screens';
import { dayScreens } from './day/screens';
import { historyScreens } from './history/screens';
import { holidayScreens } from './holidays/screens';
import { leaveScreens } from './leaves/screens';
import { overtimeScreens } from './overtime/screens';
import { reviewScreens } from './reviews/screens';
import { scheduleScreens } from './schedules/screens';
import { ScheduleFormScreen } from './shifts/ScheduleFormScreen';
import { ShiftFormScreen } from './shifts/ShiftFormScreen';
import { ShiftScreen } from './shifts/ShiftScreen';
import { timeClockScreens } from './timeClocks/screens';
import { timeRecordScreens } from './timeRecords/screens';
import { weekScreens } from './week/screens';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    AdjustmentForm: { shift: Shift };
    ScheduleForm: { date: LocalDate; plant: Plant | null; employee?: { id: string } };
    Shift: { shiftId: string };
    ShiftForm: { shift: Shift };
  }
}

export const attendanceScreens = {
  ...approvalScreens,
  ...correctionScreens,
  ...dayScreens,
  ...historyScreens,
  ...holidayScreens,
  ...leaveScreens,
  ...overtimeScreens,
  ...reviewScreens,
  ...scheduleScreens,
  ...timeClockScreens,
  ...timeRecordScreens,
  ...weekScreens,
  AdjustmentForm: AdjustmentFormScreen,
  ScheduleForm: ScheduleFormScreen,
  Shift: ShiftScreen,
  ShiftForm: ShiftFormScreen,
};
