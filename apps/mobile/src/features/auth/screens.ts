import type { CodeDetails } from '@workforce/domain/auth/schemas';
import { AcceptInviteScreen } from './AcceptInviteScreen';
import { EnterCodeScreen } from './EnterCodeScreen';
import { RequestCodeScreen } from './RequestCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    SignIn: undefined;
    RequestCode: { purpose: 'signUp' | 'passwordReset'; email: string };
    EnterCode: { linkedCode?: string; sentTo?: string };
    AcceptInvite: { code: string; details: CodeDetails };
    ResetPassword: { code: string; details: CodeDetails };
  }
}

/** Also reachable while signed in, for an invitation to another company. */
export const codeScreens = {
  EnterCode: EnterCodeScreen,
  AcceptInvite: AcceptInviteScreen,
  ResetPassword: ResetPasswordScreen,
};

export const signedOutScreens = {
  SignIn: SignInScreen,
  RequestCode: RequestCodeScreen,
  ...codeScreens,
};
