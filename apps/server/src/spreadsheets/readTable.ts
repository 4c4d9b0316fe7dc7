import { ValidationError, type ErrorParameters } from '@workforce/domain/errors';
import type { Cell } from '@workforce/domain/spreadsheets/cells';
import type { ColumnNames, Table, TableRow } from '@workforce/domain/spreadsheets/table';
import { mapInBatches } from './batches';
import { findHeader, type Header } from './header';
import { readSheets, type Sheet, type SheetRow } from './readSheets';

/** It is strict, because a project can be named "Total Play". */
const TOTALS_LABEL_PATTERN =
  /^(grand? |sub-?|suma )?(total(e?s)?|sumas?)( general| employees|( de)? (empleados|trabajadores|personal|registros|n[oó]mina))?[\d :.,()]*$/i;

function createFileError(code: string, detail: string, parameters?: ErrorParameters): Error {
  return new ValidationError({ file: { code, detail, parameters } });
}

/** The sheet whose header names the most `columns`. */
function selectSheet<Field extends string>(
  sheets: Sheet[],
  columns: Record<Field, ColumnNames>,
): { sheet: Sheet; header: Header<Field> } {
  const candidates = sheets.flatMap((sheet) => {
    const header = findHeader(sheet, columns);
    return header ? [{ sheet, header, knownColumnCount: header.indexesByField.size }] : [];
  });
  if (sheets.length > 0 && candidates.length === 0) {
    const detail = `has no header row with two or more of the columns ${Object.keys(columns).join(', ')}`;
    throw createFileError('HEADER_NOT_FOUND', detail);
  }

  const tables = candidates
    .filter(({ sheet, header }) => sheet.rows.at(-1) !== header.row)
    .sort((first, second) => second.knownColumnCount - first.knownColumnCount);
  const [bestTable] = tables;
  if (!bestTable) throw createFileError('EMPTY_SPREADSHEET', 'is empty: it has no data rows');

  // A similar sheet may hold a second plant or former employees, so neither guess is safe.
  const similarSheetNames = tables
    .filter(({ knownColumnCount }) => knownColumnCount > bestTable.knownColumnCount / 2)
    .map(({ sheet }) => sheet.name);
  if (similarSheetNames.length > 1) {
    const names = similarSheetNames.join(', ');
    throw createFileError('MULTIPLE_SHEETS', `has a table on each of the sheets ${names}`, {
      names,
    });
  }
  return bestTable;
}

function getColumnNames<Field extends string>(header: Header<Field>): Table<Field>['columnNames'] {
  const columnNames: Table<Field>['columnNames'] = {};
  for (const [field, indexes] of header.indexesByField) {
    const names = indexes.map((index) => header.row.cells[index]).join(', ');
    if (indexes.length > 1) {
      throw createFileError('DUPLICATE_COLUMN', `columns ${names} all mean ${field}`, { names });
    }
    columnNames[field] = names;
  }
  return columnNames;
}

function isLabel(cell: Cell): boolean {
  return /[a-z]/i.test(String(cell));
}

function isTotalsRow({ cells }: SheetRow): boolean {
  const firstLabel = String(cells.find(isLabel) ?? '');
  return TOTALS_LABEL_PATTERN.test(firstLabel) && cells.filter(isLabel).length === 1;
}

function isDataRow(row: SheetRow, headerRow: SheetRow, knownIndexes: number[]): boolean {
  const hasValue = knownIndexes.some((index) => (row.cells[index] ?? '') !== '');
  // A printed report repeats its header on each page.
  const repeatsHeader = knownIndexes.every((index) => row.cells[index] === headerRow.cells[index]);
  return row.rowNumber > headerRow.rowNumber && hasValue && !repeatsHeader && !isTotalsRow(row);
}

function mapRow<Field extends string>(row: SheetRow, header: Header<Field>): TableRow<Field> {
  const cells: TableRow<Field>['cells'] = {};
  for (const [field, [index = 0]] of header.indexesByField) {
    const cell = row.cells[index] ?? '';
    if (cell !== '') cells[field] = cell;
  }
  const hasExtraCells = row.cells.slice(header.row.cells.length).some((cell) => cell !== '');
  return { rowNumber: row.rowNumber, cells, hasExtraCells };
}

/** Finds the table that has `columns` in a CSV or XLSX file, under any title and on any sheet. */
export async function readTable<Field extends string>(
  bytes: Buffer,
  columns: Record<Field, ColumnNames>,
): Promise<Table<Field>> {
  const sheets = await readSheets(bytes);
  const { sheet, header } = selectSheet(sheets, columns);
  const knownIndexes = [...header.indexesByField.values()].flat();
  const dataRows = sheet.rows.filter((row) => isDataRow(row, header.row, knownIndexes));
  return {
    headerRowNumber: header.row.rowNumber,
    columnNames: getColumnNames(header),
    rows: await mapInBatches(dataRows, (row) => mapRow(row, header)),
    ignoredColumns: header.row.cells
      .filter((cell, index) => cell !== '' && !knownIndexes.includes(index))
      .map(String),
    ignoredSheets: sheets.filter((other) => other !== sheet).map(({ name }) => name),
  };
}
