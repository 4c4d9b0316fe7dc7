import { z } from 'zod';
import { dateSchema, timeSchema } from '../../calendar';
import { pageQuerySchema, searchQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { alertSchema } from '../alertSchemas';
import { shiftSchema } from '../shiftSchemas';

/** A plant shift is every employee's shift with the same plant, work date and hours. */
export const plantShiftKeySchema = z.object({
  plantId: idSchema,
  date: dateSchema,
  start: timeSchema,
  end: timeSchema,
});
export type PlantShiftKey = z.infer<typeof plantShiftKeySchema>;

export function getPlantShiftKey({ plantId, date, start, end }: PlantShiftKey): PlantShiftKey {
  return { plantId, date, start, end };
}

export function serializePlantShiftKey(plantShift: PlantShiftKey): string {
  return Object.values(getPlantShiftKey(plantShift)).join(' ');
}

export const plantAttendanceQuerySchema = pageQuerySchema.extend({
  ...plantShiftKeySchema.partial().shape,
  date: dateSchema,
  /** Adds the shifts of the adjacent dates that are in progress, or ended in the last 2 hours. */
  includeInProgress: z.stringbool().optional(),
});
export type PlantAttendanceQuery = z.infer<typeof plantAttendanceQuerySchema>;

/** A plant shift with its counts. */
export const plantAttendanceSchema = shiftSchema
  .pick({ plantId: true, plantName: true, timeZone: true })
  .extend({
    date: z.string(),
    start: z.string(),
    end: z.string(),
    startsAt: z.string(),
    endsAt: z.string(),
    /** The sum of `presentCount`, `missingCount` and `excusedCount`. */
    scheduledCount: z.number(),
    presentCount: z.number(),
    /** No check-in, leave or excuse, also before the start. */
    missingCount: z.number(),
    /** Excused, with no check-in. */
    excusedCount: z.number(),
    leaveCount: z.number(),
    lateCount: z.number(),
    /** Checked in and not out. */
    insideCount: z.number(),
  });
export type PlantAttendance = z.infer<typeof plantAttendanceSchema>;

/** `leave` also has the excused who did not check in. */
const attendeeGroups = ['missing', 'late', 'inside', 'leave'] as const;
export type AttendeeGroup = (typeof attendeeGroups)[number];

export const attendeeQuerySchema = searchQuerySchema.extend({
  ...plantShiftKeySchema.shape,
  group: z.enum(attendeeGroups).optional(),
});
export type AttendeeQuery = z.infer<typeof attendeeQuerySchema>;

/** One employee's shift within a plant shift. */
export const attendeeSchema = shiftSchema.extend({
  phone: z.string().nullable(),
  position: z.string().nullable(),
  /** The open alert, or else the last one that a supervisor resolved. */
  alert: alertSchema
    .pick({ id: true, type: true, severity: true, status: true, note: true })
    .nullable(),
});
export type Attendee = z.infer<typeof attendeeSchema>;
