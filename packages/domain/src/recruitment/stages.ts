import { BusinessRuleError } from '../errors';

/** In the order of the board's columns. */
export const stages = [
  'applied',
  'screened',
  'interviewed',
  'offered',
  'hired',
  'arrived',
  'rejected',
] as const;
export type Stage = (typeof stages)[number];

interface CandidateState {
  stage: Stage;
  /** Set once the candidate is converted. */
  employeeId: string | null;
}

/** The stage that usually follows. A rejected candidate starts again, and `arrived` is the last. */
export function getNextStage(stage: Stage): Stage | undefined {
  if (stage === 'rejected') return 'applied';
  return stage === 'arrived' ? undefined : stages[stages.indexOf(stage) + 1];
}

/** A candidate may advance, skip stages, go back or be reopened. Only `arrived` has a condition. */
export function canMove(from: Stage, to: Stage): boolean {
  return to !== 'arrived' || from === 'hired' || from === 'arrived';
}

export function assertNotConverted({ employeeId }: CandidateState): void {
  if (employeeId !== null) {
    const detail = `the candidate was converted to employee ${employeeId}`;
    throw new BusinessRuleError('CANDIDATE_CONVERTED', detail);
  }
}

export function assertCanMove(candidate: CandidateState, to: Stage): void {
  assertNotConverted(candidate);
  if (!canMove(candidate.stage, to)) {
    const detail = `stage ${candidate.stage} must change to hired before arrived`;
    throw new BusinessRuleError('CANDIDATE_NOT_HIRED', detail);
  }
}

export function assertCanConvert(candidate: CandidateState): void {
  assertNotConverted(candidate);
  if (candidate.stage !== 'arrived') {
    const detail = `converting requires stage arrived, not ${candidate.stage}`;
    throw new BusinessRuleError('CANDIDATE_NOT_ARRIVED', detail);
  }
}
