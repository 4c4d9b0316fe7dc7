import { z } from 'zod';
import { dateSchema, timeSchema } from '../calendar';
import { createTextSchema, idSchema } from '../text';
import { describeIssue } from '../validation';

/** The results that a supervisor can give a shift. */
export const adjustmentTypes = ['worked', 'excused', 'absent'] as const;

export const reasonSchema = createTextSchema(500);

export const newAdjustmentSchema = z
  .object({
    id: idSchema.optional(),
    type: z.enum(adjustmentTypes),
    /** In the plant's time zone. The times apply only to `worked`. */
    checkInTime: timeSchema.nullish(),
    /** Without it, the employee's own check-out applies. */
    checkOutTime: timeSchema.nullish(),
    reason: reasonSchema,
  })
  .refine(
    ({ type, checkInTime }) => type !== 'worked' || checkInTime,
    describeIssue('REQUIRED', 'is required when type is worked', { path: ['checkInTime'] }),
  )
  .refine(
    ({ type, checkInTime, checkOutTime }) =>
      type !== 'worked' || !checkOutTime || checkOutTime !== checkInTime,
    describeIssue('SHIFT_WITHOUT_DURATION', 'must differ from checkInTime', {
      path: ['checkOutTime'],
    }),
  );
export type NewAdjustment = z.infer<typeof newAdjustmentSchema>;

/** The first check-in and the last check-out of a day without a shift, in the plant's time zone. */
export const newDayAdjustmentSchema = z.object({
  id: idSchema.optional(),
  employeeId: idSchema,
  date: dateSchema,
  /** Required if `date` has no check-in. */
  plantId: idSchema.nullish(),
  checkInTime: timeSchema,
  checkOutTime: timeSchema,
  reason: reasonSchema,
});
export type NewDayAdjustment = z.infer<typeof newDayAdjustmentSchema>;

export const adjustmentSchema = z.object({
  id: z.string(),
  /** Null for the unscheduled work of a day. */
  shiftId: z.string().nullable(),
  /** The approved request that it came from. */
  correctionRequestId: z.string().nullable(),
  type: z.enum(adjustmentTypes),
  checkInAt: z.string().nullable(),
  checkOutAt: z.string().nullable(),
  reason: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;
