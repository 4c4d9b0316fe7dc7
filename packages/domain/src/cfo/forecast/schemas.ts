import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { obligationSchema } from '../../compliance/calendar/schemas';
import { directionSchema } from '../../invoices/schemas';
import { pageQuerySchema } from '../../pagination';
import { periodKinds } from '../../payroll/periodSchemas';
import { dashboardScopeSchema } from '../schemas';

export const forecastQuerySchema = dashboardScopeSchema.pick({ companyId: true });

const invoiceItemKindSchema = z.enum(['receivables', 'payables', 'overduePayables']);

/** Every amount of the forecast is in MXN. An item's is negative when money leaves. */
const itemFields = { id: z.string(), date: z.string(), amount: z.string() };
const companyFields = { companyId: z.string(), companyName: z.string() };
const dateRangeFields = { start: z.string(), end: z.string() };

/** The invoices that are due on `date` or, in a week's items, in that week. */
const invoiceItemSchema = z.object({
  ...itemFields,
  kind: invoiceItemKindSchema,
  invoiceCount: z.number(),
});
export type InvoiceItem = z.infer<typeof invoiceItemSchema>;

const companyItemSchema = z.discriminatedUnion('kind', [
  z.object({
    ...itemFields,
    ...companyFields,
    kind: z.literal('transaction'),
    transactionId: z.string(),
    name: z.string().nullable(),
  }),
  z.object({
    ...itemFields,
    ...companyFields,
    kind: z.literal('disbursement'),
    disbursementId: z.string(),
    payee: z.string(),
  }),
  z.object({
    ...itemFields,
    ...companyFields,
    ...dateRangeFields,
    kind: z.literal('payroll'),
    periodKind: z.enum(periodKinds),
    payGroupName: z.string().nullable(),
    /** The period whose figures these are: an earlier one if `isRepeated`. */
    periodId: z.string(),
    isRepeated: z.boolean(),
  }),
  z.object({
    ...itemFields,
    ...companyFields,
    kind: z.literal('obligation'),
    obligation: obligationSchema.pick({
      kind: true,
      periodStart: true,
      periodEnd: true,
      status: true,
    }),
  }),
]);
export type CompanyItem = z.infer<typeof companyItemSchema>;
export type ForecastItem = InvoiceItem | CompanyItem;

/** The balance at the end of `date`. */
const balanceSchema = z.object({ date: z.string(), amount: z.string() });
export type DailyBalance = z.infer<typeof balanceSchema>;

const weekSchema = z.object({
  ...dateRangeFields,
  closingBalance: z.string(),
  items: z.array(z.union([invoiceItemSchema, companyItemSchema])),
});
export type ForecastWeek = z.infer<typeof weekSchema>;

export const forecastSchema = z.object({
  ...dateRangeFields,
  /** With any of these missing, the balances do not say whether payroll is covered. */
  missingInputs: z.array(z.enum(['bankAccount', 'payroll'])),
  openingBalance: z.string(),
  balances: z.array(balanceSchema),
  lowestBalance: balanceSchema,
  firstNegativeBalance: balanceSchema.nullable(),
  /** Of several companies, each one's first negative balance on its own. */
  companyShortfalls: z.array(balanceSchema.extend(companyFields)),
  paydays: z.array(z.string()),
  weeks: z.array(weekSchema),
  /** Not in the balances. */
  overdueReceivables: z.string(),
  /** The invoices, accounts and disbursements that are left out for lack of an exchange rate. */
  unconvertedCount: z.number(),
  /** The period that each pay group repeats. */
  payrollAssumptions: z.array(
    z.object({
      ...companyFields,
      ...dateRangeFields,
      periodId: z.string(),
      payGroupName: z.string().nullable(),
      /** Null if the period was calculated with the company's own rates. */
      assumedRates: z
        .object({ workRiskPercent: z.string(), stateTaxPercent: z.string() })
        .nullable(),
    }),
  ),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const forecastInvoiceFilterSchema = forecastQuerySchema.extend({
  direction: directionSchema,
  dueFrom: dateSchema.optional(),
  dueThrough: dateSchema,
});
export type ForecastInvoiceFilter = z.infer<typeof forecastInvoiceFilterSchema>;

export const forecastInvoiceQuerySchema = forecastInvoiceFilterSchema.extend(pageQuerySchema.shape);
export type ForecastInvoiceQuery = z.infer<typeof forecastInvoiceQuerySchema>;
