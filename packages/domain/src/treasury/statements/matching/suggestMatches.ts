import type { Suggestion } from '../matchSchemas';
import { createCounterpartyIndex, type CounterpartyIndex } from './counterpartyIndex';
import { getDayNumber } from './dates';
import { createDisbursementRules } from './disbursementRules';
import { createFeeRule } from './feeRule';
import { createInvoiceRules } from './invoiceRules';
import { listNumbers } from './lineText';
import { getAmountKey, suggestTransactions } from './transactionMatches';
import { createAccountNumberRule, createOppositeLineRule } from './transferRules';
import type { AnalyzedLine, MatchingInput, MatchingRule } from './types';

function analyzeLines(
  { lines, accounts }: MatchingInput,
  counterparties: CounterpartyIndex,
): AnalyzedLine[] {
  const currenciesByAccountId = new Map(accounts.map(({ id, currency }) => [id, currency]));
  return lines.map((line) => {
    const text = `${line.description} ${line.details ?? ''}`;
    return {
      ...line,
      text,
      currency: currenciesByAccountId.get(line.bankAccountId),
      dayNumber: getDayNumber(line.date),
      counterpartyKeys: counterparties.findKeys(text),
      numbers: listNumbers(text),
    };
  });
}

/**
 * The best suggestion for each line that has one, by line id. Each rule runs over all the lines
 * before the next, weaker one, so a target goes to the line that fits it best, and to no other.
 */
export async function suggestMatches(
  input: MatchingInput,
  yieldToEventLoop: () => Promise<void>,
): Promise<Map<string, Suggestion>> {
  const { accounts, transactions, disbursements, invoices } = input;
  const counterparties = createCounterpartyIndex(invoices, [
    ...transactions.flatMap(({ counterpartyName }) => counterpartyName ?? []),
    ...disbursements.map(({ payee }) => payee),
  ]);
  const lines = analyzeLines(input, counterparties);
  await yieldToEventLoop();
  const { suggestions, unpairedTransactions } = suggestTransactions(
    lines,
    transactions,
    counterparties,
  );
  const recordedAmountKeys = new Set(transactions.map(getAmountKey));

  async function applyRule(rule: MatchingRule): Promise<void> {
    await yieldToEventLoop();
    for (const line of lines) {
      const suggestion = !suggestions.has(line.id) && rule(line);
      if (!suggestion) continue;
      // A transaction that is suggested for another line may belong to this one.
      const isSure = suggestion.isSure && !recordedAmountKeys.has(getAmountKey(line));
      suggestions.set(line.id, { ...suggestion, isSure });
    }
  }

  function mayBeTransfer({ id }: AnalyzedLine): boolean {
    return (suggestions.get(id)?.match.kind ?? 'transfer') === 'transfer';
  }

  const disbursementRules = createDisbursementRules(disbursements, counterparties);
  const invoiceRules = createInvoiceRules(input);
  await applyRule(createAccountNumberRule(accounts));
  await applyRule(disbursementRules.byPayee);
  await applyRule(disbursementRules.byAmount);
  await applyRule(invoiceRules.byFolio);
  await applyRule(invoiceRules.byFolioSum);
  await applyRule(invoiceRules.byFolioInPart);
  await applyRule(invoiceRules.byCounterparty);
  await applyRule(invoiceRules.byCounterpartySum);
  await applyRule(createFeeRule(unpairedTransactions));
  await applyRule(createOppositeLineRule(accounts, lines.filter(mayBeTransfer)));
  await applyRule(invoiceRules.byAmount);
  return suggestions;
}
