import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { Decimal, moneySchema, positiveMoneySchema } from '../../money';
import { describeIssue } from '../../validation';

/** In pesos. The UMA, the UMI and the minimum wages are daily, and the income cap is monthly. */
const amountParameterNames = [
  'uma',
  'umi',
  'minimumWageGeneral',
  'minimumWageNorthernBorder',
  'subsidyIncomeCap',
  'damageInsurance',
] as const;

/** By wage zone. */
export const minimumWageNames = {
  general: 'minimumWageGeneral',
  northernBorder: 'minimumWageNorthernBorder',
} as const;

/** By branch. Each registration has its own work-risk premium, and old age follows a table. */
export const employerPercentNames = {
  fixedQuota: 'employerFixedQuotaPercent',
  excessOver3Uma: 'employerExcessOver3UmaPercent',
  cashBenefits: 'employerCashBenefitsPercent',
  pensionersMedical: 'employerPensionersMedicalPercent',
  disabilityAndLife: 'employerDisabilityAndLifePercent',
  nursery: 'employerNurseryPercent',
  retirement: 'employerRetirementPercent',
  housing: 'employerHousingPercent',
} as const;

const percentParameterNames = [
  'subsidyUmaPercent',
  'excessOver3UmaPercent',
  'cashBenefitsPercent',
  'pensionersMedicalPercent',
  'disabilityAndLifePercent',
  'oldAgePercent',
  ...Object.values(employerPercentNames),
  'vacationPremiumPercent',
  'sundayPremiumPercent',
] as const;

const dayParameterNames = ['aguinaldoDays'] as const;

export const scalarParameterNames = [
  ...amountParameterNames,
  ...percentParameterNames,
  ...dayParameterNames,
] as const;
export type ScalarParameterName = (typeof scalarParameterNames)[number];

const tableParameterNames = ['isrTableDaily', 'isrTableMonthly', 'isrTableAnnual'] as const;
type TableParameterName = (typeof tableParameterNames)[number];

export type ParameterName = ScalarParameterName | TableParameterName;

export function isPercentParameter(name: ParameterName): boolean {
  return percentParameterNames.some((percentName) => percentName === name);
}

const MAX_TAX_BRACKET_COUNT = 30;

const percentSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,2}(\.\d{1,4})?$/.test(text),
    describeIssue('INVALID_RATE', 'must be a decimal string below 100 with at most 4 decimals'),
  );

/** A bracket ends where the next one starts, so a table has no gap or overlap. */
const taxBracketSchema = z.object({
  lowerLimit: z.string(),
  fixedFee: z.string(),
  ratePercent: z.string(),
});
export type TaxBracket = z.infer<typeof taxBracketSchema>;

function hasAscendingLimits(brackets: TaxBracket[]): boolean {
  return brackets.every(({ lowerLimit }, index) => {
    const previous = brackets[index - 1];
    return previous ? new Decimal(lowerLimit).gt(previous.lowerLimit) : lowerLimit === '0.01';
  });
}

const newTaxTableSchema = z
  .array(z.object({ lowerLimit: moneySchema, fixedFee: moneySchema, ratePercent: percentSchema }))
  .min(1)
  .max(MAX_TAX_BRACKET_COUNT)
  .refine(hasAscendingLimits, {
    ...describeIssue('INVALID_TAX_TABLE', 'lowerLimit must start at 0.01 and ascend'),
    when: ({ issues }) => issues.length === 0,
  });

export const newScalarEntrySchema = z.discriminatedUnion('name', [
  z.object({
    name: z.enum(amountParameterNames),
    validFrom: dateSchema,
    value: positiveMoneySchema,
  }),
  z.object({ name: z.enum(percentParameterNames), validFrom: dateSchema, value: percentSchema }),
  z.object({ name: z.enum(dayParameterNames), validFrom: dateSchema, value: percentSchema }),
]);
export type NewScalarEntry = z.infer<typeof newScalarEntrySchema>;

export const newParameterEntrySchema = z.discriminatedUnion('name', [
  ...newScalarEntrySchema.options,
  z.object({ name: z.enum(tableParameterNames), validFrom: dateSchema, value: newTaxTableSchema }),
]);
export type NewParameterEntry = z.infer<typeof newParameterEntrySchema>;

const entryFields = {
  /** Null for a built-in entry. */
  id: z.string().nullable(),
  validFrom: z.string(),
  /** Inclusive. Null: in force until another entry replaces it. */
  validTo: z.string().nullable(),
  /** Null for a company's own entry. */
  legalSource: z.string().nullable(),
};

const scalarEntrySchema = z.object({
  ...entryFields,
  name: z.enum(scalarParameterNames),
  value: z.string(),
});
export type ScalarEntry = z.infer<typeof scalarEntrySchema>;

const tableEntrySchema = z.object({
  ...entryFields,
  name: z.enum(tableParameterNames),
  value: z.array(taxBracketSchema),
});
export type TableEntry = z.infer<typeof tableEntrySchema>;

export const parameterEntrySchema = z.union([scalarEntrySchema, tableEntrySchema]);
export type ParameterEntry = ScalarEntry | TableEntry;

export function isScalarEntry(entry: ParameterEntry): entry is ScalarEntry {
  return typeof entry.value === 'string';
}

/** A parameter with no entry in force on `date`, and the latest `value`, which was used instead. */
export const expiredParameterSchema = z.object({
  name: z.enum(scalarParameterNames),
  date: z.string(),
  value: z.string(),
  /** The `validFrom` of the missing entry. */
  renewalDate: z.string(),
});
export type ExpiredParameter = z.infer<typeof expiredParameterSchema>;

export const payrollSettingsSchema = z.object({
  /** Whether an absence also removes its share of the week's rest days. */
  deductsRestDayShare: z.boolean(),
});
export type PayrollSettings = z.infer<typeof payrollSettingsSchema>;

export const defaultPayrollSettings: PayrollSettings = { deductsRestDayShare: true };
