import { z } from 'zod';
import type { AccessRule } from '../../access';
import { fileFieldsSchema } from '../../files/schemas';
import { idSchema } from '../../text';

/** For documents and contracts. The policies limit a linked employee to their own. */
export const documentReadRule: AccessRule = { anyOf: [{ employees: 'read' }, 'employee'] };

/** The onboarding checklist, in its order. */
export const requiredDocumentTypes = [
  'officialId',
  'taxIdProof',
  'socialSecurityNumber',
  'proofOfAddress',
  'signedContract',
] as const;
export type RequiredDocumentType = (typeof requiredDocumentTypes)[number];

export const documentTypes = [...requiredDocumentTypes, 'other'] as const;
export type DocumentType = (typeof documentTypes)[number];

export const newDocumentSchema = z.object({
  id: idSchema.optional(),
  type: z.enum(documentTypes),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const documentSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  type: z.enum(documentTypes),
  ...fileFieldsSchema.shape,
  /** True for a signed contract that was on file before a rehire. */
  isFromPastEmployment: z.boolean(),
});
export type EmployeeDocument = z.infer<typeof documentSchema>;
