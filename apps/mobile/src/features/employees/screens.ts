import type { Employee, EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { Wage } from '@workforce/domain/employees/wages';
import { EmployeeScreen } from './detail/EmployeeScreen';
import { EmployeeInvitationScreen } from './EmployeeInvitationScreen';
import { EmployeeFormScreen } from './form/EmployeeFormScreen';
import { WageFormScreen } from './wages/WageFormScreen';
import { WageHistoryScreen } from './wages/WageHistoryScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Employee: { employeeId: string };
    EmployeeForm: { employee?: Employee };
    EmployeeInvitation: { employee: EmployeeProfile };
    WageForm: { employeeId: string; wage?: Wage };
    WageHistory: { employeeId: string };
  }
}

export const employeeScreens = {
  Employee: EmployeeScreen,
  EmployeeForm: EmployeeFormScreen,
  EmployeeInvitation: EmployeeInvitationScreen,
  WageForm: WageFormScreen,
  WageHistory: WageHistoryScreen,
};
