import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  acceptStockSuggestions,
  dismissStockSuggestions,
  listStockSuggestions,
  type StockSuggestionPage,
  type StockSuggestionResponse,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources } from './query-client';

type SuggestionMutation = UseMutationResult<unknown, Error, StockSuggestionResponse[]>;

/** A refusal also refreshes, since it means that a suggestion has changed. */
function invalidateSuggestionQueries(): void {
  invalidateResources('stock', 'items', 'dashboard');
}

export function useStockSuggestionsQuery(
  storeId: string,
): PagedQuery<StockSuggestionResponse, StockSuggestionPage> {
  return usePagedQuery({
    queryKey: ['stock', 'suggestions', storeId],
    fetchPage: (cursor, signal) =>
      listStockSuggestions({ path: { store_id: storeId }, query: { cursor }, signal }),
  });
}

export function useAcceptSuggestionsMutation(storeId: string): SuggestionMutation {
  return useMutation({
    mutationFn: (suggestions) =>
      acceptStockSuggestions({
        path: { store_id: storeId },
        body: {
          suggestions: suggestions.map(({ item, reorderPoint, max }) => ({
            itemId: item.id,
            reorderPoint,
            max,
          })),
        },
      }),
    onSettled: invalidateSuggestionQueries,
  });
}

export function useDismissSuggestionsMutation(storeId: string): SuggestionMutation {
  return useMutation({
    mutationFn: (suggestions) =>
      dismissStockSuggestions({
        path: { store_id: storeId },
        body: { itemIds: suggestions.map(({ item }) => item.id) },
      }),
    onSettled: invalidateSuggestionQueries,
  });
}
