// Fields and records of fixed-width files: ASCII, CRLF and no BOM.
import { Decimal, roundHalfUp, type DecimalValue } from '../money';

/** The Latin letters that Unicode does not decompose into an ASCII letter and a mark. */
const asciiByLetter: Record<string, string> = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  Þ: 'TH',
};

/**
 * Upper-case ASCII letters and digits between single spaces. Accents and apostrophes are removed,
 * Ñ becomes `enyeReplacement`, and any other character separates words.
 */
export function convertToAscii(text: string | null, enyeReplacement = 'N'): string {
  return (text ?? '')
    .normalize('NFKC')
    .toUpperCase()
    .split('Ñ')
    .map((part) =>
      part
        .normalize('NFD')
        .replace(/[\p{M}'’]/gu, '')
        .replace(/[^A-Z\d]/g, (character) => asciiByLetter[character] ?? ' '),
    )
    .join(enyeReplacement)
    .replace(/ +/g, ' ')
    .trim();
}

/** Truncates to `width`, so it suits names and descriptions, and never an identifier. */
export function formatNameField(asciiText: string, width: number): string {
  return asciiText.slice(0, width).padEnd(width);
}

export function fitsTextField(text: string, width: number): boolean {
  return text.length <= width && /^[ -~]*$/.test(text);
}

export function fitsDigitField(value: string | number, width: number): boolean {
  return /^\d+$/.test(String(value)) && String(value).length <= width;
}

/** Padded with spaces on the right. Throws unless `fitsTextField`. */
export function formatTextField(text: string, width: number): string {
  if (!fitsTextField(text, width)) {
    throw new RangeError(`text is not at most ${width} printable ASCII characters`);
  }
  return text.padEnd(width);
}

/** Padded with zeros on the left. Throws unless `fitsDigitField`. */
export function formatDigitField(value: string | number, width: number): string {
  if (!fitsDigitField(value, width)) throw new RangeError(`value is not 1 to ${width} digits`);
  return String(value).padStart(width, '0');
}

/** With `decimalCount` implied decimals: 452.30 in 6 positions is `045230`. */
export function formatAmountField(amount: DecimalValue, width: number, decimalCount = 2): string {
  const scaledAmount = roundHalfUp(new Decimal(amount), decimalCount).times(10 ** decimalCount);
  return formatDigitField(scaledAmount.toFixed(0), width);
}

export function formatBlankField(width: number): string {
  return ' '.repeat(width);
}

/** Ends with CRLF. Throws unless `fields` are exactly `width` printable ASCII characters. */
export function formatRecord(fields: string[], width: number): string {
  const record = fields.join('');
  if (record.length !== width || !fitsTextField(record, width)) {
    throw new RangeError(`record of length ${record.length} is not ${width} ASCII characters`);
  }
  return `${record}\r\n`;
}
