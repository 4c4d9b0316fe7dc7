import { z } from 'zod';
import { moneySchema } from '../../money';
import { searchQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { disbursementStatusSchema } from '../../treasury/disbursementSchemas';
import { payingAccountSchema } from './payingAccounts';

/** `amount` is the one that the clerk saw. Treasury may have changed it since. */
export const paymentRequestSchema = z.object({ amount: moneySchema.optional() });
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

/** A disbursement that is linked to a period, as payroll sees it. */
const periodDisbursementSchema = z.object({
  id: z.string(),
  periodId: z.string(),
  account: payingAccountSchema,
  amount: z.string(),
  status: z.enum([...disbursementStatusSchema.options, 'reversed']),
  rejectReason: z.string().nullable(),
  /** False if it is for an amount and not for employees, like one that treasury entered. */
  hasLines: z.boolean(),
  /** Not counting the discarded ones. */
  fileCount: z.number(),
});
export type PeriodDisbursement = z.infer<typeof periodDisbursementSchema>;

export const periodPaymentSchema = z.object({
  /** That of the part of `netTotal` that is furthest from paid. */
  status: z.enum(['unrequested', 'requested', 'approved', 'paid']),
  netTotal: z.string(),
  /** What "Request payment" would request. */
  unrequestedAmount: z.string(),
  hasDefaultAccount: z.boolean(),
  disbursements: z.array(periodDisbursementSchema),
});
export type PeriodPayment = z.infer<typeof periodPaymentSchema>;

const omissionReasons = [
  'zeroNet',
  'paidOtherwise',
  'missingClabe',
  'invalidClabe',
  'unreachableBank',
  'invalidName',
  'invalidEmployeeNumber',
] as const;
export type OmissionReason = (typeof omissionReasons)[number];

/** In a file already, in the next file, or in none. */
export const paymentLineStatuses = ['filed', 'ready', 'omitted'] as const;
export type PaymentLineStatus = (typeof paymentLineStatuses)[number];

/** One employee's part of a disbursement. */
export const paymentLineSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeNumber: z.string(),
  amount: z.string(),
  /** The one in its file, or else the employee's current one. */
  clabe: z.string().nullable(),
  dispersalFileId: z.string().nullable(),
  status: z.enum(paymentLineStatuses),
  omissionReason: z.enum(omissionReasons).nullable(),
});
export type PaymentLine = z.infer<typeof paymentLineSchema>;

export const paymentLineQuerySchema = searchQuerySchema.extend({
  status: z.enum(paymentLineStatuses).optional(),
});
export type PaymentLineQuery = z.infer<typeof paymentLineQuerySchema>;

/** Either value takes the line out of its file, as when the bank returns its transfer. */
export const paymentLineChangesSchema = z.object({
  isPaidOtherwise: z.boolean(),
  /** The file in which the clerk saw the line. A repeated request must not take it out of a later one. */
  dispersalFileId: idSchema.nullable().default(null),
});
export type PaymentLineChanges = z.infer<typeof paymentLineChangesSchema>;

/** `amount` is the total of the `ready` lines that the clerk saw. */
export const newDispersalFileSchema = paymentRequestSchema.extend({ id: idSchema.optional() });
export type NewDispersalFile = z.infer<typeof newDispersalFileSchema>;

export const dispersalFileSchema = z.object({
  id: z.string(),
  disbursementId: z.string(),
  name: z.string(),
  paymentDate: z.string(),
  paymentCount: z.number(),
  amount: z.string(),
  isDiscarded: z.boolean(),
});
export type DispersalFile = z.infer<typeof dispersalFileSchema>;

const lineTotalSchema = z.object({ lineCount: z.number(), amount: z.string() });

/** If the disbursement has lines, the three totals sum to its amount. */
export const dispersalSchema = periodDisbursementSchema.extend({
  totals: z.object({ filed: lineTotalSchema, ready: lineTotalSchema, omitted: lineTotalSchema }),
  files: z.array(dispersalFileSchema),
});
export type Dispersal = z.infer<typeof dispersalSchema>;
