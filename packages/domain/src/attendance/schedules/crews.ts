import { DAYS_PER_WEEK } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { MAX_CREW_COUNT } from './assignmentSchemas';
import { isWeeklyCycle, type Cycle } from './cycle';

export interface CrewPlacement {
  employeeId: string;
  crewIndex: number;
}

/** Puts each of `employeeIds` in turn into the smallest crew, the first one in a tie. */
export function placeInCrews(crewSizes: number[], employeeIds: string[]): CrewPlacement[] {
  const sizes = [...crewSizes];
  return employeeIds.map((employeeId) => {
    const minimumSize = Math.min(...sizes);
    const crewIndex = sizes.indexOf(minimumSize);
    sizes[crewIndex] = minimumSize + 1;
    return { employeeId, crewIndex };
  });
}

/** With more crews than days, two would have the same schedule. */
export function getMaxCrewCount(cycleDayCount: number): number {
  return Math.min(cycleDayCount, MAX_CREW_COUNT);
}

/** One crew for each week of a weekly cycle. Otherwise, enough to staff every shift each day. */
export function suggestCrewCount(cycle: Cycle): number {
  const workdays = cycle.filter((template) => template !== null);
  const templateCount = new Set(workdays.map(({ id }) => id)).size;
  const crewCount = isWeeklyCycle(cycle)
    ? cycle.length / DAYS_PER_WEEK
    : Math.ceil((cycle.length * templateCount) / workdays.length);
  return Math.min(crewCount, getMaxCrewCount(cycle.length));
}

export function findCrewCountErrors(
  crewCount: number,
  cycleDayCount: number,
  field: string,
): FieldErrors {
  if (crewCount <= getMaxCrewCount(cycleDayCount)) return {};
  return {
    [field]: {
      code: 'MORE_CREWS_THAN_DAYS',
      detail: `crewCount ${crewCount} exceeds the cycle's ${cycleDayCount} days`,
      parameters: { crewCount, dayCount: cycleDayCount },
    },
  };
}

/** `A` for the first crew. */
export function getCrewLetter(crewIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + crewIndex);
}
