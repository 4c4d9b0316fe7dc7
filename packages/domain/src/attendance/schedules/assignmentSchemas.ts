import { z } from 'zod';
import { dateSchema } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { searchQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { createFieldCheck } from '../../validation';
import { patternSchema } from './patternSchemas';

export const MAX_CREW_COUNT = 8;
const MAX_SELECTION_SIZE = 20_000;

const employeeIdsSchema = z.array(idSchema).max(MAX_SELECTION_SIZE);
const crewIndexSchema = z
  .number()
  .int()
  .min(0)
  .max(MAX_CREW_COUNT - 1);

const scheduleAssignmentFieldsSchema = z.object({
  patternId: idSchema,
  plantId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  crewCount: z.number().int().min(1).max(MAX_CREW_COUNT),
  includesHolidays: z.boolean(),
});
export type ScheduleAssignmentFields = z.infer<typeof scheduleAssignmentFieldsSchema>;

function findDateErrors({
  startDate,
  endDate,
}: Pick<ScheduleAssignmentFields, 'startDate' | 'endDate'>): FieldErrors {
  if (endDate === null || startDate <= endDate) return {};
  return { endDate: { code: 'SCHEDULE_ENDS_BEFORE_START', detail: 'is before startDate' } };
}

function findTargetErrors(target: {
  projectId: string | null;
  employeeIds: string[];
}): FieldErrors {
  if ((target.projectId === null) === target.employeeIds.length > 0) return {};
  const detail = 'exactly one of projectId and employeeIds must be given';
  return { employeeIds: { code: 'SCHEDULE_TARGET_REQUIRED', detail } };
}

export const newScheduleAssignmentSchema = scheduleAssignmentFieldsSchema
  .extend({
    id: idSchema.optional(),
    endDate: scheduleAssignmentFieldsSchema.shape.endDate.default(null),
    crewCount: scheduleAssignmentFieldsSchema.shape.crewCount.default(1),
    includesHolidays: z.boolean().default(false),
    projectId: idSchema.nullable().default(null),
    employeeIds: employeeIdsSchema.default([]),
  })
  .check(
    createFieldCheck((fields) => ({ ...findDateErrors(fields), ...findTargetErrors(fields) })),
  );
export type NewScheduleAssignment = z.infer<typeof newScheduleAssignmentSchema>;

export const editedAssignmentSchema = scheduleAssignmentFieldsSchema.check(
  createFieldCheck(findDateErrors),
);

/** The result must also satisfy `editedAssignmentSchema`. */
export const scheduleAssignmentChangesSchema = scheduleAssignmentFieldsSchema.partial();
export type ScheduleAssignmentChanges = z.infer<typeof scheduleAssignmentChangesSchema>;

export const scheduleAssignmentSchema = z.object({
  id: z.string(),
  patternId: z.string(),
  pattern: patternSchema,
  plantId: z.string(),
  plantName: z.string(),
  /** The plant's. */
  timeZone: z.string(),
  /** Null for a selection of employees. */
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  isEnded: z.boolean(),
  /** A later assignment of the same project applies today. */
  isReplaced: z.boolean(),
  includesHolidays: z.boolean(),
  crewCount: z.number(),
  /** The number of employees in each crew, without the terminated. */
  crewSizes: z.array(z.number()),
});
export type ScheduleAssignment = z.infer<typeof scheduleAssignmentSchema>;

export const scheduleMemberQuerySchema = searchQuerySchema.extend({
  crewIndex: z.coerce.number().pipe(crewIndexSchema).optional(),
});
export type ScheduleMemberQuery = z.infer<typeof scheduleMemberQuerySchema>;

export const scheduleMemberSchema = z.object({
  /** The employee's. */
  id: z.string(),
  name: z.string(),
  employeeNumber: z.string(),
  crewIndex: z.number(),
});
export type ScheduleMember = z.infer<typeof scheduleMemberSchema>;

export const memberSelectionSchema = z.object({ employeeIds: employeeIdsSchema.min(1) });

export const crewMoveSchema = memberSelectionSchema.extend({ crewIndex: crewIndexSchema });
export type CrewMove = z.infer<typeof crewMoveSchema>;
