import { z } from 'zod';
import type { AccessRule } from '../access';
import { dateSchema } from '../calendar';
import { idSchema } from '../text';

/** This many ids fit in the server's 1 MB limit for a JSON body. */
export const MAX_ASSIGNMENT_SIZE = 20_000;

/** Who may change one employee's project. */
export const assignmentWriteRule: AccessRule = {
  anyOf: [{ employees: 'write' }, { projects: 'write' }],
};

/** Moves many employees into or out of one project. */
export const bulkAssignmentSchema = z.object({
  employeeIds: z.array(idSchema).min(1).max(MAX_ASSIGNMENT_SIZE),
  /** Today by default. For an employee who is hired later, their hire date. */
  validFrom: dateSchema.optional(),
});
export type BulkAssignment = z.infer<typeof bulkAssignmentSchema>;

export const assignmentFieldsSchema = z.object({
  projectId: idSchema.nullable(),
  validFrom: dateSchema,
});
export type AssignmentFields = z.infer<typeof assignmentFieldsSchema>;

/** One entry of an employee's project history. It applies until the next entry's `validFrom`. */
export const assignmentSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  validFrom: z.string(),
  /** Null for a time without a project. */
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;
