import {
  DAYS_PER_WEEK,
  countDays,
  countMinutesBetween,
  getWeekStart,
  MINUTES_PER_DAY,
  type LocalDate,
} from '../../calendar';
import type { FieldErrors } from '../../errors';
import type { ShiftPattern } from './patternSchemas';
import type { ShiftTemplate } from './templateSchemas';

/** The template of each day, or null for a rest day. */
export type Cycle = (ShiftTemplate | null)[];

/** A cycle that `crewCount` crews follow from `startDate`. */
export interface Rotation {
  cycle: Cycle;
  startDate: LocalDate;
  crewCount: number;
}

export function getCycle({
  templateIds,
  templates,
}: Pick<ShiftPattern, 'templateIds' | 'templates'>): Cycle {
  return templateIds.map((templateId) => templates.find(({ id }) => id === templateId) ?? null);
}

export function isWeeklyCycle(cycle: unknown[]): boolean {
  return cycle.length % DAYS_PER_WEEK === 0;
}

/** Crews are spread evenly, and by whole weeks if each can have its own, so rest days stay put. */
function getCrewOffset({ cycle, crewCount }: Rotation, crewIndex: number): number {
  const hasWeekPerCrew = isWeeklyCycle(cycle) && crewCount <= cycle.length / DAYS_PER_WEEK;
  const stepDayCount = hasWeekPerCrew ? DAYS_PER_WEEK : 1;
  return stepDayCount * Math.floor((crewIndex * cycle.length) / (crewCount * stepDayCount));
}

/** A crew's templates on `dayCount` consecutive days from `firstDate`. */
export function listCrewDays(
  rotation: Rotation,
  crewIndex: number,
  firstDate: LocalDate,
  dayCount: number,
): Cycle {
  const { cycle, startDate } = rotation;
  const cycleStartDate = isWeeklyCycle(cycle) ? getWeekStart(startDate) : startDate;
  const offset = countDays(cycleStartDate, firstDate) - 1 + getCrewOffset(rotation, crewIndex);
  // `at` counts a negative index from the end, which is the cycle before `startDate`.
  return Array.from(
    { length: dayCount },
    (_, index) => cycle.at((offset + index) % cycle.length) ?? null,
  );
}

/** The minutes from each day's shift to the next day's, negative for an overlap. The last day wraps. */
export function listRestMinutes(cycle: Cycle): number[] {
  return cycle.map((template, index) => {
    const nextTemplate = cycle[(index + 1) % cycle.length];
    if (!template || !nextTemplate) return Infinity;

    const end =
      countMinutesBetween('00:00', template.start) +
      countMinutesBetween(template.start, template.end);
    return MINUTES_PER_DAY + countMinutesBetween('00:00', nextTemplate.start) - end;
  });
}

/** Reports at `field` the first shift of `pattern` that ends after the next one starts. */
export function findOverlapErrors(pattern: Omit<ShiftPattern, 'id'>, field: string): FieldErrors {
  const cycle = getCycle(pattern);
  const index = listRestMinutes(cycle).findIndex((minutes) => minutes < 0);
  const nextIndex = (index + 1) % cycle.length;
  const [template, nextTemplate] = [cycle[index], cycle[nextIndex]];
  if (!template || !nextTemplate) return {};

  return {
    [field]: {
      code: 'PATTERN_OVERLAP',
      detail: `templateIds[${index}] of pattern ${pattern.name} ends at ${template.end}, after templateIds[${nextIndex}] starts at ${nextTemplate.start}`,
      parameters: {
        patternName: pattern.name,
        dayNumber: index + 1,
        templateName: template.name,
        nextDayNumber: nextIndex + 1,
        nextTemplateName: nextTemplate.name,
      },
    },
  };
}
