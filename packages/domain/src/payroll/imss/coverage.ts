import { getAnniversary, getServiceYear } from '../../attendance/leaves/vacationDays';
import type { LocalDate } from '../../calendar';
import { findEmployment, type Employment, type TerminationCause } from '../../employees/employment';
import type { DateRange } from '../frequency';
import { findAssignedId, type LineInput } from '../engine/lineInput';
import { getWageTerms, type WageSource, type WageTerms } from '../engine/wageTerms';
import { getProjectWageZone } from '../wageZones';
import type { CoverageRules } from './coverageRules';

/** What decides whether, where and at what SBC one employee is insured. */
export interface CoverageSource
  extends Omit<WageSource, 'wageZone'>, Pick<LineInput, 'registrations' | 'projects'> {
  employments: (Employment & { terminationCause: TerminationCause | null })[];
}

/** How an employee must be insured on one day. */
export interface Coverage {
  registrationId: string;
  terms: WageTerms;
}

/** Null on a day outside an employment. */
export function findRegistrationId(
  source: CoverageSource,
  { mainRegistrationId }: CoverageRules,
  date: LocalDate,
): string | null {
  if (!findEmployment(source.employments, date)) return null;
  return findAssignedId(source.registrations, date) ?? mainRegistrationId;
}

/** The SBC is the payroll engine's, so that a file and a payslip agree. */
export function findCoverage(
  source: CoverageSource,
  rules: CoverageRules,
  date: LocalDate,
): Coverage | null {
  const employment = findEmployment(source.employments, date);
  const registrationId = findRegistrationId(source, rules, date);
  if (!employment || !registrationId) return null;

  const wageZone = getProjectWageZone(rules.wageZones, findAssignedId(source.projects, date));
  const serviceYear = getServiceYear(employment.hireDate, date);
  const terms = getWageTerms({ ...source, wageZone }, { ...rules.getDay(date), serviceYear });
  return { registrationId, terms };
}

function listAnniversaries(hireDate: LocalDate, { start, end }: DateRange): LocalDate[] {
  const firstYear = Math.max(1, getServiceYear(hireDate, start));
  return Array.from({ length: getServiceYear(hireDate, end) - firstYear }, (_, index) =>
    getAnniversary(hireDate, firstYear + index),
  );
}

/** Every day after `range.start` on which the coverage can differ from the day before, and others. */
export function listChangeDates(
  source: CoverageSource,
  rules: CoverageRules,
  range: DateRange,
): LocalDate[] {
  const datedRecords = [...source.wages, ...source.registrations, ...source.projects];
  const lastDates = [
    ...source.employments.map(({ terminationDate }) => terminationDate),
    ...source.entries.map(({ endDate }) => endDate),
  ];
  return [
    ...rules.changeDates,
    ...datedRecords.map(({ validFrom }) => validFrom),
    ...source.entries.map(({ startDate }) => startDate),
    ...source.employments.flatMap(({ hireDate }) => [
      hireDate,
      ...listAnniversaries(hireDate, range),
    ]),
    ...lastDates.flatMap((date) => (date ? rules.getNextDate(date) : [])),
  ];
}
