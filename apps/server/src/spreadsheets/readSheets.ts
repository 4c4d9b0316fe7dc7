import { SizeLimitError, ValidationError } from '@workforce/domain/errors';
import { normalizeCellText, type Cell } from '@workforce/domain/spreadsheets/cells';
import type { CellValue, Sheet as RawSheet } from 'read-excel-file/universal';
import { mapInBatches } from './batches';
import type { CsvInput, ParsedCsv } from './subprocess/parseCsv';
import { runTask, TaskError } from './subprocess/runTask';

const DEFAULT_MAX_ROW_COUNT = 25_000;
/** A CSV file may have this many lines more than `maxRowCount`, for its empty ones. */
const MAX_EMPTY_LINE_COUNT = 75_000;
/** Longer than any field accepts. Unicode normalization of unbounded text can take quadratic time. */
const MAX_CELL_LENGTH = 1000;

const ZIP_SIGNATURE = '504b0304';
/** The container of an `.xls` file, and of a workbook with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface SheetRow {
  /** As the spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Without the empty ones. */
  rows: SheetRow[];
}

interface SheetOptions {
  /** Of one sheet, without its empty rows. */
  maxRowCount: number;
  /** Makes a workbook's date cell `YYYY-MM-DDTHH:mm:ss`. */
  includesTime: boolean;
}

async function parseCsv(bytes: Buffer, maxRowCount: number): Promise<RawSheet[]> {
  const input: CsvInput = { bytes, maxLineCount: maxRowCount + MAX_EMPTY_LINE_COUNT };
  const { data, quoteError } = await runTask<ParsedCsv>('parseCsv', input);
  if (!quoteError) return [{ sheet: '', data }];

  // An unbalanced quote joins the following rows into one cell.
  const row = (quoteError.row ?? 0) + 1;
  const detail = `row ${row} has an unbalanced quotation mark`;
  throw new ValidationError({ file: { code: 'UNBALANCED_QUOTE', detail, parameters: { row } } });
}

/** The content decides the format: a phone's upload has no reliable file name or MIME type. */
async function parseFile(bytes: Buffer, maxRowCount: number): Promise<RawSheet[]> {
  if (bytes.length === 0) return [];
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    const detail = 'is an .xls or password-protected workbook; save it as .xlsx without a password';
    throw new ValidationError({ file: { code: 'UNSUPPORTED_WORKBOOK', detail } });
  }

  try {
    return signature === ZIP_SIGNATURE
      ? await runTask('parseXlsx', bytes)
      : await parseCsv(bytes, maxRowCount);
  } catch (error) {
    if (!(error instanceof TaskError)) throw error;
    const detail = `is damaged, or is not a CSV or XLSX file (${error.message})`;
    throw new ValidationError({ file: { code: 'UNREADABLE_SPREADSHEET', detail } });
  }
}

function formatDateCell(date: Date, includesTime: boolean): string {
  // A workbook stores a time as a fraction of a day, so 06:00:00 may be read as 05:59:59.999.
  const roundedDate = new Date(Math.round(date.getTime() / 1000) * 1000);
  const format = includesTime ? 'YYYY-MM-DDTHH:mm:ss' : 'YYYY-MM-DD';
  // `toJSON` returns null for a date that is out of range.
  return (roundedDate.toJSON() ?? '#NUM!').slice(0, format.length);
}

function mapValueToCell(value: CellValue | null, includesTime: boolean): Cell {
  if (value === null || value === '') return '';
  if (typeof value === 'number') return value;
  if (value instanceof Date) return formatDateCell(value, includesTime);
  return normalizeCellText(String(value).slice(0, MAX_CELL_LENGTH));
}

async function mapRawSheet(
  { sheet: name, data }: RawSheet,
  { maxRowCount, includesTime }: SheetOptions,
): Promise<Sheet> {
  const allRows = await mapInBatches(data, (values, index) => ({
    rowNumber: index + 1,
    cells: values.map((value) => mapValueToCell(value, includesTime)),
  }));
  const rows = allRows.filter(({ cells }) => cells.some((cell) => cell !== ''));
  if (rows.length > maxRowCount) {
    throw new SizeLimitError('TOO_MANY_ROWS', `row count ${rows.length} exceeds ${maxRowCount}`, {
      maximum: maxRowCount,
    });
  }
  return { name, rows };
}

/** The sheets of a CSV or XLSX file that have a value. */
export async function readSheets(
  bytes: Buffer,
  options: SheetOptions = { maxRowCount: DEFAULT_MAX_ROW_COUNT, includesTime: false },
): Promise<Sheet[]> {
  const rawSheets = await parseFile(bytes, options.maxRowCount);
  const sheets = await Promise.all(rawSheets.map((sheet) => mapRawSheet(sheet, options)));
  return sheets.filter((sheet) => sheet.rows.length > 0);
}
