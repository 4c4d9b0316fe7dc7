import type {
  ParameterName,
  PayrollSettings,
  ScalarEntry,
  TableEntry,
} from '@workforce/domain/payroll/parameters/schemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { ParameterFormScreen } from './ParameterFormScreen';
import { ParameterScreen } from './ParameterScreen';
import { ParametersScreen } from './ParametersScreen';
import { PeriodParametersScreen } from './PeriodParametersScreen';
import { SettingsFormScreen } from './SettingsFormScreen';
import { TaxTableFormScreen } from './TaxTableFormScreen';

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
    PeriodParameters: { period: PayrollPeriod };
    /** The form starts from the rows of `entry`. */
    TaxTableForm: { entry: TableEntry };
  }
}

export const payrollParameterScreens = {
  PayrollParameter: ParameterScreen,
  PayrollParameterForm: ParameterFormScreen,
  PayrollParameters: ParametersScreen,
  PayrollSettingsForm: SettingsFormScreen,
  PeriodParameters: PeriodParametersScreen,
  TaxTableForm: TaxTableFormScreen,
};
