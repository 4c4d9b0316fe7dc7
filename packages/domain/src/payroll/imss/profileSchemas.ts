import { z } from 'zod';
import type { AccessRule } from '../../access';
import { describeIssue } from '../../validation';

export const imssProfileWriteRule: AccessRule = {
  anyOf: [{ employees: 'write' }, { payroll: 'write' }],
};

export const workerTypes = [
  'permanent',
  'temporaryUrban',
  'temporaryConstruction',
  'temporaryRural',
] as const;

/** RACERF art. 62: a week is reduced if only its worked days are paid, and a day if its hours are. */
export const workSchedules = ['full', 'reducedWeek', 'reducedDay'] as const;

/** What IMSS's files say of an employee that no other record holds. */
export const imssProfileSchema = z.object({
  /** The family clinic (UMF). */
  familyClinic: z.number().int().min(1).max(999).nullable(),
  /** Of the employee's home. */
  postalCode: z
    .string()
    .trim()
    .refine(
      (text) => /^\d{5}$/.test(text),
      describeIssue('INVALID_POSTAL_CODE', 'must have 5 digits'),
    )
    .nullable(),
  /** Null means by the contract. */
  workerType: z.enum(workerTypes).nullable(),
  workSchedule: z.enum(workSchedules),
});
export type ImssProfile = z.infer<typeof imssProfileSchema>;

export const DEFAULT_IMSS_PROFILE: ImssProfile = {
  familyClinic: null,
  postalCode: null,
  workerType: null,
  workSchedule: 'full',
};
