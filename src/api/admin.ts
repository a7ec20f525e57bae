import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from '@/lib/api-error';

import { readBody } from './client';
import { type AdminOverview, getAdminOverview } from './generated';
import { invalidateResources } from './query-client';

export type AdminMutation<Body, Variables = void> = UseMutationResult<Body, Error, Variables>;
export type ActivationMutation = AdminMutation<unknown, { active: boolean }>;

export function useAdminOverviewQuery(): UseQueryResult<AdminOverview> {
  return useQuery({
    queryKey: ['admin', 'overview'],
    queryFn: ({ signal }) => readBody(getAdminOverview({ signal })),
  });
}

/**
 * A change to the organization, which can also affect the administrator's own profile and stores. A refusal
 * also refreshes, since another administrator may have acted.
 */
export function useAdminMutation<Body, Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Body }>,
): AdminMutation<Body, Variables> {
  return useMutation({
    mutationFn: (variables) => readBody(sendRequest(variables)),
    onSuccess: () => invalidateResources('admin', 'profile', 'stores', 'stock', 'dashboard', 'reports'),
    onError: (error) => isRefusal(error) && invalidateResources('admin'),
  });
}
