import type { Cell, CellResult } from '../../../spreadsheets/cells';
import { createChoiceParser } from '../../../spreadsheets/choiceCells';
import { parseDateCell } from '../../../spreadsheets/dateCells';
import { parseNumberCell } from '../../../spreadsheets/numberCells';
import type { FieldIssue, Table, TableRow } from '../../../spreadsheets/table';
import { validateInput } from '../../../validation';
import { createEmployeeMatcher, type IdentifiedEmployee } from '../../imports/employeeMatching';
import {
  createAmountParser,
  listRowErrors,
  parseCells,
  parseIntegerCell,
} from '../../imports/parseCells';
import { entryFieldsSchema, findFieldErrors, type EntryFields } from '../terms';
import { conceptChoices, recurrenceChoices, type EntryField } from './columns';

export interface EntryRow {
  rowNumber: number;
  employee: IdentifiedEmployee;
  fields: EntryFields;
}

/** A row with neither has no amount: it is an unused row of the template. */
export interface ParsedRow {
  row?: EntryRow;
  errors: FieldIssue<EntryField>[];
}

/** A cell that a spreadsheet shows as 15% holds 0.15, so a value below 1 needs its sign as text. */
function parsePercentCell(cell: Cell): CellResult {
  const text = String(cell);
  const result = parseNumberCell(text.replace(',', '.').replace(/ ?%$/, ''));
  if (result.error || text.endsWith('%') || Number(result.value) >= 1) return result;
  const detail = 'is ambiguous: write 15 for 15%, and a value below 1 as text such as 0.5%';
  return { error: { code: 'AMBIGUOUS_PERCENT_CELL', detail } };
}

function isZero(cell: Cell): boolean {
  return parseNumberCell(cell).value === '0';
}

/** A zero in an amount's column means the same as an empty cell. */
function omitZeros(row: TableRow<EntryField>): TableRow<EntryField> {
  const cells = { ...row.cells };
  for (const field of ['amount', 'percent', 'totalAmount', 'installmentCount'] as const) {
    if (isZero(cells[field] ?? '')) delete cells[field];
  }
  return { ...row, cells };
}

/** The parser checks a row with the rules of the entry form. */
export function createRowParser(
  { rows }: Table<EntryField>,
  employees: IdentifiedEmployee[],
): (row: TableRow<EntryField>) => ParsedRow {
  const matchEmployee = createEmployeeMatcher(employees);
  const parseAmount = createAmountParser(rows, ['amount', 'totalAmount']);
  const parsers = {
    concept: createChoiceParser(conceptChoices),
    recurrence: createChoiceParser(recurrenceChoices),
    description: (cell: Cell) => ({ value: String(cell) }),
    startDate: parseDateCell,
    endDate: parseDateCell,
    amount: parseAmount,
    percent: parsePercentCell,
    totalAmount: parseAmount,
    installmentCount: parseIntegerCell,
  };

  return (tableRow) => {
    const { input, errors: cellErrors } = parseCells(omitZeros(tableRow), parsers);
    const hasCellErrors = Object.keys(cellErrors).length > 0;
    const hasAmount = ['amount', 'percent', 'totalAmount'].some((field) => field in input);
    const isUnused = !input.concept || isZero(tableRow.cells.amount ?? '');
    if (isUnused && !hasAmount && !hasCellErrors) return { errors: listRowErrors(tableRow, {}) };

    const { employee, errors: employeeErrors } = matchEmployee(tableRow.cells);
    const { value: fields, errors: schemaErrors } = validateInput(entryFieldsSchema, input);
    const errors = listRowErrors(tableRow, {
      ...employeeErrors,
      ...(fields && !hasCellErrors ? findFieldErrors(fields) : schemaErrors),
      ...cellErrors,
    });
    if (!employee || !fields || errors.length > 0) return { errors };
    return { row: { rowNumber: tableRow.rowNumber, employee, fields }, errors };
  };
}
