import type { LocalDate } from '../../../calendar';
import { serializeMoney } from '../../../money';
import { findCoverage } from '../coverage';
import { listDueMovements, listOpeningMovements } from '../dueMovements';
import { movementCodes } from '../idse/records';
import { findCurpProblem, findNameProblem, findWageProblem } from '../insuredEmployee';
import type { Movement } from '../movements';
import { findCredit, findCreditProblem, listRehireCreditEntries } from './credits';
import { listPersonalFields } from './personalData';
import { listEmployeeFields, listMovementFields } from './records';
import { isInsuredOn, type SuaEntry, type SuaScope, type SuaSource } from './source';

/** The days before `date` on which the employee joined the registration, oldest first. */
function listEarlierHireDates(scope: SuaScope, source: SuaSource, date: LocalDate): LocalDate[] {
  return [
    ...source.employments.map(({ hireDate }) => hireDate),
    ...source.registrations.map(({ validFrom }) => validFrom),
  ]
    .filter((day) => day < date && isInsuredOn(scope, source, day))
    .filter((day) => !isInsuredOn(scope, source, scope.rules.getPreviousDate(day)))
    .sort();
}

interface EnrollmentTerms {
  hireDate: LocalDate;
  sbc: string;
  hasVariableWage: boolean;
  /** The day whose credit the record has. */
  termsDate: LocalDate;
}

function listEnrollmentEntries(
  source: SuaSource,
  { hireDate, sbc, hasVariableWage, termsDate }: EnrollmentTerms,
): SuaEntry[] {
  const credit = findCredit(source, termsDate);
  const noticeDate = credit?.notice.startDate ?? hireDate;
  const datedCredit = credit && { ...credit, date: noticeDate > hireDate ? noticeDate : hireDate };
  const problem =
    findCurpProblem(source) ??
    (source.rfc ? null : 'missingRfc') ??
    findNameProblem(source) ??
    findWageProblem(source) ??
    (credit && findCreditProblem(credit));
  const entry = { date: hireDate, problem };
  const enrollment = { hireDate, sbc, credit: datedCredit };
  return [
    { ...entry, fileName: 'aseg', listFields: () => listEmployeeFields(source, enrollment) },
    { ...entry, fileName: 'afil', listFields: () => listPersonalFields(source, hasVariableWage) },
  ];
}

/** The employee as they stood on the day before the month, if the month continues that. */
function listOpeningEnrollments(scope: SuaScope, source: SuaSource): SuaEntry[] {
  const { rules, month } = scope;
  const termsDate = rules.getPreviousDate(month.start);
  const coverage = findCoverage(source, rules, termsDate);
  const hireDate = listEarlierHireDates(scope, source, month.start).at(-1);
  const isInsured = [termsDate, month.start].every((day) => isInsuredOn(scope, source, day));
  if (!isInsured || !coverage || !hireDate) return [];

  const sbc = serializeMoney(coverage.terms.sbc);
  const hasVariableWage = !coverage.terms.variableWage.isZero();
  return listEnrollmentEntries(source, { hireDate, sbc, hasVariableWage, termsDate });
}

function isKnownToSua(scope: SuaScope, source: SuaSource, date: LocalDate): boolean {
  const earlierDates = listEarlierHireDates(scope, source, date);
  if (!scope.includesAllEmployees) return earlierDates.length > 0;

  const { start } = scope.month;
  const isInsuredAtStart = date > start && isInsuredOn(scope, source, start);
  return isInsuredAtStart || earlierDates.some((day) => day >= start);
}

function listMovementEntries(scope: SuaScope, source: SuaSource, movement: Movement): SuaEntry[] {
  const { type, date, sbc, hasVariableWage } = movement;
  if (type === 'cancellation') return [];
  if (type === 'hire' && sbc !== null && !isKnownToSua(scope, source, date)) {
    return listEnrollmentEntries(source, { hireDate: date, sbc, hasVariableWage, termsDate: date });
  }

  const entry: SuaEntry = {
    fileName: 'movt',
    date,
    problem: sbc === null ? null : findWageProblem(source),
    listFields: () => listMovementFields(movementCodes[type], date, { sbc }),
  };
  return type === 'hire' ? [entry, ...listRehireCreditEntries(source, date)] : [entry];
}

/** A first hire is in aseg.txt and afil.txt. Rehires, salary changes and terminations are movements. */
export function listAffiliationEntries(scope: SuaScope, source: SuaSource): SuaEntry[] {
  const { rules, month, registrationId } = scope;
  const openingMovements = listOpeningMovements(source, rules, source.opening);
  return [
    ...(scope.includesAllEmployees ? listOpeningEnrollments(scope, source) : []),
    ...listDueMovements(source, rules, month, openingMovements)
      .filter((movement) => movement.registrationId === registrationId)
      .flatMap((movement) => listMovementEntries(scope, source, movement)),
  ];
}
