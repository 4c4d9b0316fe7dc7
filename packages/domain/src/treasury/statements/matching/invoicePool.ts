import { Decimal, serializeMoney } from '../../../money';
import { isCharge } from '../lineAmounts';
import type { Suggestion } from '../matchSchemas';
import { namesOnlyCounterparty } from './counterpartyIndex';
import { getDayNumber, NEAR_DAY_COUNT } from './dates';
import { citesOtherFolio } from './lineText';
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

function canBeSure(line: AnalyzedLine, invoice: PayableInvoice): boolean {
  return (
    namesOnlyCounterparty(line, invoice.counterpartyKey) &&
    !invoice.hasUnrecordedPayment &&
    // An earlier payment may be for the previous month's invoice of the same amount.
    line.dayNumber + NEAR_DAY_COUNT >= getDayNumber(invoice.issueDate)
  );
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
    const folios = paidInvoices.flatMap(({ folio }) => folio ?? []);
    return {
      match: { kind: 'payment', allocations },
      isSure:
        isSure &&
        paidInvoices.every((invoice) => canBeSure(line, invoice)) &&
        !citesOtherFolio(line.text, folios),
      name: firstInvoice.counterpartyName,
      folios,
      remainingAmount:
        partialAmount && serializeMoney(Decimal.sub(firstInvoice.payableAmount, partialAmount)),
    };
  }

  return { createFinder, takeInvoices };
}
