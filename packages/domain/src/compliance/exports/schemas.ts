import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { invoiceFilterSchema } from '../../invoices/schemas';
import { languageSchema } from '../../language';
import { transactionQuerySchema } from '../../treasury/transactionSchemas';

export const MAX_EXPORT_ROW_COUNT = 25_000;

/** `language` is that of the headers. */
const exportSchema = z.object({ language: languageSchema });

export const invoiceExportSchema = exportSchema.extend({
  filter: invoiceFilterSchema.extend({ isOpen: z.boolean().optional() }).default({}),
});
export type InvoiceExport = z.infer<typeof invoiceExportSchema>;

/** `asOf` defaults to today. */
export const agingExportSchema = exportSchema.extend({ asOf: dateSchema.optional() });
export type AgingExport = z.infer<typeof agingExportSchema>;

export const transactionExportSchema = exportSchema.extend({
  filter: transactionQuerySchema.omit({ limit: true, cursor: true }).default({}),
});
export type TransactionExport = z.infer<typeof transactionExportSchema>;
