// The fields and checks that IDSE's and SUA's files share.
import type { LocalDate } from '../../calendar';
import type { NameParts } from '../../employees/names';
import { BusinessRuleError } from '../../errors';
import { convertToAscii } from '../../files/fixedWidth';
import { isLikelyTypo } from '../../identifiers';
import type { DatedWage } from '../engine/lineInput';
import type { DateRange } from '../frequency';
import { registrationNumberSchema } from '../registrations/schemas';
import { workerTypes, type ImssProfile } from './profileSchemas';
import type { LeftOutReason } from './schemas';

const MAX_REDUCED_WEEK_DAY_COUNT = 5;

export interface InsuredEmployee extends NameParts, ImssProfile {
  employeeNumber: string;
  position: string | null;
  nss: string | null;
  curp: string | null;
  rfc: string | null;
  workDaysPerWeek: number;
  wages: DatedWage[];
  fixedTermRanges: DateRange[];
}

export function formatImssDate(date: LocalDate): string {
  return date.split('-').reverse().join('');
}

/** First surname, second surname and given names. A single surname is the first. */
export function listAsciiNames(
  { paternalSurname, maternalSurname, givenNames }: NameParts,
  enyeReplacement: string,
): [string, string, string] {
  const [firstSurname = '', secondSurname = ''] = [paternalSurname, maternalSurname]
    .map((surname) => convertToAscii(surname, enyeReplacement))
    .filter(Boolean);
  return [firstSurname, secondSurname, convertToAscii(givenNames, enyeReplacement)];
}

/** LSS art. 5-A, VI and VII: a worker with a fixed-term contract is temporary. */
export function getWorkerTypeCode(employee: InsuredEmployee, date: LocalDate): string {
  const isFixedTerm = employee.fixedTermRanges.some(
    ({ start, end }) => start <= date && date <= end,
  );
  const workerType = employee.workerType ?? (isFixedTerm ? 'temporaryUrban' : 'permanent');
  return String(workerTypes.indexOf(workerType) + 1);
}

/** RACERF art. 62. */
export function getScheduleCode({ workSchedule, workDaysPerWeek }: InsuredEmployee): string {
  if (workSchedule === 'reducedDay') return '6';
  const isReducedWeek =
    workSchedule === 'reducedWeek' && workDaysPerWeek <= MAX_REDUCED_WEEK_DAY_COUNT;
  return isReducedWeek ? String(workDaysPerWeek) : '0';
}

/** Fixed or mixed, because everyone has a daily wage. */
export function getSalaryTypeCode(hasVariableWage: boolean): string {
  return hasVariableWage ? '2' : '0';
}

export function findNssProblem({ nss }: InsuredEmployee): LeftOutReason | null {
  if (!nss) return 'missingNss';
  return isLikelyTypo('nss', nss) ? 'invalidNss' : null;
}

export function findCurpProblem({ curp }: InsuredEmployee): LeftOutReason | null {
  if (!curp) return 'missingCurp';
  return isLikelyTypo('curp', curp) ? 'invalidCurp' : null;
}

export function findNameProblem(employee: InsuredEmployee): LeftOutReason | null {
  const [firstSurname, , givenNames] = listAsciiNames(employee, 'N');
  return firstSurname && givenNames ? null : 'incompleteName';
}

/** Without a wage, the SBC would be its lower limit. */
export function findWageProblem({ wages }: InsuredEmployee): LeftOutReason | null {
  return wages.length === 0 ? 'missingWage' : null;
}

/** The main registration's number is free text, which may not be one that a file can hold. */
export function parseRegistrationNumber(number: string): string {
  const { data } = registrationNumberSchema.safeParse(number);
  if (data) return data;

  const detail = `registration number ${number} is not a letter or digit and then 10 digits`;
  throw new BusinessRuleError('REGISTRATION_NUMBER_UNUSABLE', detail, { number });
}
