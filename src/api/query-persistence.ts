/** Stores query results on the device, so that screens open offline and after a cold start. */
import { dehydrate, type DehydratedState, hydrate, type Query } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MAX_QUERY_CACHE_BYTES } from '@/constants/storage-limits';
import { takeWithinByteLimit } from '@/lib/byte-limit';
import { readCache, writeCache } from '@/stores/cache-storage';
import { useCurrentUser } from '@/stores/session-store';

import { isPagedData } from './paged-query';
import { queryClient } from './query-client';

const WRITE_DELAY_MS = 500;
const MAX_WRITE_DELAY_MS = 3_000;
/** The part of a resource's bytes that one page may take. */
const MAX_PAGE_SHARE = 0.8;

/** Each resource has its own share of the size limit, so that browsing the catalog never evicts an order. */
const BYTE_SHARES_BY_RESOURCE = new Map([
  ['orders', 0.25],
  ['items', 0.2],
  ['stock', 0.25],
  ['approvals', 0.1],
  ['favorites', 0.1],
  ['stores', 0.04],
  ['inbox', 0.03],
  ['dashboard', 0.03],
]);

type StoredQuery = DehydratedState['queries'][number];

// Garbage collection would remove unused results from memory, and then from storage at the next write.
for (const resource of BYTE_SHARES_BY_RESOURCE.keys()) {
  queryClient.setQueryDefaults([resource], { gcTime: Infinity });
}

function getCacheName(resource: string): string {
  return `queries:${resource}`;
}

/** A restored list is refetched before it is continued, so a shortened page skips no row. */
function keepFirstPage(data: unknown, maxBytes: number): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages
      .slice(0, 1)
      .map((page) => ({ ...page, items: takeWithinByteLimit(page.items, maxBytes) })),
    pageParams: data.pageParams.slice(0, 1),
  };
}

/** Results that are in use come first, then the most recent. */
function getPriority({ queryHash, state }: StoredQuery): number {
  const isInUse = queryClient.getQueryCache().get(queryHash)?.isActive();
  return isInUse ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** A query whose refetch failed or is paused is stored as its last successful result. */
function clearFetchState({ state, ...query }: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...state,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

/** Writes the results of `resource` that fit its share, and evicts the other unused ones. */
async function storeResource(userId: string, resource: string, byteShare: number): Promise<void> {
  const maxBytes = MAX_QUERY_CACHE_BYTES * byteShare;
  const isStorable = ({ queryKey, state, gcTime }: Query) =>
    queryKey[0] === resource && state.data !== undefined && gcTime > 0;
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: isStorable,
    serializeData: (data) => keepFirstPage(data, maxBytes * MAX_PAGE_SHARE),
  });
  queries.sort((first, second) => getPriority(second) - getPriority(first));
  const storedQueries = takeWithinByteLimit(queries.map(clearFetchState), maxBytes);

  const storedHashes = new Set(storedQueries.map(({ queryHash }) => queryHash));
  queryClient.removeQueries({
    queryKey: [resource],
    fetchStatus: 'idle',
    predicate: (query) => query.getObserversCount() === 0 && !storedHashes.has(query.queryHash),
  });
  await writeCache(userId, [[getCacheName(resource), JSON.stringify(storedQueries)]]);
}

export async function restoreQueryCache(userId: string): Promise<void> {
  const storedResources = await Promise.all(
    [...BYTE_SHARES_BY_RESOURCE.keys()].map((resource) =>
      readCache<StoredQuery[]>(userId, getCacheName(resource)),
    ),
  );
  hydrate(queryClient, { mutations: [], queries: storedResources.flatMap((queries) => queries ?? []) });
}

/** Stores each resource shortly after it changes, and at once when the app leaves the foreground. */
export function useQueryPersistence(): void {
  const userId = useCurrentUser().id;

  useEffect(() => {
    const changedResources = new Set<unknown>();

    function storeChangedResources(): void {
      for (const [resource, byteShare] of BYTE_SHARES_BY_RESOURCE) {
        if (!changedResources.delete(resource)) continue;
        // A failed write is repeated with the next change.
        storeResource(userId, resource, byteShare).catch(() => changedResources.add(resource));
      }
    }

    const scheduleWrite = debounce(storeChangedResources, WRITE_DELAY_MS, { maxWait: MAX_WRITE_DELAY_MS });
    const appStateSubscription = AppState.addEventListener('change', () => scheduleWrite.flush());
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      changedResources.add(event.query.queryKey[0]);
      scheduleWrite();
    });

    return () => {
      unsubscribe();
      appStateSubscription.remove();
      scheduleWrite.cancel();
    };
  }, [userId]);
}
