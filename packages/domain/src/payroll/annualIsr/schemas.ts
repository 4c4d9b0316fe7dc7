import { z } from 'zod';
import { moneySchema } from '../../money';
import { searchQuerySchema } from '../../pagination';

export const skipReasons = [
  'hiredLate',
  'leftEarly',
  'ownReturn',
  'incompleteYear',
  'overIncomeLimit',
  'minimumWage',
] as const;
export type SkipReason = (typeof skipReasons)[number];

export const annualIsrResults = ['due', 'credit', 'even', 'skipped'] as const;
export type AnnualIsrResult = (typeof annualIsrResults)[number];

export const annualIsrQuerySchema = searchQuerySchema.extend({
  result: z.enum(annualIsrResults).optional(),
});
export type AnnualIsrQuery = z.infer<typeof annualIsrQuerySchema>;

/** One employee's year. A positive balance or amount is owed by the employee, and a negative to them. */
export const annualIsrSchema = z.object({
  /** The employee's. */
  id: z.string(),
  name: z.string(),
  result: z.enum(annualIsrResults),
  skipReason: z.enum(skipReasons).nullable(),
  filesOwnReturn: z.boolean(),
  /** The first day of the year's employment that no approved line or opening figure covers. */
  firstUnpaidDate: z.string().nullable(),
  /** The three parts of `taxableIncome`. */
  openingTaxable: z.string(),
  lineTaxable: z.string(),
  accumulatedSeverance: z.string(),
  taxableIncome: z.string(),
  /** The row of the annual table, and the tax that it gives. */
  bracket: z
    .object({ lowerLimit: z.string(), fixedFee: z.string(), percent: z.string() })
    .nullable(),
  tableTax: z.string(),
  /** The rest of the severance, and its tax at the year's effective rate. */
  separateSeverance: z.string(),
  severanceTax: z.string(),
  annualTax: z.string(),
  /** At most `annualTax`. */
  subsidy: z.string(),
  withheldIsr: z.string(),
  balance: z.string(),
  /** The total of the year's entries, and the part that payslips have withheld or offset. */
  appliedAmount: z.string(),
  paidAmount: z.string(),
  /** By how much applying would change `appliedAmount`. */
  pendingAmount: z.string(),
});
export type AnnualIsr = z.infer<typeof annualIsrSchema>;

export const annualIsrSummarySchema = z.object({
  counts: z.record(z.enum(annualIsrResults), z.number()),
  /** The sums of the balances, both positive. */
  dueTotal: z.string(),
  creditTotal: z.string(),
  /** Employees with a `pendingAmount`, with an `appliedAmount`, and with a `paidAmount`. */
  pendingCount: z.number(),
  appliedCount: z.number(),
  paidCount: z.number(),
  /** Those who are not skipped, and whose December is not all approved yet. */
  provisionalCount: z.number(),
});
export type AnnualIsrSummary = z.infer<typeof annualIsrSummarySchema>;

/** Eight weekly payments fit between the year's end and the end of February. */
export const MAX_INSTALLMENT_COUNT = 8;

/** `dueTotal` and `creditTotal` are those that the approver saw. */
export const annualIsrApplicationSchema = z.object({
  installmentCount: z.number().int().min(1).max(MAX_INSTALLMENT_COUNT).default(1),
  dueTotal: moneySchema.optional(),
  creditTotal: moneySchema.optional(),
});
export type AnnualIsrApplication = z.infer<typeof annualIsrApplicationSchema>;

export const annualIsrNoticeSchema = z.object({ filesOwnReturn: z.boolean() });
