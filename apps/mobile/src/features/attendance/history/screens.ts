import type { LocalDate } from '@workforce/domain/calendar';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    AttendanceDay: { employeeId: string; employeeName: string; date: LocalDate };
  }
}

export const historyScreens = {
  AttendanceDay: (): null => null,
};
