import type { Earnings } from './earnings';
import { isPaidDay, listEmployedDays, type EmployedDay } from './employedDays';
import type { LineInput } from './lineInput';

/**
 * The days as IMSS and INFONAVIT count them. Each whole day by which the entered days are below or
 * above the calculated ones adds or removes one absence, from the end of the period.
 */
export function applyEnteredDays(
  days: EmployedDay[],
  input: LineInput,
  { paidDays, daysWorked }: Earnings,
): EmployedDay[] {
  const dayCount = paidDays.minus(daysWorked).abs().floor().toNumber();
  if (dayCount === 0) return days;

  const addsAbsences = daysWorked.lt(paidDays);
  const changedDates = days
    .filter((day) => (addsAbsences ? isPaidDay(day) : day.isAbsent))
    .slice(-dayCount)
    .map(({ date }) => date);
  const absenceDates = addsAbsences
    ? [...input.absenceDates, ...changedDates].sort()
    : input.absenceDates.filter((date) => !changedDates.includes(date));
  return listEmployedDays(days, { ...input, absenceDates });
}
