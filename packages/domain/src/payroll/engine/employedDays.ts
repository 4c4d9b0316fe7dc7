import { getServiceYear } from '../../attendance/leaves/vacationDays';
import type { LocalDate } from '../../calendar';
import { findEmployment } from '../../employees/employment';
import { sumValues, type Decimal } from '../../money';
import type { LineInput } from './lineInput';
import type { PeriodDay } from './periodRules';
import { splitIntoSegments } from './segments';
import { getWageTerms, hasSameWageTerms, type ServiceDay, type WageTerms } from './wageTerms';

/** LSS art. 31-I. */
export const MAX_IMSS_ABSENCES_PER_MONTH = 7;

export interface EmployedDay extends PeriodDay {
  terms: WageTerms;
  isAbsent: boolean;
  /** One of the absences that reduce IMSS contributions. */
  isImssAbsence: boolean;
  isSick: boolean;
}

function countMonthToDateAbsences(input: LineInput, date: LocalDate): number {
  const month = date.slice(0, 'YYYY-MM'.length);
  const absenceDates = new Set([...input.otherAbsenceDates, ...input.attendance.absenceDates]);
  return [...absenceDates].filter((absence) => absence.startsWith(month) && absence <= date).length;
}

function listServiceDays(periodDays: PeriodDay[], input: LineInput): ServiceDay[] {
  const days: ServiceDay[] = [];
  for (const { date, bimester, parameters } of periodDays) {
    const isPayable = input.payableRanges.some(({ start, end }) => start <= date && date <= end);
    const employment = isPayable && findEmployment(input.employments, date);
    if (!employment) continue;
    days.push({
      date,
      bimester,
      parameters,
      serviceYear: getServiceYear(employment.hireDate, date),
    });
  }
  return days;
}

/** The days of the period that the line covers, each with its wage, SBC and attendance. */
export function listEmployedDays(periodDays: PeriodDay[], input: LineInput): EmployedDay[] {
  const { absenceDates, sickDates } = input.attendance;
  const days = listServiceDays(periodDays, input);
  const segments = splitIntoSegments(days, (first, day) => hasSameWageTerms(input, first, day));
  const employedDays: EmployedDay[] = [];
  for (const segment of segments) {
    const terms = getWageTerms(input, segment[0]);
    for (const { date, bimester, parameters } of segment) {
      const isAbsent = absenceDates.includes(date);
      const isImssAbsence =
        isAbsent && countMonthToDateAbsences(input, date) <= MAX_IMSS_ABSENCES_PER_MONTH;
      const isSick = sickDates.includes(date);
      employedDays.push({ date, bimester, parameters, terms, isAbsent, isImssAbsence, isSick });
    }
  }
  return employedDays;
}

export function isPaidDay({ isAbsent, isSick }: EmployedDay): boolean {
  return !isAbsent && !isSick;
}

export function mapDaysToDates(days: { date: LocalDate }[]): LocalDate[] {
  return days.map(({ date }) => date);
}

export function sumWages(days: EmployedDay[]): Decimal {
  return sumValues(days.map(({ terms }) => terms.dailyWage));
}
