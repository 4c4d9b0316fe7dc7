import { z } from 'zod';
import { instantSchema } from '../calendar';
import { pageQuerySchema } from '../pagination';
import { coordinatesSchema } from '../projects/geofence';
import { idSchema } from '../text';
import { describeIssue } from '../validation';
import { checkInReviewSchema } from './reviewSchemas';

const checkInKindSchema = z.enum(['in', 'out']);
export type CheckInKind = z.infer<typeof checkInKindSchema>;

// Wide enough for a phone whose clock was reset to 1970.
const deviceInstantSchema = instantSchema.refine(
  (instant) => instant >= '1900' && instant < '2100',
  describeIssue('DATE_OUT_OF_RANGE', 'year must be between 1900 and 2099'),
);

export const newCheckInSchema = z.object({
  id: idSchema.optional(),
  /** Applies only without a shift. With one, the plant is the shift's. */
  plantId: idSchema,
  kind: checkInKindSchema,
  at: deviceInstantSchema,
  /** The phone's clock at the upload, which reveals how wrong that clock is. */
  sentAt: deviceInstantSchema.optional(),
  ...coordinatesSchema.shape,
  accuracyM: z.number().min(0),
  isMocked: z.boolean().optional(),
});
export type NewCheckIn = z.infer<typeof newCheckInSchema>;

export const checkInSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  plantId: z.string(),
  shiftId: z.string().nullable(),
  kind: checkInKindSchema,
  at: z.string(),
  /** What the phone's clock read, if `isClockCorrected`. */
  deviceAt: z.string().nullable(),
  receivedAt: z.string(),
  source: z.enum(['phone', 'rollCall', 'timeClock']),
  /** Who took the roll call or imported the file. */
  recordedByName: z.string().nullable(),
  /** The position is null unless `source` is `phone`. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  isClockCorrected: z.boolean(),
  isMocked: z.boolean(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const listedCheckInSchema = checkInSchema.extend({
  employeeName: z.string(),
  plantName: z.string(),
  timeZone: z.string(),
  /** A mock location, a wrong clock, or an upload over 24 hours later. */
  isFlagged: z.boolean(),
  /** False once a supervisor rejects it, and for a mock location until one accepts it. */
  isCounted: z.boolean(),
  /** Latest first, which is the one that applies. */
  reviews: z.array(checkInReviewSchema),
});
export type ListedCheckIn = z.infer<typeof listedCheckInSchema>;

export const checkInQuerySchema = pageQuerySchema.extend({
  employeeId: idSchema.optional(),
  shiftId: idSchema.optional(),
});
export type CheckInQuery = z.infer<typeof checkInQuerySchema>;
