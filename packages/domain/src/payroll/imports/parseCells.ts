import { EXTRA_CELLS_ERROR } from '../../employees/roster/parseRow';
import type { FieldErrors } from '../../errors';
import { findFormulaError, type Cell, type CellResult } from '../../spreadsheets/cells';
import { hasDecimalComma, parseAmountCell, parseNumberCell } from '../../spreadsheets/numberCells';
import { listFieldIssues, type FieldIssue, type TableRow } from '../../spreadsheets/table';

export type CellParser = (cell: Cell) => CellResult<string | number>;

export interface ParsedCells {
  /** The input of a schema, without the fields of `errors`. */
  input: Record<string, string | number>;
  errors: FieldErrors;
}

/** The parser of the amounts in `fields`, which share their decimal separator. */
export function createAmountParser<Field extends string>(
  rows: TableRow<Field>[],
  fields: Field[],
): CellParser {
  const usesDecimalComma = rows.some(({ cells }) =>
    fields.some((field) => hasDecimalComma(cells[field] ?? '')),
  );
  return (cell) => parseAmountCell(cell, usesDecimalComma);
}

export function parseIntegerCell(cell: Cell): CellResult<number> {
  const value = Number(parseNumberCell(cell).value);
  if (Number.isInteger(value)) return { value };
  return { error: { code: 'NOT_AN_INTEGER', detail: 'must be an integer' } };
}

/** Ignores the cells that have no parser. */
export function parseCells<Field extends string>(
  { cells }: TableRow<Field>,
  parsers: Partial<Record<Field, CellParser>>,
): ParsedCells {
  const parsed: ParsedCells = { input: {}, errors: {} };
  for (const [field, cell] of Object.entries(cells) as [Field, Cell][]) {
    const parseCell = parsers[field];
    if (!parseCell) continue;
    const { value, error } = findFormulaError(cell) ?? parseCell(cell);
    if (error) parsed.errors[field] = error;
    else parsed.input[field] = value;
  }
  return parsed;
}

/** The cells of a row that is longer than the header have shifted, so no other error counts. */
export function listRowErrors<Field extends string>(
  { rowNumber, hasExtraCells }: TableRow<Field>,
  errors: FieldErrors,
): FieldIssue<Field>[] {
  return hasExtraCells ? [{ ...EXTRA_CELLS_ERROR, rowNumber }] : listFieldIssues(rowNumber, errors);
}

export function describeDuplicateRow(otherRow: number): FieldErrors[string] {
  return { code: 'REPEATED_ROW', detail: `repeats row ${otherRow}`, parameters: { otherRow } };
}
