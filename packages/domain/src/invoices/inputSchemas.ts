import { z } from 'zod';
import { dateSchema } from '../calendar';
import { currencySchema, exchangeRateSchema } from '../currencies';
import { rfcSchema } from '../identifiers';
import { moneySchema } from '../money';
import { createTextSchema, idSchema } from '../text';
import { createFieldCheck, describeIssue } from '../validation';
import { findInvoiceErrors } from './fieldRules';
import { directionSchema, invoiceStatusSchema, paymentMethodSchema } from './schemas';

const MAX_RELATED_INVOICE_COUNT = 200;

/** SAT's fiscal folio, in upper case. */
export const cfdiUuidSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (text) => z.regexes.guid.test(text),
    describeIssue('INVALID_UUID', 'must be a UUID of 36 characters'),
  );

export const invoiceFieldsSchema = z.object({
  direction: directionSchema,
  uuid: cfdiUuidSchema.nullable(),
  folio: createTextSchema(70).nullable(),
  description: createTextSchema(1000).nullable(),
  counterpartyRfc: rfcSchema,
  counterpartyName: createTextSchema(300),
  issueDate: dateSchema,
  dueDate: dateSchema,
  paymentMethod: paymentMethodSchema.nullable(),
  currency: currencySchema,
  exchangeRate: exchangeRateSchema.nullable(),
  subtotal: moneySchema,
  discount: moneySchema,
  tax: moneySchema,
  withheldTax: moneySchema,
  /** The part of `withheldTax` that is VAT. */
  withheldVat: moneySchema,
  localTax: moneySchema,
  localWithheldTax: moneySchema,
  total: moneySchema,
});
export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;

const optionalAmountSchema = moneySchema.default('0.00');

/**
 * `status` defaults to `stamped` with a `uuid` and `draft` without, `dueDate` to the counterparty's
 * terms, and a USD `exchangeRate` to the rate table's.
 */
export const newInvoiceSchema = invoiceFieldsSchema
  .partial({
    uuid: true,
    folio: true,
    description: true,
    dueDate: true,
    paymentMethod: true,
    exchangeRate: true,
  })
  .extend({
    id: idSchema.optional(),
    type: z.enum(['invoice', 'creditNote']).default('invoice'),
    status: invoiceStatusSchema.optional(),
    /** The invoices that a credit note reduces, in order. */
    relatedUuids: z.array(cfdiUuidSchema).max(MAX_RELATED_INVOICE_COUNT).default([]),
    currency: currencySchema.default('MXN'),
    discount: optionalAmountSchema,
    withheldTax: optionalAmountSchema,
    withheldVat: optionalAmountSchema,
    localTax: optionalAmountSchema,
    localWithheldTax: optionalAmountSchema,
  })
  .check(createFieldCheck(findInvoiceErrors));
export type NewInvoice = z.infer<typeof newInvoiceSchema>;

/** A draft that gets its `uuid` is stamped, unless `status` is `draft`. */
export const invoiceChangesSchema = invoiceFieldsSchema
  .extend({ status: z.enum(['draft', 'stamped']) })
  .partial();
export type InvoiceChanges = z.infer<typeof invoiceChangesSchema>;

export const creditApplicationSchema = z.object({ invoiceId: idSchema });
