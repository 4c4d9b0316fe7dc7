import { z } from 'zod';
import { moneySchema } from '../money';
import { searchQuerySchema } from '../pagination';
import { describeIssue } from '../validation';
import { concepts } from './items/concepts';
import { payItemSchema } from './items/schemas';

/** The deductions that have their own column, in the order in which they are withheld. */
export const deductionNames = ['isr', 'imss', 'infonavit'] as const;
export type DeductionName = (typeof deductionNames)[number];

const dayCountSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,2}(\.\d{1,10})?$/.test(text),
    describeIssue('INVALID_DAYS', 'must be a decimal string with at most 2 digits and 10 decimals'),
  );

/** What the clerk entered in place of the calculated values. Null means calculated. */
export const enteredValuesSchema = z.object({
  daysWorked: dayCountSchema.nullable(),
  isr: moneySchema.nullable(),
  imss: moneySchema.nullable(),
  infonavit: moneySchema.nullable(),
  /** True drops the line's adjustment for earlier periods, which was settled some other way. */
  waivesAdjustment: z.literal(true).nullable(),
});
export type EnteredValues = z.infer<typeof enteredValuesSchema>;

export const NO_ENTERED_VALUES: EnteredValues = {
  daysWorked: null,
  isr: null,
  imss: null,
  infonavit: null,
  waivesAdjustment: null,
};

export const lineChangesSchema = enteredValuesSchema.partial();
export type LineChanges = z.infer<typeof lineChangesSchema>;

export const lineFilters = ['belowMinimumWage', 'shortfall', 'entered'] as const;
export type LineFilter = (typeof lineFilters)[number];

/** `filter` and `concept` select among calculated lines, so they find none in a draft. */
export const lineQuerySchema = searchQuerySchema.extend({
  filter: z.enum(lineFilters).optional(),
  /** Selects the lines that have an amount of this concept. */
  concept: z.enum(concepts).optional(),
});
export type LineQuery = z.infer<typeof lineQuerySchema>;

const lineAmountsSchema = z.object({
  /** Up to 10 decimals, because an absence removes a fraction such as 7/6. */
  daysWorked: z.string(),
  /** The weighted average, with up to 10 decimals, if the wage changes inside the period. */
  dailyWage: z.string(),
  otherEarnings: z.string(),
  /** `daysWorked` × `dailyWage` + `otherEarnings`. */
  gross: z.string(),
  imss: z.string(),
  isr: z.string(),
  infonavit: z.string(),
  otherDeductions: z.string(),
  net: z.string(),
  /** The part of the deductions that a cap or the pay did not allow, and that was not withheld. */
  shortfall: z.string(),
  /** On the line's last day. */
  sbc: z.string(),
  /** The legal minimum wage, if the employee's wage is below it on a day of the period. */
  unmetMinimumWage: z.string().nullable(),
  absenceDates: z.array(z.string()),
  items: z.array(payItemSchema),
  entered: z.object({
    daysWorked: z.string().nullable(),
    isr: z.string().nullable(),
    imss: z.string().nullable(),
    infonavit: z.string().nullable(),
    waivesAdjustment: z.literal(true).nullable(),
  }),
  /** What the law gives, before entered values and the limit of the pay apply. */
  calculated: z.object({
    daysWorked: z.string(),
    isr: z.string(),
    imss: z.string(),
    infonavit: z.string(),
  }),
});
export type LineAmounts = z.infer<typeof lineAmountsSchema>;

/** The employee's details are copies, which an approved line keeps. */
export const lineSchema = z.object({
  id: z.string(),
  periodId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeNumber: z.string(),
  curp: z.string().nullable(),
  rfc: z.string().nullable(),
  nss: z.string().nullable(),
  hireDate: z.string(),
  ...lineAmountsSchema.shape,
});
export type PayrollLine = z.infer<typeof lineSchema>;
