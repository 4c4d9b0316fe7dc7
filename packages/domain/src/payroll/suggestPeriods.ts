import { addDays, parseLocalDate, serializeLocalDate, type LocalDate } from '../calendar';
import { getPeriodLength, type DateRange } from './frequency';

export interface PeriodSuggestion extends DateRange {
  kind: 'next' | 'currentHalfMonth' | 'currentWeek';
}

const BASE_DAYS_PER_MONTH = 30;

/** The third, half or whole of a month that contains `date`, for `baseDays` of 10, 15 or 30. */
export function getMonthPart(date: LocalDate, baseDays: number): DateRange {
  const dateTime = parseLocalDate(date);
  const endDay = Math.min(Math.ceil(dateTime.day / baseDays) * baseDays, BASE_DAYS_PER_MONTH);
  const end =
    endDay === BASE_DAYS_PER_MONTH ? dateTime.endOf('month') : dateTime.set({ day: endDay });
  return {
    start: serializeLocalDate(dateTime.set({ day: endDay - baseDays + 1 })),
    end: serializeLocalDate(end),
  };
}

function getNextPeriod(period: DateRange): DateRange {
  const { baseDays } = getPeriodLength(period);
  const start = addDays(period.end, 1);
  const monthPart = [10, 15, 30].includes(baseDays) ? getMonthPart(start, baseDays) : undefined;
  return monthPart?.start === start ? monthPart : { start, end: addDays(period.end, baseDays) };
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
