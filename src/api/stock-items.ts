import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { readBody } from './client';
import {
  getStoreStock,
  returnStock,
  type StockMovementResult,
  type StockReturnRequest,
  type StockTransferRequest,
  type StoreStockResponse,
  transferStock,
} from './generated';
import { invalidateStockQueries, type MovementMutation } from './stock';

export function useItemStockQuery(storeId: string, itemId: string): UseQueryResult<StoreStockResponse> {
  return useQuery({
    queryKey: ['stock', 'item', storeId, itemId],
    queryFn: ({ signal }) =>
      readBody(getStoreStock({ path: { store_id: storeId, item_id: itemId }, signal })),
    staleTime: 0,
  });
}

/** Every attempt of one form has the same Idempotency-Key, so a repeat after a lost response is applied once. */
function useMovementMutation<Body>(
  sendRequest: (options: {
    body: Body;
    headers: { 'Idempotency-Key': string };
  }) => Promise<{ data: StockMovementResult }>,
): MovementMutation<Body> {
  const [key] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (body) => readBody(sendRequest({ body, headers: { 'Idempotency-Key': key } })),
    onSettled: invalidateStockQueries,
  });
}

export function useReturnStockMutation(): MovementMutation<StockReturnRequest> {
  return useMovementMutation((options) => returnStock(options));
}

export function useTransferStockMutation(): MovementMutation<StockTransferRequest> {
  return useMovementMutation((options) => transferStock(options));
}
