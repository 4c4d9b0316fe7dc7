import { randomUUID } from 'node:crypto';
import { findOverlapErrors } from '@workforce/domain/attendance/schedules/cycle';
import {
  newTemplateSchema,
  type NewShiftTemplate,
  type ShiftTemplate,
  type ShiftTemplateChanges,
} from '@workforce/domain/attendance/schedules/templateSchemas';
import { BusinessRuleError, NotFoundError } from '@workforce/domain/errors';
import { assertNoFieldErrors, parseInput } from '@workforce/domain/validation';
import { listPatternAssignments } from '../assignments/repository';
import { applyRuleChange } from '../generation/applyRuleChange';
import { lockScheduleRules, type ScheduleContext } from '../lock';
import { listTemplatePatterns } from '../patterns/repository';
import { deleteTemplate, listTemplatesByIds, saveTemplate } from './repository';

async function getTemplate(context: ScheduleContext, templateId: string): Promise<ShiftTemplate> {
  const [template] = await listTemplatesByIds(context, [templateId]);
  if (!template) throw new NotFoundError('shift template', templateId);
  return template;
}

/** A repeat with the same id returns the first result. */
export async function createTemplate(
  context: ScheduleContext,
  { id = randomUUID(), ...fields }: NewShiftTemplate,
): Promise<ShiftTemplate> {
  await lockScheduleRules(context);
  const [existingTemplate] = await listTemplatesByIds(context, [id]);
  if (existingTemplate) return existingTemplate;

  await saveTemplate(context, { ...fields, id });
  return getTemplate(context, id);
}

export async function editTemplate(
  context: ScheduleContext,
  templateId: string,
  changes: ShiftTemplateChanges,
): Promise<ShiftTemplate> {
  await lockScheduleRules(context);
  const template = await getTemplate(context, templateId);
  const fields = parseInput(newTemplateSchema, { ...template, ...changes });
  await saveTemplate(context, { ...fields, id: templateId });

  const patterns = await listTemplatePatterns(context, templateId);
  for (const pattern of patterns) {
    assertNoFieldErrors(findOverlapErrors(pattern, changes.end ? 'end' : 'start'));
  }
  const patternIds = patterns.map(({ id }) => id);
  for (const assignment of await listPatternAssignments(context, patternIds)) {
    await applyRuleChange(context, assignment);
  }
  return getTemplate(context, templateId);
}

export async function removeTemplate(context: ScheduleContext, templateId: string): Promise<void> {
  await lockScheduleRules(context);
  await getTemplate(context, templateId);
  const [pattern] = await listTemplatePatterns(context, templateId);
  if (pattern) {
    const detail = `templateId ${templateId} is used by pattern ${pattern.id}`;
    throw new BusinessRuleError('TEMPLATE_IN_USE', detail, { patternName: pattern.name });
  }
  await deleteTemplate(context, templateId);
}
