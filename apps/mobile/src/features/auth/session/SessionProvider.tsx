import { useEffect, useState, type ReactNode } from 'react';
import { createApiClient, createRequestSender } from '../../../api/client';
import { useDevice } from '../../../device/device';
import { PushUnregistration } from '../../notifications/registration/PushUnregistration';
import { createPasswordVerifier } from './passwordVerifier';
import { createSession, type Session } from './session';
import { AuthenticatorContext, SessionContext, type Authenticator } from './sessionContext';
import { loadSession, saveSession } from './storedSession';

interface SessionProviderProps {
  serverUrl: string;
  signedOutContent: ReactNode;
  /** Mounted anew for each session, so nothing of one user is left for the next. */
  children: ReactNode;
}

export function SessionProvider({
  serverUrl,
  signedOutContent,
  children,
}: SessionProviderProps): ReactNode {
  const device = useDevice();
  const [session, setSession] = useState<Session>();
  const [isRestoring, setIsRestoring] = useState(true);
  const [isAccountDeleted, setIsAccountDeleted] = useState(false);
  const [sessionOptions] = useState({ device, serverUrl, onEnd: () => setSession(undefined) });

  useEffect(() => {
    loadSession(sessionOptions.device)
      .then((storedSession) => {
        if (storedSession)
          setSession(createSession({ ...sessionOptions, storedSession, isRestored: true }));
      })
      .catch(console.error)
      .finally(() => setIsRestoring(false));
  }, [sessionOptions]);

  const authenticator: Authenticator = {
    publicApi: createApiClient(serverUrl, createRequestSender(device.isConnected)),
    async startSession({ user, ...tokens }, password) {
      const passwordVerifier = await createPasswordVerifier(password, device.generateUuid());
      const storedSession = { user, tokens, passwordVerifier };
      await session?.signOut();
      await saveSession(device, storedSession);
      setSession(createSession({ ...sessionOptions, storedSession, isRestored: false }));
      setIsAccountDeleted(false);
    },
    async updateUser(user) {
      await session?.storage.setItem('user', JSON.stringify(user));
      setSession((current) => (current?.user.id === user.id ? { ...current, user } : current));
    },
    async signOutDeletedAccount() {
      await session?.signOut();
      setIsAccountDeleted(true);
    },
    isAccountDeleted,
  };

  if (isRestoring) return null;
  return (
    <AuthenticatorContext value={authenticator}>
      <SessionContext key={session?.key} value={session}>
        {session ? children : signedOutContent}
      </SessionContext>
      {!session && <PushUnregistration />}
    </AuthenticatorContext>
  );
}
