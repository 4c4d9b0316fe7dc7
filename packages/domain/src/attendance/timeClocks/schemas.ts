import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { importQuerySchema, importReportSchema } from '../../spreadsheets/schemas';
import { createTextSchema, idSchema } from '../../text';

export const MAX_CLOCK_ROW_COUNT = 200_000;

export const clockLayouts = ['zktecoUsb', 'zktecoPush', 'genericUsb', 'hikvision'] as const;
export type ClockLayout = (typeof clockLayouts)[number];

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** What a clock records. `in` and `out` are for a plant that has a clock on each side of its gate. */
export const clockDirections = ['both', 'in', 'out'] as const;
export type ClockDirection = (typeof clockDirections)[number];

/** What to do with a user who has an employee's number and another name, such as a visitor. */
export const otherNameChoices = ['include', 'exclude'] as const;

/** How many punches are left out for each reason. */
const skippedCountsSchema = z.object({
  unknownUser: z.number(),
  otherName: z.number(),
  outsideEmployment: z.number(),
  beforeStartDate: z.number(),
  resetClock: z.number(),
  future: z.number(),
});
export const skipReasons = skippedCountsSchema.keyof().options;
export type SkipReason = (typeof skipReasons)[number];

/** `ambiguous`: ids that differ only in leading zeros. `otherName`: matched, but the names differ. */
const clockUserStatuses = ['unknown', 'ambiguous', 'otherName', 'linked'] as const;

const importOptionsSchema = z.object({
  plantId: idSchema,
  /** Earlier punches are left out. */
  startDate: dateSchema.optional(),
  dateOrder: z.enum(dateOrders).optional(),
  direction: z.enum(clockDirections).optional(),
  /** `include` by default. */
  otherNames: z.enum(otherNameChoices).optional(),
});
export type ClockImportOptions = z.infer<typeof importOptionsSchema>;

export const clockImportQuerySchema = importQuerySchema.extend(importOptionsSchema.shape);
export type ClockImportQuery = z.infer<typeof clockImportQuerySchema>;

const clockUserSchema = z.object({
  clockUserId: z.string(),
  /** As the file has it. ZKTeco's files have no names. */
  name: z.string().nullable(),
  punchCount: z.number(),
  status: z.enum(clockUserStatuses),
  employee: z.object({ id: z.string(), name: z.string() }).nullable(),
});
export type ClockUser = z.infer<typeof clockUserSchema>;

const clockUserListSchema = z.object({ totalCount: z.number(), items: z.array(clockUserSchema) });
export type ClockUserList = z.infer<typeof clockUserListSchema>;

const dateRangeSchema = z.object({ startDate: z.string(), endDate: z.string() });

export const clockReportSchema = importReportSchema.extend({
  /** Null for a preview, and when nothing was new. */
  importId: z.string().nullable(),
  layout: z.enum(clockLayouts),
  /** The option that the file does not determine. Saving needs it. */
  requiredOption: z.enum(['dateOrder', 'direction']).nullable(),
  /** Null if the dates start with the year. */
  dateOrder: z.enum(dateOrders).nullable(),
  /** Without the dates of a reset clock or the future. */
  fileRange: dateRangeSchema.nullable(),
  newRange: dateRangeSchema.nullable(),
  newCount: z.number(),
  /** The employees who have a new punch. */
  employeeCount: z.number(),
  /** New punches that are near no shift at this plant. */
  unscheduledCount: z.number(),
  /** Shifts whose first record is a new exit. */
  missingEntryCount: z.number(),
  duplicateCount: z.number(),
  skippedCounts: skippedCountsSchema,
  unknownUsers: clockUserListSchema,
  otherNameUsers: clockUserListSchema,
  linkedUsers: clockUserListSchema,
});
export type ClockReport = z.infer<typeof clockReportSchema>;

export const clockImportSchema = dateRangeSchema.extend({
  id: z.string(),
  plantId: z.string(),
  plantName: z.string(),
  timeZone: z.string(),
  layout: z.enum(clockLayouts),
  newCount: z.number(),
  duplicateCount: z.number(),
  skippedCount: z.number(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type ClockImport = z.infer<typeof clockImportSchema>;

export const clockUserIdSchema = createTextSchema(32);

export const clockUserLinkSchema = z.object({
  plantId: idSchema,
  clockUserId: clockUserIdSchema,
  /** Null removes the link. */
  employeeId: idSchema.nullable(),
});
export type ClockUserLink = z.infer<typeof clockUserLinkSchema>;
