/** Every subset of this many invoices is tried. Of more, only consecutive ones are. */
const MAX_SUBSET_SIZE = 8;

function parseCents(amount: string): bigint {
  return BigInt(amount.replace('.', ''));
}

function findConsecutiveIndexes(amounts: bigint[], total: bigint): number[] | undefined {
  let startIndex = 0;
  let sum = 0n;
  for (const [endIndex, amount] of amounts.entries()) {
    sum += amount;
    while (sum > total) sum -= amounts[startIndex++] ?? 0n;
    if (sum === total) return [...amounts.keys()].slice(startIndex, endIndex + 1);
  }
  return undefined;
}

function findSubsetIndexes(amounts: bigint[], total: bigint, index = 0): number[] | undefined {
  if (total === 0n) return [];
  const amount = amounts[index];
  if (amount === undefined || total < 0n) return undefined;

  const otherIndexes = findSubsetIndexes(amounts, total - amount, index + 1);
  return otherIndexes ? [index, ...otherIndexes] : findSubsetIndexes(amounts, total, index + 1);
}

/** Invoices whose payable amounts add up to `amount`, preferring the first. Empty if none is found. */
export function findInvoicesWithSum<Invoice extends { payableAmount: string }>(
  invoices: Invoice[],
  amount: string,
): Invoice[] {
  const amounts = invoices.map(({ payableAmount }) => parseCents(payableAmount));
  const total = parseCents(amount);
  const indexes =
    findConsecutiveIndexes(amounts, total) ??
    findSubsetIndexes(amounts.slice(0, MAX_SUBSET_SIZE), total) ??
    [];
  return indexes.flatMap((index) => invoices[index] ?? []);
}
