import {
  createFileError,
  type ColumnNames,
  type Table,
} from '@workforce/domain/spreadsheets/table';
import { mapInBatches } from './batches';
import { isDataRow, mapDataRow } from './dataRows';
import { findHeader, type Header } from './header';
import { readSheets, type Sheet } from './readSheets';

/** The sheet whose header names the most `columns`. */
function selectSheet<Field extends string>(
  sheets: Sheet[],
  columns: Record<Field, ColumnNames>,
  missingHeaderCode: string,
): { sheet: Sheet; header: Header<Field> } {
  const candidates = sheets.flatMap((sheet) => {
    const header = findHeader(sheet, columns);
    return header ? [{ sheet, header, knownColumnCount: header.indexesByField.size }] : [];
  });
  if (sheets.length > 0 && candidates.length === 0) {
    const detail = `has no header row with two or more of the columns ${Object.keys(columns).join(', ')}`;
    throw createFileError(missingHeaderCode, detail);
  }

  const tables = candidates
    .filter(({ sheet, header }) => sheet.rows.some((row) => isDataRow(row, header)))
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

export function getColumnNames<Field extends string>(
  header: Header<Field>,
): Table<Field>['columnNames'] {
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

/** Finds the table that has `columns` in a CSV or XLSX file, under any title and on any sheet. */
export async function readTable<Field extends string>(
  bytes: Buffer,
  columns: Record<Field, ColumnNames>,
  missingHeaderCode = 'HEADER_NOT_FOUND',
): Promise<Table<Field>> {
  const sheets = await readSheets(bytes);
  const { sheet, header } = selectSheet(sheets, columns, missingHeaderCode);
  const dataRows = sheet.rows.filter((row) => isDataRow(row, header));
  return {
    isWorkbook: sheet.name !== '',
    headerRowNumber: header.row.rowNumber,
    titleRows: sheet.rows.slice(0, sheet.rows.indexOf(header.row)).map(({ cells }) => cells),
    columnNames: getColumnNames(header),
    rows: await mapInBatches(dataRows, (row) => mapDataRow(row, header, columns)),
    ignoredColumns: header.row.cells
      .filter((cell, index) => cell !== '' && !header.knownIndexes.includes(index))
      .map(String),
    ignoredSheets: sheets.filter((other) => other !== sheet).map(({ name }) => name),
  };
}
