import type { LocalDate } from '@workforce/domain/calendar';
import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    BankAccount: { bankAccountId: string };
    BankTransaction: { transactionId: string };
    BankTransactions: { bankAccountId?: string; startDate?: LocalDate; endDate?: LocalDate };
    Disbursement: { disbursementId: string };
    DisbursementForm: { invoices?: InvoiceSummary[]; bankAccountId?: string };
    ReceiptForm: { invoices?: InvoiceSummary[]; bankAccountId?: string };
  }
}

export const treasuryScreens = {};
