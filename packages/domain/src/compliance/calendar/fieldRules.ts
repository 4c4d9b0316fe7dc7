import type { LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import type { Filing } from './schemas';

export function findFiledDateErrors(
  { filedDate, periodStart }: Pick<Filing, 'filedDate' | 'periodStart'>,
  today: LocalDate,
): FieldErrors {
  if (filedDate > today) {
    return { filedDate: { code: 'FILED_IN_FUTURE', detail: `must not be after today, ${today}` } };
  }
  if (filedDate < periodStart) {
    const detail = `must not be before periodStart ${periodStart}`;
    return { filedDate: { code: 'FILED_BEFORE_PERIOD', detail } };
  }
  return {};
}

/** A later start would hide overdue obligations. */
export function findStartDateErrors(startDate: LocalDate, creationDate: LocalDate): FieldErrors {
  if (startDate <= creationDate) return {};
  const detail = `must not be after the company's creation on ${creationDate}`;
  return {
    startDate: { code: 'CALENDAR_START_TOO_LATE', detail, parameters: { date: creationDate } },
  };
}
