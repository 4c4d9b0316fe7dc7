import { z } from 'zod';
import { directionSchema, invoiceFilterSchema } from '../../invoices/schemas';
import { pageQuerySchema } from '../../pagination';
import { paymentSummarySchema } from '../vat/schemas';

/** A recorded payment of a PPD invoice. `amount` is the part that no complement reports. */
export const missingComplementSchema = paymentSummarySchema
  .omit({ isRefund: true })
  .extend({ deadline: z.string() });
export type MissingComplement = z.infer<typeof missingComplementSchema>;

export const missingComplementQuerySchema = invoiceFilterSchema
  .pick({ counterpartyKey: true })
  .extend({ ...pageQuerySchema.shape, direction: directionSchema });
export type MissingComplementQuery = z.infer<typeof missingComplementQuerySchema>;

const countsSchema = z.object({ count: z.number(), overdueCount: z.number() });

/** The company issues those of `issued` invoices, and requests the others. */
export const missingComplementCountsSchema = z.object({
  issued: countsSchema,
  received: countsSchema,
});
export type MissingComplementCounts = z.infer<typeof missingComplementCountsSchema>;
