import type { ListedProposal } from '@workforce/domain/attendance/overtime/schemas';
import { OvertimeDecisionFormScreen } from './OvertimeDecisionFormScreen';
import { OvertimeProposalsScreen } from './OvertimeProposalsScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    OvertimeDecisionForm: { proposals: ListedProposal[] };
    OvertimeProposals: undefined;
  }
}

export const overtimeScreens = {
  OvertimeDecisionForm: OvertimeDecisionFormScreen,
  OvertimeProposals: OvertimeProposalsScreen,
};
