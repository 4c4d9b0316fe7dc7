import type {
  AcceptInviteInput,
  CodeDetails,
  Credentials,
  ResetPasswordInput,
  SignInResult,
} from '@workforce/domain/auth/schemas';
import { getData } from '../../api/client';
import { useDevice } from '../../device/device';
import { useLanguage } from '../../i18n/useFormatter';
import { markCodeRedeemed } from './redeemedCode';
import { useAuthenticator } from './session/sessionContext';

interface AuthRequests {
  signIn(credentials: Credentials): Promise<void>;
  requestCode(purpose: 'signUp' | 'passwordReset', email: string): Promise<unknown>;
  inspectCode(code: string): Promise<CodeDetails>;
  acceptInvite(input: AcceptInviteInput): Promise<void>;
  resetPassword(input: ResetPasswordInput): Promise<void>;
}

/** Plain calls instead of mutations: they run without a session, and so without a query cache. */
export function useAuthRequests(): AuthRequests {
  const { publicApi, startSession } = useAuthenticator();
  const language = useLanguage();
  const device = useDevice();

  async function finishRedemption(
    signInResult: SignInResult,
    { code, password }: ResetPasswordInput,
  ): Promise<void> {
    await markCodeRedeemed(device, code);
    await startSession(signInResult, password);
  }

  return {
    signIn: async (body) =>
      startSession(await getData(publicApi.POST('/auth/login', { body })), body.password),
    requestCode(purpose, email) {
      const path = purpose === 'signUp' ? '/auth/sign-up' : '/auth/request-password-reset';
      return getData(publicApi.POST(path, { body: { email, language } }));
    },
    inspectCode: (code) => getData(publicApi.POST('/auth/inspect-code', { body: { code } })),
    acceptInvite: async (body) =>
      finishRedemption(await getData(publicApi.POST('/auth/accept-invite', { body })), body),
    resetPassword: async (body) =>
      finishRedemption(await getData(publicApi.POST('/auth/reset-password', { body })), body),
  };
}
