import { z } from 'zod';
import { dateSchema } from '../calendar';
import { exchangeRateSchema } from '../currencies';
import { Decimal } from '../money';
import { pageQuerySchema } from '../pagination';

const MAX_USUAL_CHANGE_RATIO = '0.05';

/** A row of the rate table. It is in force from `date` until the next one. */
export const datedRateSchema = z.object({
  id: z.string(),
  date: z.string(),
  usdMxn: z.string(),
  asOf: z.string(),
});
export type DatedRate = z.infer<typeof datedRateSchema>;

export const rateQuerySchema = pageQuerySchema.extend({ endDate: dateSchema.optional() });
export type RateQuery = z.infer<typeof rateQuerySchema>;

/** Replaces any rate of the same `date`. */
export const newRateSchema = z.object({
  date: dateSchema,
  usdMxn: exchangeRateSchema,
  /** Saves it in every company where the user has `cfo: write`. */
  isForAllCompanies: z.boolean().default(false),
});
export type NewRate = z.infer<typeof newRateSchema>;

/** The result of `RateSource.getUsdMxn`. */
export const rateQuoteSchema = z.object({
  source: z.literal('USD'),
  usdMxn: z.number(),
  asOf: z.string(),
});
export type RateQuote = z.infer<typeof rateQuoteSchema>;

export const currentRateSchema = z.object({ quote: rateQuoteSchema.nullable() });

/** Whether `usdMxn` differs from `previousUsdMxn` by so much that it may be a typo. */
export function isUnusualRateChange(previousUsdMxn: string, usdMxn: string): boolean {
  return Decimal.div(usdMxn, previousUsdMxn).minus(1).abs().greaterThan(MAX_USUAL_CHANGE_RATIO);
}
