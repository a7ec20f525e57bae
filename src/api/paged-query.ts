import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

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

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}
