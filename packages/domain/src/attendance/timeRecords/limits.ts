import { countDays, type LocalDate } from '../../calendar';
import { BusinessRuleError, SizeLimitError, ValidationError } from '../../errors';
import type { DateRange } from '../results/workCalendar';
import type { TimeRecordFormat } from './schemas';

/** Employees times days. */
const maxRowCountsByFormat: Record<TimeRecordFormat, number> = { pdf: 35_000, csv: 400_000 };

/** A time record has no days that are still to come. */
export function clampRangeToToday({ startDate, endDate }: DateRange, today: LocalDate): DateRange {
  if (startDate > today) {
    throw new ValidationError({
      startDate: { code: 'TIME_RECORD_IN_FUTURE', detail: `is after today, ${today}` },
    });
  }
  return { startDate, endDate: endDate < today ? endDate : today };
}

export function assertTimeRecordSize(
  format: TimeRecordFormat,
  employeeCount: number,
  { startDate, endDate }: DateRange,
): void {
  if (employeeCount === 0) {
    const detail = `no employee has a day from ${startDate} to ${endDate}`;
    throw new BusinessRuleError('TIME_RECORD_EMPTY', detail);
  }

  const maxRowCount = maxRowCountsByFormat[format];
  const rowCount = employeeCount * countDays(startDate, endDate);
  if (rowCount > maxRowCount) {
    throw new SizeLimitError(
      format === 'pdf' ? 'TIME_RECORD_PDF_TOO_LARGE' : 'TIME_RECORD_TOO_LARGE',
      `rowCount ${rowCount} exceeds the maximum ${maxRowCount} of format ${format}`,
      { employeeCount, maxDayCount: Math.floor(maxRowCount / employeeCount) },
    );
  }
}
