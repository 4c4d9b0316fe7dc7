import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { Candidate } from '@workforce/domain/recruitment/schemas';
import { CandidateFormScreen } from './CandidateFormScreen';
import { CandidateScreen } from './detail/CandidateScreen';
import { RejectCandidateScreen } from './moves/RejectCandidateScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    Candidate: { candidateId: string };
    /** `plant` is the initial plant of a new candidate. */
    CandidateForm: { candidate?: Candidate; plant?: Plant | null };
    RejectCandidate: { candidate: Candidate };
  }
}

export const recruitmentScreens = {
  Candidate: CandidateScreen,
  CandidateForm: CandidateFormScreen,
  RejectCandidate: RejectCandidateScreen,
};
