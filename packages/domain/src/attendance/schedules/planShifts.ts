import { DateTime } from 'luxon';
import { DAYS_PER_WEEK, addDays, getWeekStart, listDates, type LocalDate } from '../../calendar';
import type { Employment } from '../../employees/employment';
import { resolveTimeZone } from '../../timeZones';
import type { ShiftHours } from '../breaks';
import type { DateRange } from '../results/workCalendar';
import { listCrewDays, type Rotation } from './cycle';

/** Five weeks, which exceeds the 30 days that a phone caches. */
const MIN_FUTURE_DAY_COUNT = 35;
/** A night shift in progress has yesterday's date, and the plant's day may lag the company's. */
const PAST_DAY_COUNT = 2;
const NEW_ASSIGNMENT_DURATION_MS = 60 * 60 * 1000;

/** An assignment, as the generator needs it. Instants are epoch milliseconds. */
export interface ScheduleRule extends Rotation {
  id: string;
  sequenceNumber: number;
  createdAt: number;
  projectId: string | null;
  plantId: string;
  timeZone: string;
  endDate: LocalDate | null;
  includesHolidays: boolean;
}

export interface ScheduledEmployee {
  employments: Employment[];
  /** The latest first. */
  projectEntries: { validFrom: LocalDate; projectId: string | null }[];
  crews: { assignmentId: string; crewIndex: number }[];
}

export interface DatedShift extends ShiftHours {
  plantId: string;
  date: LocalDate;
  startsAt: number;
  endsAt: number;
}

export interface RuleShift extends DatedShift {
  assignmentId: string;
  /** The instant from which it is too late to create it. */
  deadline: number;
}

export interface PlanInput {
  rules: ScheduleRule[];
  range: DateRange;
  holidayDates: LocalDate[];
  now: number;
}

/** It ends on a Sunday, because the days without a shift in a scheduled week count as rest days. */
export function getGenerationRange(today: LocalDate): DateRange {
  return {
    startDate: addDays(today, -PAST_DAY_COUNT),
    endDate: addDays(getWeekStart(addDays(today, MIN_FUTURE_DAY_COUNT)), DAYS_PER_WEEK - 1),
  };
}

/** A selection comes before a project, and otherwise the later assignment before the earlier. */
function compareRulePriority(first: ScheduleRule, second: ScheduleRule): number {
  return (
    Number(first.projectId !== null) - Number(second.projectId !== null) ||
    second.sequenceNumber - first.sequenceNumber
  );
}

function isRuleApplicable(
  rule: ScheduleRule,
  employee: ScheduledEmployee,
  date: LocalDate,
): boolean {
  if (date < rule.startDate || date > (rule.endDate ?? date)) return false;
  return (
    rule.projectId === null ||
    rule.projectId === employee.projectEntries.find(({ validFrom }) => validFrom <= date)?.projectId
  );
}

function isEmployed({ employments }: ScheduledEmployee, date: LocalDate): boolean {
  return employments.some(
    ({ hireDate, terminationDate }) => hireDate <= date && date <= (terminationDate ?? date),
  );
}

/** Returns a function that lists an employee's shifts in `range`, at most one for each date. */
export function createShiftPlanner({
  rules,
  range,
  holidayDates,
  now,
}: PlanInput): (employee: ScheduledEmployee) => RuleShift[] {
  const dates = listDates(range.startDate, range.endDate);
  const nextDates = [...dates.slice(1), addDays(range.endDate, 1)];
  const instantsByLocalTime = new Map<string, number>();

  /** A time that occurs twice is the later one, as in PostgreSQL. */
  function getInstant(localTime: string, timeZone: string): number {
    const key = `${localTime} ${timeZone}`;
    const instant =
      instantsByLocalTime.get(key) ??
      Math.max(
        ...DateTime.fromISO(localTime, { zone: resolveTimeZone(timeZone) })
          .getPossibleOffsets()
          .map((dateTime) => dateTime.toMillis()),
      );
    instantsByLocalTime.set(key, instant);
    return instant;
  }

  function listCrewShifts(rule: ScheduleRule, crewIndex: number): (RuleShift | undefined)[] {
    const days = listCrewDays(rule, crewIndex, range.startDate, dates.length);
    const isNew = now - rule.createdAt < NEW_ASSIGNMENT_DURATION_MS;
    return dates.map((date, index) => {
      const template = days[index];
      if (!template || (holidayDates.includes(date) && !rule.includesHolidays)) return undefined;

      const { start, end, breaks } = template;
      const startsAt = getInstant(`${date}T${start}`, rule.timeZone);
      const endsAt = getInstant(`${end < start ? nextDates[index] : date}T${end}`, rule.timeZone);
      // Possible when `start` is in the hour that daylight saving time skips.
      if (endsAt <= startsAt) return undefined;

      const origin = { assignmentId: rule.id, plantId: rule.plantId };
      const deadline = isNew ? endsAt : startsAt;
      return { ...origin, date, start, end, breaks, startsAt, endsAt, deadline };
    });
  }

  const crewPlans = [...rules].sort(compareRulePriority).map((rule) => ({
    rule,
    shiftsByCrew: Array.from({ length: rule.crewCount }, (_, index) => listCrewShifts(rule, index)),
  }));

  return (employee) => {
    const candidates = crewPlans.flatMap(({ rule, shiftsByCrew }) => {
      const crew = employee.crews.find(({ assignmentId }) => assignmentId === rule.id);
      return crew ? { rule, shifts: shiftsByCrew[crew.crewIndex] } : [];
    });
    return dates.flatMap((date, index) => {
      if (!isEmployed(employee, date)) return [];
      const [winner, replaced] = candidates.filter(({ rule }) =>
        isRuleApplicable(rule, employee, date),
      );
      const shift = winner?.shifts?.[index];
      if (!shift) return [];
      // Until now the employee followed the replaced rule, which may have given them a rest day.
      return replaced && shift.startsAt <= now ? { ...shift, deadline: shift.startsAt } : shift;
    });
  };
}
