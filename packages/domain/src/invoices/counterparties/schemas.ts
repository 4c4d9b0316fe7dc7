import { z } from 'zod';
import { rfcSchema } from '../../identifiers';
import { searchQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { invoiceFieldsSchema } from '../inputSchemas';
import { directionSchema, invoiceFilterSchema } from '../schemas';

/** The value of the SQL function `get_default_payment_term_days`, for a form that is not saved yet. */
export const DEFAULT_PAYMENT_TERM_DAYS = 30;

const MAX_PAYMENT_TERM_DAYS = 365;

/** A customer (direction `issued`) or a supplier (`received`). */
export const counterpartySchema = z.object({
  id: z.string(),
  direction: directionSchema,
  /** The `counterpartyKey` of its invoices. */
  key: z.string(),
  rfc: z.string(),
  name: z.string(),
  paymentTermDays: z.number(),
});
export type Counterparty = z.infer<typeof counterpartySchema>;

export const counterpartyQuerySchema = searchQuerySchema.extend({
  direction: directionSchema.optional(),
  key: invoiceFilterSchema.shape.counterpartyKey,
});
export type CounterpartyQuery = z.infer<typeof counterpartyQuerySchema>;

export const paymentTermsSchema = z.object({
  paymentTermDays: z.int().min(0).max(MAX_PAYMENT_TERM_DAYS),
});

export const newCounterpartySchema = paymentTermsSchema.extend({
  id: idSchema.optional(),
  direction: directionSchema,
  rfc: rfcSchema,
  name: invoiceFieldsSchema.shape.counterpartyName,
});
export type NewCounterparty = z.infer<typeof newCounterpartySchema>;

export const editedCounterpartySchema = counterpartySchema.extend({
  /** The invoices whose `dueDate` the edit changed. */
  movedInvoiceCount: z.number(),
});
export type EditedCounterparty = z.infer<typeof editedCounterpartySchema>;
