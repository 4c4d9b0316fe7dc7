import type {
  PresetRequest,
  ShiftPattern,
} from '@workforce/domain/attendance/schedules/patternSchemas';
import { getPresetPattern } from '@workforce/domain/attendance/schedules/presets';
import { lockScheduleRules, type ScheduleContext } from '../lock';
import { findTemplateByName } from '../templates/repository';
import { createTemplate } from '../templates/service';
import { findPattern } from './repository';
import { createPattern } from './service';

/** A pattern or template that already has the preset's name is used as it is. */
export async function createPresetPattern(
  context: ScheduleContext,
  { preset, language }: PresetRequest,
): Promise<ShiftPattern> {
  const { name, templates, templateIds } = getPresetPattern(preset, language);
  await lockScheduleRules(context);
  const existingPattern = await findPattern(context, 'name', name);
  if (existingPattern) return existingPattern;

  const savedIdsByPresetId = new Map<string | null, string>();
  for (const { id, ...fields } of templates) {
    const template =
      (await findTemplateByName(context, fields.name)) ?? (await createTemplate(context, fields));
    savedIdsByPresetId.set(id, template.id);
  }
  return createPattern(context, {
    name,
    templateIds: templateIds.map((id) => savedIdsByPresetId.get(id) ?? null),
  });
}
