import type { SignInResult, User } from '@workforce/domain/auth/schemas';
import { createContext, use } from 'react';
import type { ApiClient } from '../../../api/client';
import { useRequiredContext } from '../../../useRequiredContext';
import type { Session } from './session';

/** Available signed in and signed out. */
export interface Authenticator {
  /** Sends no access token. */
  publicApi: ApiClient;
  /** Replaces the current session, if there is one. */
  startSession(result: SignInResult, password: string): Promise<void>;
  updateUser(user: User): Promise<void>;
  signOutDeletedAccount(): Promise<void>;
  /** True from `signOutDeletedAccount` until the next session starts. */
  isAccountDeleted: boolean;
}

export const AuthenticatorContext = createContext<Authenticator | undefined>(undefined);
export const SessionContext = createContext<Session | undefined>(undefined);

export function useAuthenticator(): Authenticator {
  return useRequiredContext(AuthenticatorContext, 'AuthenticatorContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useIsSignedIn(): boolean {
  return use(SessionContext) !== undefined;
}
