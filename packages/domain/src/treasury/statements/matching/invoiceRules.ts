import { Decimal, serializeMoney } from '../../../money';
import { getUnsignedAmount, isCharge } from '../lineAmounts';
import type { Suggestion } from '../matchSchemas';
import { namesOtherCounterparty } from './counterpartyIndex';
import { getDayNumber, NEAR_DAY_COUNT } from './dates';
import { findInvoicesWithSum } from './invoiceSums';
import { listNumbers } from './lineText';
import { createTargetIndex } from './targetIndex';
import type { AnalyzedLine, MatchingRule, PayableInvoice } from './types';

/** A sum is searched among this many of a counterparty's invoices, the earliest due first. */
const MAX_SUMMED_INVOICE_COUNT = 50;

type RuleName =
  'byFolio' | 'byFolioSum' | 'byCounterparty' | 'byCounterpartySum' | 'byFolioInPart' | 'byAmount';

type InvoiceFinder = (line: AnalyzedLine, keys: string[], maxCount?: number) => PayableInvoice[];

function getFolioNumber({ folio }: PayableInvoice): string | undefined {
  return listNumbers(folio ?? '').at(-1);
}

/** Open invoices in the account's currency: issued ones for a deposit, and suppliers' for a charge. */
export function createInvoiceRules(invoices: PayableInvoice[]): Record<RuleName, MatchingRule> {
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

  const findByAmount = createFinder(({ payableAmount }) => payableAmount);
  const findByCounterparty = createFinder(({ counterpartyKey }) => counterpartyKey);
  const findByAmountAndFolio = createFinder(
    (invoice) => `${invoice.payableAmount} ${getFolioNumber(invoice)}`,
  );
  const findByAmountAndCounterparty = createFinder(
    (invoice) => `${invoice.payableAmount} ${invoice.counterpartyKey}`,
  );
  const findByCounterpartyAndFolio = createFinder(
    (invoice) => `${invoice.counterpartyKey} ${getFolioNumber(invoice)}`,
  );

  /** For each counterparty that the line names, its invoices whose folio the line has. */
  function listCitedInvoices(line: AnalyzedLine): PayableInvoice[][] {
    return line.counterpartyKeys.map((key) =>
      findByCounterpartyAndFolio(
        line,
        line.numbers.map((number) => `${key} ${number}`),
        1,
      ),
    );
  }

  /** `partialAmount` is what the line pays of its only invoice. */
  function takeInvoices(
    line: AnalyzedLine,
    paidInvoices: PayableInvoice[] = [],
    { isSure = false, partialAmount }: { isSure?: boolean; partialAmount?: string } = {},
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

  function takeExactInvoice(
    line: AnalyzedLine,
    findInvoices: InvoiceFinder,
    keys: string[],
  ): Suggestion | undefined {
    const candidates = findInvoices(
      line,
      keys.map((key) => `${getUnsignedAmount(line)} ${key}`),
    ).filter(({ counterpartyKey }) => !namesOtherCounterparty(line, counterpartyKey));
    return takeInvoices(line, candidates.slice(0, 1), { isSure: candidates.length === 1 });
  }

  function takeSum(
    line: AnalyzedLine,
    groups: PayableInvoice[][],
    isSure: boolean,
  ): Suggestion | undefined {
    const sums = groups.map((group) => findInvoicesWithSum(group, getUnsignedAmount(line)));
    return takeInvoices(
      line,
      sums.find((sum) => sum.length > 0),
      { isSure },
    );
  }

  return {
    byFolio: (line) => takeExactInvoice(line, findByAmountAndFolio, line.numbers),

    byFolioSum: (line) => takeSum(line, listCitedInvoices(line), true),

    byCounterparty: (line) =>
      takeExactInvoice(line, findByAmountAndCounterparty, line.counterpartyKeys),

    byCounterpartySum(line) {
      const groups = line.counterpartyKeys.map((key) =>
        findByCounterparty(line, [key], MAX_SUMMED_INVOICE_COUNT),
      );
      return takeSum(line, groups, false);
    },

    byFolioInPart(line) {
      const partialAmount = getUnsignedAmount(line);
      const largerInvoices = listCitedInvoices(line)
        .flat()
        .filter(({ payableAmount }) => new Decimal(payableAmount).greaterThan(partialAmount));
      return takeInvoices(line, largerInvoices.slice(0, 1), { partialAmount });
    },

    byAmount(line) {
      const [invoice, otherInvoice] = findByAmount(line, [getUnsignedAmount(line)]);
      if (!invoice || otherInvoice || namesOtherCounterparty(line, invoice.counterpartyKey))
        return undefined;
      return takeInvoices(line, [invoice]);
    },
  };
}
