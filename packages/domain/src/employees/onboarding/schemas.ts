import { z } from 'zod';
import { contractSchema } from '../contracts/schemas';
import { documentSchema, requiredDocumentTypes } from '../documents/schemas';

/** `hireDate` is required too, but no employee is saved without it. */
export const requiredFields = ['dailyWage', 'curp', 'rfc', 'nss'] as const;
export type RequiredField = (typeof requiredFields)[number];

const checklistItemSchema = z.object({
  type: z.enum(requiredDocumentTypes),
  /** Whether one of `documents` or `contracts` has its file. */
  isComplete: z.boolean(),
  documents: z.array(documentSchema),
  /** For `signedContract`, the contracts of the current employment. Otherwise empty. */
  contracts: z.array(contractSchema),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const onboardingSchema = z.object({
  checklist: z.array(checklistItemSchema),
  /** What prevents the activation: document types, then fields. */
  missingItems: z.array(z.enum([...requiredDocumentTypes, ...requiredFields])),
});
export type Onboarding = z.infer<typeof onboardingSchema>;
