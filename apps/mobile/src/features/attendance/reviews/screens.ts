import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import { AcceptCheckInScreen } from './AcceptCheckInScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    AcceptCheckIn: { shift: Shift; checkIn: ListedCheckIn };
  }
}

export const reviewScreens = { AcceptCheckIn: AcceptCheckInScreen };
