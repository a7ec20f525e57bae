import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useFacetsFallback, useItemFallback, useSearchFallback } from './catalog-fallback';
import { readBody } from './client';
import {
  getItem,
  getItemFacets,
  type ItemFacetsResponse,
  type ItemResponse,
  type ItemSearchPage,
  listItemStockLevels,
  listRecentItems,
  searchItems,
  type SearchItemsData,
  type SourcedItem,
  type StockLevelResponse,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useItemSearchQuery(
  filters: SearchItemsData['query'],
): PagedQuery<SourcedItem, ItemSearchPage> {
  const serverQuery = usePagedQuery({
    queryKey: ['items', 'search', filters],
    fetchPage: (cursor, signal) => searchItems({ query: { ...filters, cursor }, signal }),
  });
  return useSearchFallback(serverQuery, filters);
}

export function useItemFacetsQuery(): UseQueryResult<ItemFacetsResponse> {
  const serverQuery = useQuery({
    queryKey: ['items', 'facets'],
    queryFn: ({ signal }) => readBody(getItemFacets({ signal })),
  });
  return useFacetsFallback(serverQuery);
}

export function useRecentItemsQuery(): UseQueryResult<SourcedItem[]> {
  return useQuery({
    queryKey: ['items', 'recent'],
    queryFn: ({ signal }) => readBody(listRecentItems({ signal })),
    select: (page) => page.items,
  });
}

export function useItemQuery(itemId: string): UseQueryResult<ItemResponse> {
  const serverQuery = useQuery({
    queryKey: ['items', 'detail', itemId],
    queryFn: ({ signal }) => readBody(getItem({ path: { item_id: itemId }, signal })),
  });
  return useItemFallback(serverQuery, itemId);
}

export function useItemStockLevelsQuery(itemId: string): PagedQuery<StockLevelResponse> {
  return usePagedQuery({
    queryKey: ['items', 'stock-levels', itemId],
    fetchPage: (cursor, signal) =>
      listItemStockLevels({ path: { item_id: itemId }, query: { cursor }, signal }),
  });
}
