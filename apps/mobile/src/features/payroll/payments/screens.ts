import type { PayingAccount } from '@workforce/domain/payroll/payments/payingAccounts';
import type { PaymentLineStatus } from '@workforce/domain/payroll/payments/schemas';
import { PayingAccountFormScreen } from './accounts/PayingAccountFormScreen';
import { PayingAccountsScreen } from './accounts/PayingAccountsScreen';
import { DispersalScreen } from './dispersal/DispersalScreen';
import { PaymentLinesScreen } from './dispersal/PaymentLinesScreen';
import { PaymentScreen } from './PaymentScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    PayingAccountForm: { account: PayingAccount };
    PayingAccounts: undefined;
    PayrollDispersal: { disbursementId: string };
    PayrollPayment: { periodId: string };
    PayrollPaymentLines: { disbursementId: string; status: PaymentLineStatus };
  }
}

export const payrollPaymentScreens = {
  PayingAccountForm: PayingAccountFormScreen,
  PayingAccounts: PayingAccountsScreen,
  PayrollDispersal: DispersalScreen,
  PayrollPayment: PaymentScreen,
  PayrollPaymentLines: PaymentLinesScreen,
};
