import type { LocalDate } from '../../calendar';
import { mapDaysToDates, listEmployedDays, type EmployedDay } from './employedDays';
import type { Attendance, LineInput } from './lineInput';
import type { WagePay } from './wagePay';

type DayCounts = Pick<WagePay, 'paidDays' | 'daysWorked'>;

/**
 * The absences that IMSS and INFONAVIT count on a line's `dates`. Each whole day by which the entered
 * days are below or above the calculated ones adds or removes one, from the end of the period.
 */
export function listContributionAbsences(
  dates: LocalDate[],
  { absenceDates, sickDates }: Pick<Attendance, 'absenceDates' | 'sickDates'>,
  { paidDays, daysWorked }: DayCounts,
): LocalDate[] {
  const dayCount = paidDays.minus(daysWorked).abs().floor().toNumber();
  if (dayCount === 0) return absenceDates;

  if (daysWorked.lt(paidDays)) {
    const unpaidDates = [...absenceDates, ...sickDates];
    return [
      ...absenceDates,
      ...dates.filter((date) => !unpaidDates.includes(date)).slice(-dayCount),
    ];
  }
  const removedDates = dates.filter((date) => absenceDates.includes(date)).slice(-dayCount);
  return absenceDates.filter((date) => !removedDates.includes(date));
}

/** The days as IMSS and INFONAVIT count them. */
export function applyEnteredDays(
  days: EmployedDay[],
  input: LineInput,
  wagePay: DayCounts,
): EmployedDay[] {
  if (wagePay.daysWorked.equals(wagePay.paidDays)) return days;

  const { attendance } = input;
  const absenceDates = listContributionAbsences(mapDaysToDates(days), attendance, wagePay);
  return listEmployedDays(days, { ...input, attendance: { ...attendance, absenceDates } });
}
