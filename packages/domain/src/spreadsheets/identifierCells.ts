import { isLikelyTypo, normalizeIdentifier } from '../identifiers';
import type { Cell, CellResult } from './cells';

const NSS_LENGTH = 11;
/** The capture groups are the decimals and the exponent. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,](\d+)e\+?|e\+)(\d+)$/i;
/** A spreadsheet keeps only the first 15 digits of a number. */
const MAX_EXACT_NUMBER = 1e15;

const DIGITS_LOST_RESULT: CellResult = {
  error: {
    code: 'DIGITS_LOST',
    detail:
      'was stored as a number or in scientific notation, which loses digits; format the column as text and enter it again',
  },
};

/** Reads an identifier that a spreadsheet may have formatted as a number: `1,001` or `1001.0`. */
export function parseIdentifierCell(cell: Cell): CellResult {
  const text = String(cell);
  if (typeof cell === 'number' && cell >= MAX_EXACT_NUMBER) return DIGITS_LOST_RESULT;

  const [, decimals = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  if (exponent !== undefined) {
    const showsEveryDigit = decimals.length >= Number(exponent);
    return showsEveryDigit
      ? parseIdentifierCell(Number(text.replace(',', '.')))
      : DIGITS_LOST_RESULT;
  }

  const integerPart = /^(\d+|[1-9]\d{0,2}(?:[,. ]\d{3}){1,5})(?:[.,]00?)?$/.exec(text)?.[1];
  return { value: integerPart?.replace(/\D/g, '') ?? text };
}

/** Restores the leading zeros that a spreadsheet drops, if the check digit then matches. */
export function parseNssCell(cell: Cell): CellResult {
  const result = parseIdentifierCell(cell);
  if (result.error) return result;

  const digits = normalizeIdentifier(result.value);
  if (!/^\d{9,10}$/.test(digits)) return result;
  const paddedNss = digits.padStart(NSS_LENGTH, '0');
  return isLikelyTypo('nss', paddedNss) ? result : { value: paddedNss };
}

/** Never restores a digit: one wrong guess in ten passes the check digit, and pays another account. */
export function parseClabeCell(cell: Cell): CellResult {
  const result = parseIdentifierCell(cell);
  // Without its leading zeros, and with zeros after the 15th digit.
  const wasNumber = /^[1-9]\d{14}00?$/.test(result.value ?? '');
  return wasNumber ? DIGITS_LOST_RESULT : result;
}
