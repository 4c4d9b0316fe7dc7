// Every amount is in MXN, unless its name says otherwise.
import { z } from 'zod';
import { dateSchema } from '../calendar';
import { idSchema } from '../text';
import { agingSchema } from './aging';

export const CASH_FLOW_DAY_COUNT = 90;

export const dashboardScopeSchema = z.object({
  /** By default, every company where the user has `cfo`. */
  companyId: idSchema.optional(),
  /** By default, today in each company's time zone. */
  asOf: dateSchema.optional(),
});
export type DashboardScope = z.infer<typeof dashboardScopeSchema>;

export const invoiceTotalSchema = z.object({ total: z.string(), invoiceCount: z.number() });
export type InvoiceTotal = z.infer<typeof invoiceTotalSchema>;

const rankedCounterpartySchema = z.object({
  counterpartyKey: z.string(),
  name: z.string(),
  amount: z.string(),
});
export type RankedCounterparty = z.infer<typeof rankedCounterpartySchema>;

const rankingSchema = invoiceTotalSchema.extend({
  /** The five largest, the largest first. */
  topCounterparties: z.array(rankedCounterpartySchema),
  /** Documents in a foreign currency that have no rate, and so are in no amount. */
  missingRateCount: z.number(),
});
export type Ranking = z.infer<typeof rankingSchema>;

const directionFiguresSchema = rankingSchema.extend({
  aging: agingSchema,
  /** Credit notes that reduce no invoice yet. */
  unappliedCredit: invoiceTotalSchema,
  /** Invoices between the companies shown, which `total` leaves out. */
  intercompany: invoiceTotalSchema,
});
export type DirectionFigures = z.infer<typeof directionFiguresSchema>;

const cashFlowDaySchema = z.object({
  date: z.string(),
  inflow: z.string(),
  outflow: z.string(),
  /** At the end of the day. */
  balance: z.string(),
});
export type CashFlowDay = z.infer<typeof cashFlowDaySchema>;

export const cfoDashboardSchema = z.object({
  /** The latest of the companies' dates. */
  asOf: z.string(),
  receivables: directionFiguresSchema,
  payables: directionFiguresSchema,
  bankAccountCount: z.number(),
  bankBalance: z.string(),
  /** In the USD accounts of companies that have no rate. Null if there is no such account. */
  unconvertedUsdBalance: z.string().nullable(),
  cashFlow: z.object({ inflow: z.string(), outflow: z.string(), days: z.array(cashFlowDaySchema) }),
});
export type CfoDashboard = z.infer<typeof cfoDashboardSchema>;

/** By the amount invoiced in the 12 months through `asOf`, less credit notes. */
export const invoicedRankingsSchema = z.object({
  customers: rankingSchema,
  suppliers: rankingSchema,
});
export type InvoicedRankings = z.infer<typeof invoicedRankingsSchema>;
