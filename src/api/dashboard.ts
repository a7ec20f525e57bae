import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import { type DashboardResponse, getDashboard } from './generated';

export function useDashboardQuery(): UseQueryResult<DashboardResponse> {
  return useQuery({ queryKey: ['dashboard'], queryFn: ({ signal }) => readBody(getDashboard({ signal })) });
}
