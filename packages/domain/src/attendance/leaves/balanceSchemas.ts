import { z } from 'zod';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { reasonSchema } from '../adjustmentSchemas';

export const MAX_ADJUSTED_DAYS = 365;

const entitlementSchema = z.object({
  serviceYear: z.number(),
  anniversary: z.string(),
  earnedDays: z.number(),
});

const vacationYearSchema = entitlementSchema.extend({
  /** Null for a year that is not in the balance: its `claimDeadline` precedes `openingDate`. */
  remainingDays: z.number().nullable(),
  /** The employer must grant the days by then. */
  dueDate: z.string(),
  /** The days stay in the balance after it, until an adjustment removes them. */
  claimDeadline: z.string(),
});
export type VacationYear = z.infer<typeof vacationYearSchema>;

export const vacationBalanceSchema = z.object({
  /** Today, after approved vacation and before requested vacation. It can be negative. */
  availableDays: z.number(),
  requestedDays: z.number(),
  takenDays: z.number(),
  /** Approved, and after today. */
  upcomingDays: z.number(),
  adjustedDays: z.number(),
  openingDate: z.string(),
  /** Null if the employment ends first. */
  nextEntitlement: entitlementSchema.nullable(),
  /** Newest first. */
  years: z.array(vacationYearSchema),
});
export type VacationBalance = z.infer<typeof vacationBalanceSchema>;

export const newVacationAdjustmentSchema = z.object({
  id: idSchema.optional(),
  /** Negative to remove days. */
  dayCount: z
    .int()
    .min(-MAX_ADJUSTED_DAYS)
    .max(MAX_ADJUSTED_DAYS)
    .refine((dayCount) => dayCount !== 0, describeIssue('INVALID_VALUE', 'must not be 0')),
  reason: reasonSchema,
});
export type NewVacationAdjustment = z.infer<typeof newVacationAdjustmentSchema>;

export const vacationAdjustmentSchema = z.object({
  id: z.string(),
  dayCount: z.number(),
  reason: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type VacationAdjustment = z.infer<typeof vacationAdjustmentSchema>;
