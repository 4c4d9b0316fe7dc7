import { z } from 'zod';
import { countDays, dateSchema } from '../../calendar';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { breakSchema } from '../breaks';
import { leaveTypes } from '../leaves/leaveTypes';
import { dayStatuses, incidents, proposalStatuses } from './dayResult';

const MAX_RESULT_DAY_COUNT = 366;

export const dayResultQuerySchema = z
  .object({ employeeId: idSchema, startDate: dateSchema, endDate: dateSchema })
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    describeIssue('SCHEDULE_ENDS_BEFORE_START', 'is before startDate', { path: ['endDate'] }),
  )
  .refine(
    ({ startDate, endDate }) => countDays(startDate, endDate) <= MAX_RESULT_DAY_COUNT,
    describeIssue('DATE_RANGE_TOO_LONG', `spans over ${MAX_RESULT_DAY_COUNT} days from startDate`, {
      path: ['endDate'],
      parameters: { maximum: MAX_RESULT_DAY_COUNT },
    }),
  );

/** A shift, or a stay at a plant outside any shift. */
const workPeriodSchema = z.object({
  plantId: z.string(),
  plantName: z.string(),
  timeZone: z.string(),
  shift: z
    .object({ id: z.string(), start: z.string(), end: z.string(), breaks: z.array(breakSchema) })
    .nullable(),
  checkInAt: z.string().nullable(),
  checkOutAt: z.string().nullable(),
});
export type WorkPeriod = z.infer<typeof workPeriodSchema>;

export const attendanceDaySchema = z.object({
  date: z.string(),
  status: z.enum(dayStatuses),
  leaveType: z.enum(leaveTypes).nullable(),
  isSunday: z.boolean(),
  isRestDay: z.boolean(),
  isHoliday: z.boolean(),
  ordinaryMinutes: z.number(),
  overtimeMinutes: z.number(),
  breakMinutes: z.number(),
  proposal: z
    .object({ status: z.enum(proposalStatuses), minutes: z.number(), approvedMinutes: z.number() })
    .nullable(),
  incidents: z.array(z.enum(incidents)),
  periods: z.array(workPeriodSchema),
});
/** A `DayResult` as the API returns it. */
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;
