import { getComparisonKey } from '@workforce/domain/spreadsheets/cells';
import type { ColumnNames } from '@workforce/domain/spreadsheets/table';
import type { Sheet, SheetRow } from './readSheets';

const MAX_HEADER_ROW_INDEX = 50;
/** A title row such as `RFC: | EKU9003173C9` has one known name. */
const MIN_KNOWN_COLUMN_COUNT = 2;

const FILLER_WORD_PATTERN = /\b(del?|el|la|of|mxn|pesos)\b|\(?dd\/mm\/[ay]+\)?/gi;
const NUMBER_WORD_PATTERN = /\b(n[uú]mero|number|n[uú]m|nro|no)\b|\bn\.?[°º]|#/gi;

export interface Header<Field> {
  row: SheetRow;
  /** A field has several indexes if the header names it more than once. */
  indexesByField: Map<Field, number[]>;
  knownIndexes: number[];
}

/** Equal for `Núm. de empleado` and `NO_EMPLEADO`, and for `dailyWage` and `Daily wage (MXN)`. */
function getColumnKey(name: string): string {
  const words = name.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
  return getComparisonKey(
    words.replace(FILLER_WORD_PATTERN, '').replace(NUMBER_WORD_PATTERN, 'number'),
  );
}

/** A file that was saved with the wrong encoding has U+FFFD in place of each accented letter. */
function listColumnKeys(name: string): string[] {
  return [name, name.replace(/[áéíóúñ]/gi, '\ufffd')].map(getColumnKey);
}

function findIndexes(cellKeys: string[], nameKeys: string[]): number[] {
  return cellKeys.flatMap((key, index) => (nameKeys.includes(key) ? [index] : []));
}

/** The first of the top rows that names the most `columns`. */
export function findHeader<Field extends string>(
  sheet: Sheet,
  columns: Record<Field, ColumnNames>,
): Header<Field> | undefined {
  const columnKeys = Object.entries<ColumnNames>(columns).map(([field, names]) => {
    const { es, en, aliases = [], fallbacks = [] } = names;
    const nameGroups = [
      [field, field.toLowerCase(), es, en, ...aliases],
      ...fallbacks.map((name) => [name]),
    ];
    return {
      field: field as Field,
      keyGroups: nameGroups.map((group) => group.flatMap(listColumnKeys)),
    };
  });

  const candidates = sheet.rows.slice(0, MAX_HEADER_ROW_INDEX).map((row) => {
    const cellKeys = row.cells.map((cell) => getColumnKey(String(cell)));
    const indexesByField = new Map<Field, number[]>();
    for (const { field, keyGroups } of columnKeys) {
      const indexes = keyGroups
        .map((nameKeys) => findIndexes(cellKeys, nameKeys))
        .find((groupIndexes) => groupIndexes.length > 0);
      if (indexes) indexesByField.set(field, indexes);
    }
    return { row, indexesByField, knownIndexes: [...indexesByField.values()].flat() };
  });

  return candidates
    .filter((header) => header.indexesByField.size >= MIN_KNOWN_COLUMN_COUNT)
    .sort((first, second) => second.indexesByField.size - first.indexesByField.size)[0];
}
