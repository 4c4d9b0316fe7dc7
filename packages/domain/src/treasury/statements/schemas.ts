import { z } from 'zod';
import { pageQuerySchema } from '../../pagination';
import { importReportSchema } from '../../spreadsheets/schemas';
import { bankAccountSchema } from '../accountSchemas';
import { transactionSummarySchema } from '../transactionSchemas';
import { matchKindSchema, suggestionSchema } from './matchSchemas';

/** The result of an import, or its preview. */
export const statementReportSchema = importReportSchema.extend({
  /** Null in a preview, and if no line was new. */
  importId: z.string().nullable(),
  /** These three describe the whole file. */
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  closingBalance: z.string().nullable(),
  newCount: z.number(),
  /** Of the new lines. */
  depositTotal: z.string(),
  chargeTotal: z.string(),
  /** The first of the new lines. */
  newLines: z.array(
    z.object({
      rowNumber: z.number(),
      date: z.string(),
      amount: z.string(),
      description: z.string(),
    }),
  ),
  /** Lines that an earlier import added. */
  duplicateCount: z.number(),
  /** Lines before the account's opening date. Its opening balance includes them. */
  beforeOpeningCount: z.number(),
  zeroAmountCount: z.number(),
});
export type StatementReport = z.infer<typeof statementReportSchema>;

export const statementImportSchema = z.object({
  id: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  lineCount: z.number(),
  /** An import can be deleted only while it is 0. */
  matchedCount: z.number(),
  authorName: z.string().nullable(),
  createdAt: z.string(),
});
export type StatementImport = z.infer<typeof statementImportSchema>;

/** `done` is matched or ignored. */
export const lineQuerySchema = pageQuerySchema.extend({
  status: z.enum(['pending', 'done']).default('pending'),
});
export type LineQuery = z.infer<typeof lineQuerySchema>;

export const statementLineSchema = z.object({
  id: z.string(),
  bankAccountId: z.string(),
  date: z.string(),
  /** Negative for a charge. */
  amount: z.string(),
  /** The bank's balance after the line. */
  balance: z.string().nullable(),
  description: z.string(),
  details: z.string().nullable(),
  status: z.enum(['pending', 'matched', 'ignored']),
  matchKind: matchKindSchema.nullable(),
  transaction: transactionSummarySchema
    .pick({ id: true, kind: true, date: true, counterpartyName: true })
    .nullable(),
  /** Whether undoing the match reverses `transaction`. */
  undoReversesTransaction: z.boolean(),
  /** Only in the list of pending lines. */
  suggestion: suggestionSchema.optional(),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

/** An account's statements against its books. */
export const reconciliationSchema = z.object({
  bankAccount: bankAccountSchema,
  pendingCount: z.number(),
  /** Of the last imported line. Null before the first import. */
  date: z.string().nullable(),
  /** At the end of `date`. Null if the statement has none. */
  balances: z
    .object({
      statement: z.string(),
      books: z.string(),
      /** `statement` less `books`. */
      difference: z.string(),
    })
    .nullable(),
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;
