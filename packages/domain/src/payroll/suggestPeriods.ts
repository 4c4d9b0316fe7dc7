import { addDays, parseLocalDate, serializeLocalDate, type LocalDate } from '../calendar';
import type { DateRange } from './frequency';
import { getMonthPart, getNextPeriod } from './payCalendar';

export interface PeriodSuggestion extends DateRange {
  kind: 'next' | 'currentHalfMonth' | 'currentWeek';
}

/** The periods that a clerk most likely wants to create, none of which overlaps an existing one. */
export function suggestPeriods(today: LocalDate, lastPeriod?: DateRange): PeriodSuggestion[] {
  const monday = serializeLocalDate(parseLocalDate(today).startOf('week'));
  const currentPeriods: PeriodSuggestion[] = [
    { kind: 'currentHalfMonth', ...getMonthPart(today, 15) },
    { kind: 'currentWeek', start: monday, end: addDays(monday, 6) },
  ];
  if (!lastPeriod) return currentPeriods;

  const nextPeriod = getNextPeriod(lastPeriod);
  return [
    { kind: 'next', ...nextPeriod },
    ...currentPeriods.filter(({ start }) => start > nextPeriod.start),
  ];
}
