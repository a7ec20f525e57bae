import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { readBody } from './client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item, PageBody = Page<Item>> = UseInfiniteQueryResult<InfiniteData<PageBody>>;

interface PagedQueryOptions<PageBody> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: PageBody }>;
  enabled?: boolean;
}

/** Queries a `{items, nextCursor}` list. When the key changes, the previous rows stay until the new ones load. */
export function usePagedQuery<PageBody extends Page<unknown>>({
  queryKey,
  fetchPage,
  enabled,
}: PagedQueryOptions<PageBody>): UseInfiniteQueryResult<InfiniteData<PageBody>> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => readBody(fetchPage(pageParam || undefined, signal)),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}

/** As loadNextPage, except that the request outlasts a refetch, which a live event can start at any time. */
export function useRequestNextPage(query: PagedQuery<unknown>): () => void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const nextCursor = data?.pages.at(-1)?.nextCursor ?? null;
  const [requestedCursor, setRequestedCursor] = useState<string | null>(null);
  const shouldFetch = hasNextPage && requestedCursor === nextCursor && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [fetchNextPage, shouldFetch]);

  return () => setRequestedCursor(nextCursor);
}
