import { randomUUID } from 'node:crypto';
import { extractCode } from '../../dev/fakeMailer';
import { anonymousClient, createClient, getBody } from '../client';

export const TEST_PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

export function waitForMail(email: string) {
  return getBody(anonymousClient.get(`/test/mail?to=${encodeURIComponent(email)}`));
}

export async function waitForCode(email: string) {
  return extractCode(await waitForMail(email));
}

/** Accepts the next code mailed to `email`. Returns the tokens, `user`, `email` and `password`. */
export async function acceptMailedCode(email: string, displayName = 'Ana Prueba') {
  const input = { code: await waitForCode(email), displayName, password: TEST_PASSWORD };
  const signInResult = await getBody(anonymousClient.post('/auth/accept-invite', input));
  return { ...signInResult, email, password: TEST_PASSWORD };
}

/** Signs in as on another device, and returns that session's client. */
export async function createSecondSession({ email, username, password }) {
  const credentials = { email, username, password };
  const signInResult = await getBody(anonymousClient.post('/auth/login', credentials));
  return createClient({ ...signInResult, ...credentials });
}

/** A client for a new user without a company. Its paths start at the server's root. */
export async function createTestUser(displayName?: string) {
  const email = generateEmail();
  await getBody(anonymousClient.post('/auth/sign-up', { email }));
  return createClient(await acceptMailedCode(email, displayName));
}
