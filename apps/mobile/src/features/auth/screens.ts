import type { ActivationCodeDetails, MailedCodeDetails } from '@workforce/domain/auth/schemas';
import { AcceptInviteScreen } from './AcceptInviteScreen';
import { ActivationScreen } from './activation/ActivationScreen';
import { LinkEmployeeScreen } from './activation/LinkEmployeeScreen';
import { EnterCodeScreen } from './EnterCodeScreen';
import { RequestCodeScreen } from './RequestCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    /** `pendingCode` opens once the user has signed in. */
    SignIn: { pendingCode: string } | undefined;
    RequestCode: { purpose: 'signUp' | 'passwordReset'; email: string };
    EnterCode: { linkedCode?: string; sentTo?: string };
    AcceptInvite: { code: string; details: MailedCodeDetails };
    ResetPassword: { code: string; details: MailedCodeDetails };
    Activation: { code: string; details: ActivationCodeDetails };
    LinkEmployee: { code: string; details: ActivationCodeDetails };
  }
}

/** Also reachable while signed in, for another company's code. */
export const codeScreens = {
  EnterCode: EnterCodeScreen,
  AcceptInvite: AcceptInviteScreen,
  ResetPassword: ResetPasswordScreen,
  Activation: ActivationScreen,
  LinkEmployee: LinkEmployeeScreen,
};

export const signedOutScreens = {
  SignIn: SignInScreen,
  RequestCode: RequestCodeScreen,
  ...codeScreens,
};
