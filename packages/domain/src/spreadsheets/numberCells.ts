import { Decimal, serializeMoney } from '../money';
import type { Cell, CellResult } from './cells';

/** The capture group is a minus sign before the symbol, as in `-$450.50`. */
const CURRENCY_PATTERN = /^(-?) ?(?:mx\$|\$|mxn) ?|(?:\$|mxn|m\.? ?n\.?|pesos)$/gi;
/** The accounting notations `(450.50)` and `450.50-`, and the minus sign U+2212. */
const NEGATIVE_PATTERN = /^\$? ?\((.+)\)$|^(.+)-$|^−(.+)$/;
const MAX_NUMBER_LENGTH = 40;
/** The precision of a spreadsheet. Further digits are binary floating-point noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const DECIMAL_POINT_PATTERN = /^-?(\d+|[1-9]\d{0,2}([, ]\d{3})+)(\.\d+)?(e[+-]?\d\d?)?$/i;
const DECIMAL_COMMA_PATTERN = /^-?(\d+|[1-9]\d{0,2}([. ]\d{3})+)(,\d+)?(e[+-]?\d\d?)?$/i;
/** Both of the above match it, with different values. The capture group is its separator. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

function removeCurrency(cell: Cell): string {
  return String(cell).replace(NEGATIVE_PATTERN, '-$1$2$3').replace(CURRENCY_PATTERN, '$1').trim();
}

/** Whether a cell such as `380,50` shows that its file writes decimals after a comma. */
export function hasDecimalComma(cell: Cell): boolean {
  return /\d,\d\d?$/.test(removeCurrency(cell));
}

/** Reads `1,250.5`, `1.250,5` or `1 250.5` as a decimal string. The comma of `1,250` groups thousands. */
export function parseNumberCell(cell: Cell): CellResult {
  const text = removeCurrency(cell);
  const usesPoint = DECIMAL_POINT_PATTERN.test(text);
  if (text.length > MAX_NUMBER_LENGTH || !(usesPoint || DECIMAL_COMMA_PATTERN.test(text))) {
    return { error: { code: 'INVALID_AMOUNT', detail: 'must be a number such as 450.50' } };
  }
  const digits = usesPoint
    ? text.replace(/[, ]/g, '')
    : text.replace(/[. ]/g, '').replace(',', '.');
  return { value: new Decimal(digits).toSignificantDigits(SIGNIFICANT_DIGIT_COUNT).toFixed() };
}

/**
 * Reads an amount of money. `1.234` is ambiguous. `1,234` is a Mexican thousand, unless other
 * cells of its column have a decimal comma.
 */
export function parseAmountCell(cell: Cell, columnHasDecimalComma: boolean): CellResult {
  // A formula such as a percentage raise has more decimals than the workbook shows.
  if (typeof cell === 'number') return { value: serializeMoney(cell) };

  const separator = AMBIGUOUS_PATTERN.exec(removeCurrency(cell))?.[1];
  if (separator === '.' || (separator === ',' && columnHasDecimalComma)) {
    const detail = `is ambiguous: "${separator}" may separate thousands or decimals`;
    return { error: { code: 'AMBIGUOUS_AMOUNT', detail } };
  }
  return parseNumberCell(cell);
}
