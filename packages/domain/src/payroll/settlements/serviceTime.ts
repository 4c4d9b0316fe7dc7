import { getAnniversary, getServiceYear } from '../../attendance/leaves/vacationDays';
import { addCalendarMonths, addDays, countDays, type LocalDate } from '../../calendar';
import { Decimal } from '../../money';

const MONTHS_TO_ROUND_UP = 6;

export interface ServiceTime {
  /** The year in progress on the termination date. */
  serviceYear: number;
  /** The first day of that year. */
  yearStart: LocalDate;
  /** Of that year: the days through the termination date, and all its days. */
  elapsedDays: number;
  yearDays: number;
  completedYears: number;
  /** With the fraction of the last year. */
  years: Decimal;
  /** LISR art. 93-XIII: more than six months count as a year. */
  exemptionYears: number;
  totalDays: number;
}

/** LFT art. 158. Both dates are days of service. */
export function calculateServiceTime(hireDate: LocalDate, terminationDate: LocalDate): ServiceTime {
  const serviceYear = getServiceYear(hireDate, terminationDate);
  const yearStart = getAnniversary(hireDate, serviceYear - 1);
  const elapsedDays = countDays(yearStart, terminationDate);
  const yearDays = countDays(yearStart, addDays(getAnniversary(hireDate, serviceYear), -1));
  const roundsUp = terminationDate >= addCalendarMonths(yearStart, MONTHS_TO_ROUND_UP);
  return {
    serviceYear,
    yearStart,
    elapsedDays,
    yearDays,
    completedYears: elapsedDays === yearDays ? serviceYear : serviceYear - 1,
    years: Decimal.div(elapsedDays, yearDays).plus(serviceYear - 1),
    exemptionYears: roundsUp ? serviceYear : serviceYear - 1,
    totalDays: countDays(hireDate, terminationDate),
  };
}
