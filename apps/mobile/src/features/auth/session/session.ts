import type { User } from '@workforce/domain/auth/schemas';
import { ProblemError } from '@workforce/domain/errors';
import {
  createApiClient,
  createRequestSender,
  getData,
  NetworkError,
  type ApiClient,
} from '../../../api/client';
import type { Device } from '../../../device/device';
import { createPasswordVerifier, verifyPassword } from './passwordVerifier';
import {
  eraseSession,
  getSessionItemKey,
  saveSecrets,
  type SessionItemName,
  type StoredSession,
} from './storedSession';

/** Encrypted storage that signing out erases. */
export interface SessionStorage {
  getItem(name: SessionItemName): Promise<string | null>;
  setItem(name: SessionItemName, value: string): Promise<void>;
  removeItem(name: SessionItemName): Promise<void>;
}

/** One sign-in. Once it ends, `api` sends nothing, so no request can go out as another user. */
export interface Session {
  /** Differs for each sign-in. */
  key: string;
  user: User;
  /** False if the user has just typed their password. */
  isRestored: boolean;
  serverUrl: string;
  api: ApiClient;
  storage: SessionStorage;
  getAccessToken(): string;
  /** Does nothing if `rejectedAccessToken` has already been replaced. */
  refreshTokens(rejectedAccessToken: string): Promise<void>;
  verifyPassword(password: string): Promise<boolean>;
  updatePasswordVerifier(newPassword: string): Promise<void>;
  /** Every call resolves after the erasure, which would otherwise also erase the next session. */
  signOut(): Promise<void>;
}

interface SessionOptions {
  device: Device;
  serverUrl: string;
  storedSession: StoredSession;
  isRestored: boolean;
  onEnd: () => void;
}

export function createSession({
  device,
  serverUrl,
  storedSession,
  isRestored,
  onEnd,
}: SessionOptions): Session {
  const { user } = storedSession;
  const sendRequest = createRequestSender(device.isConnected);
  const publicApi = createApiClient(serverUrl, sendRequest);
  let { tokens, passwordVerifier } = storedSession;
  let pendingRefresh: Promise<void> | undefined;
  let pendingSignOut: Promise<void> | undefined;
  let hasEnded = false;

  async function saveCurrentSecrets(): Promise<void> {
    if (!hasEnded) await saveSecrets(device, { user, tokens, passwordVerifier });
  }

  async function endSession(): Promise<void> {
    hasEnded = true;
    // Signing out works offline too. The server's session then expires by itself.
    publicApi
      .POST('/auth/logout', { body: { refreshToken: tokens.refreshToken } })
      .catch(() => undefined);
    await eraseSession(device, user.id).finally(onEnd);
  }

  function signOut(): Promise<void> {
    pendingSignOut ??= endSession();
    return pendingSignOut;
  }

  async function exchangeRefreshToken(): Promise<void> {
    try {
      tokens = await getData(
        publicApi.POST('/auth/refresh', { body: { refreshToken: tokens.refreshToken } }),
      );
      await saveCurrentSecrets();
    } catch (error) {
      // Only a rejection ends the session. A timeout or an outage does not.
      const isRejected = error instanceof ProblemError && error.problem.status === 401;
      if (!isRejected) throw error;
      await signOut();
    }
  }

  async function refreshTokens(rejectedAccessToken: string): Promise<void> {
    if (rejectedAccessToken !== tokens.accessToken) return;
    pendingRefresh ??= exchangeRefreshToken().finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
  }

  async function sendWithAccessToken(request: Request): Promise<Response> {
    if (hasEnded) throw new NetworkError('the session has ended');
    request.headers.set('authorization', `Bearer ${tokens.accessToken}`);
    return sendRequest(request);
  }

  async function sendWithRefresh(request: Request): Promise<Response> {
    const { accessToken } = tokens;
    const response = await sendWithAccessToken(request.clone());
    if (response.status !== 401) return response;

    await refreshTokens(accessToken);
    return sendWithAccessToken(request);
  }

  return {
    key: device.generateUuid(),
    user,
    isRestored,
    serverUrl,
    api: createApiClient(serverUrl, sendWithRefresh),
    storage: {
      getItem: (name) => device.encryptedStore.getItem(getSessionItemKey(user.id, name)),
      removeItem: (name) => device.encryptedStore.removeItem(getSessionItemKey(user.id, name)),
      // A throttled cache write can arrive after the erasure.
      async setItem(name, value) {
        if (!hasEnded) await device.encryptedStore.setItem(getSessionItemKey(user.id, name), value);
      },
    },
    getAccessToken: () => tokens.accessToken,
    refreshTokens,
    verifyPassword: (password) => verifyPassword(passwordVerifier, password),
    async updatePasswordVerifier(newPassword) {
      passwordVerifier = await createPasswordVerifier(newPassword, device.generateUuid());
      await saveCurrentSecrets();
    },
    signOut,
  };
}
