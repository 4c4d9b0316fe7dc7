import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { moneySchema, positiveMoneySchema } from '../../money';
import { createFieldCheck, describeIssue } from '../../validation';
import { taxBracketSchema } from './taxBracket';
import { findTaxTableErrors } from './taxTables';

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

/** The employer's old-age table: an SBC of one minimum wage, and then each band by its limit. */
export const employerOldAgeNames = [
  'employerOldAgeMinimumWagePercent',
  'employerOldAge1Point5UmaPercent',
  'employerOldAge2UmaPercent',
  'employerOldAge2Point5UmaPercent',
  'employerOldAge3UmaPercent',
  'employerOldAge3Point5UmaPercent',
  'employerOldAge4UmaPercent',
  'employerOldAgeOver4UmaPercent',
] as const;
export type EmployerOldAgeName = (typeof employerOldAgeNames)[number];

const rateParameterNames = [
  'subsidyUmaPercent',
  'excessOver3UmaPercent',
  'cashBenefitsPercent',
  'pensionersMedicalPercent',
  'disabilityAndLifePercent',
  'oldAgePercent',
  ...Object.values(employerPercentNames),
  ...employerOldAgeNames,
] as const;

const benefitParameterNames = [
  'aguinaldoDays',
  'vacationPremiumPercent',
  'sundayPremiumPercent',
] as const;

export const scalarParameterNames = [
  ...amountParameterNames,
  ...rateParameterNames,
  ...benefitParameterNames,
] as const;
export type ScalarParameterName = (typeof scalarParameterNames)[number];

const tableParameterNames = ['isrTableDaily', 'isrTableMonthly', 'isrTableAnnual'] as const;
type TableParameterName = (typeof tableParameterNames)[number];

export type ParameterName = ScalarParameterName | TableParameterName;

export function getParameterUnit(name: ParameterName): 'money' | 'percent' | 'days' {
  if (name === 'aguinaldoDays') return 'days';
  return name.endsWith('Percent') ? 'percent' : 'money';
}

export const MAX_TAX_BRACKET_COUNT = 30;

const benefitSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,3}(\.\d{1,2})?$/.test(text),
    describeIssue(
      'INVALID_BENEFIT',
      'must be a decimal string with at most 3 digits and 2 decimals',
    ),
  );

const percentSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,2}(\.\d{1,4})?$/.test(text),
    describeIssue('INVALID_RATE', 'must be a decimal string below 100 with at most 4 decimals'),
  );

export const publishedBracketSchema = z.object({
  lowerLimit: moneySchema,
  /** Only checked against the next row, and not stored. Null means "and above". */
  upperLimit: moneySchema.nullable().optional(),
  fixedFee: moneySchema,
  ratePercent: percentSchema,
});

const newEntryDates = {
  validFrom: dateSchema,
  /** Only checked against the other entries, and not stored. */
  validTo: dateSchema.nullable().optional(),
};

export const newScalarEntrySchema = z.discriminatedUnion('name', [
  z.object({ name: z.enum(amountParameterNames), ...newEntryDates, value: positiveMoneySchema }),
  z.object({ name: z.enum(rateParameterNames), ...newEntryDates, value: percentSchema }),
  z.object({ name: z.enum(benefitParameterNames), ...newEntryDates, value: benefitSchema }),
]);
export type NewScalarEntry = z.infer<typeof newScalarEntrySchema>;

export const newTableEntrySchema = z
  .object({
    name: z.enum(tableParameterNames),
    ...newEntryDates,
    value: z.array(publishedBracketSchema).min(1).max(MAX_TAX_BRACKET_COUNT),
  })
  .check(createFieldCheck(findTaxTableErrors));
export type NewTableEntry = z.infer<typeof newTableEntrySchema>;

export const newParameterEntrySchema = z.discriminatedUnion('name', [
  ...newScalarEntrySchema.options,
  newTableEntrySchema,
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

export function isScalarEntry<Entry extends ParameterEntry | NewParameterEntry>(
  entry: Entry,
): entry is Extract<Entry, { value: string }> {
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

/** What a period has kept from its calculation. */
export const periodParametersSchema = z.object({
  entries: z.array(parameterEntrySchema),
  settings: payrollSettingsSchema,
});
export type PeriodParameters = z.infer<typeof periodParametersSchema>;
