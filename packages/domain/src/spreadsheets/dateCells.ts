import { addDays, dateSchema, type LocalDate } from '../calendar';
import type { Cell, CellResult } from './cells';

/** Day 0 of Excel's serial numbers. */
const SERIAL_EPOCH = '1899-12-30';
/** 1954-10-03. A smaller number is more likely a year, or `ddmmyy` without its leading zero. */
const MIN_SERIAL_NUMBER = 20_000;
/** 2064-04-08. */
const MAX_SERIAL_NUMBER = 60_000;
/** A two-digit year below this one is in the 2000s. */
const CENTURY_CUTOFF_YEAR = 50;
const MAX_DATE_LENGTH = 60;

const MONTH_NAMES = [
  ['enero', 'january'],
  ['febrero', 'february'],
  ['marzo', 'mzo', 'march'],
  ['abril', 'april'],
  ['mayo', 'may'],
  ['junio', 'june'],
  ['julio', 'july'],
  ['agosto', 'august'],
  ['septiembre', 'setiembre', 'september'],
  ['octubre', 'october'],
  ['noviembre', 'november'],
  ['diciembre', 'december'],
];

const TIME_PATTERN = /[t ]\d{1,2}:\d\d(:[\d.]+)? ?([ap]\.? ?m\.?|z|[+-][\d:]+)?$/;
/** The comma tells `mar.,` (martes) from `mar` (marzo). */
const WEEKDAY_PATTERN =
  /^((lun|mi[eé]|jue|vie|s[aá]b|dom|mon|tue|wed|thu|fri|sat|sun)[a-z]*|martes|mar\.?,)/;

type DateParts = [year: string, month: string, day: string];

function findMonthIndex(word: string): number {
  if (word.length < 3) return -1;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word)));
}

function splitDate(text: string): string[] {
  return text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(\d\d)(\d\d)((?:19|20)\d\d)$/, '$1 $2 $3')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .split(/[\s/.,–-]+/)
    .filter((part) => !['', 'de', 'del'].includes(part));
}

function buildDate([year, month, day]: DateParts): LocalDate | undefined {
  const century = Number(year) < CENTURY_CUTOFF_YEAR ? '20' : '19';
  const monthIndex = findMonthIndex(month);
  const date = [
    year.length === 2 ? century + year : year,
    (monthIndex === -1 ? month : String(monthIndex + 1)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return dateSchema.safeParse(date).data;
}

/** The day is first, unless the text starts with a four-digit year or a month's name. */
function orderDateParts([first = '', second = '', third = '']: string[]): DateParts {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  return findMonthIndex(first) === -1 ? [third, second, first] : [third, first, second];
}

/** Reads `31/01/2024`, `31-ene-24`, `January 31, 2024`, `2024-01-31`, `45322` and the like. */
export function parseDateCell(cell: Cell): CellResult<LocalDate> {
  const serialNumber = Math.floor(Number(cell));
  if (serialNumber >= MIN_SERIAL_NUMBER && serialNumber <= MAX_SERIAL_NUMBER) {
    return { value: addDays(SERIAL_EPOCH, serialNumber) };
  }

  const text = String(cell);
  const parts = text.length > MAX_DATE_LENGTH ? [] : splitDate(text);
  if (parts.length === 3) {
    const date = buildDate(orderDateParts(parts));
    if (date) return { value: date };

    const [month = '', day = '', year = ''] = parts;
    if (buildDate([year, month, day])) {
      const detail = 'is a month-first date; every date of the column must be day first';
      return { error: { code: 'MONTH_FIRST_DATE', detail } };
    }
  }
  return { error: { code: 'UNREADABLE_DATE', detail: 'must be a date such as 31/01/2024' } };
}
