import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { getMonth, monthSchema } from '../../compliance/months';
import { signedUrlSchema } from '../../files/schemas';
import { searchQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { FIRST_SUPPORTED_DATE } from '../parameters/legalEntries';

/** This many ids fit in the server's 1 MB limit for a JSON body. */
const MAX_SELECTION_SIZE = 15_000;

/** A `cancellation` withdraws a filed hire. IMSS has no file for it. */
const movementTypes = ['hire', 'salaryChange', 'termination', 'cancellation'] as const;
export type MovementType = (typeof movementTypes)[number];

const movementReasons = [
  'hire',
  'rehire',
  'termination',
  'transfer',
  'wage',
  'factor',
  'allowance',
  'variableWage',
  'limit',
  'correction',
] as const;
export type MovementReason = (typeof movementReasons)[number];

const leftOutReasons = [
  'missingNss',
  'invalidNss',
  'missingCurp',
  'invalidCurp',
  'missingRfc',
  'missingWage',
  'incompleteName',
  'invalidEmployeeNumber',
  'invalidCreditNumber',
  'invalidCreditValue',
  'invalidCertificate',
  'leaveTooLong',
  'earlierMovementPending',
] as const;
export type LeftOutReason = (typeof leftOutReasons)[number];

const tooEarlyIssue = describeIssue('IMSS_DATE_TOO_EARLY', `must follow ${FIRST_SUPPORTED_DATE}`, {
  parameters: { date: FIRST_SUPPORTED_DATE },
});

export const imssSettingsSchema = z.object({
  /** Movements dated before it count as filed. */
  startDate: dateSchema.refine((date) => date > FIRST_SUPPORTED_DATE, tooEarlyIssue),
  /** Of aseg.txt. */
  suaRecordLength: z.literal([164, 168]),
});
export type ImssSettings = z.infer<typeof imssSettingsSchema>;
export const imssSettingsChangesSchema = imssSettingsSchema.partial();
export type ImssSettingsChanges = z.infer<typeof imssSettingsChangesSchema>;

/** The movements that share a file. */
const groupKeySchema = z.object({ registrationId: idSchema, type: z.enum(movementTypes) });
export type MovementGroupKey = z.infer<typeof groupKeySchema>;

export const movementGroupSchema = groupKeySchema.extend({
  movementCount: z.number(),
  overdueCount: z.number(),
  leftOutCount: z.number(),
  /** The earliest. */
  deadline: z.string(),
});
export type MovementGroup = z.infer<typeof movementGroupSchema>;

export const movementQuerySchema = searchQuerySchema.extend(groupKeySchema.shape);
export type MovementQuery = z.infer<typeof movementQuerySchema>;

const employeeLabelSchema = z.object({
  employeeId: z.string(),
  employeeName: z.string(),
  employeeNumber: z.string(),
});

const listedMovementSchema = employeeLabelSchema.extend({
  id: z.string(),
  date: z.string(),
  reason: z.enum(movementReasons),
  sbc: z.string().nullable(),
});

export const pendingMovementSchema = listedMovementSchema.extend({
  deadline: z.string(),
  isOverdue: z.boolean(),
  leftOutReason: z.enum(leftOutReasons).nullable(),
});
export type PendingMovement = z.infer<typeof pendingMovementSchema>;

export const batchMovementChangesSchema = z.object({
  /** IMSS refused it, so it is pending again. */
  isRejected: z.boolean(),
});
export const batchMovementSchema = listedMovementSchema.extend(batchMovementChangesSchema.shape);
export type BatchMovement = z.infer<typeof batchMovementSchema>;

export const newBatchSchema = groupKeySchema.extend({
  id: idSchema.optional(),
  /** Records the movements as filed by other means, and writes no file. */
  isFiledElsewhere: z.boolean().default(false),
  /** Ids of pending movements. All of the group's by default. */
  movementIds: z.array(z.string().max(50)).min(1).max(MAX_SELECTION_SIZE).optional(),
});
export type NewBatch = z.infer<typeof newBatchSchema>;

export const batchSchema = groupKeySchema.extend({
  id: z.string(),
  isFiledElsewhere: z.boolean(),
  createdDate: z.string(),
  /** Null until the clerk confirms the filing. Until then its movements stay pending. */
  filedDate: z.string().nullable(),
  movementCount: z.number(),
});
export type Batch = z.infer<typeof batchSchema>;

export const suaFileNames = ['aseg', 'afil', 'movt', 'cred', 'incap'] as const;
export type SuaFileName = (typeof suaFileNames)[number];

export const suaRequestSchema = z.object({
  registrationId: idSchema,
  month: monthSchema.refine((month) => month > getMonth(FIRST_SUPPORTED_DATE), tooEarlyIssue),
  /** For a SUA that has none of them yet. Otherwise aseg.txt has only the month's first hires. */
  includesAllEmployees: z.boolean().default(false),
});
export type SuaRequest = z.infer<typeof suaRequestSchema>;

export const suaExportSchema = z.object({
  /** A ZIP of the files that have records, or null if none has. */
  file: signedUrlSchema.nullable(),
  recordCounts: z.record(z.enum(suaFileNames), z.number()),
  leftOutCount: z.number(),
  /** The first 200. An employee is listed once for each reason. */
  leftOut: z.array(employeeLabelSchema.extend({ reason: z.enum(leftOutReasons) })),
});
export type SuaExport = z.infer<typeof suaExportSchema>;
