import type { AnnualIsrSummary } from '@workforce/domain/payroll/annualIsr/schemas';
import type { PtuParticipant } from '@workforce/domain/payroll/ptu/schemas';
import { AguinaldoFormScreen } from '../aguinaldo/AguinaldoFormScreen';
import { AnnualIsrApplyScreen } from '../annualIsr/AnnualIsrApplyScreen';
import { AnnualIsrEmployeeScreen } from '../annualIsr/AnnualIsrEmployeeScreen';
import { AnnualIsrScreen } from '../annualIsr/AnnualIsrScreen';
import { PtuFormScreen } from '../ptu/PtuFormScreen';
import { PtuParticipantFormScreen } from '../ptu/PtuParticipantFormScreen';
import { PtuParticipantsScreen } from '../ptu/PtuParticipantsScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    AguinaldoForm: undefined;
    AnnualIsr: undefined;
    AnnualIsrApply: { year: number; summary: AnnualIsrSummary };
    AnnualIsrEmployee: { year: number; employeeId: string; name: string };
    PtuForm: undefined;
    PtuParticipantForm: { year: number; participant: PtuParticipant };
    /** `periodId` is the year's open run. */
    PtuParticipants: { year: number; periodId?: string };
  }
}

export const yearEndScreens = {
  AguinaldoForm: AguinaldoFormScreen,
  AnnualIsr: AnnualIsrScreen,
  AnnualIsrApply: AnnualIsrApplyScreen,
  AnnualIsrEmployee: AnnualIsrEmployeeScreen,
  PtuForm: PtuFormScreen,
  PtuParticipantForm: PtuParticipantFormScreen,
  PtuParticipants: PtuParticipantsScreen,
};
