declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    CorrectionRequests: undefined;
  }
}

export const correctionScreens = {
  CorrectionRequests: (): null => null,
};
