import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { EmployerCostScreen } from './EmployerCostScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    EmployerCost: { period: PayrollPeriod };
  }
}

export const employerCostScreens = { EmployerCost: EmployerCostScreen };
