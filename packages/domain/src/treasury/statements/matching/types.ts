import type { LocalDate } from '../../../calendar';
import type { InvoiceSummary } from '../../../invoices/schemas';
import type { DisbursementSummary } from '../../disbursementSchemas';
import type { TransactionSummary } from '../../transactionSchemas';
import type { Suggestion } from '../matchSchemas';
import type { OwnAccount } from '../parsing/statementAccount';
import type { StatementLine } from '../schemas';

export type PendingLine = Pick<
  StatementLine,
  'id' | 'bankAccountId' | 'date' | 'amount' | 'description' | 'details'
>;

export type UnmatchedTransaction = Pick<
  TransactionSummary,
  'id' | 'bankAccountId' | 'kind' | 'date' | 'amount' | 'counterpartyName'
>;

export interface ApprovedDisbursement extends Pick<
  DisbursementSummary,
  'id' | 'bankAccountId' | 'amount' | 'payee'
> {
  requestDate: LocalDate;
}

export interface PayableInvoice extends Pick<
  InvoiceSummary,
  'id' | 'direction' | 'currency' | 'folio' | 'counterpartyRfc' | 'counterpartyName' | 'issueDate'
> {
  counterpartyKey: string;
  /** What is open and not reserved. */
  payableAmount: string;
  /** A payment complement has reduced it, with no bank transaction. */
  hasUnrecordedPayment: boolean;
}

/** One company's pending lines, and everything that they may match. */
export interface MatchingInput {
  accounts: OwnAccount[];
  /** The oldest first. */
  lines: PendingLine[];
  /** The oldest of each account first. */
  transactions: UnmatchedTransaction[];
  disbursements: ApprovedDisbursement[];
  /** The earliest due first. */
  invoices: PayableInvoice[];
  /** Amounts that Mark paid or a payment complement has settled, with no bank transaction. */
  unrecordedAmounts: string[];
}

export interface AnalyzedLine extends PendingLine {
  /** The description and the details. */
  text: string;
  currency: string | undefined;
  dayNumber: number;
  /** The counterparties whose name or RFC is in its text. */
  counterpartyKeys: string[];
  /** The numbers in its text that may be a folio or an account, without leading zeros. */
  numbers: string[];
}

/** A rule that suggests a target takes it, so no later call suggests it again. */
export type MatchingRule = (line: AnalyzedLine) => Suggestion | undefined;
