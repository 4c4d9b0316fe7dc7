import { mergeMissingColumns } from '../../spreadsheets/missingColumns';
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

export function listPlanErrors(plans: RowPlan[], table: Table<RosterField>): RosterIssue[] {
  const hasFullName = !table.columnNames.givenNames && table.columnNames.name;
  const errors = plans
    .flatMap((plan) => plan.errors)
    .map((error): RosterIssue =>
      hasFullName && error.field === 'givenNames' ? { ...error, field: 'name' } : error,
    );
  return mergeMissingColumns(errors, table, rosterColumns);
}
