import { z } from 'zod';
import { timeSchema } from '../../calendar';
import { createTextSchema, idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { breakListSchema, breakSchema, breaksCheck } from '../breaks';

const templateFieldsSchema = z.object({
  name: createTextSchema(40),
  start: timeSchema,
  /** Before `start`, it is on the next day. */
  end: timeSchema,
  breaks: breakListSchema,
});

export const newTemplateSchema = templateFieldsSchema
  .extend({ id: idSchema.optional(), breaks: breakListSchema.default([]) })
  .refine(
    ({ start, end }) => start !== end,
    describeIssue('SHIFT_WITHOUT_DURATION', 'must differ from start', { path: ['end'] }),
  )
  .check(breaksCheck);
export type NewShiftTemplate = z.infer<typeof newTemplateSchema>;

/** The edited template must also satisfy `newTemplateSchema`. */
export const templateChangesSchema = templateFieldsSchema.partial();
export type ShiftTemplateChanges = z.infer<typeof templateChangesSchema>;

export const templateSchema = z.object({
  id: z.string(),
  name: z.string(),
  start: z.string(),
  end: z.string(),
  breaks: z.array(breakSchema),
});
export type ShiftTemplate = z.infer<typeof templateSchema>;
