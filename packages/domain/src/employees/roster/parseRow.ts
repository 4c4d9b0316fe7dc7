import type { FieldErrors } from '../../errors';
import { findFormulaError, type Cell } from '../../spreadsheets/cells';
import { listFieldIssues, type Table, type TableRow } from '../../spreadsheets/table';
import { validateInput } from '../../validation';
import { employeeChangesSchema } from '../schemas';
import { createCellParsers } from './cellParsers';
import type { RosterField } from './columns';
import { nameFields, resolveRowName } from './rowNames';
import type { RosterEmployee, RosterRow, RosterValues } from './types';

/** Loose, because a roster has columns that are not fields of an employee. */
const rowSchema = employeeChangesSchema.loose();

export const EXTRA_CELLS_ERROR = {
  code: 'EXTRA_CELLS',
  detail: 'has more cells than the header; quote the value that contains the separator',
};

/** No pay depends on a phone, so a wrong one does not stop the file. */
const PHONE_WARNING = {
  code: 'PHONE_NOT_IMPORTED',
  detail: 'is not a phone number, and is not imported',
};

/** Also returns the valid fields of an invalid row, so that one preview finds all of its errors. */
function validateFields(input: object): { values: RosterValues; errors?: FieldErrors } {
  const { value, errors } = validateInput(rowSchema, input);
  if (!errors) return { values: value };
  const validEntries = Object.entries(input).filter(([field]) => !(field in errors));
  return { values: rowSchema.parse(Object.fromEntries(validEntries)), errors };
}

/** The parser checks each cell on its own, with the schema that the employee form uses. */
export function createRowParser(
  table: Table<RosterField>,
  employees: RosterEmployee[],
): (row: TableRow<RosterField>) => RosterRow {
  const savedNumbers = employees.map((employee) => employee.employeeNumber);
  const cellParsers = createCellParsers(table, savedNumbers);
  const hasSurnameColumn = {
    paternal: 'paternalSurname' in table.columnNames,
    maternal: 'maternalSurname' in table.columnNames,
  };

  return (row) => {
    const input: Record<string, unknown> = {};
    const cellErrors: FieldErrors = {};
    for (const [field, cell] of Object.entries(row.cells) as [RosterField, Cell][]) {
      const { value, error } = findFormulaError(cell) ?? cellParsers[field](cell, row);
      if (error) cellErrors[field] = error;
      else input[field] = value;
    }

    const { values, errors: schemaErrors } = validateFields(input);
    const nameParts = resolveRowName(values, hasSurnameColumn);
    for (const field of nameFields) {
      if (nameParts[field]) values[field] = nameParts[field];
    }

    const { rowNumber } = row;
    const { phone: phoneError, ...fieldErrors } = { ...cellErrors, ...schemaErrors };
    const warnings: FieldErrors = phoneError ? { phone: PHONE_WARNING } : {};
    const errors = listFieldIssues<RosterField>(rowNumber, fieldErrors);
    if (row.hasExtraCells) errors.unshift({ ...EXTRA_CELLS_ERROR, rowNumber });
    return { rowNumber, values, isNameSplit: !hasSurnameColumn.maternal, errors, warnings };
  };
}
