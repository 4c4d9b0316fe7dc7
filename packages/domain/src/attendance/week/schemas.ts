import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { searchQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { attendanceDaySchema } from '../results/schemas';

/** `date` is any day of the week. Without `plantId`, the week is the whole company's. */
export const weekFilterSchema = z.object({ date: dateSchema, plantId: idSchema.optional() });
export type WeekFilter = z.infer<typeof weekFilterSchema>;

export const employeeWeekQuerySchema = searchQuerySchema.extend(weekFilterSchema.shape);
export type EmployeeWeekQuery = z.infer<typeof employeeWeekQuerySchema>;

const weekDaySchema = attendanceDaySchema
  .pick({
    date: true,
    status: true,
    leaveType: true,
    ordinaryMinutes: true,
    overtimeMinutes: true,
    incidents: true,
  })
  .extend({
    shifts: z.array(
      z.object({ id: z.string(), plantId: z.string(), start: z.string(), end: z.string() }),
    ),
  });
export type WeekDay = z.infer<typeof weekDaySchema>;

const weekHoursSchema = z.object({ ordinaryMinutes: z.number(), overtimeMinutes: z.number() });
export type WeekHours = z.infer<typeof weekHoursSchema>;

export const employeeWeekSchema = z.object({
  /** The employee's. */
  id: z.string(),
  name: z.string(),
  /** Only the days of an employment. */
  days: z.array(weekDaySchema),
  worked: weekHoursSchema,
  /** Of the whole week, if every unfinished shift is worked. */
  planned: weekHoursSchema,
});
export type EmployeeWeek = z.infer<typeof employeeWeekSchema>;

export const dayHeadcountSchema = z.object({
  date: z.string(),
  isHoliday: z.boolean(),
  /** Employees who have a shift and are not on leave. */
  scheduledCount: z.number(),
});
export type DayHeadcount = z.infer<typeof dayHeadcountSchema>;
