import type { LocalDate } from '../calendar';
import type { DateRange } from './frequency';
import { getCurrentPeriod } from './payCalendar';
import type { ListedPayGroup } from './payGroups/schemas';

export interface PeriodSuggestion extends DateRange {
  kind: 'next' | 'currentHalfMonth' | 'currentWeek';
}

/** The periods that a clerk most likely wants to create, none of which overlaps an existing one. */
export function suggestPeriods(
  today: LocalDate,
  { frequency, nextPeriod }: Pick<ListedPayGroup, 'frequency' | 'nextPeriod'>,
): [PeriodSuggestion, ...PeriodSuggestion[]] {
  const currentPeriods: [PeriodSuggestion, PeriodSuggestion] = [
    { kind: 'currentHalfMonth', ...getCurrentPeriod(today, 'semimonthly') },
    { kind: 'currentWeek', ...getCurrentPeriod(today, 'weekly') },
  ];
  if (!nextPeriod) return currentPeriods;

  return [
    { kind: 'next', start: nextPeriod.start, end: nextPeriod.end },
    ...(frequency ? [] : currentPeriods.filter(({ start }) => start > nextPeriod.start)),
  ];
}
