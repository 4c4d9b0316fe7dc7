import type { z } from 'zod';
import type { ErrorDescription } from '../../errors';
import { findFormulaError, type Cell, type CellResult } from '../../spreadsheets/cells';
import type { Table, TableRow } from '../../spreadsheets/table';
import { validateInput } from '../../validation';
import { employeeChangesSchema } from '../schemas';
import { createCellParsers } from './cellParsers';
import type { RosterField } from './columns';
import { nameFields, resolveRowName } from './rowNames';
import type { RosterEmployee, RosterIssue, RosterRow, RosterValues } from './types';

const fieldSchemas: Partial<Record<RosterField, z.ZodType>> = employeeChangesSchema.shape;

const EXTRA_CELLS_ERROR: ErrorDescription = {
  code: 'EXTRA_CELLS',
  detail: 'has more cells than the header; quote the value that contains the separator',
};

function validateField(field: RosterField, input: unknown): CellResult<unknown> {
  const schema = fieldSchemas[field];
  if (!schema) return { value: input };
  const { value, errors = {} } = validateInput(schema, input);
  const [error] = Object.values(errors);
  return error ? { error } : { value };
}

/** The parser checks each cell on its own, with the schema that the employee form uses. */
export function createRowParser(
  table: Table<RosterField>,
  employees: RosterEmployee[],
): (row: TableRow<RosterField>) => RosterRow {
  const cellParsers = createCellParsers(
    table,
    employees.map((employee) => employee.employeeNumber),
  );
  const hasSurnameColumn = {
    paternal: 'paternalSurname' in table.columnNames,
    maternal: 'maternalSurname' in table.columnNames,
  };

  function parseCell(
    field: RosterField,
    cell: Cell,
    row: TableRow<RosterField>,
  ): CellResult<unknown> {
    const result = findFormulaError(cell) ?? cellParsers[field](cell, row);
    return result.error ? result : validateField(field, result.value);
  }

  return (row) => {
    const { rowNumber } = row;
    const cellValues: Record<string, unknown> = {};
    const errors: RosterIssue[] = row.hasExtraCells ? [{ ...EXTRA_CELLS_ERROR, rowNumber }] : [];
    for (const [field, cell] of Object.entries(row.cells) as [RosterField, Cell][]) {
      const { value, error } = parseCell(field, cell, row);
      if (error) errors.push({ ...error, rowNumber, field });
      else cellValues[field] = value;
    }

    const nameParts = resolveRowName(cellValues, hasSurnameColumn);
    const { name, ...values }: RosterValues = cellValues;
    for (const field of nameFields) {
      if (nameParts[field]) values[field] = nameParts[field];
    }
    return { rowNumber, values, isNameSplit: !hasSurnameColumn.maternal, errors };
  };
}
