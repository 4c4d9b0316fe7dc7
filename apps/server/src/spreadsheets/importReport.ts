import { ValidationError } from '@workforce/domain/errors';
import type { ImportReport, RowIssue } from '@workforce/domain/spreadsheets/schemas';
import type { FieldIssue, Table } from '@workforce/domain/spreadsheets/table';

const MAX_REPORTED_ISSUE_COUNT = 100;
const MAX_VALUE_LENGTH = 80;

function locateIssues<Field extends string>(
  table: Table<Field>,
  issues: FieldIssue<Field>[],
): RowIssue[] {
  return issues
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ rowNumber, field, ...description }) => {
      const cell = field && table.rows.find((row) => row.rowNumber === rowNumber)?.cells[field];
      return {
        ...description,
        row: rowNumber,
        column: field && (table.columnNames[field] ?? field),
        value: cell?.toString().slice(0, MAX_VALUE_LENGTH),
      };
    });
}

export function createImportReport<Field extends string>(
  table: Table<Field>,
  errors: FieldIssue<Field>[],
  warnings: FieldIssue<Field>[],
): ImportReport {
  return {
    ignoredSheets: table.ignoredSheets,
    ignoredColumns: table.ignoredColumns,
    errorCount: errors.length,
    errors: locateIssues(table, errors),
    warningCount: warnings.length,
    warnings: locateIssues(table, warnings),
  };
}

/** Throws a `ValidationError` whose keys are locations, such as `row 7, column CLABE`. */
export function assertNoImportErrors({ errors }: ImportReport): void {
  if (errors.length === 0) return;
  const entries = errors.map((error) => [
    error.column ? `row ${error.row}, column ${error.column}` : `row ${error.row}, ${error.code}`,
    error,
  ]);
  throw new ValidationError(Object.fromEntries(entries));
}
