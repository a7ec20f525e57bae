import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import {
  getStoreOverview,
  listStoreMovements,
  type ListStoreMovementsData,
  listStoreStock,
  type ListStoreStockData,
  type ReversalRequest,
  reverseMovement,
  type StockMovementResponse,
  type StockMovementResult,
  type StoreOverview,
  type StoreStockResponse,
} from './generated';
import { sendIdempotentRequest } from './idempotency';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources } from './query-client';

export type MovementMutation<Body> = UseMutationResult<StockMovementResult, Error, Body>;

/** Refreshes everything that a stock movement can affect. */
export function invalidateStockQueries(): void {
  invalidateResources('stock', 'items', 'dashboard', 'orders');
}

export function useStoreOverviewQuery(storeId: string): UseQueryResult<StoreOverview> {
  return useQuery({
    queryKey: ['stock', 'overview', storeId],
    queryFn: ({ signal }) => readBody(getStoreOverview({ path: { store_id: storeId }, signal })),
  });
}

export function useStoreStockQuery(
  storeId: string,
  filters: ListStoreStockData['query'],
): PagedQuery<StoreStockResponse> {
  return usePagedQuery({
    queryKey: ['stock', 'levels', storeId, filters],
    fetchPage: (cursor, signal) =>
      listStoreStock({ path: { store_id: storeId }, query: { ...filters, cursor }, signal }),
  });
}

export function useStoreMovementsQuery(
  storeId: string,
  filters: ListStoreMovementsData['query'],
): PagedQuery<StockMovementResponse> {
  return usePagedQuery({
    queryKey: ['stock', 'movements', storeId, filters],
    fetchPage: (cursor, signal) =>
      listStoreMovements({ path: { store_id: storeId }, query: { ...filters, cursor }, signal }),
  });
}

export function sendReversal(movementId: string, body: ReversalRequest): Promise<StockMovementResult> {
  return sendIdempotentRequest(`movement-reversal:${movementId}`, (headers) =>
    reverseMovement({ path: { movement_id: movementId }, body, headers }),
  ).finally(invalidateStockQueries);
}

export function useReverseMovementMutation(movementId: string): MovementMutation<ReversalRequest> {
  return useMutation({ mutationFn: (body) => sendReversal(movementId, body) });
}
