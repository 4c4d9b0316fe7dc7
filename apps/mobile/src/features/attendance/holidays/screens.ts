declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Holidays: undefined;
  }
}

export const holidayScreens = {
  Holidays: (): null => null,
};
