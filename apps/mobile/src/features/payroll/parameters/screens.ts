import type {
  ParameterName,
  PayrollSettings,
  ScalarEntry,
} from '@workforce/domain/payroll/parameters/schemas';
import { ParameterFormScreen } from './ParameterFormScreen';
import { ParameterScreen } from './ParameterScreen';
import { ParametersScreen } from './ParametersScreen';
import { SettingsFormScreen } from './SettingsFormScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    PayrollParameter: { name: ParameterName };
    PayrollParameterForm: {
      /** Its `value` is the expired one, which can be confirmed, or else empty. */
      entry: Pick<ScalarEntry, 'name' | 'validFrom' | 'value'>;
      /** The period that needs the entry. A new value recalculates it. */
      periodId?: string;
    };
    PayrollParameters: undefined;
    PayrollSettingsForm: { settings: PayrollSettings };
  }
}

export const payrollParameterScreens = {
  PayrollParameter: ParameterScreen,
  PayrollParameterForm: ParameterFormScreen,
  PayrollParameters: ParametersScreen,
  PayrollSettingsForm: SettingsFormScreen,
};
