import type { LocalDate } from '@workforce/domain/calendar';
import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { Disbursement } from '@workforce/domain/treasury/disbursementSchemas';
import { AccountFormScreen } from './accounts/AccountFormScreen';
import { AccountScreen } from './accounts/AccountScreen';
import { ApprovalsScreen } from './approvals/ApprovalsScreen';
import { DisbursementFormScreen } from './disbursements/DisbursementFormScreen';
import { DisbursementScreen } from './disbursements/DisbursementScreen';
import { PayDisbursementScreen } from './disbursements/PayDisbursementScreen';
import { RejectDisbursementScreen } from './disbursements/RejectDisbursementScreen';
import { FeeFormScreen } from './operations/FeeFormScreen';
import { ReceiptFormScreen } from './operations/ReceiptFormScreen';
import { TransferFormScreen } from './operations/TransferFormScreen';
import { ReverseTransactionScreen } from './transactions/ReverseTransactionScreen';
import { TransactionScreen } from './transactions/TransactionScreen';
import { TransactionsScreen } from './transactions/TransactionsScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Approvals: undefined;
    BankAccount: { bankAccountId: string };
    BankAccountForm: { bankAccount?: BankAccount };
    BankTransaction: { transactionId: string };
    BankTransactions: { bankAccountId?: string; startDate?: LocalDate; endDate?: LocalDate };
    /** With `isFromApprovals`, approving or rejecting returns to that screen. */
    Disbursement: { disbursementId: string; isFromApprovals?: boolean };
    DisbursementForm: { invoices?: InvoiceSummary[]; bankAccountId?: string };
    FeeForm: { bankAccountId?: string };
    PayDisbursement: { disbursement: Disbursement };
    ReceiptForm: { invoices?: InvoiceSummary[]; bankAccountId?: string };
    RejectDisbursement: { disbursement: Disbursement; isFromApprovals?: boolean };
    ReverseTransaction: { operationId: string };
    TransferForm: { bankAccountId?: string };
  }
}

export const treasuryScreens = {
  Approvals: ApprovalsScreen,
  BankAccount: AccountScreen,
  BankAccountForm: AccountFormScreen,
  BankTransaction: TransactionScreen,
  BankTransactions: TransactionsScreen,
  Disbursement: DisbursementScreen,
  DisbursementForm: DisbursementFormScreen,
  FeeForm: FeeFormScreen,
  PayDisbursement: PayDisbursementScreen,
  ReceiptForm: ReceiptFormScreen,
  RejectDisbursement: RejectDisbursementScreen,
  ReverseTransaction: ReverseTransactionScreen,
  TransferForm: TransferFormScreen,
};
