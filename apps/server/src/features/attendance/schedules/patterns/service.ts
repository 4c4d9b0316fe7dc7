import { randomUUID } from 'node:crypto';
import { findCrewCountErrors } from '@workforce/domain/attendance/schedules/crews';
import { findOverlapErrors } from '@workforce/domain/attendance/schedules/cycle';
import type {
  NewShiftPattern,
  ShiftPattern,
  ShiftPatternChanges,
} from '@workforce/domain/attendance/schedules/patternSchemas';
import { BusinessRuleError, NotFoundError, ValidationError } from '@workforce/domain/errors';
import { assertNoFieldErrors } from '@workforce/domain/validation';
import { listPatternAssignments } from '../assignments/repository';
import { applyRuleChange } from '../generation/applyRuleChange';
import { lockScheduleRules, type ScheduleContext } from '../lock';
import { listTemplatesByIds } from '../templates/repository';
import { deletePattern, findPattern, savePattern } from './repository';

async function getPattern(context: ScheduleContext, patternId: string): Promise<ShiftPattern> {
  const pattern = await findPattern(context, 'id', patternId);
  if (!pattern) throw new NotFoundError('shift pattern', patternId);
  return pattern;
}

async function validateAndSavePattern(
  context: ScheduleContext,
  fields: Omit<ShiftPattern, 'templates'>,
): Promise<ShiftPattern> {
  const templates = await listTemplatesByIds(context, fields.templateIds);
  if (templates.length < new Set(fields.templateIds.filter(Boolean)).size) {
    throw new ValidationError({
      templateIds: {
        code: 'NOT_FOUND',
        detail: 'has an id that is not a template of this company',
      },
    });
  }
  const pattern = { ...fields, templates };
  assertNoFieldErrors(findOverlapErrors(pattern, 'templateIds'));
  await savePattern(context, pattern);
  return pattern;
}

/** A repeat with the same id returns the first result. */
export async function createPattern(
  context: ScheduleContext,
  { id = randomUUID(), ...fields }: NewShiftPattern,
): Promise<ShiftPattern> {
  await lockScheduleRules(context);
  const existingPattern = await findPattern(context, 'id', id);
  return existingPattern ?? validateAndSavePattern(context, { ...fields, id });
}

export async function editPattern(
  context: ScheduleContext,
  patternId: string,
  changes: ShiftPatternChanges,
): Promise<ShiftPattern> {
  await lockScheduleRules(context);
  const fields = { ...(await getPattern(context, patternId)), ...changes };
  const pattern = await validateAndSavePattern(context, fields);

  for (const assignment of await listPatternAssignments(context, [patternId])) {
    const dayCount = pattern.templateIds.length;
    assertNoFieldErrors(findCrewCountErrors(assignment.crewCount, dayCount, 'templateIds'));
    await applyRuleChange(context, assignment);
  }
  return pattern;
}

export async function removePattern(context: ScheduleContext, patternId: string): Promise<void> {
  await lockScheduleRules(context);
  await getPattern(context, patternId);
  const [assignment] = await listPatternAssignments(context, [patternId]);
  if (assignment) {
    const detail = `patternId ${patternId} is used by assignment ${assignment.id}`;
    throw new BusinessRuleError('PATTERN_IN_USE', detail);
  }
  await deletePattern(context, patternId);
}
