/** The fields of a DIOT line that are not empty, by their number in SAT's layout. */
export function parseDiotLine(line) {
  const entries = line
    .trimEnd()
    .split('|')
    .map((value, index) => [index + 1, value]);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}
