import type { LocalDate } from '@workforce/domain/calendar';
import type { ImportReport } from '@workforce/domain/spreadsheets/schemas';
import type { Table } from '@workforce/domain/spreadsheets/table';
import {
  statementColumns,
  type StatementField,
} from '@workforce/domain/treasury/statements/parsing/columns';
import { detectStatementFormat } from '@workforce/domain/treasury/statements/parsing/format';
import type { ParsedLine } from '@workforce/domain/treasury/statements/parsing/parsedLine';
import { parseStatementRow } from '@workforce/domain/treasury/statements/parsing/parseRow';
import { orderLines } from '@workforce/domain/treasury/statements/parsing/runningBalance';
import { findSwappedDates } from '@workforce/domain/treasury/statements/parsing/swappedDates';
import { mapInBatches } from '../../../spreadsheets/batches';
import { createImportReport } from '../../../spreadsheets/importReport';
import { readTable } from '../../../spreadsheets/readTable';

export interface Statement {
  table: Table<StatementField>;
  /** The oldest first, with those of 0.00. Empty if `report` has an error. */
  lines: ParsedLine[];
  report: ImportReport;
}

export async function readStatement(bytes: Buffer, today: LocalDate): Promise<Statement> {
  const table = await readTable(bytes, statementColumns, 'NOT_STATEMENT');
  const format = detectStatementFormat(table, today);
  const rows = await mapInBatches(table.rows, (row) => parseStatementRow(row, format));

  const errors = [
    ...findSwappedDates(table, format.latestDate),
    ...rows.flatMap((row) => row.errors),
  ];
  const { lines, warnings } = orderLines(
    errors.length > 0 ? [] : rows.flatMap((row) => row.line ?? []),
  );
  return { table, lines, report: createImportReport(table, errors, warnings) };
}
