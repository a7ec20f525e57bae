import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import { type AdminOverview, getAdminOverview } from './generated';
import { invalidateResources } from './query-client';

export function useAdminOverviewQuery(): UseQueryResult<AdminOverview> {
  return useQuery({
    queryKey: ['admin', 'overview'],
    queryFn: ({ signal }) => readBody(getAdminOverview({ signal })),
  });
}

/** A change to the organization, which can also affect the administrator's own profile and stores. */
export function useAdminMutation<Body, Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Body }>,
): UseMutationResult<Body, Error, Variables> {
  return useMutation({
    mutationFn: (variables) => readBody(sendRequest(variables)),
    onSuccess: () => invalidateResources('admin', 'profile', 'stores', 'dashboard', 'reports'),
  });
}
