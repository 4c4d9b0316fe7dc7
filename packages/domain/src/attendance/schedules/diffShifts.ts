import type { LocalDate } from '../../calendar';
import type { DateRange } from '../results/workCalendar';
import type { DatedShift, RuleShift } from './planShifts';

export interface SavedShift extends DatedShift {
  id: string;
  /** Null for a shift that a supervisor created or edited. */
  assignmentId: string | null;
  hasRecords: boolean;
}

export interface DiffInput {
  /** By date. */
  plannedShifts: RuleShift[];
  /** Those in `range`, and on the day before and after it. */
  savedShifts: SavedShift[];
  /** The dates whose generated shift a supervisor edited, moved or deleted. */
  manualDates: LocalDate[];
  range: DateRange;
  now: number;
}

export interface ShiftOverlap {
  skippedShift: RuleShift;
  otherShift: SavedShift | RuleShift;
}

export interface ShiftDiff {
  newShifts: RuleShift[];
  obsoleteShifts: SavedShift[];
  overlaps: ShiftOverlap[];
}

function hasSamePlantAndTimes(first: DatedShift, second: DatedShift): boolean {
  return (
    first.startsAt === second.startsAt &&
    first.endsAt === second.endsAt &&
    first.plantId === second.plantId
  );
}

function findOverlappingShift<Shift extends DatedShift>(
  shifts: Shift[],
  shift: DatedShift,
): Shift | undefined {
  return shifts.find(({ startsAt, endsAt }) => startsAt < shift.endsAt && shift.startsAt < endsAt);
}

function isObsolete(shift: SavedShift, plannedShift: RuleShift | undefined, now: number): boolean {
  if (shift.assignmentId === null || shift.startsAt <= now || shift.hasRecords) return false;
  if (!plannedShift) return true;
  // The employee could not have known of a replacement that has started.
  if (plannedShift.startsAt <= now) return false;

  return (
    !hasSamePlantAndTimes(shift, plannedShift) ||
    shift.assignmentId !== plannedShift.assignmentId ||
    JSON.stringify(shift.breaks) !== JSON.stringify(plannedShift.breaks)
  );
}

/** What to insert and delete so that one employee's future follows the plan. */
export function diffShifts(input: DiffInput): ShiftDiff {
  const { plannedShifts, savedShifts, manualDates, range, now } = input;
  const plannedShiftsByDate = new Map(plannedShifts.map((shift) => [shift.date, shift]));
  const obsoleteShifts = savedShifts.filter(
    (shift) =>
      shift.date >= range.startDate &&
      shift.date <= range.endDate &&
      isObsolete(shift, plannedShiftsByDate.get(shift.date), now),
  );
  const keptShifts = savedShifts.filter((shift) => !obsoleteShifts.includes(shift));
  const settledDates = new Set([
    ...manualDates,
    ...keptShifts.filter(({ assignmentId }) => assignmentId !== null).map(({ date }) => date),
  ]);

  const newShifts: RuleShift[] = [];
  const overlaps: ShiftOverlap[] = [];
  for (const shift of plannedShifts) {
    if (shift.deadline <= now || settledDates.has(shift.date)) continue;

    const otherShift =
      findOverlappingShift(keptShifts, shift) ?? findOverlappingShift(newShifts, shift);
    if (!otherShift) newShifts.push(shift);
    else if (!hasSamePlantAndTimes(shift, otherShift)) {
      overlaps.push({ skippedShift: shift, otherShift });
    }
  }
  return { newShifts, obsoleteShifts, overlaps };
}
