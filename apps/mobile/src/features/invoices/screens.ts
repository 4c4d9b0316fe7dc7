import type { Invoice, InvoiceDirection } from '@workforce/domain/invoices/schemas';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Invoice: { invoiceId: string };
    /** Edits `invoice`, or creates a credit note for `creditedInvoice`, or else an invoice. */
    InvoiceForm: { direction?: InvoiceDirection; invoice?: Invoice; creditedInvoice?: Invoice };
  }
}

export const invoiceScreens = {};
