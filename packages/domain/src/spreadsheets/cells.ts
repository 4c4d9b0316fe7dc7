import type { ErrorDescription } from '../errors';

/** Only a workbook has number cells. A date cell is `YYYY-MM-DD` text, and an empty cell is `''`. */
export type Cell = string | number;

export type CellResult<Value = string> =
  { value: Value; error?: undefined } | { value?: undefined; error: ErrorDescription };

/** What people type in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^([-–—]+|n\/[ad]|s\/n|no aplica)$/i;

/**
 * The text that a cell shows: single-spaced, without invisible characters, and without the
 * `'0123` and `="0123"` notations that keep a spreadsheet from converting text to a number.
 */
export function normalizeCellText(text: string): string {
  // Most cells of a large file, and none of the steps changes them.
  if (/^\d+$/.test(text)) return text;

  const visibleText = text
    .normalize('NFC')
    .replace(/(?!\p{Join_Control})\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ '‘’]+| $/g, '')
    .replace(/^="(\d+)"$/, '$1');
  return PLACEHOLDER_PATTERN.test(visibleText) ? '' : visibleText;
}

/** Equal for texts that differ only in letter case, accents, spacing or punctuation. */
export function getComparisonKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** An empty cell agrees with any saved text, because it changes nothing. */
export function agreesWithSavedText(cellText?: string | null, savedText?: string | null): boolean {
  if (!cellText || cellText === savedText) return true;
  return getComparisonKey(cellText) === getComparisonKey(savedText ?? '');
}

/** What a CSV file has where a formula failed, such as `#N/A` or `#¡VALOR!`. */
export function findFormulaError(cell: Cell): CellResult | undefined {
  if (!/^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/.test(String(cell))) return undefined;
  return { error: { code: 'FORMULA_ERROR', detail: 'is the error value of a formula' } };
}
