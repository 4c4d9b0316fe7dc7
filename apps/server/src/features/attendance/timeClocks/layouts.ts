import type { ClockLayout } from '@workforce/domain/attendance/timeClocks/schemas';
import { parseTimestamp } from '@workforce/domain/attendance/timeClocks/timestamps';
import type { ColumnNames } from '@workforce/domain/spreadsheets/table';
import { findHeader, type Header } from '../../../spreadsheets/header';
import type { Sheet, SheetRow } from '../../../spreadsheets/readSheets';

const MAX_TITLE_ROW_COUNT = 50;
/** The lines that a ZKTeco clock pushes to a server have more. */
const ZKTECO_USB_COLUMN_COUNT = 6;

export type ClockField = 'userId' | 'name' | 'date' | 'time';

export const clockColumns: Record<ClockField, ColumnNames> = {
  userId: {
    es: 'ID de persona',
    en: 'Person ID',
    aliases: [
      'EnNo',
      'enno',
      'ID de usuario',
      'ID de empleado',
      'Employee ID',
      'Número de empleado',
    ],
    fallbacks: ['ID'],
  },
  name: { es: 'Nombre', en: 'Name' },
  date: { es: 'Fecha', en: 'Date' },
  time: {
    es: 'Hora',
    en: 'Time',
    aliases: ['datetime', 'Date and time', 'Fecha y hora', 'Fecha/Hora', 'Tiempo'],
  },
};

export interface ClockSheet {
  sheet: Sheet;
  layout: ClockLayout;
  header: Header<ClockField>;
}

/** The generic header has extra tabs, which its rows lack. */
function removeHeaderGaps({ rowNumber, cells }: SheetRow): SheetRow {
  const firstIndex = cells.findIndex((cell) => cell !== '');
  return { rowNumber, cells: cells.filter((cell, index) => cell !== '' || index < firstIndex) };
}

function findNamedLayout(sheet: Sheet): ClockSheet | undefined {
  const header = findHeader(sheet, clockColumns);
  if (!header?.indexesByField.has('userId') || !header.indexesByField.has('time')) return undefined;
  if (!header.row.cells.some((cell) => /^en ?no$/i.test(String(cell)))) {
    return { sheet, layout: 'hikvision', header };
  }

  const alignedHeader = findHeader(
    { ...sheet, rows: [removeHeaderGaps(header.row)] },
    clockColumns,
  );
  return alignedHeader && { sheet, layout: 'genericUsb', header: alignedHeader };
}

/** ZKTeco's files have no header. A row starts with the user's id and the time. */
function findZktecoLayout(sheet: Sheet): ClockSheet | undefined {
  const topRows = sheet.rows.slice(0, MAX_TITLE_ROW_COUNT);
  for (const { cells } of topRows) {
    const idIndex = cells.findIndex((cell) => cell !== '');
    const isPunchRow =
      /^\w+$/.test(String(cells[idIndex])) && parseTimestamp(String(cells[idIndex + 1]));
    if (!isPunchRow || !/^\d/.test(String(cells[idIndex + 2]))) continue;

    // A damaged row above this one is an error, and not a title.
    const firstRow = topRows.find(
      (row) => row.cells === cells || /^\d+$/.test(String(row.cells[idIndex])),
    );
    const columnCount = cells.filter((cell) => cell !== '').length;
    return {
      sheet,
      layout: columnCount > ZKTECO_USB_COLUMN_COUNT ? 'zktecoPush' : 'zktecoUsb',
      header: {
        // An error names its column by letter, as a spreadsheet does.
        row: {
          rowNumber: (firstRow?.rowNumber ?? 1) - 1,
          cells: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
        },
        indexesByField: new Map([
          ['userId', [idIndex]],
          ['time', [idIndex + 1]],
        ]),
        knownIndexes: [idIndex, idIndex + 1],
      },
    };
  }
  return undefined;
}

export function findLayout(sheet: Sheet): ClockSheet | undefined {
  return findNamedLayout(sheet) ?? findZktecoLayout(sheet);
}
