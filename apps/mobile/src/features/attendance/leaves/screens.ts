import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { NamedRecord } from '../../../ui/query/RecordSheet';
import { VacationAdjustmentFormScreen } from './balance/VacationAdjustmentFormScreen';
import { VacationBalanceScreen } from './balance/VacationBalanceScreen';
import { CertificateScreen } from './detail/CertificateScreen';
import { LeaveReasonFormScreen } from './detail/LeaveReasonFormScreen';
import { LeaveScreen } from './detail/LeaveScreen';
import { ShortenLeaveFormScreen } from './detail/ShortenLeaveFormScreen';
import { EmployeeLeavesScreen } from './EmployeeLeaves';
import type { LeaveFormValues } from './form/leaveForm';
import { LeaveFormScreen } from './form/LeaveFormScreen';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';
import { LeavesScreen } from './LeavesScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    EmployeeLeaves: { employee: NamedRecord };
    Leave: { leaveId: string };
    LeaveCertificate: { leaveId: string };
    /** `draft` restores the form after Android ended the app while the camera was open. */
    LeaveForm: { employee?: NamedRecord; date?: LocalDate; draft?: Partial<LeaveFormValues> };
    LeaveReasonForm: { leave: Leave; action: 'reject' | 'cancel' };
    LeaveRequests: undefined;
    Leaves: undefined;
    ShortenLeaveForm: { leave: Leave };
    VacationAdjustmentForm: { employee: NamedRecord };
    VacationBalance: { employee: NamedRecord };
  }
}

export const leaveScreens = {
  EmployeeLeaves: EmployeeLeavesScreen,
  Leave: LeaveScreen,
  LeaveCertificate: CertificateScreen,
  LeaveForm: LeaveFormScreen,
  LeaveReasonForm: LeaveReasonFormScreen,
  LeaveRequests: LeaveRequestsScreen,
  Leaves: LeavesScreen,
  ShortenLeaveForm: ShortenLeaveFormScreen,
  VacationAdjustmentForm: VacationAdjustmentFormScreen,
  VacationBalance: VacationBalanceScreen,
};
