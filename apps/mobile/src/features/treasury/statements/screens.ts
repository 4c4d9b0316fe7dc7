import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import { StatementImportScreen } from './imports/StatementImportScreen';
import { LinePaymentScreen } from './line/LinePaymentScreen';
import type { LineProps } from './line/lineProps';
import { LineScreen } from './line/LineScreen';
import { LineTransferScreen } from './line/LineTransferScreen';
import { ReconciliationScreen } from './ReconciliationScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Reconciliation: { bankAccountId: string };
    StatementImport: { bankAccount: BankAccount };
    StatementLine: LineProps;
    StatementLinePayment: LineProps;
    StatementLineTransfer: LineProps;
  }
}

export const statementScreens = {
  Reconciliation: ReconciliationScreen,
  StatementImport: StatementImportScreen,
  StatementLine: LineScreen,
  StatementLinePayment: LinePaymentScreen,
  StatementLineTransfer: LineTransferScreen,
};
