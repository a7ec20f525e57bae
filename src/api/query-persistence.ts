/** Stores query results on the device, so that screens open offline and after a cold start. */
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MAX_QUERY_CACHE_BYTES } from '@/constants/storage-limits';
import { takeWithinByteLimit } from '@/lib/byte-limit';
import { readCache, writeCache } from '@/stores/cache-storage';
import { useCurrentUser } from '@/stores/session-store';

import { queryClient } from './query-client';

const WRITE_DELAY_MS = 500;
const MAX_WRITE_DELAY_MS = 3_000;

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

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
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

/** Writes the most recent results of `resource` that fit its share, and evicts the other unused ones. */
async function storeResource(userId: string, resource: string, byteShare: number): Promise<void> {
  const isStorable = ({ queryKey, state, gcTime }: Query) =>
    queryKey[0] === resource && state.data !== undefined && gcTime > 0;
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: isStorable,
    serializeData: keepFirstPage,
  });
  queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const storedQueries = takeWithinByteLimit(queries.map(clearFetchState), MAX_QUERY_CACHE_BYTES * byteShare);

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
