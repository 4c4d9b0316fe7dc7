import { useState } from 'react';
import type { Selection } from './useSelection';

export interface ExplicitSelection extends Selection {
  selectedIds: string[];
  selectOnly(ids: string[]): void;
}

/**
 * A selection among `ids`, the items that the user has been shown. Unlike with `useSelection`, an item that a live refetch
 * adds after "Select all" is not selected. One that it removes leaves the selection.
 */
export function useExplicitSelection(ids: string[]): ExplicitSelection {
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const selectedIds = ids.filter((id) => chosenIds.has(id));
  const isAll = ids.length > 0 && selectedIds.length === ids.length;

  function toggleItem(id: string): void {
    setChosenIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    isAll,
    selectedIds,
    toggledIds: isAll ? [] : selectedIds,
    isSelected: (id) => chosenIds.has(id),
    toggleItem,
    toggleAll: () => setChosenIds(new Set(isAll ? [] : ids)),
    selectOnly: (newIds) => setChosenIds(new Set(newIds)),
    clear: () => setChosenIds(new Set()),
  };
}
