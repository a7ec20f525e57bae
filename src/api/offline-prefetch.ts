import { useEffect } from 'react';

import { OPEN_STATUSES } from '@/constants/order-statuses';
import { useCurrentUser } from '@/stores/session-store';

import type { OrderSummary } from './generated';
import { createOrderQueryOptions, useOrdersQuery } from './orders';
import { queryClient } from './query-client';
import { useStoresQuery } from './stores';

const MAX_PREFETCHED_ORDER_COUNT = 10;
/** As the Orders screen sends them, so that it finds these results under its own query keys. */
const EMPTY_ORDER_FILTERS = { q: '', dateFrom: null, dateTo: null };

function prefetchChangedOrder({ id, status, qtyDelivered }: OrderSummary): void {
  const options = createOrderQueryOptions(id);
  const cachedOrder = queryClient.getQueryData(options.queryKey);
  if (cachedOrder?.status !== status || cachedOrder.qtyDelivered !== qtyDelivered) {
    void queryClient.prefetchQuery(options);
  }
}

/** Keeps the order lists, the user's open orders and the stores cached, although no screen has asked for them. */
export function useOfflinePrefetch(): void {
  const { id: userId, businessUnitId } = useCurrentUser();
  useStoresQuery({ q: '', businessUnitId });
  useOrdersQuery({ ...EMPTY_ORDER_FILTERS, status: [] });
  const openOrders = useOrdersQuery({ ...EMPTY_ORDER_FILTERS, status: OPEN_STATUSES }).data?.pages[0]?.items;

  useEffect(() => {
    openOrders
      ?.filter(({ requester }) => requester.id === userId)
      .slice(0, MAX_PREFETCHED_ORDER_COUNT)
      .forEach(prefetchChangedOrder);
  }, [openOrders, userId]);
}
