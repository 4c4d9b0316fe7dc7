import { Decimal, serializeMoney } from '../../../money';
import { isCharge } from '../lineAmounts';
import type { Suggestion } from '../matchSchemas';
import { getDayNumber, NEAR_DAY_COUNT } from './dates';
import { createTargetIndex } from './targetIndex';
import type { AnalyzedLine, PayableInvoice } from './types';

/** Finds invoices in the account's currency: issued ones for a deposit, and suppliers' for a charge. */
export type InvoiceFinder = (
  line: AnalyzedLine,
  keys: string[],
  maxCount?: number,
) => PayableInvoice[];

interface TakeOptions {
  isSure?: boolean;
  /** What the line pays of its only invoice. */
  partialAmount?: string;
}

/** The invoices that no suggestion has taken. */
interface InvoicePool {
  createFinder(getKey: (invoice: PayableInvoice) => string): InvoiceFinder;
  /** Undefined without `paidInvoices`. */
  takeInvoices(
    line: AnalyzedLine,
    paidInvoices?: PayableInvoice[],
    options?: TakeOptions,
  ): Suggestion | undefined;
}

export function createInvoicePool(invoices: PayableInvoice[]): InvoicePool {
  const takenInvoices = new Set<PayableInvoice>();

  function createFinder(getKey: (invoice: PayableInvoice) => string): InvoiceFinder {
    const findInvoices = createTargetIndex(
      invoices,
      takenInvoices,
      (invoice) => `${invoice.direction} ${invoice.currency} ${getKey(invoice)}`,
    );
    return (line, keys, maxCount = 2) => {
      const direction = isCharge(line) ? 'received' : 'issued';
      return keys.flatMap((key) => findInvoices(`${direction} ${line.currency} ${key}`, maxCount));
    };
  }

  function takeInvoices(
    line: AnalyzedLine,
    paidInvoices: PayableInvoice[] = [],
    { isSure = false, partialAmount }: TakeOptions = {},
  ): Suggestion | undefined {
    const [firstInvoice] = paidInvoices;
    if (!firstInvoice) return undefined;

    for (const invoice of paidInvoices) takenInvoices.add(invoice);
    const allocations = paidInvoices.map(({ id, payableAmount }) => ({
      invoiceId: id,
      amount: partialAmount ?? payableAmount,
    }));
    // An earlier payment may be for the previous month's invoice of the same amount.
    const followsIssue = paidInvoices.every(
      ({ issueDate }) => line.dayNumber + NEAR_DAY_COUNT >= getDayNumber(issueDate),
    );
    return {
      match: { kind: 'payment', allocations },
      isSure: isSure && followsIssue,
      name: firstInvoice.counterpartyName,
      folios: paidInvoices.flatMap(({ folio }) => folio ?? []),
      remainingAmount:
        partialAmount && serializeMoney(Decimal.sub(firstInvoice.payableAmount, partialAmount)),
    };
  }

  return { createFinder, takeInvoices };
}
