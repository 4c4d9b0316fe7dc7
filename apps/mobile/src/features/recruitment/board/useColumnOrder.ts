import type { Candidate } from '@workforce/domain/recruitment/schemas';
import { useState } from 'react';
import type { DragEndParams } from 'react-native-draggable-flatlist';
import { useReorderCandidate } from '../moves/queries';

interface ColumnOrder {
  /** The column as it was dropped, until the saved order has loaded or the save has failed. */
  unsavedCandidates: Candidate[] | undefined;
  saveOrder(drop: DragEndParams<Candidate>): void;
}

export function useColumnOrder(): ColumnOrder {
  const reorderCandidate = useReorderCandidate();
  const [unsavedCandidates, setUnsavedCandidates] = useState<Candidate[]>();

  function saveOrder({ data, from, to }: DragEndParams<Candidate>): void {
    const candidate = data[to];
    if (!candidate || from === to) return;
    const displacedCandidate = data[to + Math.sign(from - to)];
    setUnsavedCandidates(data);
    reorderCandidate.mutate(
      { id: candidate.id, targetId: displacedCandidate?.id },
      { onSettled: () => setUnsavedCandidates(undefined) },
    );
  }

  return { unsavedCandidates, saveOrder };
}
