import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import { type BusinessUnitNode, listAdminBusinessUnits } from './generated';

/** The administrator's business unit and its descendants, in depth-first order. */
export function useBusinessUnitsQuery(): UseQueryResult<BusinessUnitNode[]> {
  return useQuery({
    queryKey: ['admin', 'business-units'],
    queryFn: ({ signal }) => readBody(listAdminBusinessUnits({ signal })),
    select: (page) => page.items,
  });
}
