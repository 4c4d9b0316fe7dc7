import { z } from 'zod';
import { pageQuerySchema } from '../pagination';
import { idSchema } from '../text';
import type { Transitions } from '../transitions';
import { reasonSchema } from './adjustmentSchemas';

const alertSeverities = ['critical', 'warning', 'info'] as const;
export type AlertSeverity = (typeof alertSeverities)[number];

const alertStatusSchema = z.enum(['open', 'resolved']);
type AlertStatus = z.infer<typeof alertStatusSchema>;

export const alertTransitions: Transitions<AlertStatus> = { open: ['resolved'], resolved: [] };

export const alertQuerySchema = pageQuerySchema.extend({
  status: alertStatusSchema.optional(),
  severity: z.enum(alertSeverities).optional(),
  plantId: idSchema.optional(),
  shiftId: idSchema.optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;

export const alertResolutionSchema = z.object({
  note: reasonSchema,
  /** For an `absent` alert: also excuses the shift, so that payroll pays it. */
  isExcused: z.boolean().optional(),
});
export type AlertResolution = z.infer<typeof alertResolutionSchema>;

export const alertSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  shiftId: z.string(),
  type: z.enum(['absent', 'late', 'missingCheckout']),
  severity: z.enum(alertSeverities),
  status: alertStatusSchema,
  /** Null while open, and for an alert that resolved itself. */
  note: z.string().nullable(),
  dueAt: z.string(),
  resolvedAt: z.string().nullable(),
  plantName: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;
