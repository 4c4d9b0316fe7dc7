import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import { ResolveAlertScreen } from '../alerts/ResolveAlertScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    ResolveAlert: { alert: Alert };
  }
}

export const dayScreens = { ResolveAlert: ResolveAlertScreen };
