import type { ScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { placeInCrews } from '@workforce/domain/attendance/schedules/crews';
import { ValidationError } from '@workforce/domain/errors';
import type { ScheduleContext } from '../lock';
import {
  deleteMembers,
  listMemberIds,
  listProjectEmployeeIds,
  saveMembers,
  sortEmployeeIds,
} from './memberRepository';
import { getScheduleAssignment } from './repository';

export function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excludedIdSet = new Set(excludedIds);
  return [...new Set(ids)].filter((id) => !excludedIdSet.has(id));
}

/** Each of `newcomerIds`, which must be distinct and not members, joins the smallest crew. */
export async function addToCrews(
  context: ScheduleContext,
  assignmentId: string,
  newcomerIds: string[],
): Promise<void> {
  if (newcomerIds.length === 0) return;

  const sortedIds = await sortEmployeeIds(context, newcomerIds);
  if (sortedIds.length < newcomerIds.length) {
    throw new ValidationError({
      employeeIds: {
        code: 'NOT_FOUND',
        detail: 'has an id that is not an employee of this company',
      },
    });
  }
  const { crewSizes } = await getScheduleAssignment(context, assignmentId);
  await saveMembers(context, assignmentId, placeInCrews(crewSizes, sortedIds));
}

/** Splits all the members again, evenly. */
export async function redistributeCrews(
  context: ScheduleContext,
  { id, crewCount }: Pick<ScheduleAssignment, 'id' | 'crewCount'>,
): Promise<void> {
  const sortedIds = await sortEmployeeIds(context, await listMemberIds(context, id));
  await saveMembers(context, id, placeInCrews(Array(crewCount).fill(0), sortedIds));
}

/** Makes the members of a project's assignment those of the project. Nobody changes crew. */
export async function syncProjectMembers(
  context: ScheduleContext,
  assignment: Omit<ScheduleAssignment, 'crewSizes'>,
): Promise<void> {
  const memberIds = await listMemberIds(context, assignment.id);
  const employeeIds = await listProjectEmployeeIds(context, assignment);
  const formerIds = subtractIds(memberIds, employeeIds);
  if (formerIds.length > 0) await deleteMembers(context, assignment.id, formerIds);
  await addToCrews(context, assignment.id, subtractIds(employeeIds, memberIds));
}
