import { z } from 'zod';
import { idSchema } from '../text';

export const MAX_SHEET_SLIP_COUNT = 1000;

export const newActivationCodeSchema = z.object({ employeeId: idSchema });

export const newActivationSheetSchema = z.object({
  employeeIds: z.array(idSchema).min(1).max(MAX_SHEET_SLIP_COUNT),
});
export type NewActivationSheet = z.infer<typeof newActivationSheetSchema>;

/** An activation code that has not been redeemed. The code itself is not stored. */
export const pendingActivationCodeSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  expiresAt: z.string(),
  isExpired: z.boolean(),
});
export type PendingActivationCode = z.infer<typeof pendingActivationCodeSchema>;

/** Only the response that creates a code contains it. */
export const issuedActivationCodeSchema = pendingActivationCodeSchema
  .omit({ isExpired: true })
  .extend({
    code: z.string(),
    /** Opens the app with `code`. */
    url: z.string(),
    /** The employee's, in E.164. */
    phone: z.string().nullable(),
  });
export type IssuedActivationCode = z.infer<typeof issuedActivationCodeSchema>;
