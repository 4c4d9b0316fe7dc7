import { z } from 'zod';
import { requireReadInAny } from '../access';
import { dateSchema } from '../calendar';
import { listedStatusSchema } from '../compliance/listedStatus';
import { currencySchema } from '../currencies';
import { pageQuerySchema, searchQuerySchema } from '../pagination';
import { createTextSchema } from '../text';
import { createStatusEventSchema } from '../timeline';
import { invoiceStatuses } from './statuses';

export const invoiceReadRule = requireReadInAny('invoices', 'treasury', 'cfo');

export const directionSchema = z.enum(['issued', 'received']);
export type InvoiceDirection = z.infer<typeof directionSchema>;

/** CFDI types I, E and P. */
export const invoiceTypeSchema = z.enum(['invoice', 'creditNote', 'paymentComplement']);
export type InvoiceType = z.infer<typeof invoiceTypeSchema>;

export const invoiceStatusSchema = z.enum(invoiceStatuses);

/** PUE is paid at once. PPD is paid later, and each payment needs a payment complement. */
export const paymentMethodSchema = z.enum(['PUE', 'PPD']);

/** Without `type`, payment complements are left out. */
export const invoiceFilterSchema = z
  .object({
    direction: directionSchema,
    type: invoiceTypeSchema,
    status: invoiceStatusSchema,
    search: searchQuerySchema.shape.search,
    counterpartyKey: createTextSchema(400),
    currency: currencySchema,
    paymentMethod: paymentMethodSchema,
    issuedFrom: dateSchema,
    issuedThrough: dateSchema,
  })
  .partial();
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

export const invoiceQuerySchema = invoiceFilterSchema.extend({
  ...pageQuerySchema.shape,
  isOpen: z.stringbool().optional(),
  /** The latest issue date first by default, or the earliest due date first. */
  sort: z.enum(['issueDate', 'dueDate']).optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;

/** An item of a list. */
export const invoiceSummarySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  type: invoiceTypeSchema,
  direction: directionSchema,
  status: invoiceStatusSchema,
  uuid: z.string().nullable(),
  folio: z.string().nullable(),
  counterpartyRfc: z.string(),
  counterpartyName: z.string(),
  issueDate: z.string(),
  dueDate: z.string(),
  currency: z.string(),
  subtotal: z.string(),
  tax: z.string(),
  total: z.string(),
  /** What is unpaid, or of a credit note unapplied. Zero in a draft or cancelled invoice. */
  openAmount: z.string(),
  /** What approved disbursements are about to pay. */
  reservedAmount: z.string(),
  xmlKey: z.string().nullable(),
  pdfKey: z.string().nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const settlementKindSchema = z.enum(['payment', 'manual', 'creditNote', 'complement']);

/** A reduction of an invoice, as that invoice or its credit note or payment complement shows it. */
export const settlementSchema = z.object({
  id: z.string(),
  kind: settlementKindSchema,
  date: z.string(),
  amount: z.string(),
  currency: z.string(),
  /** Less than `amount` where a complement reports a payment that is recorded too. */
  countedAmount: z.string(),
  transactionId: z.string().nullable(),
  /** The other of the two documents. */
  relatedInvoiceId: z.string().nullable(),
  relatedFolio: z.string().nullable(),
  relatedUuid: z.string().nullable(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  counterpartyKey: z.string(),
  description: z.string().nullable(),
  paymentMethod: paymentMethodSchema.nullable(),
  exchangeRate: z.string().nullable(),
  discount: z.string(),
  withheldTax: z.string(),
  withheldVat: z.string(),
  localTax: z.string(),
  localWithheldTax: z.string(),
  settledAmount: z.string(),
  isFromStampedXml: z.boolean(),
  /** A supplier's status on SAT's 69-B list. */
  listedStatus: listedStatusSchema.nullable(),
  /** The invoices that a credit note or payment complement names, saved or not. */
  relatedUuids: z.array(z.string()),
  settlements: z.array(settlementSchema),
  timeline: z.array(createStatusEventSchema(invoiceStatusSchema)),
});
export type Invoice = z.infer<typeof invoiceSchema>;
