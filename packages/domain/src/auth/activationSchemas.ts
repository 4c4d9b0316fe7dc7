import { z } from 'zod';
import { codeInputSchema, newPasswordSchema, signInResultSchema } from './schemas';
import { usernameSchema } from './usernames';

export const activationInputSchema = codeInputSchema.extend({
  username: usernameSchema,
  password: newPasswordSchema,
});
export type ActivationInput = z.infer<typeof activationInputSchema>;

/** The link that redeeming an activation code has set. */
export const employeeLinkSchema = z.object({
  companyId: z.string(),
  employeeId: z.string(),
  /** The account that had the link before. */
  previousUserId: z.string().nullable(),
});
export type EmployeeLink = z.infer<typeof employeeLinkSchema>;

export const activationResultSchema = signInResultSchema.extend({ link: employeeLinkSchema });
export type ActivationResult = z.infer<typeof activationResultSchema>;
