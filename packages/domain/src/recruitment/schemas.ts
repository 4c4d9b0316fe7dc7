import { z } from 'zod';
import { dateSchema } from '../calendar';
import { directoryEntrySchema } from '../employees/directorySchemas';
import { pageQuerySchema, searchQuerySchema } from '../pagination';
import { phoneSchema } from '../phones';
import { createTextSchema, idSchema } from '../text';
import { describeIssue } from '../validation';
import { stages } from './stages';

/** The number of candidates that the board returns for each column. */
export const BOARD_PAGE_SIZE = 20;

const stageSchema = z.enum(stages);

export const candidateFieldsSchema = z.object({
  name: createTextSchema(120),
  phone: phoneSchema,
  position: createTextSchema(120).nullable(),
  plantId: idSchema.nullable(),
  expectedArrival: dateSchema.nullable(),
});
export type CandidateFields = z.infer<typeof candidateFieldsSchema>;

/** `stage` defaults to `applied`. */
export const newCandidateSchema = candidateFieldsSchema
  .extend({ id: idSchema, stage: stageSchema.exclude(['arrived', 'rejected']) })
  .partial({ id: true, stage: true, position: true, plantId: true, expectedArrival: true });
export type NewCandidate = z.infer<typeof newCandidateSchema>;

/** `stage` cannot change. */
export const candidateChangesSchema = candidateFieldsSchema
  .extend({ stage: stageSchema })
  .partial();
export type CandidateChanges = z.infer<typeof candidateChangesSchema>;

export const rejectionSchema = z.object({ rejectReason: createTextSchema(500) });

/** `rejectReason` is ignored unless `stage` is `rejected`. */
export const stageChangeSchema = rejectionSchema
  .partial()
  .extend({ stage: stageSchema })
  .refine(
    ({ stage, rejectReason }) => stage !== 'rejected' || rejectReason !== undefined,
    describeIssue('REQUIRED', 'is required when stage is rejected', { path: ['rejectReason'] }),
  );
export type StageChange = z.infer<typeof stageChangeSchema>;

/** The candidate takes the position of `targetId` in their stage, or else the first. */
export const reorderingSchema = z.object({ targetId: idSchema.optional() });
export type Reordering = z.infer<typeof reorderingSchema>;

export const candidateSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  phone: z.string(),
  position: z.string().nullable(),
  plantId: z.string().nullable(),
  plantName: z.string().nullable(),
  /** The plant's, or without a plant the company's. */
  timeZone: z.string(),
  stage: stageSchema,
  stageChangedAt: z.string(),
  expectedArrival: z.string().nullable(),
  arrivedAt: z.string().nullable(),
  rejectReason: z.string().nullable(),
  employeeId: z.string().nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const candidateFilterSchema = z.object({
  /** Words of the name or position, or digits of the phone. */
  search: searchQuerySchema.shape.search,
  plantId: idSchema.optional(),
});
export type CandidateFilter = z.infer<typeof candidateFilterSchema>;

export const arrivalQuerySchema = pageQuerySchema.extend(candidateFilterSchema.shape);
export type ArrivalQuery = z.infer<typeof arrivalQuerySchema>;

export const candidateQuerySchema = arrivalQuerySchema.extend({ stage: stageSchema.optional() });
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;

const columnSchema = z.object({
  stage: stageSchema,
  candidateCount: z.number(),
  /** The first `BOARD_PAGE_SIZE` items of the stage's list. */
  items: z.array(candidateSchema),
});
export type Column = z.infer<typeof columnSchema>;

export const boardSchema = z.object({
  columns: z.array(columnSchema),
  /** Hired candidates who are expected today or overdue. */
  dueArrivalCount: z.number(),
});
export type Board = z.infer<typeof boardSchema>;

export const phoneQuerySchema = candidateFieldsSchema.pick({ phone: true });

/** All that `recruit: write` learns of an employee who has a candidate's phone. */
const employeeMatchSchema = directoryEntrySchema.pick({ id: true, name: true, status: true });
export type EmployeeMatch = z.infer<typeof employeeMatchSchema>;

export const phoneMatchesSchema = z.object({
  candidates: z.array(candidateSchema),
  employees: z.array(employeeMatchSchema),
});
export type PhoneMatches = z.infer<typeof phoneMatchesSchema>;

/** `employeeId` names the candidate's existing record. A terminated one is rehired. */
export const conversionSchema = z.object({ employeeId: idSchema.optional() });
export type Conversion = z.infer<typeof conversionSchema>;

export const convertedEmployeeSchema = directoryEntrySchema
  .omit({ projectName: true })
  .extend({ companyId: z.string(), hireDate: z.string() });
export type ConvertedEmployee = z.infer<typeof convertedEmployeeSchema>;
