import { useState } from 'react';

export interface Selection {
  /** Every item of the list, loaded or not, except `toggledIds`. */
  isAll: boolean;
  /** The exceptions if `isAll`, and otherwise the selected items. */
  toggledIds: string[];
  isSelected(id: string): boolean;
  toggleItem(id: string): void;
  toggleAll(): void;
  clear(): void;
}

type SelectionState = Pick<Selection, 'isAll' | 'toggledIds'>;

const emptyState: SelectionState = { isAll: false, toggledIds: [] };

/** The items of a paged list that an action applies to. It holds ids, so it survives a refetch. */
export function useSelection(): Selection {
  const [{ isAll, toggledIds }, setState] = useState(emptyState);
  return {
    isAll,
    toggledIds,
    isSelected: (id) => toggledIds.includes(id) !== isAll,
    toggleItem: (id) =>
      setState((state) => ({
        isAll: state.isAll,
        toggledIds: state.toggledIds.includes(id)
          ? state.toggledIds.filter((toggledId) => toggledId !== id)
          : [...state.toggledIds, id],
      })),
    toggleAll: () => setState({ isAll: !isAll, toggledIds: [] }),
    clear: () => setState(emptyState),
  };
}
