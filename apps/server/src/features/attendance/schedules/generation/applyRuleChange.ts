import type { ScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { ShiftOverlap } from '@workforce/domain/attendance/schedules/diffShifts';
import { getGenerationRange } from '@workforce/domain/attendance/schedules/planShifts';
import { BusinessRuleError } from '@workforce/domain/errors';
import { getToday } from '../../../companies/repository';
import { listMemberIds } from '../assignments/memberRepository';
import type { ScheduleContext } from '../lock';
import { diffEmployees } from './diffEmployees';
import { listOverlapCandidateIds } from './employeeRepository';
import { insertRun } from './runRepository';

/** Small enough for the event loop to keep serving between batches. */
const CHECK_BATCH_SIZE = 1000;

type ChangedAssignment = Pick<ScheduleAssignment, 'id' | 'startDate' | 'isEnded'>;
type NamedOverlap = ShiftOverlap & { employeeName: string };

/** One that a run has already reported is not new, and so does not block an unrelated edit. */
async function listNewOverlaps(
  context: ScheduleContext,
  { id, startDate }: ChangedAssignment,
  employeeIds: string[],
): Promise<NamedOverlap[]> {
  const today = await getToday(context);
  const range = getGenerationRange(startDate > today ? startDate : today);
  const candidateIds = await listOverlapCandidateIds(context, employeeIds, range.startDate);
  const newOverlaps: NamedOverlap[] = [];

  for (let index = 0; index < candidateIds.length; index += CHECK_BATCH_SIZE) {
    const batchIds = candidateIds.slice(index, index + CHECK_BATCH_SIZE);
    for (const { employee, overlaps } of await diffEmployees(context, batchIds, range, 'fixed')) {
      for (const { skippedShift, otherShift } of overlaps) {
        const isInvolved = skippedShift.assignmentId === id || otherShift.assignmentId === id;
        if (isInvolved && !employee.overlapDates.includes(skippedShift.date)) {
          newOverlaps.push({ employeeName: employee.name, skippedShift, otherShift });
        }
      }
    }
  }
  return newOverlaps;
}

/** Names the latest overlap, because starting after it avoids them all. */
function createOverlapError(overlaps: NamedOverlap[]): BusinessRuleError {
  const { employeeName, skippedShift, otherShift } = overlaps.reduce((latest, overlap) =>
    overlap.skippedShift.date > latest.skippedShift.date ? overlap : latest,
  );
  const parameters = {
    overlapCount: overlaps.length,
    employeeName,
    date: skippedShift.date,
    hours: `${skippedShift.start}–${skippedShift.end}`,
    otherDate: otherShift.date,
    otherHours: `${otherShift.start}–${otherShift.end}`,
  };
  const { date, hours, otherDate, otherHours } = parameters;
  const detail = `shift ${date} ${hours} of employee ${employeeName} overlaps shift ${otherDate} ${otherHours}`;
  return new BusinessRuleError('SCHEDULE_OVERLAP', detail, parameters);
}

/**
 * Call it after a write that changes an assignment's shifts. It rejects the write if they would
 * overlap others, and otherwise requests a run for `employeeIds`, by default all the members.
 */
export async function applyRuleChange(
  context: ScheduleContext,
  assignment: ChangedAssignment,
  employeeIds?: string[],
): Promise<void> {
  if (assignment.isEnded) return;

  const affectedIds = employeeIds ?? (await listMemberIds(context, assignment.id));
  const overlaps = await listNewOverlaps(context, assignment, affectedIds);
  if (overlaps.length > 0) throw createOverlapError(overlaps);
  await insertRun(context, affectedIds);
}
