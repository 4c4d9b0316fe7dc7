import type { LocalDate } from '../../../calendar';
import { Decimal, serializeMoney } from '../../../money';
import type { CellResult } from '../../../spreadsheets/cells';
import type { FieldIssue, TableRow } from '../../../spreadsheets/table';
import { parseLineDate, parseSign, parseSignedAmount, readText } from './cellParsers';
import type { StatementField } from './columns';
import type { ParsedLine } from './parsedLine';

/** What the whole file decides about each of its rows. */
export interface StatementFormat {
  hasSignColumn: boolean;
  hasDecimalComma: boolean;
  /** Otherwise a negative charge is a refund. */
  hasNegativeCharges: boolean;
  latestDate: LocalDate;
}

/** It has a `line` unless it has `errors`, or is a note with neither a date nor an amount. */
export interface ParsedRow {
  line?: ParsedLine;
  errors: FieldIssue<StatementField>[];
}

export function parseStatementRow(
  { rowNumber, cells, hasExtraCells }: TableRow<StatementField>,
  format: StatementFormat,
): ParsedRow {
  if (hasExtraCells) {
    return {
      errors: [{ rowNumber, code: 'EXTRA_CELLS', detail: 'has more cells than the header' }],
    };
  }
  const errors: ParsedRow['errors'] = [];

  function readCell<Value>(field: StatementField, result: CellResult<Value>): Value | undefined {
    if (result.error) errors.push({ ...result.error, rowNumber, field });
    return result.value;
  }

  function readAmount(field: StatementField): string | null {
    return readCell(field, parseSignedAmount(cells[field], format.hasDecimalComma)) ?? null;
  }

  function readLineAmount(): Decimal {
    if (format.hasSignColumn) {
      const sign = readCell('sign', parseSign(cells.sign)) ?? 0;
      return Decimal.abs(readAmount('amount') ?? 0).times(sign);
    }
    const deposit = new Decimal(readAmount('deposit') ?? 0);
    const charge = new Decimal(readAmount('charge') ?? 0);
    if (!deposit.isZero() && !charge.isZero()) {
      errors.push({
        rowNumber,
        code: 'DEPOSIT_AND_CHARGE',
        detail: 'has both a deposit and a charge',
      });
    }
    return format.hasNegativeCharges ? deposit.plus(charge) : deposit.minus(charge);
  }

  const amount = readLineAmount();
  const dateResult = parseLineDate(cells.date, format.latestDate);
  if (amount.isZero() && dateResult.error) return { errors };

  const date = readCell('date', dateResult);
  const balance = readAmount('balance');
  if (format.hasSignColumn && cells.amount === undefined) {
    errors.push({ rowNumber, field: 'amount', code: 'REQUIRED', detail: 'is required' });
  }
  if (!date || errors.length > 0) return { errors };

  const description = readText(cells.description);
  const details = readText(cells.details);
  const line = {
    rowNumber,
    date,
    amount: serializeMoney(amount),
    balance,
    // Excel drops its leading zeros.
    movementNumber: readText(cells.movementNumber).replace(/^0+/, '') || null,
    description,
    details: details === description ? null : details || null,
  };
  return { line, errors };
}
