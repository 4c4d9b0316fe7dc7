import { z } from 'zod';
import { moneySchema } from '../money';
import { searchQuerySchema } from '../pagination';
import { describeIssue } from '../validation';

/** In the order in which they are withheld. */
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
});
export type EnteredValues = z.infer<typeof enteredValuesSchema>;

export const lineChangesSchema = enteredValuesSchema.partial();
export type LineChanges = z.infer<typeof lineChangesSchema>;

export const lineFilters = ['belowMinimumWage', 'shortfall', 'entered'] as const;
export type LineFilter = (typeof lineFilters)[number];

/** `filter` selects among calculated lines, so it finds none in a draft. */
export const lineQuerySchema = searchQuerySchema.extend({ filter: z.enum(lineFilters).optional() });
export type LineQuery = z.infer<typeof lineQuerySchema>;

/** The IMSS branches to which the employee contributes. */
export const imssBranches = [
  'excessOver3Uma',
  'cashBenefits',
  'pensionersMedical',
  'disabilityAndLife',
  'oldAge',
] as const;
export type ImssBranch = (typeof imssBranches)[number];

/** How the law arrives at each value, before entered values and the limit of the pay apply. */
const breakdownSchema = z.object({
  calculated: z.object({
    daysWorked: z.string(),
    isr: z.string(),
    imss: z.string(),
    infonavit: z.string(),
  }),
  absenceDates: z.array(z.string()),
  wages: z.array(z.object({ validFrom: z.string(), dailyWage: z.string() })),
  isMinimumWage: z.boolean(),
  tax: z.string(),
  subsidyApplied: z.string(),
  subsidyReversed: z.string(),
  /** On the period's last day. */
  sbc: z.string(),
  imssBranches: z.array(z.object({ branch: z.enum(imssBranches), amount: z.string() })),
  creditPayment: z.string(),
  damageInsurance: z.string(),
});

const lineAmountsSchema = z.object({
  /** Up to 10 decimals, because an absence removes a fraction such as 7/6. */
  daysWorked: z.string(),
  /** The weighted average, with up to 10 decimals, if the wage changes inside the period. */
  dailyWage: z.string(),
  gross: z.string(),
  imss: z.string(),
  isr: z.string(),
  infonavit: z.string(),
  net: z.string(),
  /** The part of the deductions that the pay did not cover, and that was not withheld. */
  shortfall: z.string(),
  /** The legal minimum wage, if the employee's wage is below it on a day of the period. */
  unmetMinimumWage: z.string().nullable(),
  entered: z.object({
    daysWorked: z.string().nullable(),
    isr: z.string().nullable(),
    imss: z.string().nullable(),
    infonavit: z.string().nullable(),
  }),
  breakdown: breakdownSchema,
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
