import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createReplenishmentRequest, type PlanLine } from '@/lib/replenishment-plan';

import { readBody } from './client';
import {
  getReplenishmentReview,
  listReplenishmentStores,
  type ReplenishmentResult,
  type ReplenishmentReview,
  type ReplenishmentStore,
  submitReplenishment,
} from './generated';
import { sendIdempotentRequest } from './idempotency';
import { invalidateOrderQueries } from './orders';
import { type PagedQuery, usePagedQuery } from './paged-query';

export type ReplenishmentMutation = UseMutationResult<
  ReplenishmentResult,
  Error,
  { lines: PlanLine[]; note: string }
>;

export function useReplenishmentStoresQuery(): PagedQuery<ReplenishmentStore> {
  return usePagedQuery({
    queryKey: ['stock', 'replenishment-stores'],
    fetchPage: (_cursor, signal) => listReplenishmentStores({ signal }),
  });
}

export function useReplenishmentReviewQuery(storeId: string): UseQueryResult<ReplenishmentReview> {
  return useQuery({
    queryKey: ['stock', 'replenishment', storeId],
    queryFn: ({ signal }) => readBody(getReplenishmentReview({ path: { store_id: storeId }, signal })),
    staleTime: 0,
  });
}

/** A refusal also refreshes the review, since it means that a price or a quantity has changed. */
export function useSubmitReplenishmentMutation(storeId: string): ReplenishmentMutation {
  return useMutation({
    mutationFn: ({ lines, note }) =>
      sendIdempotentRequest(`replenishment:${storeId}`, (headers) =>
        submitReplenishment({
          path: { store_id: storeId },
          body: createReplenishmentRequest(lines, note),
          headers,
        }),
      ),
    onSettled: invalidateOrderQueries,
  });
}
