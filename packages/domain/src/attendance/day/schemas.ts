import { z } from 'zod';
import { pageQuerySchema } from '../../pagination';
import { plantSchema } from '../../projects/plantSchemas';
import { dayFilterSchema } from '../shiftSchemas';

export const plantAttendanceQuerySchema = pageQuerySchema.extend(dayFilterSchema.shape);
export type PlantAttendanceQuery = z.infer<typeof plantAttendanceQuerySchema>;

/** A plant, with the counts of its shifts on one day. */
export const plantAttendanceSchema = plantSchema.extend({
  scheduledCount: z.number(),
  presentCount: z.number(),
  /** Started or finished, with no check-in or excuse. */
  missingCount: z.number(),
});
export type PlantAttendance = z.infer<typeof plantAttendanceSchema>;
