import { z } from 'zod';

/** Amounts by days past the due date. An invoice that is due today is in `days0To30`. */
export const agingSchema = z.object({
  notDue: z.string(),
  days0To30: z.string(),
  days31To60: z.string(),
  days61To90: z.string(),
  over90Days: z.string(),
});
export type Aging = z.infer<typeof agingSchema>;

export const agingBucketSchema = agingSchema.keyof();
export type AgingBucket = keyof Aging;

/** From the newest to the oldest. */
export const agingBuckets = agingBucketSchema.options;
