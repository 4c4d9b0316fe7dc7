import { createIndex, keyFields, type KeyField } from './employeeIndex';
import { getNameKeys } from './rowNames';
import type { MatchStep, RowMatch } from './types';

interface RowKey {
  key: string;
  field?: KeyField;
}

function getNameAndDateKey({ row: { values } }: RowMatch): string {
  return `name:${getNameKeys(values)[0]}${values.hireDate}`;
}

/** What identifies a row's person: its keys and its employee or, lacking all, its name and hire date. */
function listRowKeys(match: RowMatch): RowKey[] {
  const { values } = match.row;
  const rowKeys: RowKey[] = keyFields
    .filter((field) => values[field])
    .map((field) => ({ key: `${field}:${values[field]}`, field }));
  if (match.employee) rowKeys.push({ key: match.employee.id });
  return rowKeys.length === 0 && values.givenNames ? [{ key: getNameAndDateKey(match) }] : rowKeys;
}

/** The step rejects a row that repeats the person, number, CURP or NSS of another row. */
export function createDuplicateCheck(matches: RowMatch[]): MatchStep {
  const findMatches = createIndex(matches, (match) => [
    ...listRowKeys(match).map(({ key }) => key),
    getNameAndDateKey(match),
  ]);

  return (match) => {
    if (match.error) return match;
    for (const { key, field } of listRowKeys(match)) {
      const otherRow = findMatches(key).find((other) => other !== match)?.row.rowNumber;
      if (otherRow === undefined) continue;
      const { row } = match;
      const error = {
        code: 'DUPLICATE_ROW',
        detail: `duplicates row ${otherRow}`,
        parameters: { otherRow },
      };
      return { row, error: { ...error, rowNumber: row.rowNumber, field } };
    }
    return match;
  };
}
