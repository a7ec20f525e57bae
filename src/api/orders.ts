import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/lib/api-error';
import { createOrderRequest, type Draft } from '@/lib/drafts';
import { clearCart, useCartStore } from '@/stores/cart-store';
import { removeDraft, saveCartAsDraft } from '@/stores/drafts-store';
import { flushStore } from '@/stores/per-user-stores';
import { getSignedInUserId } from '@/stores/session-store';

import { readBody } from './client';
import {
  cancelOrder,
  getOrder,
  listOrders,
  type ListOrdersData,
  type OrderResponse,
  type OrderSummary,
  type ReceiptRequest,
  receiveOrder,
  type StoreSummary,
  submitOrder,
} from './generated';
import { sendIdempotentRequest } from './idempotency';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources, queryClient } from './query-client';

export type OrderMutation<Variables = void> = UseMutationResult<OrderResponse, Error, Variables>;

function getOrderQueryKey(orderId: string): string[] {
  return ['orders', 'detail', orderId];
}

/** Refreshes everything that a change to an order can affect. */
export function invalidateOrderQueries(): void {
  invalidateResources('orders', 'approvals', 'dashboard', 'items', 'stock');
}

export function useOrdersQuery(filters: ListOrdersData['query']): PagedQuery<OrderSummary> {
  return usePagedQuery({
    queryKey: ['orders', 'list', filters],
    fetchPage: (cursor, signal) => listOrders({ query: { ...filters, cursor }, signal }),
  });
}

export function createOrderQueryOptions(orderId: string) {
  return queryOptions({
    queryKey: getOrderQueryKey(orderId),
    queryFn: ({ signal }) => readBody(getOrder({ path: { order_id: orderId }, signal })),
  });
}

export function useOrderQuery(orderId: string): UseQueryResult<OrderResponse> {
  return useQuery(createOrderQueryOptions(orderId));
}

/** A mutation that returns the changed order. A refusal also refreshes, since another user may have acted. */
export function useOrderMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<OrderResponse>,
): OrderMutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess: (order) => queryClient.setQueryData(getOrderQueryKey(order.id), order),
    onSettled: invalidateOrderQueries,
  });
}

export function submitDraft(draft: Draft, deliveryStoreId: string): Promise<OrderResponse> {
  return readBody(
    submitOrder({
      body: createOrderRequest(draft, deliveryStoreId),
      headers: { 'Idempotency-Key': draft.id },
    }),
  );
}

/** When the work order cannot be checked, the cart becomes a held draft and the mutation still fails. */
export function useSubmitCartMutation(): OrderMutation<StoreSummary> {
  return useOrderMutation(async ({ id, name }) => {
    const userId = getSignedInUserId();
    await flushStore(useCartStore);
    const draft = { ...useCartStore.getState(), deliveryStore: { id, name } };
    const isInCart = () => useCartStore.getState().id === draft.id;
    try {
      const order = await submitDraft(draft, id);
      if (getSignedInUserId() !== userId) return order;
      if (isInCart()) clearCart();
      // The cart may have been saved as a draft while the request was in flight.
      removeDraft(draft.id);
      return order;
    } catch (error) {
      if (hasErrorCode(error, 'work_order_check_pending') && isInCart()) await saveCartAsDraft(draft, error);
      throw error;
    }
  });
}

export function useCancelOrderMutation(orderId: string): OrderMutation {
  return useOrderMutation(() => readBody(cancelOrder({ path: { order_id: orderId } })));
}

export function useReceiveOrderMutation(order: OrderResponse): OrderMutation<ReceiptRequest> {
  // The event count distinguishes a later delivery of the same quantities from a repeat of this one.
  // It is read once, because a refetch after a lost response already includes this receipt's event.
  const [initialEventCount] = useState(order.events.length);
  const operationId = `receipt:${order.id}:${initialEventCount}`;
  return useOrderMutation((body) =>
    sendIdempotentRequest(operationId, (headers) =>
      receiveOrder({ path: { order_id: order.id }, body, headers }),
    ),
  );
}
