/** Answers catalog queries from the synced catalog while the server cannot. */
import { keepPreviousData, skipToken, useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { isRefusal } from '@/lib/api-error';
import { findItemById, type SyncedCatalog } from '@/lib/synced-catalog/catalog';
import { listFacets, searchCatalog } from '@/lib/synced-catalog/search';
import { useConnectionStore } from '@/stores/connection-store';
import { useSyncedCatalogStore } from '@/stores/synced-catalog-store';

import type {
  ItemFacetsResponse,
  ItemResponse,
  ItemSearchPage,
  SearchItemsData,
  SourcedItem,
} from './generated';
import type { PagedQuery } from './paged-query';

type SearchQuery = PagedQuery<SourcedItem, ItemSearchPage>;

interface Fallback {
  /** Null while the server responds, and when `serverQuery` has data that is newer than the last sync. */
  catalog: SyncedCatalog | null;
  /** What StaleDataBanner shows above data from `catalog`. */
  staleState: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'>;
}

function useFallback(serverQuery: Fallback['staleState']): Fallback {
  const isOnline = useIsOnline();
  // Another request's failure counts too, so that each keystroke does not wait for its own timeout.
  const unreachableError = useConnectionStore((connection) => connection.unreachableError);
  const error = serverQuery.error ?? unreachableError;
  const isServerUnavailable = !isOnline || (error !== null && !isRefusal(error));

  const isUsable = ({ partitions, syncedAt }: SyncedCatalog) =>
    isServerUnavailable && partitions.length > 0 && syncedAt > serverQuery.dataUpdatedAt;
  const catalog = useSyncedCatalogStore((state) =>
    state.catalog && isUsable(state.catalog) ? state.catalog : null,
  );
  return { catalog, staleState: { error, dataUpdatedAt: catalog?.syncedAt ?? 0 } };
}

export function useSearchFallback(serverQuery: SearchQuery, filters: SearchItemsData['query']): SearchQuery {
  const { catalog, staleState } = useFallback(serverQuery);
  const syncedQuery: SearchQuery = useInfiniteQuery({
    queryKey: ['synced-catalog', catalog?.syncedAt, filters],
    queryFn: catalog
      ? async ({ pageParam: cursor }) =>
          searchCatalog(catalog, await useSyncedCatalogStore.getState().indexing, { ...filters, cursor })
      : skipToken,
    initialPageParam: '0',
    getNextPageParam: (page: ItemSearchPage) => page.nextCursor,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  // A cached response can hold parts that the site does not stock, so an empty result never replaces it.
  const hasCachedResponse = serverQuery.dataUpdatedAt > 0;
  const hasSyncedMatches = Boolean(syncedQuery.data?.pages[0]?.items.length);
  if (!catalog || (hasCachedResponse && !hasSyncedMatches)) return serverQuery;
  return overrideQuery(syncedQuery, { ...staleState, refetch: serverQuery.refetch });
}

export function useItemFallback(
  serverQuery: UseQueryResult<ItemResponse>,
  itemId: string,
): UseQueryResult<ItemResponse> {
  const { catalog, staleState } = useFallback(serverQuery);
  const cachedItem = serverQuery.data;
  const item = useMemo(() => {
    const syncedItem = catalog && findItemById(catalog, itemId);
    if (!syncedItem || !cachedItem) return syncedItem;
    const { description, supplier, imageUrl } = cachedItem;
    return { ...syncedItem, description, supplier, imageUrl };
  }, [cachedItem, catalog, itemId]);
  return item ? overrideQuery(serverQuery, { ...staleState, data: item }) : serverQuery;
}

export function useFacetsFallback(
  serverQuery: UseQueryResult<ItemFacetsResponse>,
): UseQueryResult<ItemFacetsResponse> {
  const { catalog, staleState } = useFallback(serverQuery);
  const facets = useMemo(() => catalog && listFacets(catalog), [catalog]);
  return facets ? overrideQuery(serverQuery, { ...staleState, data: facets }) : serverQuery;
}

function overrideQuery<Query>(
  query: Query,
  overrides: NoInfer<{ [Key in keyof Query & string]?: Query[Key] }>,
): Query {
  return { ...query, ...overrides };
}
