import { TimeClockImportScreen } from './TimeClockImportScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    TimeClockImport: undefined;
  }
}

export const timeClockScreens = {
  TimeClockImport: TimeClockImportScreen,
};
