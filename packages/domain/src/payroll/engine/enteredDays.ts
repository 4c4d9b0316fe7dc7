import { isPaidDay, listDatesOf, listEmployedDays, type EmployedDay } from './employedDays';
import type { LineInput } from './lineInput';
import type { WagePay } from './wagePay';

/**
 * The days as IMSS and INFONAVIT count them. Each whole day by which the entered days are below or
 * above the calculated ones adds or removes one absence, from the end of the period.
 */
export function applyEnteredDays(
  days: EmployedDay[],
  input: LineInput,
  { paidDays, daysWorked }: Pick<WagePay, 'paidDays' | 'daysWorked'>,
): EmployedDay[] {
  const dayCount = paidDays.minus(daysWorked).abs().floor().toNumber();
  if (dayCount === 0) return days;

  const { attendance } = input;
  const addsAbsences = daysWorked.lt(paidDays);
  const changedDates = listDatesOf(
    days.filter((day) => (addsAbsences ? isPaidDay(day) : day.isAbsent)).slice(-dayCount),
  );
  const absenceDates = addsAbsences
    ? [...attendance.absenceDates, ...changedDates]
    : attendance.absenceDates.filter((date) => !changedDates.includes(date));
  return listEmployedDays(days, { ...input, attendance: { ...attendance, absenceDates } });
}
