// Excel with United States settings reads `03/11/2026` as March 11, and leaves `13/11/2026` as
// text. A workbook then has date cells for exactly the days up to 12.
import type { LocalDate } from '../../../calendar';
import type { FieldIssue, Table } from '../../../spreadsheets/table';
import { getDayNumber } from '../matching/dates';
import type { StatementField } from './columns';

const EARLY_DATE_CELL_PATTERN = /^(\d{4})-(\d\d)-(0\d|1[0-2])$/;
const LATE_DATE_CELL_PATTERN = /^\d{4}-\d\d-(1[3-9]|[23]\d)$/;
const EARLY_TEXT_PATTERN = /^(0?\d|1[0-2])[/-]/;
const LATE_TEXT_PATTERN = /^(1[3-9]|[23]\d)[/-]\d\d?[/-]/;

function measurePeriod(dates: LocalDate[]): { dayCount: number; lastDayNumber: number } {
  const dayNumbers = [...new Set(dates)].map(getDayNumber);
  const lastDayNumber = Math.max(...dayNumbers);
  return { dayCount: lastDayNumber - Math.min(...dayNumbers), lastDayNumber };
}

/** The likelier period is the one that is not in the future, then the shorter, then the later. */
function isSwapLikelier(dates: LocalDate[], latestDate: LocalDate): boolean {
  const period = measurePeriod(dates);
  const swappedPeriod = measurePeriod(
    dates.map((date) => date.replace(EARLY_DATE_CELL_PATTERN, '$1-$3-$2')),
  );
  if (swappedPeriod.lastDayNumber > getDayNumber(latestDate)) return false;
  if (period.lastDayNumber > getDayNumber(latestDate)) return true;
  return swappedPeriod.dayCount === period.dayCount
    ? swappedPeriod.lastDayNumber > period.lastDayNumber
    : swappedPeriod.dayCount < period.dayCount;
}

export function findSwappedDates(
  { rows, isWorkbook }: Table<StatementField>,
  latestDate: LocalDate,
): FieldIssue<StatementField>[] {
  function hasDate(pattern: RegExp): boolean {
    return rows.some(({ cells }) => pattern.test(String(cells.date)));
  }

  if (!isWorkbook || hasDate(EARLY_TEXT_PATTERN) || hasDate(LATE_DATE_CELL_PATTERN)) return [];

  const dateRows = rows.filter(({ cells }) => EARLY_DATE_CELL_PATTERN.test(String(cells.date)));
  const dates = dateRows.map(({ cells }) => String(cells.date));
  if (!hasDate(LATE_TEXT_PATTERN) && !isSwapLikelier(dates, latestDate)) return [];

  return dateRows.map(({ rowNumber }) => ({
    rowNumber,
    field: 'date',
    code: 'SWAPPED_DATE',
    detail: 'appears to have been read month first by the spreadsheet that saved the file',
  }));
}
