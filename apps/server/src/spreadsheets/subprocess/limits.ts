const MAX_SHEET_COUNT = 100;
const MAX_COLUMN_COUNT = 250;
const MAX_CELL_COUNT = 2_000_000;
const MAX_CHARACTER_COUNT = 20_000_000;

export class LimitError extends Error {}

export function assertLimit(name: string, value: number, maximum: number): void {
  if (value > maximum) throw new LimitError(`${name} exceeds ${maximum}`);
}

/** Bounds the message to the parent, which repeats a workbook's shared text in each of its cells. */
export function assertSheetLimits(sheets: { data: unknown[][] }[]): void {
  assertLimit('sheet count', sheets.length, MAX_SHEET_COUNT);
  let cellCount = 0;
  let characterCount = 0;
  for (const row of sheets.flatMap(({ data }) => data)) {
    assertLimit('column count', row.length, MAX_COLUMN_COUNT);
    cellCount += row.length;
    for (const cell of row) characterCount += typeof cell === 'string' ? cell.length : 0;
  }
  assertLimit('cell count', cellCount, MAX_CELL_COUNT);
  assertLimit('character count', characterCount, MAX_CHARACTER_COUNT);
}
