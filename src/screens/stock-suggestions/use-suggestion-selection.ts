import { useState } from 'react';

import type { StockSuggestionResponse } from '@/api/generated';
import { flattenPages, type PagedQuery } from '@/api/paged-query';

/** The server accepts at most this many suggestions in one request. */
const MAX_SELECTION_SIZE = 500;

interface SuggestionSelection {
  suggestions: StockSuggestionResponse[];
  toggleItem: (itemId: string) => void;
  /** Loads the remaining pages first. */
  selectAll: () => Promise<void>;
  deselectAll: () => void;
}

export function useSuggestionSelection(query: PagedQuery<StockSuggestionResponse>): SuggestionSelection {
  const [itemIds, setItemIds] = useState<string[]>([]);

  function toggleItem(itemId: string): void {
    setItemIds((ids) => (ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId]));
  }

  async function selectAll(): Promise<void> {
    let result = query;
    while (result.hasNextPage && !result.isError && flattenPages(result.data).length < MAX_SELECTION_SIZE) {
      result = await result.fetchNextPage();
    }
    setItemIds(flattenPages(result.data).map(({ item }) => item.id));
  }

  return {
    suggestions: flattenPages(query.data)
      .filter(({ item }) => itemIds.includes(item.id))
      .slice(0, MAX_SELECTION_SIZE),
    toggleItem,
    selectAll,
    deselectAll: () => setItemIds([]),
  };
}
