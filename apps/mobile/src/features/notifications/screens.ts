import type { NotificationData } from '@workforce/domain/notifications/schemas';
import { NotificationSettingsScreen } from './settings/NotificationSettingsScreen';
import { NotificationRedirectScreen } from './taps/NotificationRedirectScreen';
import { PayslipLoaderScreen } from './taps/PayslipLoaderScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    NotificationRedirect: { data: NotificationData };
    NotificationSettings: undefined;
    PayslipLoader: { payslipId: string };
  }
}

export const notificationScreens = {
  NotificationRedirect: NotificationRedirectScreen,
  NotificationSettings: NotificationSettingsScreen,
  PayslipLoader: PayslipLoaderScreen,
};
