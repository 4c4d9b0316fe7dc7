import { groupItems } from '../../../groupItems';
import { Decimal, serializeMoney } from '../../../money';
import type { FieldIssue } from '../../../spreadsheets/table';
import type { StatementField } from './columns';
import { getPreviousBalance, type ParsedLine } from './parsedLine';

export interface OrderedLines {
  /** The oldest first. */
  lines: ParsedLine[];
  /** One for each balance that does not follow from the one before it. */
  warnings: FieldIssue<StatementField>[];
}

/** A day's only balance is its closing balance, on whichever row it stands. The others follow from it. */
function deriveBalances(dayLines: ParsedLine[]): ParsedLine[] {
  const statedBalances = dayLines.flatMap(({ balance }) => balance ?? []);
  if (statedBalances.length !== 1) return dayLines;

  let balance = statedBalances[0] ?? null;
  const derivedLines: ParsedLine[] = [];
  for (const line of [...dayLines].reverse()) {
    derivedLines.push({ ...line, balance });
    balance = getPreviousBalance({ ...line, balance });
  }
  return derivedLines.reverse();
}

function findBalanceGaps(lines: ParsedLine[]): OrderedLines['warnings'] {
  const warnings: OrderedLines['warnings'] = [];
  let expectedBalance: Decimal | undefined;
  for (const { rowNumber, amount, balance } of lines) {
    expectedBalance = expectedBalance?.plus(amount);
    if (balance === null || expectedBalance?.equals(balance)) continue;

    if (expectedBalance) {
      const detail = `is ${balance}, but the previous rows give ${serializeMoney(expectedBalance)}`;
      warnings.push({ rowNumber, field: 'balance', code: 'BALANCE_GAP', detail });
    }
    expectedBalance = new Decimal(balance);
  }
  return warnings;
}

/** Keeps the order of `unsortedLines` within each day. */
function sortByDate(unsortedLines: ParsedLine[]): OrderedLines {
  const lines = [...groupItems(unsortedLines, ({ date }) => date)]
    .sort(([firstDate], [secondDate]) => firstDate.localeCompare(secondDate))
    .flatMap(([, dayLines]) => deriveBalances(dayLines));
  return { lines, warnings: findBalanceGaps(lines) };
}

/** The running balance tells whether a file is newest first. If it fits both orders, the dates do. */
export function orderLines(fileLines: ParsedLine[]): OrderedLines {
  const reversedLines = [...fileLines].reverse();
  const hasDescendingDates = String(fileLines[0]?.date) > String(reversedLines[0]?.date);

  const likelyOrder = sortByDate(hasDescendingDates ? reversedLines : fileLines);
  if (likelyOrder.warnings.length === 0) return likelyOrder;
  const otherOrder = sortByDate(hasDescendingDates ? fileLines : reversedLines);
  return otherOrder.warnings.length < likelyOrder.warnings.length ? otherOrder : likelyOrder;
}
