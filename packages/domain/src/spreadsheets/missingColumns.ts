import type { ColumnNames, FieldIssue, Table } from './table';

/** A required column that the file lacks is one error at the header, and not one for each row. */
export function mergeMissingColumns<Field extends string>(
  errors: FieldIssue<Field>[],
  { columnNames, headerRowNumber }: Table<Field>,
  columns: Record<Field, ColumnNames>,
): FieldIssue<Field>[] {
  const rowErrors: FieldIssue<Field>[] = [];
  const firstRowsByMissingField = new Map<Field, number>();
  for (const error of errors) {
    const { field } = error;
    if (!field || columnNames[field] || error.code !== 'REQUIRED') rowErrors.push(error);
    else if (!firstRowsByMissingField.has(field))
      firstRowsByMissingField.set(field, error.rowNumber);
  }

  const columnErrors = [...firstRowsByMissingField].map(([field, firstRow]) => {
    const { es, en } = columns[field];
    return {
      code: 'MISSING_COLUMN',
      detail: `is missing: row ${firstRow} requires a column named "${es}" or "${en}"`,
      parameters: { es, en, firstRow },
      rowNumber: headerRowNumber,
      field,
    };
  });
  return [...columnErrors, ...rowErrors];
}
