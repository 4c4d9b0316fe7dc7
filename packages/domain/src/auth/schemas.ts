import { z } from 'zod';
import { normalizeIdentifier } from '../identifiers';
import { languageSchema } from '../language';
import { createTextSchema } from '../text';
import { describeIssue } from '../validation';
import { loginNameSchema } from './usernames';

/** The URL scheme that opens the phone app. */
export const APP_SCHEME = 'workforce';

/** Without 0, 1, I and O, which people confuse when typing. Each of these 32 is 5 bits. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const MAILED_CODE_LENGTH = 16;
/** Shorter, because it is typed from paper. */
export const ACTIVATION_CODE_LENGTH = 12;
export const MIN_PASSWORD_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]+$`);
const codeLengths = [ACTIVATION_CODE_LENGTH, MAILED_CODE_LENGTH];

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const passwordSchema = z.string().normalize('NFC').min(1).max(256);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

const codeSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .refine(
    (code) => codeLengths.includes(code.length) && CODE_PATTERN.test(code),
    describeIssue('INVALID_CODE', `must be a code of ${codeLengths.join(' or ')} characters`),
  );

/** Groups a code for reading: `ABCD-EFGH-JKLM-NPQR`. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?!$)/g, '$1-');
}

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeInputSchema = z.object({ code: codeSchema });

const mailedCodeDetailsSchema = z.object({
  purpose: z.enum(['signUp', 'invitation', 'passwordReset']),
  email: z.string(),
  companyName: z.string().nullable(),
  /** The name of the existing account, or of the invited employee. */
  displayName: z.string().nullable(),
  hasAccount: z.boolean(),
});
export type MailedCodeDetails = z.infer<typeof mailedCodeDetailsSchema>;
export type MailedCodePurpose = MailedCodeDetails['purpose'];

const activationCodeDetailsSchema = z.object({
  purpose: z.literal('activation'),
  companyId: z.string(),
  companyName: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeNumber: z.string(),
  /** The default username. */
  phone: z.string().nullable(),
  /** Whether redeeming the code moves the link away from an account. */
  isLinked: z.boolean(),
});
export type ActivationCodeDetails = z.infer<typeof activationCodeDetailsSchema>;

export const codeDetailsSchema = z.discriminatedUnion('purpose', [
  mailedCodeDetailsSchema,
  activationCodeDetailsSchema,
]);
export type CodeDetails = z.infer<typeof codeDetailsSchema>;
export type CodePurpose = CodeDetails['purpose'];

export const codeLifetimeHours: Record<CodePurpose, number> = {
  signUp: 48,
  invitation: 48,
  activation: 48,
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

/** `username` also takes an e-mail address, so that a form needs one field. */
export const credentialsSchema = z.object({ username: loginNameSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const loginRequestSchema = credentialsSchema
  .extend({ email: emailSchema.optional(), username: loginNameSchema.optional() })
  .refine(
    ({ email, username }) => email !== undefined || username !== undefined,
    describeIssue('REQUIRED', 'email or username is required', { path: ['email'] }),
  )
  .transform(({ email, username = '', password }) => ({ username: email ?? username, password }));

export const refreshTokenInputSchema = z.object({ refreshToken: z.string().max(256) });

/** A user has either `email` or `username`. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  username: z.string().nullable(),
  displayName: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInResultSchema = tokensSchema.extend({ user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
