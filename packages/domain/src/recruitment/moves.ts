import type { Candidate, Column, StageChange } from './schemas';

export interface Move extends StageChange {
  /** As it was before the move. */
  candidate: Candidate;
  movedAt: Date;
}

/** The fields that a move sets. Leaving `arrived` or `rejected` clears its time or reason. */
export function getStageFields(
  { stage, rejectReason }: StageChange,
  movedAt: Date,
): Pick<Candidate, 'stage' | 'stageChangedAt' | 'arrivedAt' | 'rejectReason'> {
  const stageChangedAt = movedAt.toISOString();
  return {
    stage,
    stageChangedAt,
    arrivedAt: stage === 'arrived' ? stageChangedAt : null,
    rejectReason: stage === 'rejected' ? (rejectReason ?? null) : null,
  };
}

/** The columns after `move`. They may or may not have been loaded after the server applied it. */
export function applyMove(columns: Column[], move: Move): Column[] {
  const { candidate } = move;
  const sourceStage =
    columns.find(({ items }) => items.some(({ id }) => id === candidate.id))?.stage ??
    candidate.stage;
  if (sourceStage === move.stage) return columns;

  const movedCandidate = { ...candidate, ...getStageFields(move, move.movedAt) };
  return columns.map((column) => {
    const { stage, candidateCount, items } = column;
    if (stage === move.stage) {
      return { stage, candidateCount: candidateCount + 1, items: [movedCandidate, ...items] };
    }
    if (stage === sourceStage) {
      const otherItems = items.filter(({ id }) => id !== candidate.id);
      return { stage, candidateCount: Math.max(candidateCount - 1, 0), items: otherItems };
    }
    return column;
  });
}
