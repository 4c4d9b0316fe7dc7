// A line has no id, identical lines are distinct transactions, and each layout words them
// differently. So each saved line stands for at most one line of a file.
import type { LocalDate } from '../../calendar';
import { groupItems } from '../../groupItems';
import { getPreviousBalance, type LineIdentity } from './parsing/parsedLine';

/** How far Banorte's operation date and posting date of one line can be apart. */
export const MAX_POSTING_DELAY_DAYS = 7;

/**
 * Whether a day's unpaired lines come before or after its saved ones, in one running balance. If
 * not, the bank has reordered the day or restated its balances, which then tell nothing.
 */
function extendsSavedLines(
  savedLines: LineIdentity[],
  fileLines: LineIdentity[],
  unpairedLines: Set<LineIdentity>,
): boolean {
  const previousBalances = new Set(savedLines.map(getPreviousBalance));
  const balances = new Set([...previousBalances, ...savedLines.map(({ balance }) => balance)]);
  return (
    fileLines.some(
      (line) => balances.has(line.balance) || balances.has(getPreviousBalance(line)),
    ) &&
    !fileLines.some(
      (line) => unpairedLines.has(line) && previousBalances.has(getPreviousBalance(line)),
    )
  );
}

function findExtendedDates(
  savedLines: LineIdentity[],
  fileLines: LineIdentity[],
  unpairedLines: Set<LineIdentity>,
): Set<LocalDate> {
  const savedLinesByDate = groupItems(savedLines, ({ date }) => date);
  const fileLinesByDate = groupItems(fileLines, ({ date }) => date);
  const dates = new Set([...unpairedLines].map(({ date }) => date));
  return new Set(
    [...dates].filter((date) => {
      const savedDayLines = savedLinesByDate.get(date);
      return (
        savedDayLines &&
        extendsSavedLines(savedDayLines, fileLinesByDate.get(date) ?? [], unpairedLines)
      );
    }),
  );
}

function getDescriptionKey({ date, description }: LineIdentity): string {
  return `${date} ${description}`;
}

/** The lines of a file that no earlier import has saved, in their order. */
export function findNewLines<Line extends LineIdentity>(
  fileLines: Line[],
  savedLines: LineIdentity[],
): Line[] {
  const newLines = new Set(fileLines);
  const unpairedSavedLines = new Set(savedLines);

  /** Pairs lines of the same amount and key. A line whose key is null stays unpaired. */
  function pairLines(
    getKey: (line: LineIdentity) => string | null,
    getSavedKey: (line: LineIdentity) => string | null = getKey,
  ): void {
    const savedLinesByKey = groupItems(
      unpairedSavedLines,
      (line) => `${line.amount} ${getSavedKey(line)}`,
    );
    for (const line of newLines) {
      const key = getKey(line);
      const savedLine = key && savedLinesByKey.get(`${line.amount} ${key}`)?.pop();
      if (!savedLine) continue;
      newLines.delete(line);
      unpairedSavedLines.delete(savedLine);
    }
  }

  pairLines(
    ({ movementNumber, balance }) => movementNumber && balance && `${movementNumber} ${balance}`,
  );
  pairLines(({ date, balance }) => balance && `${date} ${balance}`);

  const extendedDates = findExtendedDates(savedLines, fileLines, newLines);
  pairLines((line) => (extendedDates.has(line.date) ? null : getDescriptionKey(line)));

  // On an extended date too, the description decides where either line has no balance.
  pairLines((line) => (line.balance ? null : getDescriptionKey(line)), getDescriptionKey);
  pairLines(getDescriptionKey, (line) => (line.balance ? null : getDescriptionKey(line)));
  return [...newLines];
}
