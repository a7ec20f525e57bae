import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import { getItemUsage, type ItemUsageResponse } from './generated';

export function useItemUsageQuery(storeId: string, itemId: string): UseQueryResult<ItemUsageResponse> {
  return useQuery({
    queryKey: ['stock', 'usage', storeId, itemId],
    queryFn: ({ signal }) => readBody(getItemUsage({ path: { store_id: storeId, item_id: itemId }, signal })),
  });
}
