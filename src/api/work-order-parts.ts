import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import { getWorkOrderParts, type WorkOrderResponse } from './generated';

export function useWorkOrderPartsQuery(
  workOrderNo: string,
  businessUnitId?: string,
): UseQueryResult<WorkOrderResponse> {
  return useQuery({
    queryKey: ['orders', 'work-order', workOrderNo, { businessUnitId }],
    queryFn: ({ signal }) =>
      readBody(
        getWorkOrderParts({ path: { work_order_no: workOrderNo }, query: { businessUnitId }, signal }),
      ),
  });
}
