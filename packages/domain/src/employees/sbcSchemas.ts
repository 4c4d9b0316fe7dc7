import { z } from 'zod';

/** An employee's contribution base on one date, with each step from the daily wage to it. */
const sbcDerivationSchema = z.object({
  date: z.string(),
  dailyWage: z.string(),
  /** 1 until the first anniversary of the hire date. */
  serviceYear: z.number(),
  aguinaldoDays: z.number(),
  vacationDays: z.number(),
  vacationPremiumPercent: z.number(),
  factor: z.string(),
  /** `dailyWage` × `factor`. */
  integratedWage: z.string(),
  /** The minimum wage. */
  lowerLimit: z.string(),
  /** 25 UMA. */
  upperLimit: z.string(),
  sbc: z.string(),
});
export type SbcDerivation = z.infer<typeof sbcDerivationSchema>;

/** `derivation` is null without a wage, and for a date before the built-in legal parameters. */
export const sbcResponseSchema = z.object({ derivation: sbcDerivationSchema.nullable() });
export type SbcResponse = z.infer<typeof sbcResponseSchema>;
