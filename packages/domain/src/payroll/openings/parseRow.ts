import { z } from 'zod';
import { MAX_ADJUSTED_DAYS } from '../../attendance/leaves/balanceSchemas';
import { dateSchema, type LocalDate } from '../../calendar';
import { moneySchema } from '../../money';
import { parseDateCell } from '../../spreadsheets/dateCells';
import { parseNumberCell } from '../../spreadsheets/numberCells';
import type { FieldIssue, Table, TableRow } from '../../spreadsheets/table';
import { describeIssue, validateInput } from '../../validation';
import { createEmployeeMatcher, type IdentifiedEmployee } from '../imports/employeeMatching';
import {
  createAmountParser,
  describeDuplicateRow,
  listRowErrors,
  parseCells,
  parseIntegerCell,
} from '../imports/parseCells';
import { FIRST_SUPPORTED_DATE } from '../parameters/legalEntries';
import {
  figureNames,
  openingFigures,
  type FigureName,
  type Figures,
  type OpeningField,
} from './figures';

export interface OpeningRow {
  rowNumber: number;
  employeeId: string;
  asOf: LocalDate | undefined;
  figures: Figures;
}

export interface ParsedRow {
  row?: OpeningRow;
  errors: FieldIssue<OpeningField>[];
}

/** For these, a zero says something else than an empty cell. */
const meaningfulZeros: FigureName[] = ['vacationDays', 'monthSubsidyApplied'];

const unitSchemas = {
  money: moneySchema,
  days: z.int().min(0).transform(String),
  taxDays: z.coerce.number().min(0).transform(String),
};

const rowSchema = z
  .object({
    ...Object.fromEntries(
      figureNames.map((name) => [name, unitSchemas[openingFigures[name].unit ?? 'money']]),
    ),
    vacationDays: z.int().min(-MAX_ADJUSTED_DAYS).max(MAX_ADJUSTED_DAYS).transform(String),
    asOf: dateSchema.refine(
      (date) => date >= FIRST_SUPPORTED_DATE,
      describeIssue('PERIOD_TOO_EARLY', `must not be before ${FIRST_SUPPORTED_DATE}`),
    ),
  })
  .partial();

function omitZeros(figures: Figures): Figures {
  return Object.fromEntries(
    Object.entries(figures).filter(
      ([name, value]) => Number(value) !== 0 || meaningfulZeros.includes(name as FigureName),
    ),
  );
}

/** The parser takes the rows in order, and checks each cell on its own. */
export function createRowParser(
  { rows }: Table<OpeningField>,
  employees: IdentifiedEmployee[],
): (row: TableRow<OpeningField>) => ParsedRow {
  const matchEmployee = createEmployeeMatcher(employees);
  const moneyNames = figureNames.filter((name) => !openingFigures[name].unit);
  const unitParsers = {
    money: createAmountParser(rows, moneyNames),
    days: parseIntegerCell,
    taxDays: parseNumberCell,
  };
  const parsers = {
    ...Object.fromEntries(
      figureNames.map((name) => [name, unitParsers[openingFigures[name].unit ?? 'money']]),
    ),
    asOf: parseDateCell,
  };
  const rowNumbersByEmployeeId = new Map<string, number>();

  return (tableRow) => {
    const { rowNumber } = tableRow;
    const { employee, errors: employeeErrors } = matchEmployee(tableRow.cells);
    const { input, errors: cellErrors } = parseCells(tableRow, parsers);
    const { value, errors: schemaErrors } = validateInput(rowSchema, input);
    const errors = listRowErrors(tableRow, { ...employeeErrors, ...schemaErrors, ...cellErrors });
    if (!employee || !value || errors.length > 0) return { errors };

    const otherRow = rowNumbersByEmployeeId.get(employee.id);
    if (otherRow) return { errors: [{ ...describeDuplicateRow(otherRow), rowNumber }] };
    rowNumbersByEmployeeId.set(employee.id, rowNumber);

    const { asOf, ...figures } = value;
    return {
      row: { rowNumber, employeeId: employee.id, asOf, figures: omitZeros(figures) },
      errors,
    };
  };
}
