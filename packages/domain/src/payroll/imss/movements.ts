import type { LocalDate } from '../../calendar';
import type { TerminationCause } from '../../employees/employment';
import { serializeMoney } from '../../money';
import type { WageTerms } from '../engine/wageTerms';
import type { Coverage, CoverageSource } from './coverage';
import type { CoverageRules } from './coverageRules';
import type { MovementReason, MovementType } from './schemas';

/** What IMSS knows of a movement. A termination's `date` is the last insured day. */
export interface FiledMovement {
  type: MovementType;
  registrationId: string;
  date: LocalDate;
  /** For a hire and a salary change. */
  sbc: string | null;
}

export interface Movement extends FiledMovement {
  reason: MovementReason;
  deadline: LocalDate;
  hasVariableWage: boolean;
  terminationCause: TerminationCause | null;
}

/** The coverage of one employee on `date`, and on the day before. */
export interface CoverageChange {
  source: CoverageSource;
  rules: CoverageRules;
  date: LocalDate;
  previous: Coverage | null;
  current: Coverage | null;
}

function describeCoverage(
  { rules, date }: CoverageChange,
  { registrationId, terms }: Coverage,
): Omit<Movement, 'type' | 'reason'> {
  return {
    registrationId,
    date,
    deadline: rules.getDeadline(date),
    sbc: serializeMoney(terms.sbc),
    hasVariableWage: !terms.variableWage.isZero(),
    terminationCause: null,
  };
}

function getHireReason({ source, date, previous, current }: CoverageChange): MovementReason {
  const { employments } = source;
  if (employments.some(({ hireDate }) => hireDate === date)) {
    return employments.some(({ hireDate }) => hireDate < date) ? 'rehire' : 'hire';
  }
  return previous?.registrationId === current?.registrationId ? 'correction' : 'transfer';
}

/** LSS art. 15-I. */
export function createHire(change: CoverageChange, coverage: Coverage): Movement {
  return { ...describeCoverage(change, coverage), type: 'hire', reason: getHireReason(change) };
}

function getSalaryChangeReason(previous: WageTerms | undefined, terms: WageTerms): MovementReason {
  if (!previous || previous.sbc.equals(terms.sbc)) return 'correction';
  if (!previous.variableWage.equals(terms.variableWage)) return 'variableWage';
  if (!previous.dailyWage.equals(terms.dailyWage)) return 'wage';
  if (!previous.dailyAllowance.equals(terms.dailyAllowance)) return 'allowance';
  return previous.factor.equals(terms.factor) ? 'limit' : 'factor';
}

/** LSS art. 34. The variable part is due in the bimester's first five business days (34-II). */
export function createSalaryChange(change: CoverageChange, coverage: Coverage): Movement {
  const { rules, date, previous } = change;
  const reason = getSalaryChangeReason(previous?.terms, coverage.terms);
  const deadline = rules.getDeadline(
    reason === 'variableWage' ? rules.getPreviousDate(date) : date,
  );
  return { ...describeCoverage(change, coverage), type: 'salaryChange', reason, deadline };
}

function describeEnd(
  { rules }: CoverageChange,
  registrationId: string,
  date: LocalDate,
): Omit<Movement, 'type' | 'reason' | 'terminationCause'> {
  const deadline = rules.getDeadline(date);
  return { registrationId, date, deadline, sbc: null, hasVariableWage: false };
}

/** LSS arts. 15-I and 37. */
export function createTermination(change: CoverageChange, registrationId: string): Movement {
  const date = change.rules.getPreviousDate(change.date);
  const employment = change.source.employments.find(
    ({ terminationDate }) => terminationDate === date,
  );
  return {
    ...describeEnd(change, registrationId, date),
    type: 'termination',
    reason: employment ? 'termination' : 'transfer',
    terminationCause: employment?.terminationCause ?? 'other',
  };
}

/** For a filed hire on a day on which the employee did not belong to the registration. */
export function createCancellation(change: CoverageChange, registrationId: string): Movement {
  return {
    ...describeEnd(change, registrationId, change.date),
    type: 'cancellation',
    reason: 'correction',
    terminationCause: null,
  };
}
