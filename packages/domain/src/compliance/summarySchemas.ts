import { z } from 'zod';
import { missingComplementCountsSchema } from './complements/schemas';
import { vatReturnSchema } from './vat/schemas';

/** `vatReturn` and `diotMonth` are the ones to be filed next. */
export const complianceSummarySchema = z.object({
  vatReturn: vatReturnSchema,
  diotMonth: z.string(),
  missingComplements: missingComplementCountsSchema,
});
export type ComplianceSummary = z.infer<typeof complianceSummarySchema>;
