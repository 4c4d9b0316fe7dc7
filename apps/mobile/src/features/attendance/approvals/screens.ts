import { AttendanceApprovalsScreen } from './AttendanceApprovalsScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    AttendanceApprovals: undefined;
  }
}

export const approvalScreens = { AttendanceApprovals: AttendanceApprovalsScreen };
