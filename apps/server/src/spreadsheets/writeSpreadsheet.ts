import type { SpreadsheetFormat } from '@workforce/domain/spreadsheets/schemas';
import Papa from 'papaparse';
import { mapInBatches } from './batches';
import type { OutputColumn, OutputSheet } from './outputSheet';
import { runTask } from './subprocess/runTask';

/** Without it, Excel reads a CSV file as Windows-1252. */
export const BYTE_ORDER_MARK = '\ufeff';
/** The formatted rows of a workbook that has no data. */
const TEMPLATE_ROW_COUNT = 1000;
/** A formula, or digits that Excel would convert. A short integer survives the conversion. */
const CONVERTIBLE_TEXT_PATTERN = /^(?![1-9]\d{0,10}$)[=+\-@\t\r\d]/;

/** CSV has no cell types. A leading apostrophe keeps text as text, and the reader removes it. */
export function escapeCsvValue(value: string, { type }: Pick<OutputColumn, 'type'>): string {
  const isText = type === 'text' || type === 'identifier';
  return isText && CONVERTIBLE_TEXT_PATTERN.test(value) ? `'${value}` : value;
}

export function formatCsvLines(rows: string[][]): string {
  // Where Excel splits at semicolons, an unquoted `;=` would start a formula.
  return `${Papa.unparse(rows, { quotes: (value) => /[;\t]/.test(value) })}\r\n`;
}

async function writeCsv({ columns, rows }: OutputSheet): Promise<Buffer> {
  const header = columns.map(({ label }) => label);
  const body = await mapInBatches(rows, (row) =>
    columns.map((column, index) => escapeCsvValue(row[index] ?? '', column)),
  );
  return Buffer.from(BYTE_ORDER_MARK + formatCsvLines([header, ...body]));
}

export function writeSpreadsheet(sheet: OutputSheet, format: SpreadsheetFormat): Promise<Buffer> {
  if (format === 'csv') return writeCsv(sheet);
  const rows = sheet.rows.length > 0 ? sheet.rows : Array(TEMPLATE_ROW_COUNT).fill([]);
  return runTask('writeXlsx', { ...sheet, rows });
}
