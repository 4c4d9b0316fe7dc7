import { formatPhone, phoneSchema } from '../phones';
import { createTextSchema } from '../text';
import { describeIssue } from '../validation';

const MAX_LOGIN_NAME_LENGTH = 254;

/** It has a letter and no `@`, so it is never a phone number or an e-mail address. */
const TEXT_USERNAME_PATTERN = /^(?=.*[a-z])[a-z0-9._-]{3,30}$/;

export function isEmailLoginName(loginName: string): boolean {
  return loginName.includes('@');
}

function parsePhoneUsername(text: string): string | undefined {
  // `phoneSchema` would also find the number inside `ana8112345678`.
  return /[a-z]/i.test(text) ? undefined : phoneSchema.safeParse(text).data;
}

/** Maps every spelling to one: E.164 for a phone number, and otherwise lower case without accents. */
function normalizeLoginName(text: string): string {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return parsePhoneUsername(unaccentedText) ?? unaccentedText.toLowerCase();
}

/** What identifies an account at sign-in: its e-mail address or its username. */
export const loginNameSchema =
  createTextSchema(MAX_LOGIN_NAME_LENGTH).overwrite(normalizeLoginName);

export const usernameSchema = loginNameSchema.refine(
  (username) => TEXT_USERNAME_PATTERN.test(username) || parsePhoneUsername(username) !== undefined,
  describeIssue(
    'INVALID_USERNAME',
    'must be a phone number, or 3 to 30 letters, digits, ".", "_" or "-" with at least one letter',
  ),
);

export function formatUsername(username: string): string {
  return username.startsWith('+') ? formatPhone(username) : username;
}

export function formatLoginName(user: { email: string | null; username: string | null }): string {
  return user.email ?? formatUsername(user.username ?? '');
}
