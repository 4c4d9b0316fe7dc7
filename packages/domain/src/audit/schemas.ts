import { z } from 'zod';
import { dateSchema } from '../calendar';
import { pageQuerySchema } from '../pagination';
import { idSchema } from '../text';
import { describeIssue } from '../validation';
import { entityNames } from './fields';

/** The `userId` filter that selects the writes of scheduled jobs. */
export const SYSTEM_USER_ID = 'system';

export const auditEntryIdSchema = z.string().regex(/^\d{1,15}$/);

/** The cursor is the id of an entry, or the index of one of its records. */
export const auditPageQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});

export const auditQuerySchema = auditPageQuerySchema
  .extend({
    userId: z.union([idSchema, z.literal(SYSTEM_USER_ID)]).optional(),
    entity: z.enum(entityNames).optional(),
    /** Both dates are inclusive, and in the company's time zone. */
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
    /** Leaves out check-ins, calculated payroll lines, and alerts that no user resolved. */
    excludeRoutine: z.stringbool().optional(),
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    describeIssue('INVALID_VALUE', 'must not be before startDate', { path: ['endDate'] }),
  );
export type AuditQuery = z.infer<typeof auditQuerySchema>;
export type AuditFilter = Omit<AuditQuery, 'limit' | 'cursor'>;

/**
 * By field. A number is a decimal string. A reference is an object with the `id` and the name
 * fields of its record; for a user those are `id` and `name`.
 */
const auditValuesSchema = z.record(z.string(), z.unknown());
export type AuditValues = z.infer<typeof auditValuesSchema>;

export const auditRecordSchema = z.object({
  id: z.string(),
  /** The record just after the write, or just before a delete. Empty for a deleted payroll line. */
  values: auditValuesSchema,
  /** The previous values of the fields that an update changed. */
  oldValues: auditValuesSchema,
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

/** One statement, which wrote `recordCount` records. `entityId` and `record` are the first one. */
export const auditEntrySchema = z.object({
  id: z.string(),
  /** Null for a scheduled job. */
  userId: z.string().nullable(),
  /** Also null for a deleted account. */
  userName: z.string().nullable(),
  companyId: z.string(),
  entity: z.enum(entityNames),
  entityId: z.string(),
  action: z.enum(['insert', 'update', 'delete']),
  at: z.string(),
  recordCount: z.number(),
  record: auditRecordSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditUserSchema = z.object({
  id: z.string(),
  /** Null for a deleted account. */
  name: z.string().nullable(),
  /** Null for a current member. */
  removedAt: z.string().nullable(),
});
export type AuditUser = z.infer<typeof auditUserSchema>;
