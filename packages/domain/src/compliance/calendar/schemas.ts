import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { fileFieldsSchema } from '../../files/schemas';
import { moneySchema } from '../../money';
import { createTextSchema, idSchema } from '../../text';

export const obligationKinds = [
  'federalTaxes',
  'diot',
  'imss',
  'rcvAndInfonavit',
  'isn',
  'icsoe',
  'sisub',
  'workRiskPremium',
  'annualReturn',
  'ptu',
  'aguinaldo',
] as const;
export type ObligationKind = (typeof obligationKinds)[number];

const obligationStatuses = ['pending', 'overdue', 'filed'] as const;
export type ObligationStatus = (typeof obligationStatuses)[number];

const extensionReasons = ['nonBusinessDay', 'friday', 'sixthDigit'] as const;
export type ExtensionReason = (typeof extensionReasons)[number];

/** Obligations are computed and not stored, so these two fields identify one. */
export const obligationKeySchema = z.object({
  kind: z.enum(obligationKinds),
  periodStart: dateSchema,
});
export type ObligationKey = z.infer<typeof obligationKeySchema>;

export const filingFieldsSchema = z.object({
  filedDate: dateSchema,
  amount: moneySchema.nullish(),
  /** The authority's operation number or payment reference. */
  reference: createTextSchema(100).nullish(),
});
export type FilingFields = z.infer<typeof filingFieldsSchema>;

export const newFilingSchema = obligationKeySchema.extend({
  id: idSchema.optional(),
  ...filingFieldsSchema.shape,
});
export type NewFiling = z.infer<typeof newFilingSchema>;

export const filingChangesSchema = filingFieldsSchema.partial();
export type FilingChanges = z.infer<typeof filingChangesSchema>;

/** Its file is the receipt. */
export const filingSchema = fileFieldsSchema.extend({
  id: z.string(),
  kind: z.enum(obligationKinds),
  periodStart: z.string(),
  filedDate: z.string(),
  amount: z.string().nullable(),
  reference: z.string().nullable(),
  authorName: z.string().nullable(),
});
export type Filing = z.infer<typeof filingSchema>;

export const obligationSchema = z.object({
  /** `{kind}/{periodStart}`, as in its path. */
  id: z.string(),
  kind: z.enum(obligationKinds),
  periodStart: z.string(),
  periodEnd: z.string(),
  nominalDate: z.string(),
  /** The last legal day: `nominalDate` after any extension. */
  dueDate: z.string(),
  extensionReason: z.enum(extensionReasons).nullable(),
  status: z.enum(obligationStatuses),
  filing: filingSchema.nullable(),
});
export type Obligation = z.infer<typeof obligationSchema>;

export const calendarMonthSchema = z.object({
  obligations: z.array(obligationSchema),
  nonBusinessDays: z.array(z.string()),
});
export type CalendarMonth = z.infer<typeof calendarMonthSchema>;

export const upcomingObligationsSchema = z.object({
  /** The oldest few of `overdueCount`. */
  overdue: z.array(obligationSchema),
  overdueCount: z.number(),
  pending: z.array(obligationSchema),
  isIsnDueDayAssumed: z.boolean(),
});
export type UpcomingObligations = z.infer<typeof upcomingObligationsSchema>;
