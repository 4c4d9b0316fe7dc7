import type { AttendanceDay } from '@workforce/domain/attendance/results/schemas';
import { CorrectionFormScreen } from './CorrectionFormScreen';
import { CorrectionRequestsScreen } from './CorrectionRequestsScreen';
import { RejectCorrectionsScreen } from './RejectCorrectionsScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    CorrectionForm: { day: AttendanceDay; shiftId: string | null };
    CorrectionRequests: undefined;
    /** `employeeName` is that of the first request. */
    RejectCorrections: { ids: string[]; employeeName: string };
  }
}

export const correctionScreens = {
  CorrectionForm: CorrectionFormScreen,
  CorrectionRequests: CorrectionRequestsScreen,
  RejectCorrections: RejectCorrectionsScreen,
};
