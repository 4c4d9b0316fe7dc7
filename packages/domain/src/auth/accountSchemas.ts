import { z } from 'zod';
import { newPasswordSchema, passwordSchema } from './schemas';
import { usernameSchema } from './usernames';

export const passwordInputSchema = z.object({ password: passwordSchema });
export type PasswordInput = z.infer<typeof passwordInputSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const usernameChangeSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
});
export type UsernameChange = z.infer<typeof usernameChangeSchema>;

/** A company whose only owner is the requesting user. */
const soleOwnershipSchema = z.object({
  companyId: z.string(),
  companyName: z.string(),
  /** If true, the account cannot be deleted. */
  hasOtherMembers: z.boolean(),
});
export type SoleOwnership = z.infer<typeof soleOwnershipSchema>;

export const deletionPreviewSchema = z.object({ soleOwnerships: z.array(soleOwnershipSchema) });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
