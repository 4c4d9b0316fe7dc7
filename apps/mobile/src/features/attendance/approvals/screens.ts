declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Approvals: undefined;
  }
}

export const approvalScreens = {
  Approvals: (): null => null,
};
