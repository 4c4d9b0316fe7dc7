import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import { CheckInReviewFormScreen } from './CheckInReviewFormScreen';
import { FlaggedCheckInsScreen } from './FlaggedCheckInsScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    CheckInReviewForm: { checkIns: ListedCheckIn[] };
    FlaggedCheckIns: undefined;
  }
}

export const reviewScreens = {
  CheckInReviewForm: CheckInReviewFormScreen,
  FlaggedCheckIns: FlaggedCheckInsScreen,
};
