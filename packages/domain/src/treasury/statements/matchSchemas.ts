import { z } from 'zod';
import { errorDescriptionSchema } from '../../errors';
import { positiveMoneySchema } from '../../money';
import { idSchema } from '../../text';
import { newReceiptSchema } from '../transactionSchemas';

/** Of one request. It bounds how long the ledger stays locked. */
export const MAX_CONFIRMATION_COUNT = 100;

const transactionMatchSchema = z.object({
  kind: z.literal('transaction'),
  transactionId: idSchema,
});

/** Pays an approved disbursement on the line's date. */
const disbursementMatchSchema = z.object({
  kind: z.literal('disbursement'),
  disbursementId: idSchema,
});

/** Records a receipt for a deposit and a withdrawal for a charge, with or without invoices. */
export const paymentMatchSchema = newReceiptSchema
  .pick({
    invoiceIds: true,
    allocations: true,
    exchangeRate: true,
    counterpartyName: true,
    description: true,
  })
  .extend({ kind: z.literal('payment') });

const feeMatchSchema = z.object({ kind: z.literal('fee') });

export const transferMatchSchema = z.object({
  kind: z.literal('transfer'),
  otherAccountId: idSchema,
  /** What left or reached the other account. Required if it is in another currency. */
  otherAmount: positiveMoneySchema.optional(),
});
export type TransferMatch = z.infer<typeof transferMatchSchema>;

/** What a statement line is in the books. */
export const matchSchema = z.discriminatedUnion('kind', [
  transactionMatchSchema,
  disbursementMatchSchema,
  paymentMatchSchema,
  feeMatchSchema,
  transferMatchSchema,
]);
export type Match = z.infer<typeof matchSchema>;
export type MatchInput = z.input<typeof matchSchema>;

export const matchKindSchema = z.enum([
  'transaction',
  'disbursement',
  'payment',
  'fee',
  'transfer',
]);

/** A response's form of `matchSchema`. */
const suggestedMatchSchema = z.discriminatedUnion('kind', [
  transactionMatchSchema,
  disbursementMatchSchema,
  z.object({
    kind: z.literal('payment'),
    allocations: z.array(z.object({ invoiceId: z.string(), amount: z.string() })),
  }),
  feeMatchSchema,
  transferMatchSchema.omit({ otherAmount: true }),
]);

export const suggestionSchema = z.object({
  /** The body that confirms it. */
  match: suggestedMatchSchema,
  /** More than the amount agrees, and nothing else fits as well. */
  isSure: z.boolean(),
  /** The counterparty, the payee or the other account. */
  name: z.string().optional(),
  /** Of the recorded transaction. */
  date: z.string().optional(),
  /** Of the invoices. */
  folios: z.array(z.string()).optional(),
  /** What stays open on an invoice that the line pays in part. */
  remainingAmount: z.string().optional(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** The oldest lines first. */
export const sureMatchesSchema = z.object({
  items: z.array(z.object({ lineId: z.string(), match: suggestedMatchSchema })),
  depositTotal: z.string(),
  chargeTotal: z.string(),
});
export type SureMatches = z.infer<typeof sureMatchesSchema>;

export const confirmationsSchema = z.object({
  items: z
    .array(z.object({ lineId: idSchema, match: matchSchema }))
    .min(1)
    .max(MAX_CONFIRMATION_COUNT),
});
export type Confirmations = z.infer<typeof confirmationsSchema>;

export const confirmationResultSchema = z.object({
  confirmedCount: z.number(),
  failures: z.array(errorDescriptionSchema.extend({ lineId: z.string() })),
});
export type ConfirmationResult = z.infer<typeof confirmationResultSchema>;
