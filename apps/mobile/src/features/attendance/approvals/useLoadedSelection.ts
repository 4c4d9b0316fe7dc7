import { useSelection, type Selection } from '../../../ui/selection/useSelection';

interface LoadedSelection<Item> extends Selection {
  selectedItems: Item[];
}

/**
 * A selection whose "all" is `items` as they are now. A row that loads or arrives later stays
 * unselected, so nobody decides on a record that the list had not shown.
 */
export function useLoadedSelection<Item extends { id: string }>(
  items: Item[],
): LoadedSelection<Item> {
  const selection = useSelection();
  const selectedItems = items.filter(({ id }) => selection.isSelected(id));
  const isAll = items.length > 0 && selectedItems.length === items.length;

  function toggleAll(): void {
    selection.clear();
    if (!isAll) items.forEach(({ id }) => selection.toggleItem(id));
  }

  return { ...selection, isAll, toggleAll, selectedItems };
}
