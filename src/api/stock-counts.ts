import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { belongsToCount } from '@/lib/outbox-entries';
import { removeOutboxEntries } from '@/stores/stock-outbox-store';

import { readBody } from './client';
import {
  deleteStockCountEntry,
  discardStockCount,
  getStockCount,
  listOpenStockCounts,
  listStockCountLines,
  postStockCount,
  type StockCountDetails,
  type StockCountLine,
  type StockCountLineView,
  type StockCountResponse,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateStockQueries } from './stock';

type CountMutation = UseMutationResult<unknown, Error, void>;

export function useOpenCountsQuery(storeId: string): PagedQuery<StockCountDetails> {
  return usePagedQuery({
    queryKey: ['stock', 'open-counts', storeId],
    fetchPage: (cursor, signal) =>
      listOpenStockCounts({ path: { store_id: storeId }, query: { cursor }, signal }),
  });
}

export function useCountQuery(countId: string): UseQueryResult<StockCountResponse> {
  return useQuery({
    queryKey: ['stock', 'count', countId],
    queryFn: ({ signal }) => readBody(getStockCount({ path: { count_id: countId }, signal })),
    // Other users add entries to the same count.
    staleTime: 0,
  });
}

export function useCountLinesQuery(countId: string, view: StockCountLineView): PagedQuery<StockCountLine> {
  return usePagedQuery({
    queryKey: ['stock', 'count-lines', countId, view],
    fetchPage: (cursor, signal) =>
      listStockCountLines({ path: { count_id: countId }, query: { view, cursor }, signal }),
  });
}

export function useCountLineQuery(
  countId: string,
  itemId: string,
): UseQueryResult<StockCountLine | undefined> {
  return useQuery({
    queryKey: ['stock', 'count-line', countId, itemId],
    queryFn: ({ signal }) =>
      readBody(listStockCountLines({ path: { count_id: countId }, query: { itemId }, signal })),
    select: (page) => page.items[0],
    gcTime: 0,
  });
}

export function useDeleteCountEntryMutation(countId: string, itemId: string): CountMutation {
  return useMutation({
    mutationFn: () => deleteStockCountEntry({ path: { count_id: countId, item_id: itemId } }),
    onSettled: invalidateStockQueries,
  });
}

export function usePostCountMutation(countId: string): CountMutation {
  return useMutation({
    mutationFn: () => postStockCount({ path: { count_id: countId } }),
    onSettled: invalidateStockQueries,
  });
}

export function useDiscardCountMutation(countId: string): CountMutation {
  return useMutation({
    mutationFn: () => discardStockCount({ path: { count_id: countId } }),
    onSuccess: () => removeOutboxEntries((entry) => belongsToCount(entry, countId)),
    onSettled: invalidateStockQueries,
  });
}
