/** The approved orders on which a store has work to do: deliveries to receive and lines to pick. */
import { useMutation } from '@tanstack/react-query';

import {
  listPendingDeliveries,
  listPickLines,
  type OrderSummary,
  type PickListLine,
  receiveOrder,
} from './generated';
import { sendIdempotentRequest } from './idempotency';
import { invalidateOrderQueries, type OrderMutation } from './orders';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';

const PICK_LIST_QUERY_KEY = ['orders', 'pick-list'];

export function usePendingDeliveriesQuery(storeId: string, itemId?: string): PagedQuery<OrderSummary> {
  return usePagedQuery({
    queryKey: ['orders', 'deliveries', storeId, { itemId }],
    fetchPage: (cursor, signal) =>
      listPendingDeliveries({ path: { store_id: storeId }, query: { itemId, cursor }, signal }),
  });
}

export function usePickListQuery(storeId: string): PagedQuery<PickListLine> {
  return usePagedQuery({
    queryKey: [...PICK_LIST_QUERY_KEY, storeId],
    fetchPage: (cursor, signal) => listPickLines({ path: { store_id: storeId }, query: { cursor }, signal }),
  });
}

/** Receives `qty` of the line. It stays pending until the list has reloaded, so that no line is picked twice. */
export function usePickLineMutation(line: PickListLine): OrderMutation<{ qty: number }> {
  const { orderLineId, order } = line;
  return useMutation({
    mutationFn: ({ qty }) =>
      sendIdempotentRequest(`pick:${orderLineId}:${line.qty}`, (headers) =>
        receiveOrder({ path: { order_id: order.id }, body: { lines: [{ orderLineId, qty }] }, headers }),
      ),
    onSettled: () => {
      invalidateOrderQueries();
      return queryClient.invalidateQueries({ queryKey: PICK_LIST_QUERY_KEY }, { cancelRefetch: false });
    },
  });
}
