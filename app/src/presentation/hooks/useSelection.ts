import { useCallback, useMemo, useState } from 'react';

export interface Selection<Item> {
  /** Selection mode. It can be on while nothing is selected. */
  isActive: boolean;
  selectedItems: Item[];
  isSelected(itemId: string): boolean;
  /** Also starts selection mode. */
  toggleItem(item: Item): void;
  /** Replaces the selection, and starts selection mode. */
  selectItems(items: Item[]): void;
  endSelection(): void;
}

export function useSelection<Item extends { id: string }>(): Selection<Item> {
  const [itemsById, setItemsById] = useState<Map<string, Item> | null>(null);

  const toggleItem = useCallback((item: Item) => {
    setItemsById(currentItems => {
      const nextItems = new Map(currentItems);
      if (!nextItems.delete(item.id)) {
        nextItems.set(item.id, item);
      }
      return nextItems;
    });
  }, []);
  const endSelection = useCallback(() => setItemsById(null), []);

  return useMemo(
    () => ({
      isActive: itemsById !== null,
      selectedItems: [...(itemsById?.values() ?? [])],
      isSelected: itemId => itemsById?.has(itemId) ?? false,
      toggleItem,
      selectItems: items => setItemsById(new Map(items.map(item => [item.id, item]))),
      endSelection,
    }),
    [itemsById, toggleItem, endSelection],
  );
}
