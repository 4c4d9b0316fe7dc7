import { getServiceYear } from '../../attendance/leaves/vacationDays';
import type { LocalDate } from '../../calendar';
import { findEmployment } from '../../employees/employment';
import { Decimal } from '../../money';
import { minimumWageNames } from '../parameters/schemas';
import type { LineInput } from './lineInput';
import type { PeriodDay } from './periodRules';
import { calculateSbc } from './sbc';
import { splitIntoSegments } from './segments';

/** LSS art. 31-I. */
const MAX_IMSS_ABSENCES_PER_MONTH = 7;

interface WageTerms {
  dailyWage: Decimal;
  minimumWage: Decimal;
  /** Also true below the minimum wage, which blocks Approve. */
  isMinimumWage: boolean;
  sbc: Decimal;
}

interface ServiceDay extends PeriodDay {
  /** Starts again at 1 with each employment. */
  serviceYear: number;
}

export interface EmployedDay extends PeriodDay {
  terms: WageTerms;
  isAbsent: boolean;
  /** One of the absences that reduce IMSS contributions. */
  isImssAbsence: boolean;
  isSick: boolean;
}

function getDailyWage({ wages }: LineInput, date: LocalDate): string {
  const wage = wages.find(({ validFrom }) => validFrom <= date) ?? wages.at(-1);
  return wage?.dailyWage ?? '0';
}

function getWageTerms(input: LineInput, { date, serviceYear, parameters }: ServiceDay): WageTerms {
  const { values } = parameters;
  const dailyWage = new Decimal(getDailyWage(input, date));
  const minimumWage = values[minimumWageNames[input.wageZone]];
  const sbc = calculateSbc(dailyWage, serviceYear, { minimumWage, uma: values.uma });
  return { dailyWage, minimumWage, isMinimumWage: dailyWage.lte(minimumWage), sbc };
}

function hasSameWageTerms(input: LineInput, first: ServiceDay, second: ServiceDay): boolean {
  return (
    first.parameters === second.parameters &&
    getDailyWage(input, first.date) === getDailyWage(input, second.date) &&
    first.serviceYear === second.serviceYear
  );
}

function countMonthToDateAbsences({ absenceDates }: LineInput, date: LocalDate): number {
  const month = date.slice(0, 'YYYY-MM'.length);
  return absenceDates.filter((absence) => absence.startsWith(month) && absence <= date).length;
}

function listServiceDays(periodDays: PeriodDay[], { employments }: LineInput): ServiceDay[] {
  return periodDays.flatMap(({ date, bimester, parameters }) => {
    const employment = findEmployment(employments, date);
    if (!employment) return [];
    return { date, bimester, parameters, serviceYear: getServiceYear(employment.hireDate, date) };
  });
}

/** The days of the period that are in an employment, each with its wage, SBC and attendance. */
export function listEmployedDays(periodDays: PeriodDay[], input: LineInput): EmployedDay[] {
  const days = listServiceDays(periodDays, input);
  const segments = splitIntoSegments(days, (first, day) => hasSameWageTerms(input, first, day));
  return segments.flatMap((segment) => {
    const terms = getWageTerms(input, segment[0]);
    return segment.map(({ date, bimester, parameters }) => {
      const isAbsent = input.absenceDates.includes(date);
      const isImssAbsence =
        isAbsent && countMonthToDateAbsences(input, date) <= MAX_IMSS_ABSENCES_PER_MONTH;
      const isSick = input.sickDates?.includes(date) ?? false;
      return { date, bimester, parameters, terms, isAbsent, isImssAbsence, isSick };
    });
  });
}

export function isPaidDay({ isAbsent, isSick }: EmployedDay): boolean {
  return !isAbsent && !isSick;
}
