import { z } from 'zod';
import { listedStatusSchema } from '../listedStatus';

export const taxpayerListSchema = z.object({
  /** The date that the list itself states. */
  date: z.string(),
  /** With the rows of cleared and redacted taxpayers. */
  rowCount: z.number(),
});
export type TaxpayerList = z.infer<typeof taxpayerListSchema>;

export const taxpayerListStatusSchema = z.object({
  /** Null until one is uploaded. No supplier has been checked then. */
  list: taxpayerListSchema.extend({ listedSupplierCount: z.number() }).nullable(),
});
export type TaxpayerListStatus = z.infer<typeof taxpayerListStatusSchema>;

export const listUploadQuerySchema = z.object({
  acceptsShorterList: z.stringbool().default(false),
});
export type ListUploadQuery = z.infer<typeof listUploadQuerySchema>;

export const listUploadResultSchema = taxpayerListSchema.extend({
  /** The user's companies that now have this list. */
  companyCount: z.number(),
  /** Distinct RFCs that are presumed or definitive. */
  listedCount: z.number(),
  /** Rows whose RFC is redacted or malformed. */
  skippedCount: z.number(),
});
export type ListUploadResult = z.infer<typeof listUploadResultSchema>;

export const listedSupplierSchema = z.object({
  id: z.string(),
  rfc: z.string(),
  name: z.string(),
  status: listedStatusSchema,
  publicationDate: z.string().nullable(),
  /** For each currency of its invoices, without drafts and cancelled ones. */
  totals: z.array(
    z.object({ currency: z.string(), invoicedAmount: z.string(), openAmount: z.string() }),
  ),
});
export type ListedSupplier = z.infer<typeof listedSupplierSchema>;
