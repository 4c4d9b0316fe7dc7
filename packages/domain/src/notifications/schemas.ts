import { z } from 'zod';
import { dateSchema, timeSchema } from '../calendar';
import { languageSchema } from '../language';
import { idSchema } from '../text';
import { notificationKinds } from './kinds';

const MAX_PLANT_COUNT = 200;

const recipientSchema = z.object({ userId: idSchema, companyId: idSchema });

/** All that a notification carries besides its text: ids, hours and counts. */
export const notificationDataSchema = z.discriminatedUnion('kind', [
  recipientSchema.extend({
    kind: z.literal('shiftSummary'),
    plantId: idSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    scheduledCount: z.int(),
    presentCount: z.int(),
    missingCount: z.int(),
  }),
  recipientSchema.extend({
    kind: z.enum(['attendanceApprovals', 'disbursementApprovals']),
    pendingCount: z.int(),
  }),
  recipientSchema.extend({ kind: z.literal('payslip'), payslipId: idSchema }),
  recipientSchema.extend({ kind: z.enum(['leaveDecision', 'correctionDecision']) }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** One user's choices in one company, for all their phones. */
export const notificationSettingsSchema = z.object({
  disabledKinds: z.array(z.enum(notificationKinds)).max(notificationKinds.length),
  /** The plants whose shift summaries the user receives. Empty means every plant. */
  plantIds: z.array(idSchema).max(MAX_PLANT_COUNT),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const pushRegistrationInputSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/),
  language: languageSchema,
});
export type PushRegistrationInput = z.infer<typeof pushRegistrationInputSchema>;

/** `id` ends the registration without a session, after a sign-out that was offline. */
export const pushRegistrationSchema = z.object({ id: idSchema });
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
