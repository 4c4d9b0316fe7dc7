import { z } from 'zod';
import { timeSchema } from '../../calendar';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { plantShiftKeySchema } from './schemas';

export const MAX_ROLL_CALL_SIZE = 10_000;

export const rollCallQuerySchema = plantShiftKeySchema.extend({ kind: z.enum(['in', 'out']) });
export type RollCallQuery = z.infer<typeof rollCallQuerySchema>;

/** An employee whose shift lacks the record. `id` is the shift's. */
export const rollCallCandidateSchema = z.object({
  id: z.string(),
  employeeName: z.string(),
  employeeNumber: z.string(),
  /** The name and number in lower case, without accents. */
  searchText: z.string(),
  hasAccount: z.boolean(),
});
export type RollCallCandidate = z.infer<typeof rollCallCandidateSchema>;

/** `scheduled` is the shift's start or end, or the current time while that is still ahead. */
const rollCallTimeTypes = ['scheduled', 'now', 'typed'] as const;
export type RollCallTimeType = (typeof rollCallTimeTypes)[number];

export const rollCallSchema = rollCallQuerySchema
  .extend({
    shiftIds: z.array(idSchema).min(1).max(MAX_ROLL_CALL_SIZE),
    timeType: z.enum(rollCallTimeTypes).default('scheduled'),
    /** In the plant's time zone. It applies only to `typed`. */
    time: timeSchema.nullish(),
  })
  .refine(
    ({ timeType, time }) => timeType !== 'typed' || time,
    describeIssue('REQUIRED', 'is required when timeType is typed', { path: ['time'] }),
  );
export type RollCall = z.infer<typeof rollCallSchema>;

export const rollCallResultSchema = z.object({
  recordedCount: z.number(),
  /** Shifts that already had the record, and for an entry those on leave or excused. */
  skippedCount: z.number(),
});
export type RollCallResult = z.infer<typeof rollCallResultSchema>;
