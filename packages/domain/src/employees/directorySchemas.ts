import { z } from 'zod';
import { pageQuerySchema, searchQuerySchema } from '../pagination';
import { idSchema } from '../text';

export const employeeStatuses = ['onboarding', 'active', 'terminated'] as const;
export type EmployeeStatus = (typeof employeeStatuses)[number];

/** What every module that lists employees may read. */
export const directoryEntrySchema = z.object({
  id: z.string(),
  employeeNumber: z.string(),
  name: z.string(),
  status: z.enum(employeeStatuses),
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const employeeFilterSchema = z.object({
  /** Words of the name or the employee number. */
  search: searchQuerySchema.shape.search,
  /** The plant of the employee's project. */
  plantId: idSchema.optional(),
  /** `none` matches the employees without a project. */
  projectId: z.union([idSchema, z.literal('none')]).optional(),
  status: z.enum([...employeeStatuses, 'notTerminated']).optional(),
  /** Whether an account is linked to the employee. */
  isLinked: z.enum(['true', 'false']).optional(),
});
export type EmployeeFilter = z.infer<typeof employeeFilterSchema>;

export const employeeQuerySchema = pageQuerySchema.extend(employeeFilterSchema.shape);
export type EmployeeQuery = z.infer<typeof employeeQuerySchema>;

export const employeeIdListSchema = z.object({ ids: z.array(z.string()) });
