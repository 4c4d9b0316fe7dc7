import type { Employee, EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { Wage } from '@workforce/domain/employees/wages';
import { EmployeeScreen } from './detail/EmployeeScreen';
import { EmployeeInvitationScreen } from './EmployeeInvitationScreen';
import { RehireFormScreen } from './employment/RehireFormScreen';
import { TerminationFormScreen } from './employment/TerminationFormScreen';
import { EmployeeFormScreen } from './form/EmployeeFormScreen';
import { WageFormScreen } from './wages/WageFormScreen';
import { WageHistoryScreen } from './wages/WageHistoryScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Employee: { employeeId: string };
    EmployeeForm: { employee?: Employee };
    EmployeeInvitation: { employee: EmployeeProfile };
    RehireForm: { employee: Employee };
    TerminationForm: { employee: Employee };
    WageForm: { employeeId: string; wage?: Wage };
    WageHistory: { employeeId: string };
  }
}

export const employeeScreens = {
  Employee: EmployeeScreen,
  EmployeeForm: EmployeeFormScreen,
  EmployeeInvitation: EmployeeInvitationScreen,
  RehireForm: RehireFormScreen,
  TerminationForm: TerminationFormScreen,
  WageForm: WageFormScreen,
  WageHistory: WageHistoryScreen,
};
