import type { Cell } from '@workforce/domain/spreadsheets/cells';
import type { ColumnNames, TableRow } from '@workforce/domain/spreadsheets/table';
import type { Header } from './header';
import type { SheetRow } from './readSheets';

/** It is strict, because a project can be named "Total Play". */
const TOTALS_LABEL_PATTERN =
  /^(grand? |sub-?|suma )?(total(e?s)?|sumas?)( general| employees|( de)? (empleados|trabajadores|personal|registros|n[oó]mina))?[\d :.,()]*$/i;

function isLabel(cell: Cell): boolean {
  return /[a-z]/i.test(String(cell));
}

function isTotalsRow({ cells }: SheetRow): boolean {
  const firstLabel = String(cells.find(isLabel) ?? '');
  return TOTALS_LABEL_PATTERN.test(firstLabel) && cells.filter(isLabel).length === 1;
}

export function isDataRow(
  row: SheetRow,
  { row: headerRow, knownIndexes }: Header<string>,
): boolean {
  const hasValue = knownIndexes.some((index) => (row.cells[index] ?? '') !== '');
  // A printed report repeats its header on each page.
  const repeatsHeader = knownIndexes.every((index) => row.cells[index] === headerRow.cells[index]);
  return row.rowNumber > headerRow.rowNumber && hasValue && !repeatsHeader && !isTotalsRow(row);
}

export function mapDataRow<Field extends string>(
  row: SheetRow,
  header: Header<Field>,
  columns: Record<Field, ColumnNames>,
): TableRow<Field> {
  const cells: TableRow<Field>['cells'] = {};
  let hasExtraCells = row.cells.slice(header.row.cells.length).some((cell) => cell !== '');
  for (const [field, [index = 0]] of header.indexesByField) {
    let cell = row.cells[index] ?? '';
    if (columns[field].takesRestOfRow && index === Math.max(...header.knownIndexes)) {
      cell = row.cells
        .slice(index)
        .filter((laterCell) => laterCell !== '')
        .join(' ');
      hasExtraCells = false;
    }
    if (cell !== '') cells[field] = cell;
  }
  return { rowNumber: row.rowNumber, cells, hasExtraCells };
}
