import { z } from 'zod';
import { errorDescriptionSchema } from '../../errors';
import { idSchema } from '../../text';
import { invoiceSummarySchema } from '../schemas';

export const invoiceImportQuerySchema = z.object({
  id: idSchema.optional(),
  dryRun: z.stringbool().default(false),
});

const statusCountsSchema = z.object({
  imported: z.number(),
  draft: z.number(),
  /** The file completed an invoice that was already saved. */
  attached: z.number(),
  duplicate: z.number(),
  skipped: z.number(),
  rejected: z.number(),
});

const fileStatusSchema = statusCountsSchema.keyof();
export type FileStatus = z.infer<typeof fileStatusSchema>;

/** `code` says why a file was skipped or rejected, or warns about one that was saved. */
const fileResultSchema = z.object({
  /** In a ZIP, with its directories. */
  name: z.string(),
  status: fileStatusSchema,
  ...errorDescriptionSchema.partial().shape,
  /** Absent in a dry run. */
  invoiceId: z.string().optional(),
  /** As the XML states it. */
  invoice: invoiceSummarySchema
    .pick({
      type: true,
      direction: true,
      folio: true,
      counterpartyName: true,
      issueDate: true,
      currency: true,
      total: true,
    })
    .optional(),
  /** A document that this one substitutes, and that is not cancelled. */
  replacedInvoiceId: z.string().optional(),
});
export type FileResult = z.infer<typeof fileResultSchema>;

const importReportSchema = z.object({
  counts: statusCountsSchema,
  /** The new invoices that were open and past their due date when the import ended. */
  overdueCounts: z.object({ issued: z.number(), received: z.number() }),
  files: z.array(fileResultSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importProgressSchema = z.object({
  id: z.string(),
  status: z.enum(['running', 'completed', 'interrupted']),
  name: z.string(),
  createdAt: z.string(),
  fileCount: z.number(),
  processedCount: z.number(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** The report is empty until the import is completed. */
export const invoiceImportSchema = importProgressSchema.extend(importReportSchema.shape);
export type InvoiceImport = z.infer<typeof invoiceImportSchema>;

export function countByStatus(files: FileResult[]): ImportReport['counts'] {
  const counts = { imported: 0, draft: 0, attached: 0, duplicate: 0, skipped: 0, rejected: 0 };
  for (const { status } of files) counts[status]++;
  return counts;
}
