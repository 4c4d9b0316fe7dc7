import { addDays, type LocalDate } from '../../../calendar';
import { hasDecimalComma } from '../../../spreadsheets/numberCells';
import { createFileError, type Table } from '../../../spreadsheets/table';
import { parseSignedAmount } from './cellParsers';
import { statementColumns, type StatementField } from './columns';
import type { StatementFormat } from './parseRow';

/** A bank dates the operations of a weekend or holiday on the next business day. */
const MAX_FUTURE_DAY_COUNT = 7;

const AMOUNT_FIELDS = ['deposit', 'charge', 'amount', 'balance'] as const;

/** Throws if the table lacks a column that a statement needs. */
export function detectStatementFormat(
  { columnNames, rows }: Table<StatementField>,
  today: LocalDate,
): StatementFormat {
  const hasSignColumn = columnNames.sign !== undefined;
  const amountFields = hasSignColumn ? (['amount'] as const) : (['deposit', 'charge'] as const);
  const missingField = (['date', 'description', ...amountFields] as const).find(
    (field) => !columnNames[field],
  );
  if (missingField) {
    const { es: name } = statementColumns[missingField];
    throw createFileError('STATEMENT_COLUMN_MISSING', `has no column ${name}`, { name });
  }

  const usesDecimalComma = rows.some(({ cells }) =>
    AMOUNT_FIELDS.some((field) => hasDecimalComma(cells[field] ?? '')),
  );
  const hasPositiveCharge = rows.some(
    ({ cells }) => Number(parseSignedAmount(cells.charge, usesDecimalComma).value) > 0,
  );
  return {
    hasSignColumn,
    hasDecimalComma: usesDecimalComma,
    hasNegativeCharges: !hasPositiveCharge,
    latestDate: addDays(today, MAX_FUTURE_DAY_COUNT),
  };
}
