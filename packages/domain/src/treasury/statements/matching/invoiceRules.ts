import { Decimal } from '../../../money';
import { getUnsignedAmount } from '../lineAmounts';
import type { Suggestion } from '../matchSchemas';
import { namesOtherCounterparty } from './counterpartyIndex';
import { mayBeFee } from './feeRule';
import { createInvoicePool, type InvoiceFinder } from './invoicePool';
import { findInvoicesWithSum } from './invoiceSums';
import { listNumbers } from './lineText';
import type { AnalyzedLine, MatchingInput, MatchingRule, PayableInvoice } from './types';

/** A sum is searched among this many of a counterparty's invoices, the earliest due first. */
const MAX_SUMMED_INVOICE_COUNT = 50;

type RuleName =
  'byFolio' | 'byFolioSum' | 'byCounterparty' | 'byCounterpartySum' | 'byFolioInPart' | 'byAmount';

function getFolioNumber({ folio }: PayableInvoice): string | undefined {
  return listNumbers(folio ?? '').at(-1);
}

export function createInvoiceRules({
  invoices,
  unrecordedAmounts,
}: MatchingInput): Record<RuleName, MatchingRule> {
  const { createFinder, takeInvoices } = createInvoicePool(invoices);
  const settledAmounts = new Set(unrecordedAmounts);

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

    byCounterparty(line) {
      const suggestion = takeExactInvoice(line, findByAmountAndCounterparty, line.counterpartyKeys);
      // The line may be the payment of an invoice that is already settled.
      return suggestion && settledAmounts.has(getUnsignedAmount(line))
        ? { ...suggestion, isSure: false }
        : suggestion;
    },

    byCounterpartySum(line) {
      const groups = line.counterpartyKeys.map((key) =>
        findByCounterparty(line, [key], MAX_SUMMED_INVOICE_COUNT),
      );
      return takeSum(line, groups, false);
    },

    byFolioInPart(line) {
      // The fee of a payment repeats its details.
      if (mayBeFee(line)) return undefined;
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
