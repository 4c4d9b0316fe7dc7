import type { LocalDate } from '@workforce/domain/calendar';
import { AttendanceDayScreen } from './AttendanceDayScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    AttendanceDay: { employeeId: string; employeeName: string; date: LocalDate };
  }
}

export const historyScreens = {
  AttendanceDay: AttendanceDayScreen,
};
