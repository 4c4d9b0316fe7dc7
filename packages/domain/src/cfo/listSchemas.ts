// The lists that the dashboard's figures open. A figure is the sum of its list's MXN amounts.
import { z } from 'zod';
import { dateSchema } from '../calendar';
import { directionSchema, invoiceFilterSchema, invoiceSummarySchema } from '../invoices/schemas';
import { pageQuerySchema, type PageQuery } from '../pagination';
import { bankAccountSchema } from '../treasury/accountSchemas';
import { transactionSummarySchema } from '../treasury/transactionSchemas';
import { agingBucketSchema } from './aging';
import { dashboardScopeSchema } from './schemas';

const amountBasisSchema = z.enum(['open', 'invoiced']);
export const amountBases = amountBasisSchema.options;
export type AmountBasis = z.infer<typeof amountBasisSchema>;

/** Each document is in one. Only `counted` makes up the totals, the aging and the rankings. */
const invoiceCategorySchema = z.enum(['counted', 'unappliedCredit', 'missingRate', 'intercompany']);
export type InvoiceCategory = z.infer<typeof invoiceCategorySchema>;

export const figureFilterSchema = dashboardScopeSchema.extend({
  ...invoiceFilterSchema.pick({ counterpartyKey: true, search: true }).shape,
  direction: directionSchema,
  basis: amountBasisSchema.default('open'),
  category: invoiceCategorySchema.default('counted'),
  agingBucket: agingBucketSchema.optional(),
});
export type FigureFilter = z.infer<typeof figureFilterSchema>;

export const figureQuerySchema = figureFilterSchema.extend(pageQuerySchema.shape);
export type FigureQuery = z.infer<typeof figureQuerySchema>;

const convertedRecordSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  currency: z.string(),
  amount: z.string(),
  /** Both are null where no rate is known. */
  exchangeRate: z.string().nullable(),
  amountMxn: z.string().nullable(),
});
export type ConvertedRecord = z.infer<typeof convertedRecordSchema>;

/** `amount` is what was open at `asOf`, or on the `invoiced` basis the total, negative in a credit note. */
export const figureInvoiceSchema = invoiceSummarySchema
  .pick({
    type: true,
    uuid: true,
    folio: true,
    counterpartyName: true,
    issueDate: true,
    dueDate: true,
  })
  .extend({ ...convertedRecordSchema.shape, daysPastDue: z.number() });
export type FigureInvoice = z.infer<typeof figureInvoiceSchema>;

export const accountQuerySchema = dashboardScopeSchema.extend(pageQuerySchema.shape);

/** `amount` is the balance at `asOf`. */
export const figureAccountSchema = bankAccountSchema
  .pick({ bank: true, name: true, clabe: true })
  .extend(convertedRecordSchema.shape);
export type FigureAccount = z.infer<typeof figureAccountSchema>;

const flowSchema = z.enum(['inflow', 'outflow']);
export const flows = flowSchema.options;
export type Flow = z.infer<typeof flowSchema>;

/** Without `date`, every day of the cash flow. */
export const flowQuerySchema = accountQuerySchema.extend({
  date: dateSchema.optional(),
  flow: flowSchema.optional(),
});
export type FlowQuery = z.infer<typeof flowQuerySchema>;
export type FlowFilter = Omit<FlowQuery, keyof PageQuery>;

export const figureTransactionSchema = transactionSummarySchema
  .pick({ kind: true, date: true, counterpartyName: true, description: true })
  .extend(convertedRecordSchema.shape);
export type FigureTransaction = z.infer<typeof figureTransactionSchema>;
