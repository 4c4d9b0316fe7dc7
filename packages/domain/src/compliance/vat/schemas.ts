import { z } from 'zod';
import { invoiceFilterSchema, invoiceSchema } from '../../invoices/schemas';
import { moneySchema } from '../../money';
import { pageQuerySchema } from '../../pagination';

/** Collected from customers, before VAT. */
export const incomeFigures = [
  'standardIncome',
  'borderIncome',
  'zeroRatedIncome',
  'exemptIncome',
] as const;

export const customerFigures = [
  ...incomeFigures,
  'standardCollected',
  'borderCollected',
  'withheldByCustomers',
] as const;

/** Tax that was paid to suppliers and fails a requirement of the credit, by cause. */
export const creditExclusions = [
  'noTaxEffect',
  'cashPayment',
  'listedSupplier',
  'foreignSupplier',
] as const;
export type CreditExclusion = (typeof creditExclusions)[number];

/** Each is a sum over the month's payments, in MXN. */
export const vatFigures = [
  ...customerFigures,
  ...creditExclusions,
  'paidValue',
  'withheldFromSuppliers',
  // The sum of the next two. What was withheld is credited a month later (LIVA 5 IV).
  'creditable',
  'currentCredit',
  'deferredCredit',
  // The part of the suppliers' VAT that proration assigns to exempt activities.
  'exemptShare',
  // Excludes foreign tax, which is not VAT.
  'nonCreditable',
] as const;
export type VatFigure = (typeof vatFigures)[number];

// An object and not a record, so that the OpenAPI document names each figure.
export const vatFiguresSchema = z.object(
  Object.fromEntries(vatFigures.map((name) => [name, z.string()])) as Record<
    VatFigure,
    z.ZodString
  >,
);
export type VatFigures = z.infer<typeof vatFiguresSchema>;

const vatResultSchema = z.object({
  /** The previous month's `deferredCredit`. */
  previousDeferredCredit: z.string(),
  /** The previous month's `remainingCredit`. */
  carriedCredit: z.string(),
  /** Replaces `carriedCredit`. */
  statedCredit: z.string().nullable(),
  appliedCredit: z.string(),
  payableAmount: z.string(),
  /** In whole pesos. */
  roundedPayableAmount: z.string(),
  remainingCredit: z.string(),
});
export type VatResult = z.infer<typeof vatResultSchema>;

export const vatReturnSchema = vatResultSchema.extend({
  month: z.string(),
  figures: vatFiguresSchema,
  /** Below 100 in a month with exempt income. */
  creditablePercentage: z.string(),
  /** `withheldFromSuppliers` in whole pesos. No credit offsets it. */
  roundedWithheldAmount: z.string(),
  /** Payments in a foreign currency that have no exchange rate, and so are in no figure. */
  leftOutCount: z.number(),
  /** The month's PUE invoices that are not fully paid. */
  unpaidPueCounts: z.object({ issued: z.number(), received: z.number() }),
});
export type VatReturn = z.infer<typeof vatReturnSchema>;

/** Null restores the carried credit. */
export const statedCreditSchema = z.object({ amount: moneySchema.nullable() });

export const paymentSummarySchema = invoiceSchema
  .pick({
    direction: true,
    uuid: true,
    folio: true,
    counterpartyKey: true,
    counterpartyRfc: true,
    counterpartyName: true,
    currency: true,
  })
  .extend({
    /** The settlement's. */
    id: z.string(),
    invoiceId: z.string(),
    date: z.string(),
    /** In `currency`. */
    amount: z.string(),
    /** `invoiceId` is then a credit note. */
    isRefund: z.boolean(),
  });
export type PaymentSummary = z.infer<typeof paymentSummarySchema>;

export const vatPaymentSchema = paymentSummarySchema.extend({
  /** The payment's part of the requested figure. Null for `leftOut`. */
  figureAmount: z.string().nullable(),
});
export type VatPayment = z.infer<typeof vatPaymentSchema>;

const vatPaymentFilterSchema = invoiceFilterSchema
  .pick({ counterpartyKey: true })
  .extend({ figure: z.enum([...vatFigures, 'leftOut']) });
export type VatPaymentFilter = z.infer<typeof vatPaymentFilterSchema>;

export const vatPaymentQuerySchema = vatPaymentFilterSchema.extend(pageQuerySchema.shape);
export type VatPaymentQuery = z.infer<typeof vatPaymentQuerySchema>;
