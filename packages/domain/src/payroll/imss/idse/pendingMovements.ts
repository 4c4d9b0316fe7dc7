import type { LocalDate } from '../../../calendar';
import { addBusinessDays } from '../../../compliance/calendar/businessDays';
import type { DateRange } from '../../frequency';
import type { CoverageSource } from '../coverage';
import type { CoverageRules } from '../coverageRules';
import { listDueMovements, listOpeningMovements, type RegisteredSbc } from '../dueMovements';
import type { InsuredEmployee } from '../insuredEmployee';
import type { FiledMovement, Movement } from '../movements';
import type { LeftOutReason } from '../schemas';
import { findIdseProblem } from './records';

export interface FilingSource extends CoverageSource, InsuredEmployee {
  /** Replaces the company's start date. */
  opening: RegisteredSbc | null;
  /** In filing order. */
  filedMovements: FiledMovement[];
}

export interface FilingScope {
  rules: CoverageRules;
  /** From the company's start date through `getLastHireDate`. */
  range: DateRange;
  today: LocalDate;
}

export interface UnfiledMovement extends Movement {
  isOverdue: boolean;
  leftOutReason: LeftOutReason | null;
}

/** RACERF art. 45: a hire may be filed on the business day before it. */
export function getLastHireDate(today: LocalDate): LocalDate {
  return addBusinessDays(today, 1, []);
}

/** IMSS refuses a movement until it has the hire or the termination that precedes it. */
function findLeftOutReason(
  source: FilingSource,
  { type, registrationId }: Movement,
  earlierMovements: Movement[],
): LeftOutReason | null {
  if (type === 'cancellation') return null;

  const isBlocked = earlierMovements.some(
    (earlier) =>
      earlier.registrationId === registrationId &&
      (earlier.type === 'hire' || earlier.type === 'termination'),
  );
  return findIdseProblem(source, type) ?? (isBlocked ? 'earlierMovementPending' : null);
}

/** One employee's movements that can be filed today, oldest first. */
export function listUnfiledMovements(
  { rules, range, today }: FilingScope,
  source: FilingSource,
): UnfiledMovement[] {
  const { opening, filedMovements } = source;
  const start = opening ? rules.getNextDate(opening.asOf) : range.start;
  const knownMovements = [...listOpeningMovements(source, rules, opening), ...filedMovements];
  return listDueMovements(source, rules, { start, end: range.end }, knownMovements)
    .filter(({ type, date }) => date <= today || type === 'hire' || type === 'cancellation')
    .map((movement, index, movements) => ({
      ...movement,
      isOverdue: movement.deadline < today,
      leftOutReason: findLeftOutReason(source, movement, movements.slice(0, index)),
    }));
}
