import { z } from 'zod';
import { dateSchema } from '../calendar';
import { exchangeRateSchema } from '../currencies';
import { moneySchema, positiveMoneySchema } from '../money';
import { searchQuerySchema } from '../pagination';
import { createTextSchema, idSchema } from '../text';
import { describeIssue } from '../validation';
import { accountCurrencySchema } from './accountSchemas';
import { allocatedInvoiceSchema, paymentSchema } from './allocationSchemas';

/** A `withdrawal` is a statement's charge that had no disbursement. */
export const transactionKindSchema = z.enum([
  'opening',
  'receipt',
  'disbursement',
  'withdrawal',
  'transfer',
  'fee',
]);
export type TransactionKind = z.infer<typeof transactionKindSchema>;

const operationFieldsSchema = z.object({
  id: idSchema.optional(),
  /** Defaults to today. */
  date: dateSchema.optional(),
  description: createTextSchema(500).optional(),
  /** What the bank charged for the operation. It becomes a transaction of its own. */
  fee: moneySchema.optional(),
});
export type OperationFields = z.infer<typeof operationFieldsSchema>;

/** With `invoiceIds` alone, an amount that does not cover them goes to the earliest due first. */
export const newReceiptSchema = paymentSchema.extend({
  ...operationFieldsSchema.shape,
  /** Defaults to the first invoice's. */
  counterpartyName: createTextSchema(300).optional(),
});
export type NewReceipt = z.infer<typeof newReceiptSchema>;

export const newFeeSchema = operationFieldsSchema
  .omit({ fee: true })
  .extend({ bankAccountId: idSchema, amount: positiveMoneySchema });
export type NewFee = z.infer<typeof newFeeSchema>;

/** `amount` and `fee` are in the source account's currency. */
export const newTransferSchema = operationFieldsSchema
  .extend({
    sourceAccountId: idSchema,
    targetAccountId: idSchema,
    amount: positiveMoneySchema,
    exchangeRate: exchangeRateSchema.optional(),
  })
  .refine(
    ({ sourceAccountId, targetAccountId }) => sourceAccountId !== targetAccountId,
    describeIssue('SAME_ACCOUNT', 'must differ from sourceAccountId', {
      path: ['targetAccountId'],
    }),
  );
export type NewTransfer = z.infer<typeof newTransferSchema>;

export const reversalSchema = z.object({ reason: createTextSchema(500) });

export const transactionQuerySchema = searchQuerySchema.extend({
  bankAccountId: idSchema.optional(),
  kind: transactionKindSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

/** An item of a list. */
export const transactionSummarySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  bankAccountId: z.string(),
  /** Shared by the transactions of one action, which are reversed together. */
  operationId: z.string(),
  kind: transactionKindSchema,
  date: z.string(),
  /** Negative when money leaves the account. */
  amount: z.string(),
  currency: accountCurrencySchema,
  exchangeRate: z.string().nullable(),
  counterpartyName: z.string().nullable(),
  description: z.string().nullable(),
  disbursementId: z.string().nullable(),
  /** Set in a reversing entry. */
  reversedTransactionId: z.string().nullable(),
  isReversed: z.boolean(),
  authorName: z.string().nullable(),
  createdAt: z.string(),
});
export type TransactionSummary = z.infer<typeof transactionSummarySchema>;

export const bankTransactionSchema = transactionSummarySchema.extend({
  invoiceIds: z.array(z.string()),
  allocations: z.array(allocatedInvoiceSchema),
  /** The other transactions of its operation. */
  relatedTransactions: z.array(transactionSummarySchema),
});
export type BankTransaction = z.infer<typeof bankTransactionSchema>;
