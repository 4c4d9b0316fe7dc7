import { OpeningImportScreen } from './OpeningImportScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    PayrollOpeningImport: undefined;
  }
}

export const payrollOpeningScreens = { PayrollOpeningImport: OpeningImportScreen };
