import { countDays, type LocalDate } from '../../calendar';
import { parseDateCell } from '../../spreadsheets/dateCells';
import { dateOrders, type DateOrder } from './schemas';

/** Two numbers and then a year, as in `9/27/2026` and `27-09-26`. */
const YEAR_LAST_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{2}|\d{4})$/;
/** This many dates within `MAX_CONSECUTIVE_DAY_COUNT` days are months apart in the other order. */
const MIN_CONSECUTIVE_DATE_COUNT = 3;
const MAX_CONSECUTIVE_DAY_COUNT = 12;

export function isYearLast(dateText: string): boolean {
  return YEAR_LAST_PATTERN.test(dateText);
}

export function parseClockDate(dateText: string, dateOrder: DateOrder): LocalDate | undefined {
  const dayFirstText =
    dateOrder === 'monthFirst' ? dateText.replace(YEAR_LAST_PATTERN, '$2/$1/$3') : dateText;
  return parseDateCell(dayFirstText).value;
}

function areConsecutive(dates: LocalDate[]): boolean {
  const [firstDate = '', ...laterDates] = [...new Set(dates)].sort();
  return (
    laterDates.length + 1 >= MIN_CONSECUTIVE_DATE_COUNT &&
    laterDates.every((date) => countDays(firstDate, date) <= MAX_CONSECUTIVE_DAY_COUNT)
  );
}

/** The order that a file's distinct `dateTexts` prove, or undefined if both are possible. */
export function detectDateOrder(dateTexts: string[], today: LocalDate): DateOrder | undefined {
  const [dayFirstDates = [], monthFirstDates = []] = dateOrders.map((dateOrder) =>
    dateTexts.flatMap((dateText) => parseClockDate(dateText, dateOrder) ?? []),
  );
  if (dayFirstDates.length !== monthFirstDates.length) {
    return dayFirstDates.length > monthFirstDates.length ? 'dayFirst' : 'monthFirst';
  }
  if (dayFirstDates.every((date, index) => date === monthFirstDates[index])) return 'dayFirst';

  const arePast = (dates: LocalDate[]): boolean => dates.every((date) => date <= today);
  for (const isPlausible of [areConsecutive, arePast]) {
    const isDayFirst = isPlausible(dayFirstDates);
    if (isDayFirst !== isPlausible(monthFirstDates)) return isDayFirst ? 'dayFirst' : 'monthFirst';
  }
  return undefined;
}
