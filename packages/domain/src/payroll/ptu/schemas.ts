import { z } from 'zod';
import { moneySchema } from '../../money';

/** The kinds of worker that LFT art. 127 treats differently. */
export const ptuRoles = ['permanent', 'union', 'trusted', 'temporary', 'director'] as const;
export type PtuRole = (typeof ptuRoles)[number];

const ptuExclusions = ['director', 'shortTemporary', 'noDays'] as const;
export type PtuExclusion = (typeof ptuExclusions)[number];

export const ptuSettingsSchema = z.object({
  ptuRole: z.enum(ptuRoles),
  /** Replaces the average of the runs of the three years before. */
  enteredAverage: moneySchema.nullable().default(null),
});
export type PtuSettings = z.infer<typeof ptuSettingsSchema>;

/** Someone who was employed in a fiscal year. */
export const ptuParticipantSchema = z.object({
  /** The employee's. */
  id: z.string(),
  name: z.string(),
  position: z.string().nullable(),
  ptuRole: z.enum(ptuRoles),
  exclusion: z.enum(ptuExclusions).nullable(),
  workedDays: z.number(),
  yearWages: z.string(),
  /** On their last day in the year. */
  dailyWage: z.string(),
  calculatedAverage: z.string().nullable(),
  enteredAverage: z.string().nullable(),
});
export type PtuParticipant = z.infer<typeof ptuParticipantSchema>;
