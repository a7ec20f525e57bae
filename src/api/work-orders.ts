import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { WORK_ORDER_PATTERN } from '@/constants/limits';

import { readBody } from './client';
import {
  listRecentWorkOrders,
  type RecentWorkOrder,
  validateWorkOrder,
  type WorkOrderCheck,
  type WorkOrderCheckRequest,
} from './generated';

export function useWorkOrderCheckQuery(body: WorkOrderCheckRequest): UseQueryResult<WorkOrderCheck> {
  return useQuery({
    queryKey: ['work-order-check', body],
    queryFn: ({ signal }) => readBody(validateWorkOrder({ body, signal })),
    enabled: WORK_ORDER_PATTERN.test(body.workOrderNo),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useRecentWorkOrdersQuery(): UseQueryResult<RecentWorkOrder[]> {
  return useQuery({
    queryKey: ['orders', 'recent-work-orders'],
    queryFn: ({ signal }) => readBody(listRecentWorkOrders({ signal })),
    select: (page) => page.items,
  });
}
