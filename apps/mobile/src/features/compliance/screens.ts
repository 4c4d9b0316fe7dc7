import type { DiotSupplier } from '@workforce/domain/compliance/diot/schemas';
import type { Month } from '@workforce/domain/compliance/months';
import type { VatPaymentFilter } from '@workforce/domain/compliance/vat/schemas';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import { MissingComplementsScreen } from './complements/MissingComplementsScreen';
import { DiotScreen } from './diot/DiotScreen';
import { DiotSupplierScreen } from './diot/DiotSupplierScreen';
import { ExportFormScreen } from './exports/ExportFormScreen';
import type { ExportRequest } from './exports/useShareExport';
import { UnpaidPueInvoicesScreen } from './vat/UnpaidPueInvoicesScreen';
import { VatCreditFormScreen } from './vat/VatCreditFormScreen';
import { VatPaymentsScreen } from './vat/VatPaymentsScreen';
import { VatReturnScreen } from './vat/VatReturnScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Diot: { month: Month };
    DiotSupplier: { month: Month; supplier: DiotSupplier };
    ExportForm: { report: ExportRequest['report'] };
    MissingComplements: { direction: InvoiceDirection };
    UnpaidPueInvoices: { month: Month; direction: InvoiceDirection };
    VatCreditForm: { month: Month; carriedCredit: string; statedCredit: string | null };
    VatPayments: VatPaymentFilter & { month: Month };
    VatReturn: { month: Month };
  }
}

export const complianceScreens = {
  Diot: DiotScreen,
  DiotSupplier: DiotSupplierScreen,
  ExportForm: ExportFormScreen,
  MissingComplements: MissingComplementsScreen,
  UnpaidPueInvoices: UnpaidPueInvoicesScreen,
  VatCreditForm: VatCreditFormScreen,
  VatPayments: VatPaymentsScreen,
  VatReturn: VatReturnScreen,
};
