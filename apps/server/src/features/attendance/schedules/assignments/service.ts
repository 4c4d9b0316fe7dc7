import { randomUUID } from 'node:crypto';
import {
  editedAssignmentSchema,
  type NewScheduleAssignment,
  type ScheduleAssignment,
  type ScheduleAssignmentChanges,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { findCrewCountErrors } from '@workforce/domain/attendance/schedules/crews';
import { assertNoFieldErrors, parseInput } from '@workforce/domain/validation';
import { applyRuleChange } from '../generation/applyRuleChange';
import { insertRun } from '../generation/runRepository';
import { lockScheduleRules, type ScheduleContext } from '../lock';
import { addToCrews, redistributeCrews, syncProjectMembers } from './crews';
import { listMemberIds } from './memberRepository';
import {
  deleteScheduleAssignment,
  findScheduleAssignment,
  getScheduleAssignment,
  insertScheduleAssignment,
  updateScheduleAssignment,
} from './repository';

function assertCrewCount({ crewCount, pattern }: ScheduleAssignment): void {
  assertNoFieldErrors(findCrewCountErrors(crewCount, pattern.templateIds.length, 'crewCount'));
}

/** A run then generates its shifts. A repeat with the same id returns the first result. */
export async function createScheduleAssignment(
  context: ScheduleContext,
  { id = randomUUID(), employeeIds, ...fields }: NewScheduleAssignment,
): Promise<ScheduleAssignment> {
  await lockScheduleRules(context);
  const existingAssignment = await findScheduleAssignment(context, id);
  if (existingAssignment) return existingAssignment;

  await insertScheduleAssignment(context, { ...fields, id });
  const assignment = await getScheduleAssignment(context, id);
  assertCrewCount(assignment);

  if (assignment.projectId) await syncProjectMembers(context, assignment);
  else await addToCrews(context, id, [...new Set(employeeIds)]);
  await applyRuleChange(context, assignment);
  return getScheduleAssignment(context, id);
}

export async function editScheduleAssignment(
  context: ScheduleContext,
  assignmentId: string,
  changes: ScheduleAssignmentChanges,
): Promise<ScheduleAssignment> {
  await lockScheduleRules(context);
  const original = await getScheduleAssignment(context, assignmentId);
  parseInput(editedAssignmentSchema, { ...original, ...changes });
  await updateScheduleAssignment(context, assignmentId, changes);
  const assignment = await getScheduleAssignment(context, assignmentId);
  assertCrewCount(assignment);

  // Includes those whom the new dates remove from a project's crews.
  await insertRun(context, await listMemberIds(context, assignmentId));
  if (assignment.projectId && !assignment.isEnded) await syncProjectMembers(context, assignment);
  if (assignment.crewCount !== original.crewCount) await redistributeCrews(context, assignment);
  await applyRuleChange(context, assignment);
  return getScheduleAssignment(context, assignmentId);
}

/** A run then deletes its future shifts. The started ones stay. */
export async function removeScheduleAssignment(
  context: ScheduleContext,
  assignmentId: string,
): Promise<void> {
  await lockScheduleRules(context);
  await getScheduleAssignment(context, assignmentId);
  await insertRun(context, await listMemberIds(context, assignmentId));
  await deleteScheduleAssignment(context, assignmentId);
}
