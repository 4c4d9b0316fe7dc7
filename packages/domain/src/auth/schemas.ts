import { z } from 'zod';
import { normalizeIdentifier } from '../identifiers';
import { languageSchema } from '../language';
import { createTextSchema } from '../text';
import { describeIssue } from '../validation';

/** The URL scheme that opens the phone app. */
export const APP_SCHEME = 'workforce';

/** Without 0, 1, I and O, which people confuse when typing. 16 of these 32 are 80 bits. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 16;
export const MIN_PASSWORD_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const passwordSchema = z.string().normalize('NFC').min(1).max(256);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

const codeSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .refine(
    (code) => CODE_PATTERN.test(code),
    describeIssue('INVALID_CODE', `must be a code of ${CODE_LENGTH} characters`),
  );

/** Groups a code for reading: `ABCD-EFGH-JKLM-NPQR`. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?!$)/g, '$1-');
}

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeInputSchema = z.object({ code: codeSchema });

export const codeDetailsSchema = z.object({
  purpose: z.enum(['signUp', 'invitation', 'passwordReset']),
  email: z.string(),
  companyName: z.string().nullable(),
  /** The name of the existing account, or of the invited employee. */
  displayName: z.string().nullable(),
  hasAccount: z.boolean(),
});
export type CodeDetails = z.infer<typeof codeDetailsSchema>;
export type CodePurpose = CodeDetails['purpose'];

export const codeLifetimeHours: Record<CodePurpose, number> = {
  signUp: 48,
  invitation: 48,
  passwordReset: 2,
};

export const acceptInviteSchema = z.object({
  code: codeSchema,
  displayName: createTextSchema(200),
  password: newPasswordSchema,
});
export type AcceptInviteInput = z.infer<typeof acceptInviteSchema>;

export const resetPasswordSchema = z.object({ code: codeSchema, password: newPasswordSchema });
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenInputSchema = z.object({ refreshToken: z.string().max(256) });

export const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInResultSchema = tokensSchema.extend({ user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
