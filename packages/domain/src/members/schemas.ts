import { z } from 'zod';
import { accessLevelsSchema, partialAccessLevelsSchema, type AccessRule } from '../access';
import { emailSchema } from '../auth/schemas';
import { languageSchema } from '../language';
import { pageQuerySchema, searchQuerySchema } from '../pagination';
import { idSchema } from '../text';

/** Linking an account to an employee opens that employee's payslips to it. */
export const employeeInvitationRule: AccessRule = { employees: 'write', payroll: 'read' };

export const memberSchema = z.object({
  /** The user's id, the same in every company. */
  id: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  username: z.string().nullable(),
  isOwner: z.boolean(),
  accessLevels: accessLevelsSchema,
  employeeId: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberQuerySchema = searchQuerySchema.extend({
  /** `employee`: members whose only access is to their own records. `staff`: the others. */
  kind: z.enum(['staff', 'employee']).optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

export const memberChangesSchema = z.object({
  isOwner: z.boolean().optional(),
  /** Unlisted modules keep their level. */
  accessLevels: partialAccessLevelsSchema.optional(),
});
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const newInvitationSchema = z.object({
  id: idSchema.optional(),
  companyId: idSchema,
  email: emailSchema,
  accessLevels: partialAccessLevelsSchema.default({}),
  isOwner: z.boolean().default(false),
  employeeId: idSchema.nullable().default(null),
  language: languageSchema,
});
export type NewInvitation = z.infer<typeof newInvitationSchema>;

export const invitationQuerySchema = pageQuerySchema.extend({ employeeId: idSchema.optional() });
export type InvitationQuery = z.infer<typeof invitationQuerySchema>;

/** An invitation that has not been accepted. */
export const invitationSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  email: z.string(),
  isOwner: z.boolean(),
  accessLevels: partialAccessLevelsSchema,
  employeeId: z.string().nullable(),
  expiresAt: z.string(),
  isExpired: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;
