import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { idSchema } from '../../text';
import { adjustmentSchema } from '../adjustmentSchemas';
import { listedCheckInSchema } from '../checkInSchemas';
import { correctionRequestSchema, correctionStatuses } from '../corrections/schemas';
import { attendanceDaySchema } from '../results/schemas';

export const historyQuerySchema = z.object({
  employeeId: idSchema,
  cursor: dateSchema.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const historyDaySchema = attendanceDaySchema.extend({
  /** That of the day's open correction request, or else of its latest. */
  correctionStatus: z.enum(correctionStatuses).nullable(),
});
export type HistoryDay = z.infer<typeof historyDaySchema>;

export const historyWeekSchema = z.object({
  /** A Monday. */
  startDate: z.string(),
  ordinaryMinutes: z.number(),
  overtimeMinutes: z.number(),
  /** Newest first. */
  days: z.array(historyDaySchema),
});
export type HistoryWeek = z.infer<typeof historyWeekSchema>;

const hoursExplanationSchema = z.object({
  /** The time of the shifts that is not paid: unpaid breaks, and time away. */
  unpaidMinutes: z.number(),
  dailyLimitMinutes: z.number(),
  weeklyLimitMinutes: z.number(),
  /** The ordinary time of the week's earlier days that counts toward the weekly limit. */
  earlierWeeklyMinutes: z.number(),
});
export type HoursExplanation = z.infer<typeof hoursExplanationSchema>;

export const dayRecordSchema = z.object({
  day: attendanceDaySchema,
  explanation: hoursExplanationSchema,
  /** Each list is oldest first. */
  checkIns: z.array(listedCheckInSchema),
  adjustments: z.array(adjustmentSchema.extend({ timeZone: z.string() })),
  correctionRequests: z.array(correctionRequestSchema),
  correctionDeadline: z.string(),
});
/** One work date's result, with everything that it was derived from. */
export type DayRecord = z.infer<typeof dayRecordSchema>;
