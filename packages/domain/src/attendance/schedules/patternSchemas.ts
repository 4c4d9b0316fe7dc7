import { z } from 'zod';
import { languageSchema } from '../../language';
import { createTextSchema, idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { templateSchema } from './templateSchemas';

export const MAX_CYCLE_DAY_COUNT = 84;

const patternFieldsSchema = z.object({
  name: createTextSchema(60),
  /** One for each day of the cycle, null for a rest day. A cycle of whole weeks starts on Monday. */
  templateIds: z
    .array(idSchema.nullable())
    .min(1)
    .max(MAX_CYCLE_DAY_COUNT)
    .refine(
      (templateIds) => templateIds.some((templateId) => templateId !== null),
      describeIssue('PATTERN_WITHOUT_SHIFTS', 'must have at least one templateId'),
    ),
});

export const newPatternSchema = patternFieldsSchema.extend({ id: idSchema.optional() });
export type NewShiftPattern = z.infer<typeof newPatternSchema>;

export const patternChangesSchema = patternFieldsSchema.partial();
export type ShiftPatternChanges = z.infer<typeof patternChangesSchema>;

export const patternSchema = z.object({
  id: z.string(),
  name: z.string(),
  templateIds: z.array(z.string().nullable()),
  /** The templates that `templateIds` refers to, by start time. */
  templates: z.array(templateSchema),
});
export type ShiftPattern = z.infer<typeof patternSchema>;

export const patternPresets = [
  'weeklyRotation',
  'continuousRotation',
  'mondayToFriday',
  'mondayToSaturday',
  'fourByThree',
] as const;
export type PatternPreset = (typeof patternPresets)[number];

/** `language` chooses the names of the pattern and its templates. */
export const presetRequestSchema = z.object({
  preset: z.enum(patternPresets),
  language: languageSchema,
});
export type PresetRequest = z.infer<typeof presetRequestSchema>;
