/**
 * Returns a function that yields the numbers after the highest all-digit one in `usedNumbers`,
 * zero-padded to its length: `0042` is followed by `0043`.
 */
export function createEmployeeNumberSequence(usedNumbers: string[]): () => string {
  let lastNumber = usedNumbers
    .filter((employeeNumber) => /^\d+$/.test(employeeNumber))
    .reduce((highest, current) => (BigInt(current) > BigInt(highest) ? current : highest), '0');

  return () => {
    lastNumber = String(BigInt(lastNumber) + 1n).padStart(lastNumber.length, '0');
    return lastNumber;
  };
}
