import type { Tokens, User } from '@workforce/domain/auth/schemas';
import type { Device } from '../../../device/device';
import type { PasswordVerifier } from './passwordVerifier';

const SECRETS_KEY = 'sessionSecrets';

/** What the encrypted store holds for a session. Signing out erases all of it. */
const sessionItemNames = [
  'user',
  'queryCache',
  'selectedCompanyId',
  'unlockFailureCount',
  'hasOfferedNotifications',
  'openedNotificationIds',
] as const;
export type SessionItemName = (typeof sessionItemNames)[number];

export interface StoredSession {
  user: User;
  tokens: Tokens;
  passwordVerifier: PasswordVerifier;
}

export function getSessionItemKey(userId: string, name: SessionItemName): string {
  return `${userId}.${name}`;
}

export function saveSecrets(
  device: Device,
  { user, tokens, passwordVerifier }: StoredSession,
): Promise<void> {
  return device.secureStore.setItem(
    SECRETS_KEY,
    JSON.stringify({ userId: user.id, tokens, passwordVerifier }),
  );
}

export async function saveSession(device: Device, session: StoredSession): Promise<void> {
  await device.encryptedStore.setItem(
    getSessionItemKey(session.user.id, 'user'),
    JSON.stringify(session.user),
  );
  await saveSecrets(device, session);
}

/** On iOS the secrets survive a reinstall and the user does not, so a new install is signed out. */
export async function loadSession(device: Device): Promise<StoredSession | undefined> {
  const secrets = await device.secureStore.getItem(SECRETS_KEY);
  if (!secrets) return undefined;

  const { userId, tokens, passwordVerifier } = JSON.parse(secrets);
  const user = await device.encryptedStore.getItem(getSessionItemKey(userId, 'user'));
  return user ? { user: JSON.parse(user), tokens, passwordVerifier } : undefined;
}

export async function eraseSession(device: Device, userId: string): Promise<void> {
  await device.secureStore.removeItem(SECRETS_KEY);
  for (const name of sessionItemNames) {
    await device.encryptedStore.removeItem(getSessionItemKey(userId, name));
  }
  device.files.clearTemporaryFiles();
}
