import { z } from 'zod';
import { dateSchema } from '../calendar';
import { moneySchema } from '../money';
import { imssProfileSchema } from '../payroll/imss/profileSchemas';
import { describeIssue } from '../validation';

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
  dailyAllowance: z.string(),
  /** `dailyWage` × `factor` + `dailyAllowance`. */
  fixedWage: z.string(),
  bimesterStart: z.string(),
  variableWage: z.string(),
  isVariableWageEntered: z.boolean(),
  /** The previous bimester's sums. Null if the part is entered, and without `payroll: read`. */
  variableBase: z.object({ variablePay: z.string(), wageDays: z.number() }).nullable(),
  /** `fixedWage` + `variableWage`. */
  integratedWage: z.string(),
  /** The minimum wage. */
  lowerLimit: z.string(),
  /** 25 UMA. */
  upperLimit: z.string(),
  sbc: z.string(),
});
export type SbcDerivation = z.infer<typeof sbcDerivationSchema>;

/** `derivation` is null without a wage, and for a date before the built-in legal parameters. */
export const sbcResponseSchema = z.object({
  employerReg: z.string(),
  profile: imssProfileSchema,
  derivation: sbcDerivationSchema.nullable(),
});
export type SbcResponse = z.infer<typeof sbcResponseSchema>;

/** Replaces the calculated variable part of one bimester. */
export const variableWageSchema = z.object({
  bimesterStart: dateSchema.refine(
    (date) => /-(01|03|05|07|09|11)-01$/.test(date),
    describeIssue('INVALID_VALUE', 'must be the first day of an odd month'),
  ),
  dailyAmount: moneySchema,
});
export type VariableWage = z.infer<typeof variableWageSchema>;
