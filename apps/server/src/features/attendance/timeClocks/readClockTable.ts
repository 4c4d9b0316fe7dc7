import {
  MAX_CLOCK_ROW_COUNT,
  type ClockLayout,
} from '@workforce/domain/attendance/timeClocks/schemas';
import { createFileError, type Table } from '@workforce/domain/spreadsheets/table';
import { mapInBatches } from '../../../spreadsheets/batches';
import { isDataRow, mapDataRow } from '../../../spreadsheets/dataRows';
import { readSheets, type Sheet } from '../../../spreadsheets/readSheets';
import { getColumnNames } from '../../../spreadsheets/readTable';
import { clockColumns, findLayout, type ClockField, type ClockSheet } from './layouts';

function selectClockSheet(sheets: Sheet[]): ClockSheet {
  if (sheets.length === 0) throw createFileError('EMPTY_SPREADSHEET', 'is empty');
  const clockSheets = sheets.flatMap((sheet) => findLayout(sheet) ?? []);
  if (clockSheets.length > 1) {
    const names = clockSheets.map(({ sheet }) => sheet.name).join(', ');
    throw createFileError('MULTIPLE_SHEETS', `has punches on each of the sheets ${names}`, {
      names,
    });
  }
  if (!clockSheets[0]) {
    const detail =
      'has no header with Person ID and Time or with EnNo and DateTime, and no row that starts with a user ID and a timestamp';
    throw createFileError('UNKNOWN_CLOCK_LAYOUT', detail);
  }
  return clockSheets[0];
}

/** The rows of a time clock's file, whose content decides its layout. */
export async function readClockTable(
  bytes: Buffer,
): Promise<{ layout: ClockLayout; table: Table<ClockField> }> {
  const sheets = await readSheets(bytes, { maxRowCount: MAX_CLOCK_ROW_COUNT, includesTime: true });
  const { sheet, layout, header } = selectClockSheet(sheets);
  const mappedRows = await mapInBatches(sheet.rows, (row) =>
    isDataRow(row, header) ? mapDataRow(row, header, clockColumns) : undefined,
  );
  const rows = mappedRows.filter((row) => row !== undefined);
  if (rows.length === 0)
    throw createFileError('EMPTY_SPREADSHEET', 'is empty: it has no data rows');

  const table = {
    isWorkbook: sheet.name !== '',
    headerRowNumber: header.row.rowNumber,
    titleRows: [],
    columnNames: getColumnNames(header),
    rows,
    ignoredColumns: [],
    ignoredSheets: sheets.filter((other) => other !== sheet).map(({ name }) => name),
  };
  return { layout, table };
}
