import { getGenerationRange } from '@workforce/domain/attendance/schedules/planShifts';
import { getToday } from '../../../companies/repository';
import { lockSchedule } from '../../shifts/repository';
import { syncProjectMembers } from '../assignments/crews';
import { listCurrentProjectAssignments } from '../assignments/repository';
import { lockScheduleRules, type ScheduleContext } from '../lock';
import { diffEmployees } from './diffEmployees';
import { findUnfinishedRun, recordBatch, startRun, type BatchCounts } from './runRepository';
import { deleteGeneratedShifts, insertGeneratedShifts, replaceOverlaps } from './shiftRepository';

/** Employees in one transaction. It bounds how long a check-in waits for `lockSchedule`. */
const BATCH_SIZE = 200;

async function generateBatch(
  context: ScheduleContext,
  employeeIds: string[],
): Promise<BatchCounts> {
  const range = getGenerationRange(await getToday(context));
  // Without the lock, a check-in or a manual edit could commit between the comparison and the writes.
  await lockSchedule(context);
  const diffs = await diffEmployees(context, employeeIds, range, 'all');

  const obsoleteIds = diffs.flatMap(({ obsoleteShifts }) => obsoleteShifts.map(({ id }) => id));
  const newShifts = diffs.flatMap(({ employee, newShifts }) =>
    newShifts.map((shift) => ({ employeeId: employee.id, shift })),
  );
  const skippedDays = diffs.flatMap(({ employee, overlaps }) =>
    overlaps.map(({ skippedShift, otherShift }) => ({
      employeeId: employee.id,
      date: skippedShift.date,
      overlapsAt: new Date(Math.max(skippedShift.startsAt, otherShift.startsAt)),
    })),
  );
  await deleteGeneratedShifts(context, obsoleteIds);
  await insertGeneratedShifts(context, newShifts);
  await replaceOverlaps(context, employeeIds, skippedDays);

  return {
    processedCount: employeeIds.length,
    createdCount: newShifts.length,
    deletedCount: obsoleteIds.length,
    overlapCount: skippedDays.length,
  };
}

/**
 * Starts the company's next run, or generates one batch of it. Returns false if none is unfinished.
 * The progress commits with the shifts, so any process can take the next step.
 */
export async function advanceRun(context: ScheduleContext): Promise<boolean> {
  await lockScheduleRules(context);
  const run = await findUnfinishedRun(context, BATCH_SIZE);
  if (!run) return false;

  if (run.status === 'queued') {
    // First, so that the members reflect the change behind every run that this one takes over.
    await startRun(context, run.id);
    for (const assignment of await listCurrentProjectAssignments(context)) {
      await syncProjectMembers(context, assignment);
    }
  } else {
    await recordBatch(context, run.id, await generateBatch(context, run.employeeIds));
  }
  return true;
}
