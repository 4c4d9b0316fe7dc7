import type { NotificationData } from '@workforce/domain/notifications/schemas';
import type { ScreenParams } from '../../../navigation/screenParams';

type Target = {
  [Name in keyof ScreenParams]: { name: Name; params: ScreenParams[Name] };
}[keyof ScreenParams];

/** The screen that a notification opens. Each is a stack screen, so it covers what is open. */
export function getTarget(data: NotificationData): Target {
  switch (data.kind) {
    case 'shiftSummary': {
      const { plantId, date, start, end } = data;
      return { name: 'PlantShift', params: { plantId, date, start, end } };
    }
    case 'attendanceApprovals':
      return { name: 'AttendanceApprovals', params: undefined };
    case 'disbursementApprovals':
      return { name: 'Approvals', params: undefined };
    case 'payslip':
      return { name: 'PayslipLoader', params: { payslipId: data.payslipId } };
    case 'leaveDecision':
      return { name: 'Section', params: { name: 'OwnLeaves' } };
    case 'correctionDecision':
      return { name: 'Section', params: { name: 'OwnAttendance' } };
  }
}
