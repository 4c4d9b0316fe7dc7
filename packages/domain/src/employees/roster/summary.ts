import type { ImportReport } from '../../spreadsheets/schemas';
import type { Table } from '../../spreadsheets/table';
import { rosterColumns, type RosterField } from './columns';
import type { RowPlan } from './planRow';
import { joinName } from './rowNames';
import { previewFields, type PreviewRow, type RosterImport } from './schemas';
import type { RosterIssue } from './types';

const MAX_NEW_PREVIEW_ROW_COUNT = 20;
const MAX_CHANGED_PREVIEW_ROW_COUNT = 100;

function mapPlanToPreviewRow({ rowNumber, employee, changes }: RowPlan): PreviewRow {
  return {
    row: rowNumber,
    name: employee?.name ?? joinName(changes),
    changes: previewFields.flatMap((field) => {
      const value = changes[field] ?? null;
      return value === null ? [] : [{ field, previousValue: employee?.[field] ?? null, value }];
    }),
  };
}

export function summarizePlans(
  plans: RowPlan[],
): Omit<RosterImport, keyof ImportReport | 'wageValidFrom'> {
  const creations = plans.filter((plan) => plan.newEmployee);
  const updates = plans.filter((plan) => plan.update);
  const validRowCount = plans.filter((plan) => plan.errors.length === 0).length;
  return {
    newCount: creations.length,
    changedCount: updates.length,
    unchangedCount: validRowCount - creations.length - updates.length,
    newRows: creations.slice(0, MAX_NEW_PREVIEW_ROW_COUNT).map(mapPlanToPreviewRow),
    changedRows: updates.slice(0, MAX_CHANGED_PREVIEW_ROW_COUNT).map(mapPlanToPreviewRow),
    changedFields: previewFields
      .map((field) => ({
        field,
        employeeCount: updates.filter((plan) => field in plan.changes).length,
      }))
      .filter(({ employeeCount }) => employeeCount > 0),
  };
}

/** A required column that the file lacks is one error at the header, and not one for each row. */
export function listPlanErrors(
  plans: RowPlan[],
  { columnNames, headerRowNumber }: Table<RosterField>,
): RosterIssue[] {
  const rowErrors: RosterIssue[] = [];
  const firstRowsByMissingField = new Map<RosterField, number>();
  for (const error of plans.flatMap((plan) => plan.errors)) {
    const isFullName = error.field === 'givenNames' && !columnNames.givenNames && columnNames.name;
    const field = isFullName ? 'name' : error.field;
    if (!field || columnNames[field] || error.code !== 'REQUIRED')
      rowErrors.push({ ...error, field });
    else if (!firstRowsByMissingField.has(field))
      firstRowsByMissingField.set(field, error.rowNumber);
  }

  const columnErrors = [...firstRowsByMissingField].map(([field, firstRow]) => {
    const { es, en } = rosterColumns[field];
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
