import type { Counterparty } from '@workforce/domain/invoices/counterparties/schemas';
import type {
  Invoice,
  InvoiceDirection,
  InvoiceFilter,
  InvoiceSummary,
} from '@workforce/domain/invoices/schemas';
import { InvoicePdfScreen } from './attachments/InvoicePdfScreen';
import { CounterpartiesScreen } from './counterparties/CounterpartiesScreen';
import { CounterpartyFormScreen } from './counterparties/CounterpartyFormScreen';
import { CounterpartyScreen } from './counterparties/CounterpartyScreen';
import { InvoiceScreen } from './detail/InvoiceScreen';
import { InvoiceFormScreen } from './form/InvoiceFormScreen';
import { MarkInvoicesPaidScreen } from './markPaid/MarkInvoicesPaidScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Counterparties: { direction: InvoiceDirection };
    Counterparty: { direction: InvoiceDirection; counterpartyKey: string };
    CounterpartyForm: { direction: InvoiceDirection; counterparty?: Counterparty };
    Invoice: { invoiceId: string };
    /** Edits `invoice`, or creates a credit note for `creditedInvoice`, or else an invoice. */
    InvoiceForm: { direction?: InvoiceDirection; invoice?: Invoice; creditedInvoice?: Invoice };
    InvoicePdf: { invoice: InvoiceSummary };
    MarkInvoicesPaid: InvoiceFilter & { direction: InvoiceDirection };
  }
}

export const invoiceScreens = {
  Counterparties: CounterpartiesScreen,
  Counterparty: CounterpartyScreen,
  CounterpartyForm: CounterpartyFormScreen,
  Invoice: InvoiceScreen,
  InvoiceForm: InvoiceFormScreen,
  InvoicePdf: InvoicePdfScreen,
  MarkInvoicesPaid: MarkInvoicesPaidScreen,
};
