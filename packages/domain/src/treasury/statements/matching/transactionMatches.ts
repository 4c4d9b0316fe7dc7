import type { Suggestion } from '../matchSchemas';
import { namesOtherCounterparty, type CounterpartyIndex } from './counterpartyIndex';
import { areNearDates, getDayNumber, listDayOffsets, MAX_DAY_COUNT, NEAR_OFFSETS } from './dates';
import { createTargetIndex } from './targetIndex';
import type { AnalyzedLine, UnmatchedTransaction } from './types';

const FAR_OFFSETS = listDayOffsets(MAX_DAY_COUNT).slice(NEAR_OFFSETS.length);

type Entry = Pick<UnmatchedTransaction, 'bankAccountId' | 'amount' | 'date'>;

export function getAmountKey({ bankAccountId, amount }: Entry): string {
  return `${amount} ${bankAccountId}`;
}

function getDayKey(entry: Entry, dayOffset = 0): string {
  return `${getDayNumber(entry.date) + dayOffset} ${getAmountKey(entry)}`;
}

export function describeTransaction(transaction: UnmatchedTransaction, isSure = false): Suggestion {
  const { id: transactionId, counterpartyName, date } = transaction;
  return {
    match: { kind: 'transaction', transactionId },
    isSure,
    name: counterpartyName ?? undefined,
    date,
  };
}

/** A pair that agrees in its counterparty comes before any other, and then the nearest dates. */
function pairTransactions(
  lines: AnalyzedLine[],
  transactions: UnmatchedTransaction[],
  counterparties: CounterpartyIndex,
): Map<AnalyzedLine, UnmatchedTransaction> {
  const pairs = new Map<AnalyzedLine, UnmatchedTransaction>();
  const takenTransactions = new Set<UnmatchedTransaction>();
  const findByAmount = createTargetIndex(transactions, takenTransactions, getAmountKey);
  const findByDay = createTargetIndex(transactions, takenTransactions, getDayKey);
  const findByCounterparty = createTargetIndex(
    transactions,
    takenTransactions,
    (transaction) =>
      `${getDayKey(transaction)} ${counterparties.getKey(transaction.counterpartyName ?? '')}`,
  );

  function pairLines(
    dayOffsets: number[],
    findTransactions: (dayKey: string, line: AnalyzedLine) => UnmatchedTransaction[],
  ): void {
    for (const dayOffset of dayOffsets) {
      for (const line of lines.filter((candidate) => !pairs.has(candidate))) {
        const [transaction] = findTransactions(getDayKey(line, dayOffset), line);
        if (!transaction) continue;
        pairs.set(line, transaction);
        takenTransactions.add(transaction);
      }
    }
  }

  for (const dayOffsets of [NEAR_OFFSETS, FAR_OFFSETS]) {
    pairLines(dayOffsets, (dayKey, { counterpartyKeys }) =>
      counterpartyKeys.flatMap((key) => findByCounterparty(`${dayKey} ${key}`, 1)),
    );
    pairLines(dayOffsets, (dayKey) => findByDay(dayKey, 1));
  }
  pairLines([0], (_, line) => findByAmount(getAmountKey(line), 1));
  return pairs;
}

/** Recorded transactions of the same account and amount, by line id. */
export function suggestTransactions(
  allLines: AnalyzedLine[],
  transactions: UnmatchedTransaction[],
  counterparties: CounterpartyIndex,
): { suggestions: Map<string, Suggestion>; unpairedTransactions: UnmatchedTransaction[] } {
  const amountKeys = new Set(transactions.map(getAmountKey));
  const lines = allLines.filter((line) => amountKeys.has(getAmountKey(line)));
  const pairs = pairTransactions(lines, transactions, counterparties);

  const pairedTransactions = new Set(pairs.values());
  const unpairedTransactions = transactions.filter(
    (transaction) => !pairedTransactions.has(transaction),
  );
  const unpairedEntries = [...unpairedTransactions, ...lines.filter((line) => !pairs.has(line))];
  const unpairedDayKeys = new Set(unpairedEntries.map((entry) => getDayKey(entry)));

  function isSurePair(
    line: AnalyzedLine,
    { date, counterpartyName }: UnmatchedTransaction,
  ): boolean {
    const key = counterparties.getKey(counterpartyName ?? '');
    if (!areNearDates(line.date, date)) return false;
    if (line.counterpartyKeys.includes(key)) return true;
    if (counterpartyName && namesOtherCounterparty(line, key)) return false;
    return !NEAR_OFFSETS.some((dayOffset) => unpairedDayKeys.has(getDayKey(line, dayOffset)));
  }

  const suggestions = new Map(
    [...pairs].map(([line, transaction]) => [
      line.id,
      describeTransaction(transaction, isSurePair(line, transaction)),
    ]),
  );
  return { suggestions, unpairedTransactions };
}
