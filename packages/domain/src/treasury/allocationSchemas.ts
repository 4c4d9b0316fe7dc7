import { z } from 'zod';
import { listedStatusSchema } from '../compliance/listedStatus';
import { exchangeRateSchema } from '../currencies';
import { invoiceSummarySchema } from '../invoices/schemas';
import { positiveMoneySchema } from '../money';
import { idSchema } from '../text';

export const MAX_LINKED_INVOICE_COUNT = 200;

/** `amount` is in the invoice's currency. */
export const allocationSchema = z.object({ invoiceId: idSchema, amount: positiveMoneySchema });
export type Allocation = z.infer<typeof allocationSchema>;

/** What a receipt and a disbursement have in common. `amount` is in the account's currency. */
export const paymentSchema = z.object({
  bankAccountId: idSchema,
  amount: positiveMoneySchema,
  /** Required when the invoices are in another currency than the account. */
  exchangeRate: exchangeRateSchema.optional(),
  invoiceIds: z.array(idSchema).max(MAX_LINKED_INVOICE_COUNT).default([]),
  /** An amount for each invoice, with or in place of `invoiceIds`. */
  allocations: z.array(allocationSchema).max(MAX_LINKED_INVOICE_COUNT).default([]),
});
export type Payment = z.infer<typeof paymentSchema>;

export const allocatedInvoiceSchema = invoiceSummarySchema
  .pick({
    status: true,
    uuid: true,
    folio: true,
    counterpartyName: true,
    dueDate: true,
    currency: true,
    total: true,
  })
  .extend({
    invoiceId: z.string(),
    amount: z.string(),
    listedStatus: listedStatusSchema.nullable(),
  });
export type AllocatedInvoice = z.infer<typeof allocatedInvoiceSchema>;
