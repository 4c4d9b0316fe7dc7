import type { Company } from '@workforce/domain/companies/schemas';
import { accountScreens } from '../auth/account/screens';
import { CompanyFormScreen } from './CompanyFormScreen';
import { CompanyPickerScreen } from './CompanyPickerScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    CompanyPicker: undefined;
    CompanyForm: { company?: Company };
  }
}

/** Reachable while no company is selected. */
export const companyScreens = {
  CompanyPicker: CompanyPickerScreen,
  CompanyForm: CompanyFormScreen,
  ...accountScreens,
};
