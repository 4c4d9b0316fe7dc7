import type { AttendanceDay } from '@workforce/domain/attendance/results/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import { DayAdjustmentFormScreen } from '../adjustments/DayAdjustmentFormScreen';
import { AttendanceDayScreen } from './AttendanceDayScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    AttendanceDay: { employeeId: string; employeeName: string; date: LocalDate };
    DayAdjustmentForm: { employeeId: string; employeeName: string; day: AttendanceDay };
  }
}

export const historyScreens = {
  AttendanceDay: AttendanceDayScreen,
  DayAdjustmentForm: DayAdjustmentFormScreen,
};
