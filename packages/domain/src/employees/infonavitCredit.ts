import { z } from 'zod';
import { dateSchema, type LocalDate } from '../calendar';
import { BusinessRuleError, ValidationError } from '../errors';
import { Decimal } from '../money';
import { createTextSchema } from '../text';
import { describeIssue } from '../validation';

/** The value is a percentage of the SBC (20 is 20%), pesos a month, or a multiple of the UMI. */
export const infonavitCreditTypes = ['percentage', 'fixedFee', 'umiFactor'] as const;
export type InfonavitCreditType = (typeof infonavitCreditTypes)[number];

/** The terms of one withholding notice. A null `startDate` means from the hire date. */
export const withholdingNoticeSchema = z.object({
  type: z.enum(infonavitCreditTypes),
  value: z.string(),
  startDate: z.string().nullable(),
  /** The first day without withholding, from a suspension notice. */
  suspensionDate: z.string().nullish(),
  /** Only if a later notice is for another credit. Otherwise it is `infonavitCredit`. */
  creditNumber: z.string().optional(),
});
export type WithholdingNotice = z.infer<typeof withholdingNoticeSchema>;

const MAX_PERCENTAGE = 100;

/** Pesos and centavos, as typed or as normalized to four decimals. */
const FEE_PATTERN = /^\d+(\.\d|\.\d\d|\.\d\d00)?$/;

/** A positive decimal that fits `numeric(12, 4)`. */
export const creditValueSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,8}(\.\d{1,4})?$/.test(text) && Number(text) > 0,
    describeIssue(
      'INVALID_CREDIT_VALUE',
      'must be a positive decimal string with at most 8 digits and 4 decimals',
    ),
  );

export const infonavitFieldsSchema = z.object({
  /** The credit's number. Nothing is withheld until the type and value are set too. */
  infonavitCredit: createTextSchema(30).nullable(),
  infonavitCreditType: z.enum(infonavitCreditTypes).nullable(),
  infonavitCreditValue: creditValueSchema
    .transform((text) => new Decimal(text).toFixed(4))
    .nullable(),
  /** The first day of withholding. Null means from the hire date. */
  infonavitStartDate: dateSchema.nullable(),
});
export type InfonavitFields = z.infer<typeof infonavitFieldsSchema>;

type CreditCheck = z.core.$ZodCheck<Partial<InfonavitFields>>;

function requireField(
  field: keyof InfonavitFields,
  dependentField: keyof InfonavitFields,
): CreditCheck {
  return z.refine(
    (credit) => !credit[dependentField] || Boolean(credit[field]),
    describeIssue('REQUIRED', `is required with ${dependentField}`, { path: [field] }),
  );
}

/** The rules between a credit's fields, for the `check` of any schema that has them. */
export const infonavitCreditChecks: CreditCheck[] = [
  requireField('infonavitCredit', 'infonavitCreditType'),
  requireField('infonavitCredit', 'infonavitStartDate'),
  requireField('infonavitCreditType', 'infonavitCreditValue'),
  requireField('infonavitCreditValue', 'infonavitCreditType'),
  z.refine(
    ({ infonavitCreditType, infonavitCreditValue }) =>
      infonavitCreditType !== 'percentage' || Number(infonavitCreditValue) <= MAX_PERCENTAGE,
    describeIssue('TOO_BIG', `a percentage must be at most ${MAX_PERCENTAGE}`, {
      path: ['infonavitCreditValue'],
      parameters: { maximum: MAX_PERCENTAGE },
    }),
  ),
  z.refine(
    ({ infonavitCreditType, infonavitCreditValue }) =>
      infonavitCreditType !== 'fixedFee' || FEE_PATTERN.test(infonavitCreditValue ?? ''),
    describeIssue('INVALID_AMOUNT', 'a fixedFee must have at most 2 decimals', {
      path: ['infonavitCreditValue'],
    }),
  ),
];

export const infonavitCreditSchema = infonavitFieldsSchema.check(...infonavitCreditChecks);

/** `date` is the first day without withholding. */
export const suspensionSchema = z.object({ date: dateSchema });

export function assertCanSuspend(notice: WithholdingNotice | undefined, date: LocalDate): void {
  if (!notice) {
    throw new BusinessRuleError('NO_WITHHOLDING_NOTICE', 'employee has no infonavitCreditType');
  }
  if (notice.startDate !== null && date <= notice.startDate) {
    const detail = `must follow infonavitStartDate ${notice.startDate}`;
    const parameters = { date: notice.startDate };
    throw new ValidationError({ date: { code: 'SUSPENSION_BEFORE_START', detail, parameters } });
  }
}
