import { normalizeCellText, type Cell, type CellResult } from '../../spreadsheets/cells';
import { createChoiceParser } from '../../spreadsheets/choiceCells';
import { parseDateCell } from '../../spreadsheets/dateCells';
import {
  parseClabeCell,
  parseIdentifierCell,
  parseNssCell,
} from '../../spreadsheets/identifierCells';
import { hasDecimalComma, parseAmountCell, parseNumberCell } from '../../spreadsheets/numberCells';
import type { Table, TableRow } from '../../spreadsheets/table';
import { booleanChoices, creditTypeChoices, statusChoices } from './choices';
import type { RosterField } from './columns';
import type { FieldValue } from './schemas';

type CellParser = (cell: Cell, row: TableRow<RosterField>) => CellResult<FieldValue>;

const parseCreditTypeCell = createChoiceParser(creditTypeChoices);

function parseTextCell(cell: Cell): CellResult {
  return { value: String(cell) };
}

/** A number or a date in a name column means that the columns are mislabeled or shifted. */
function parseNameCell(cell: Cell): CellResult {
  if (!/^\d[\d\s.,/-]*$/.test(String(cell))) return parseTextCell(cell);
  return { error: { code: 'INVALID_VALUE', detail: 'must be a name, not a number' } };
}

function parseCountCell(cell: Cell): CellResult<number> {
  const { value } = parseNumberCell(cell);
  return value
    ? { value: Number(value) }
    : { error: { code: 'INVALID_VALUE', detail: 'must be a number' } };
}

function parseCreditValueCell(
  cell: Cell,
  creditTypeCell: Cell,
  usesDecimalComma: boolean,
): CellResult {
  if (typeof cell === 'number') return parseNumberCell(cell);
  const creditType = parseCreditTypeCell(creditTypeCell).value;
  // A percentage or a factor never has thousands, so `18.254` and `18,254` are not ambiguous.
  return creditType === 'percentage' || creditType === 'umiFactor'
    ? parseNumberCell(cell.replace(',', '.').replace(/%$/, ''))
    : parseAmountCell(cell, usesDecimalComma);
}

/** Each parser turns a cell into the input of its field's schema. */
export function createCellParsers(
  { rows }: Table<RosterField>,
  savedNumbers: string[],
): Record<RosterField, CellParser> {
  const usesDecimalComma = rows.some(({ cells }) =>
    [cells.dailyWage ?? '', cells.infonavitCreditValue ?? ''].some(hasDecimalComma),
  );
  const savedNumbersByText = new Map(
    savedNumbers.map((value) => [normalizeCellText(value), { value }]),
  );
  return {
    // A saved number such as `10.001` only looks like a formatted 10001.
    employeeNumber: (cell) => savedNumbersByText.get(String(cell)) ?? parseIdentifierCell(cell),
    name: parseNameCell,
    givenNames: parseNameCell,
    paternalSurname: parseNameCell,
    maternalSurname: parseNameCell,
    curp: parseTextCell,
    rfc: parseTextCell,
    nss: parseNssCell,
    dailyWage: (cell) => parseAmountCell(cell, usesDecimalComma),
    hireDate: parseDateCell,
    clabe: parseClabeCell,
    phone: parseIdentifierCell,
    position: parseTextCell,
    projectName: parseTextCell,
    plantName: parseTextCell,
    infonavitCredit: parseIdentifierCell,
    infonavitCreditType: parseCreditTypeCell,
    infonavitCreditValue: (cell, { cells }) =>
      parseCreditValueCell(cell, cells.infonavitCreditType ?? '', usesDecimalComma),
    infonavitStartDate: parseDateCell,
    workDaysPerWeek: parseCountCell,
    appliesSubsidy: createChoiceParser(booleanChoices),
    status: createChoiceParser(statusChoices),
    terminationDate: parseDateCell,
  };
}
