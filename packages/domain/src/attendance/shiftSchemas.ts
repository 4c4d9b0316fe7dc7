import { z } from 'zod';
import { countDays, dateSchema, timeSchema } from '../calendar';
import { searchQuerySchema } from '../pagination';
import { idSchema } from '../text';
import { describeIssue } from '../validation';
import { breakListSchema, breakSchema, breaksCheck } from './breaks';

const MAX_SCHEDULE_DAY_COUNT = 92;
const MAX_SCHEDULE_EMPLOYEE_COUNT = 10_000;

/** `missing`: in progress with no check-in. `late`: checked in over 15 minutes after the start. */
const shiftStatuses = [
  'missing',
  'absent',
  'late',
  'present',
  'excused',
  'leave',
  'scheduled',
] as const;
export type ShiftStatus = (typeof shiftStatuses)[number];

/** ISO numbers: Monday is 1. */
export const allWeekdays = [1, 2, 3, 4, 5, 6, 7];

/** An `end` before `start` is on the next day. */
const shiftTimesSchema = z.object({
  plantId: idSchema,
  start: timeSchema,
  end: timeSchema,
  breaks: breakListSchema.optional(),
});
const shiftFieldsSchema = shiftTimesSchema.extend({ employeeId: idSchema, date: dateSchema });

const durationCheck = z.refine<{ start?: string; end?: string }>(
  ({ start, end }) => start === undefined || start !== end,
  describeIssue('SHIFT_WITHOUT_DURATION', 'must differ from start', { path: ['end'] }),
);

export const newShiftSchema = shiftFieldsSchema
  .extend({ id: idSchema.optional() })
  .check(durationCheck, breaksCheck);
export type NewShift = z.infer<typeof newShiftSchema>;

export const shiftChangesSchema = shiftFieldsSchema.partial().check(durationCheck, breaksCheck);
export type ShiftChanges = z.infer<typeof shiftChangesSchema>;

/** One shift for each employee on each of `weekdays` from `startDate` through `endDate`. */
export const scheduleSchema = shiftTimesSchema
  .extend({
    employeeIds: z.array(idSchema).min(1).max(MAX_SCHEDULE_EMPLOYEE_COUNT),
    startDate: dateSchema,
    endDate: dateSchema,
    weekdays: z.array(z.number().int().min(1).max(7)).min(1).max(7).default(allWeekdays),
  })
  .check(durationCheck, breaksCheck)
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    describeIssue('SCHEDULE_ENDS_BEFORE_START', 'is before startDate', { path: ['endDate'] }),
  )
  .refine(
    ({ startDate, endDate }) => countDays(startDate, endDate) <= MAX_SCHEDULE_DAY_COUNT,
    describeIssue('SCHEDULE_TOO_LONG', `spans over ${MAX_SCHEDULE_DAY_COUNT} days from startDate`, {
      path: ['endDate'],
      parameters: { maximum: MAX_SCHEDULE_DAY_COUNT },
    }),
  );
export type Schedule = z.infer<typeof scheduleSchema>;

export const schedulePreviewRequestSchema = scheduleSchema.safeExtend({
  /** A shift that is being edited, which the schedule replaces. */
  replacedShiftId: idSchema.optional(),
});
export type SchedulePreviewRequest = z.infer<typeof schedulePreviewRequestSchema>;

export const scheduleResultSchema = z.object({
  createdCount: z.number(),
  /** Shifts that already existed, and days before an employee's `hireDate`. */
  skippedCount: z.number(),
});
export type ScheduleResult = z.infer<typeof scheduleResultSchema>;

export const shiftQuerySchema = searchQuerySchema.extend({
  date: dateSchema.optional(),
  /** Adds the shifts of the adjacent dates that are in progress, such as last night's. */
  includeInProgress: z.stringbool().optional(),
  plantId: idSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  employeeId: idSchema.optional(),
  status: z.enum(shiftStatuses).optional(),
});
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;

export const shiftSchema = z.object({
  id: z.string(),
  plantId: z.string(),
  plantName: z.string(),
  /** The plant's. */
  timeZone: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  breaks: z.array(breakSchema),
  startsAt: z.string(),
  endsAt: z.string(),
  status: z.enum(shiftStatuses),
  checkInAt: z.string().nullable(),
  checkOutAt: z.string().nullable(),
  isAdjusted: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;
