import type { Company } from '@workforce/domain/companies/schemas';
import { CompanyFormScreen } from './CompanyFormScreen';
import { CompanyPickerScreen } from './CompanyPickerScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    CompanyPicker: undefined;
    CompanyForm: { company?: Company };
  }
}

export const companyScreens = {
  CompanyPicker: CompanyPickerScreen,
  CompanyForm: CompanyFormScreen,
};
