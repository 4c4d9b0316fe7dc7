import type { Candidate, CandidateFilter, Column } from '@workforce/domain/recruitment/schemas';
import { useMemo, useState } from 'react';
import type { PagedQuery } from '../../../api/pagedQuery';
import { usePendingMoves } from '../moves/queries';
import { useStageCandidates } from '../queries';

interface ColumnCandidates {
  candidates: Candidate[];
  /** The candidates whose move is not saved yet. */
  pendingIds: string[];
  /** Undefined until the user scrolls past the board's page. */
  listQuery: PagedQuery<Candidate> | undefined;
  loadMore(): void;
}

/** The board's page of one column, followed on demand by the rest of the stage's list. */
export function useColumnCandidates(
  { stage, candidateCount, items }: Column,
  filter: CandidateFilter,
): ColumnCandidates {
  // Another filter starts again at the board's page.
  const [pagedFilter, setPagedFilter] = useState<CandidateFilter>();
  const isPaged = pagedFilter === filter && candidateCount > items.length;
  const query = useStageCandidates(stage, filter, isPaged);
  const listItems = isPaged && !query.isPlaceholderData ? query.data : undefined;

  const pendingMoves = usePendingMoves();
  const pendingIds = useMemo(
    () => pendingMoves.map(({ candidate }) => candidate.id),
    [pendingMoves],
  );
  const candidates = useMemo(() => {
    if (!listItems) return items;
    const excludedIds = new Set([...pendingIds, ...items.map(({ id }) => id)]);
    return [...items, ...listItems.filter(({ id }) => !excludedIds.has(id))];
  }, [items, listItems, pendingIds]);

  function loadMore(): void {
    if (candidateCount <= items.length) return;
    if (!isPaged) setPagedFilter(filter);
    else if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { candidates, pendingIds, listQuery: isPaged ? query : undefined, loadMore };
}
