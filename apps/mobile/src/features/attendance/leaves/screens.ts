declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Leaves: undefined;
    LeaveRequests: undefined;
    LeaveForm: { employee?: { id: string; name: string }; date?: string };
  }
}

export const leaveScreens = {
  Leaves: (): null => null,
  LeaveRequests: (): null => null,
  LeaveForm: (): null => null,
};
