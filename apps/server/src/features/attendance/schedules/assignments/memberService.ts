import type {
  CrewMove,
  ScheduleAssignment,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { BusinessRuleError, ValidationError } from '@workforce/domain/errors';
import { applyRuleChange } from '../generation/applyRuleChange';
import { insertRun } from '../generation/runRepository';
import { lockScheduleRules, type ScheduleContext } from '../lock';
import { addToCrews, subtractIds } from './crews';
import { deleteMembers, listMemberIds, saveMembers } from './memberRepository';
import { getScheduleAssignment } from './repository';

async function lockSelectionAssignment(
  context: ScheduleContext,
  assignmentId: string,
): Promise<ScheduleAssignment> {
  await lockScheduleRules(context);
  const assignment = await getScheduleAssignment(context, assignmentId);
  if (assignment.projectId) {
    const detail = `the members of assignment ${assignmentId} follow projectId ${assignment.projectId}`;
    throw new BusinessRuleError('MEMBERS_FOLLOW_PROJECT', detail);
  }
  return assignment;
}

/** One who is already a member keeps their crew. */
export async function addScheduleMembers(
  context: ScheduleContext,
  assignmentId: string,
  employeeIds: string[],
): Promise<ScheduleAssignment> {
  const assignment = await lockSelectionAssignment(context, assignmentId);
  const newcomerIds = subtractIds(employeeIds, await listMemberIds(context, assignmentId));
  await addToCrews(context, assignmentId, newcomerIds);
  await applyRuleChange(context, assignment, newcomerIds);
  return getScheduleAssignment(context, assignmentId);
}

export async function removeScheduleMembers(
  context: ScheduleContext,
  assignmentId: string,
  employeeIds: string[],
): Promise<ScheduleAssignment> {
  await lockSelectionAssignment(context, assignmentId);
  await deleteMembers(context, assignmentId, employeeIds);
  await insertRun(context, employeeIds);
  return getScheduleAssignment(context, assignmentId);
}

export async function moveScheduleMembers(
  context: ScheduleContext,
  assignmentId: string,
  { employeeIds, crewIndex }: CrewMove,
): Promise<ScheduleAssignment> {
  await lockScheduleRules(context);
  const assignment = await getScheduleAssignment(context, assignmentId);
  if (crewIndex >= assignment.crewCount) {
    const detail = `must be less than crewCount ${assignment.crewCount}`;
    throw new ValidationError({ crewIndex: { code: 'INVALID_VALUE', detail } });
  }
  const [unknownId] = subtractIds(employeeIds, await listMemberIds(context, assignmentId));
  if (unknownId) {
    const detail = `${unknownId} is not a member of assignment ${assignmentId}`;
    throw new ValidationError({ employeeIds: { code: 'NOT_FOUND', detail } });
  }

  const distinctIds = [...new Set(employeeIds)];
  const placements = distinctIds.map((employeeId) => ({ employeeId, crewIndex }));
  await saveMembers(context, assignmentId, placements);
  await applyRuleChange(context, assignment, distinctIds);
  return getScheduleAssignment(context, assignmentId);
}
