import { z } from 'zod';
import { dateSchema } from '../calendar';
import { idSchema } from '../text';
import { describeIssue } from '../validation';
import { invoiceFilterSchema } from './schemas';

const MAX_SELECTED_INVOICE_COUNT = 10_000;

const invoiceIdsSchema = z.array(idSchema).max(MAX_SELECTED_INVOICE_COUNT);

/** `date` defaults to today. */
export const markPaidSchema = z.object({ date: dateSchema.optional() });

/**
 * Selects the open invoices that satisfy every given field. Without `date`, each counts as paid on
 * its own date, so that a year of invoices does not fall into this month's VAT.
 */
export const bulkMarkPaidSchema = invoiceFilterSchema
  .omit({ type: true })
  .extend({
    invoiceIds: invoiceIdsSchema.optional(),
    excludedIds: invoiceIdsSchema.default([]),
    date: dateSchema.optional(),
  })
  .refine(
    ({ invoiceIds, direction }) => invoiceIds ?? direction,
    describeIssue('REQUIRED', 'invoiceIds or direction is required', { path: ['invoiceIds'] }),
  );
export type BulkMarkPaid = z.infer<typeof bulkMarkPaidSchema>;

export const markPaidResultSchema = z.object({
  paidCount: z.number(),
  /** Selected, but left open because an approved disbursement is about to pay them. */
  reservedCount: z.number(),
  totals: z.array(z.object({ currency: z.string(), amount: z.string() })),
});
export type MarkPaidResult = z.infer<typeof markPaidResultSchema>;
