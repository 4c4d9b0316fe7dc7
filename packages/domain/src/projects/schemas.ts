import { z } from 'zod';
import { searchQuerySchema } from '../pagination';
import { createTextSchema, idSchema } from '../text';

export const projectFieldsSchema = z.object({
  name: createTextSchema(120),
  plantId: idSchema,
  /** An inactive project keeps its employees and accepts no more. */
  active: z.boolean(),
});
export type ProjectFields = z.infer<typeof projectFieldsSchema>;

/** `active` defaults to true. */
export const newProjectSchema = projectFieldsSchema
  .partial({ active: true })
  .extend({ id: idSchema.optional() });
export type NewProject = z.infer<typeof newProjectSchema>;

export const projectChangesSchema = projectFieldsSchema.partial();
export type ProjectChanges = z.infer<typeof projectChangesSchema>;

export const projectQuerySchema = searchQuerySchema.extend({
  plantId: idSchema.optional(),
  active: z.stringbool().optional(),
});
export type ProjectQuery = z.infer<typeof projectQuerySchema>;

export const projectSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  plantId: z.string(),
  plantName: z.string(),
  name: z.string(),
  active: z.boolean(),
  /** Assigned employees who are not terminated. Null for a member who may not list employees. */
  headcount: z.number().nullable(),
});
export type Project = z.infer<typeof projectSchema>;
