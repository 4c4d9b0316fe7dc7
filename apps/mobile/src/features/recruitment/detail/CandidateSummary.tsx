import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { PersonSummary } from '../../../ui/PersonSummary';
import { ExpectedArrivalChip } from '../arrivals/ExpectedArrivalChip';
import { StageChip } from '../StageChip';

export function CandidateSummary({ candidate }: { candidate: Candidate }): ReactNode {
  return (
    <PersonSummary name={candidate.name}>
      <StageChip stage={candidate.stage} />
      <ExpectedArrivalChip candidate={candidate} />
    </PersonSummary>
  );
}
