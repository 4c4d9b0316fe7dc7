import type { LineFilter, PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import { LineFormScreen } from './lines/LineFormScreen';
import { LineScreen } from './lines/LineScreen';
import { LineSearchScreen } from './lines/LineSearchScreen';
import { PayrollToolsScreen } from './PayrollToolsScreen';
import { PayrollPeriodToolsScreen } from './periods/PayrollPeriodToolsScreen';
import { PeriodFormScreen } from './periods/PeriodFormScreen';
import { PeriodScreen } from './periods/PeriodScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    PayrollLine: { line: PayrollLine };
    PayrollLineForm: { line: PayrollLine };
    PayrollLineSearch: { periodId: string; filter?: LineFilter };
    PayrollPeriod: { periodId: string };
    PayrollPeriodForm: undefined;
    PayrollPeriodTools: { periodId: string };
    PayrollTools: undefined;
  }
}

export const payrollScreens = {
  PayrollLine: LineScreen,
  PayrollLineForm: LineFormScreen,
  PayrollLineSearch: LineSearchScreen,
  PayrollPeriod: PeriodScreen,
  PayrollPeriodForm: PeriodFormScreen,
  PayrollPeriodTools: PayrollPeriodToolsScreen,
  PayrollTools: PayrollToolsScreen,
};
