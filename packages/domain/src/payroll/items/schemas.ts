import { z } from 'zod';
import { concepts, itemKinds } from './concepts';
import { partNames, type Facts } from './facts';

const factsSchema: z.ZodType<Facts, Facts> = z.record(
  z.string(),
  z.union([z.string(), z.array(z.string())]),
);

export const itemPartSchema = z.object({
  name: z.enum(partNames),
  /** Signed. Null for a part that only describes a stretch of days. */
  amount: z.string().nullable(),
  facts: factsSchema,
});
export type ItemPart = z.infer<typeof itemPartSchema>;

/** One row of a payslip. */
export const payItemSchema = z.object({
  concept: z.enum(concepts),
  kind: z.enum(itemKinds),
  satKey: z.string(),
  /** Never negative. Only a deduction that was not withheld at all, or the wage, is zero. */
  amount: z.string(),
  /** Of a deduction, the part that reduces the taxable income. */
  taxable: z.string(),
  exempt: z.string(),
  facts: factsSchema,
  /** They add up to the amount, before an entered value or a limit of the pay replaces it. */
  parts: z.array(itemPartSchema).optional(),
  entryId: z.string().optional(),
  description: z.string().optional(),
});
export type PayItem = z.infer<typeof payItemSchema>;
