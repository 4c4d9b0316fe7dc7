import { z } from 'zod';
import { dateSchema, timeSchema } from '../calendar';
import { pageQuerySchema } from '../pagination';
import { idSchema } from '../text';
import type { Transitions } from '../transitions';
import { reasonSchema } from './adjustmentSchemas';

export const MAX_RESOLVED_ALERT_COUNT = 10_000;

export const alertTypes = ['absent', 'late', 'missingCheckout'] as const;
export type AlertType = (typeof alertTypes)[number];

const alertSeverities = ['critical', 'warning', 'info'] as const;
export type AlertSeverity = (typeof alertSeverities)[number];

const alertStatusSchema = z.enum(['open', 'resolved']);
type AlertStatus = z.infer<typeof alertStatusSchema>;

export const alertTransitions: Transitions<AlertStatus> = { open: ['resolved'], resolved: [] };

/** `date`, `start` and `end` are those of the alert's shift. */
export const alertFilterSchema = z
  .object({
    type: z.enum(alertTypes),
    plantId: idSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
  })
  .partial();
export type AlertFilter = z.infer<typeof alertFilterSchema>;

export const alertQuerySchema = pageQuerySchema.extend({
  ...alertFilterSchema.shape,
  status: alertStatusSchema.optional(),
  severity: z.enum(alertSeverities).optional(),
  shiftId: idSchema.optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;

export const alertResolutionSchema = z.object({
  note: reasonSchema,
  /** For a shift with no check-in: also excuses it, so that payroll pays it. */
  isExcused: z.boolean().optional(),
});
export type AlertResolution = z.infer<typeof alertResolutionSchema>;

export const bulkResolutionSchema = z.object({
  alertIds: z.array(idSchema).min(1).max(MAX_RESOLVED_ALERT_COUNT),
  note: reasonSchema,
  /** Excuses the shifts of the `absent` alerts. Required if one of those is open. */
  isExcused: z.boolean().optional(),
  /** Excuses the shifts of the `late` alerts that have no check-in. */
  isMissingExcused: z.boolean().optional(),
});
export type BulkResolution = z.infer<typeof bulkResolutionSchema>;

export const bulkResolutionResultSchema = z.object({
  resolvedCount: z.number(),
  excusedCount: z.number(),
  /** Alerts that were already resolved, or no longer exist. */
  skippedCount: z.number(),
});
export type BulkResolutionResult = z.infer<typeof bulkResolutionResultSchema>;

export const alertSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  phone: z.string().nullable(),
  shiftId: z.string(),
  checkInAt: z.string().nullable(),
  type: z.enum(alertTypes),
  severity: z.enum(alertSeverities),
  status: alertStatusSchema,
  /** Null while open, and for an alert that resolved itself. */
  note: z.string().nullable(),
  dueAt: z.string(),
  resolvedAt: z.string().nullable(),
  plantId: z.string(),
  plantName: z.string(),
  timeZone: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

/** The open alerts with the same plant, date, hours, type and `hasCheckIn`. */
export const alertGroupSchema = alertSchema
  .pick({ plantId: true, plantName: true, date: true, start: true, end: true, type: true })
  .extend({ hasCheckIn: z.boolean(), alertIds: z.array(z.string()) });
export type AlertGroup = z.infer<typeof alertGroupSchema>;
