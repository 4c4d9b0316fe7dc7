import type { LocalDate } from '../../../calendar';
import { moneySchema, serializeMoney } from '../../../money';
import type { Cell, CellResult } from '../../../spreadsheets/cells';
import { parseDateCell } from '../../../spreadsheets/dateCells';
import { parseAmountCell } from '../../../spreadsheets/numberCells';

/** That of a bank transaction's description. */
const MAX_TEXT_LENGTH = 500;

/** The reader turns a cell that holds only `-` into an empty one. */
const SIGNS_BY_LABEL = new Map([
  ['+', 1],
  ['abono', 1],
  ['', -1],
  ['cargo', -1],
]);

/** Without control characters, and without the apostrophes that Santander puts after a value. */
export function readText(cell: Cell = ''): string {
  return String(cell)
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]| ?'(?= |$)/gu, '')
    .trim();
}

export function parseLineDate(
  cell: Cell | undefined,
  latestDate: LocalDate,
): CellResult<LocalDate> {
  // Excel drops the leading zero of `03112026`.
  const result = parseDateCell(readText(cell).replace(/^\d{7}$/, '0$&'));
  if (result.error || result.value <= latestDate) return result;
  return {
    error: { code: 'FUTURE_STATEMENT_DATE', detail: `${result.value} is after ${latestDate}` },
  };
}

/** Null for an empty cell, which Excel's accounting format writes as `$ -`. */
export function parseSignedAmount(
  cell: Cell | undefined,
  hasDecimalComma: boolean,
): CellResult<string | null> {
  const text = readText(cell).replace(/^usd? ?| ?usd$/i, '');
  if (/^(\$ ?-)?$/.test(text)) return { value: null };

  const { value, error } = parseAmountCell(typeof cell === 'number' ? cell : text, hasDecimalComma);
  if (error) return { error };
  if (!moneySchema.safeParse(value.replace('-', '')).success) {
    return {
      error: { code: 'INVALID_AMOUNT', detail: 'must have at most 12 digits and 2 decimals' },
    };
  }
  return { value: serializeMoney(value) };
}

export function parseSign(cell: Cell | undefined): CellResult<number> {
  const value = SIGNS_BY_LABEL.get(readText(cell).toLowerCase().replace(/^-$/, ''));
  if (value) return { value };
  const parameters = { es: '+, -', en: '+, -' };
  return { error: { code: 'UNKNOWN_CHOICE', detail: 'must be + or -', parameters } };
}
