import type {
  DatedRates,
  EmployerRegistration,
} from '@workforce/domain/payroll/registrations/schemas';
import { MoveEmployeesScreen } from './MoveEmployeesScreen';
import { RatesFormScreen } from './RatesFormScreen';
import { RegistrationFormScreen } from './RegistrationFormScreen';
import { RegistrationScreen } from './RegistrationScreen';
import { RegistrationsScreen } from './RegistrationsScreen';
import { TaxedEarningsScreen } from './TaxedEarningsScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    EmployerRegistration: { registrationId: string };
    EmployerRegistrationForm: { registration?: EmployerRegistration };
    EmployerRegistrations: undefined;
    RegistrationMove: { registration: EmployerRegistration };
    RegistrationRatesForm: { registration: EmployerRegistration; rates?: DatedRates };
    RegistrationTaxedEarnings: { registration: EmployerRegistration };
  }
}

export const registrationScreens = {
  EmployerRegistration: RegistrationScreen,
  EmployerRegistrationForm: RegistrationFormScreen,
  EmployerRegistrations: RegistrationsScreen,
  RegistrationMove: MoveEmployeesScreen,
  RegistrationRatesForm: RatesFormScreen,
  RegistrationTaxedEarnings: TaxedEarningsScreen,
};
