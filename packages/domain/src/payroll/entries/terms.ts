import { z } from 'zod';
import { dateSchema, type LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { Decimal, positiveMoneySchema } from '../../money';
import { createTextSchema } from '../../text';
import { describeIssue } from '../../validation';
import { conceptRules, manualConcepts, recurrences, type Recurrence } from './conceptRules';
import { calculateInstallment } from './installments';

/** Ten years of weekly periods. */
const MAX_INSTALLMENT_COUNT = 520;

const percentSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,3}(\.\d{1,4})?$/.test(text) && Number(text) > 0 && Number(text) <= 100,
    describeIssue(
      'INVALID_ENTRY_PERCENT',
      'must be above 0 and at most 100, with at most 4 decimals',
    ),
  )
  .transform((text) => new Decimal(text).toFixed());

/** What a form, a request or an imported row gives. `findFieldErrors` checks them together. */
export const entryFieldsSchema = z.object({
  concept: z.enum(manualConcepts),
  /** By default `installments` with a `totalAmount`, and otherwise the concept's usual one. */
  recurrence: z.enum(recurrences).optional(),
  description: createTextSchema(100).nullish(),
  startDate: dateSchema,
  endDate: dateSchema.nullish(),
  /** The whole amount, that of each period, or the installment. */
  amount: positiveMoneySchema.nullish(),
  percent: percentSchema.nullish(),
  totalAmount: positiveMoneySchema.nullish(),
  installmentCount: z.int().min(1).max(MAX_INSTALLMENT_COUNT).nullish(),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

/** As stored. An entry that is due once has `amount` equal to `totalAmount`. */
export interface EntryTerms {
  description: string | null;
  startDate: LocalDate;
  endDate: LocalDate | null;
  amount: string | null;
  percent: string | null;
  totalAmount: string | null;
}

export const termNames = [
  'description',
  'startDate',
  'endDate',
  'amount',
  'percent',
  'totalAmount',
] as const satisfies (keyof EntryTerms)[];

export const optionalFieldNames = [
  'endDate',
  'percent',
  'totalAmount',
  'installmentCount',
] as const;
type OptionalFieldName = (typeof optionalFieldNames)[number];

const REQUIRED = { code: 'REQUIRED', detail: 'is required' };

export function getRecurrence(terms: Pick<EntryTerms, 'amount' | 'totalAmount'>): Recurrence {
  if (terms.totalAmount === null) return 'recurring';
  return terms.amount === terms.totalAmount ? 'once' : 'installments';
}

function inferRecurrence(fields: EntryFields): Recurrence {
  if (fields.recurrence) return fields.recurrence;
  if (fields.totalAmount || fields.installmentCount) return 'installments';
  return fields.percent || fields.endDate
    ? 'recurring'
    : conceptRules[fields.concept].recurrences[0];
}

/** The fields that an entry may have besides `amount`, `description` and `startDate`. */
export function listAllowedFields(
  concept: EntryFields['concept'],
  recurrence: Recurrence,
): OptionalFieldName[] {
  if (recurrence === 'once') return [];
  if (recurrence === 'installments') return ['totalAmount', 'installmentCount'];
  return conceptRules[concept].allowsPercent ? ['endDate', 'percent'] : ['endDate'];
}

function findAmountErrors(fields: EntryFields, recurrence: Recurrence): FieldErrors {
  const { amount, totalAmount } = fields;
  const alternative = recurrence === 'installments' ? 'installmentCount' : 'percent';
  if (recurrence === 'installments' && !totalAmount) return { totalAmount: REQUIRED };
  if (!amount) return fields[alternative] ? {} : { amount: REQUIRED };
  if (fields[alternative]) {
    return {
      [alternative]: { code: 'CONFLICTS_WITH_AMOUNT', detail: 'must not come with amount' },
    };
  }
  if (!totalAmount || new Decimal(amount).lte(totalAmount)) return {};
  return {
    amount: { code: 'INSTALLMENT_EXCEEDS_TOTAL', detail: `exceeds totalAmount ${totalAmount}` },
  };
}

export function findFieldErrors(fields: EntryFields): FieldErrors {
  const { concept, description, startDate, endDate } = fields;
  const rule = conceptRules[concept];
  const recurrence = inferRecurrence(fields);
  if (!rule.recurrences.includes(recurrence)) {
    const detail = `must be ${rule.recurrences.join(' or ')} for concept ${concept}`;
    return { recurrence: { code: 'NOT_FOR_CONCEPT', detail } };
  }

  const allowedNames = listAllowedFields(concept, recurrence);
  const extraName = optionalFieldNames.find((name) => fields[name] && !allowedNames.includes(name));
  if (extraName) {
    const detail = `does not apply to concept ${concept} with recurrence ${recurrence}`;
    return { [extraName]: { code: 'NOT_FOR_CONCEPT', detail } };
  }

  const errors = findAmountErrors(fields, recurrence);
  if (rule.requiresDescription && !description) errors.description = REQUIRED;
  if (endDate && endDate < startDate) {
    errors.endDate = { code: 'ENTRY_END_BEFORE_START', detail: `is before startDate ${startDate}` };
  }
  return errors;
}

/** For `fields` without errors. `installmentCount` divides what `paidAmount` leaves of the total. */
export function resolveTerms(fields: EntryFields, paidAmount = '0'): EntryTerms {
  const { description = null, startDate, endDate = null, percent = null } = fields;
  const { amount = null, totalAmount = null, installmentCount } = fields;
  const terms = { description, startDate, endDate, amount, percent, totalAmount };
  if (inferRecurrence(fields) === 'once') return { ...terms, totalAmount: amount };
  if (!totalAmount || !installmentCount) return terms;

  const balance = Decimal.max(new Decimal(totalAmount).minus(paidAmount), '0.01');
  return { ...terms, amount: calculateInstallment(balance, installmentCount) };
}
