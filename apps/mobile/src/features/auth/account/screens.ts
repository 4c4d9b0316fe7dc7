import { AccountScreen } from './AccountScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangeUsernameScreen } from './ChangeUsernameScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Account: undefined;
    ChangePassword: undefined;
    ChangeUsername: undefined;
    DeleteAccount: undefined;
  }
}

export const accountScreens = {
  Account: AccountScreen,
  ChangePassword: ChangePasswordScreen,
  ChangeUsername: ChangeUsernameScreen,
  DeleteAccount: DeleteAccountScreen,
};
