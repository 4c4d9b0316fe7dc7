import { z } from 'zod';

/** A bracket ends where the next one starts, so a table has no gap or overlap. */
export const taxBracketSchema = z.object({
  lowerLimit: z.string(),
  fixedFee: z.string(),
  ratePercent: z.string(),
});
export type TaxBracket = z.infer<typeof taxBracketSchema>;
