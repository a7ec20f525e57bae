import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FormSubmission } from '@/lib/form-submission';

import { type ActivationMutation, type AdminMutation, useAdminMutation } from './admin';
import { readBody } from './client';
import {
  type AdminUserResponse,
  getUser,
  inviteUser,
  listUsers,
  type ListUsersData,
  resendInvitation,
  updateUser,
  type UserInviteRequest,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useUsersQuery(filters: ListUsersData['query']): PagedQuery<AdminUserResponse> {
  return usePagedQuery({
    queryKey: ['admin', 'users', filters],
    fetchPage: (cursor, signal) => listUsers({ query: { ...filters, cursor }, signal }),
  });
}

export function useUserQuery(userId: string): UseQueryResult<AdminUserResponse> {
  return useQuery({
    queryKey: ['admin', 'user', userId],
    queryFn: ({ signal }) => readBody(getUser({ path: { user_id: userId }, signal })),
  });
}

/** Invites a user when `userId` is undefined. */
export function useSaveUserMutation(
  userId: string | undefined,
): AdminMutation<AdminUserResponse, FormSubmission<UserInviteRequest>> {
  return useAdminMutation(({ values, changes }) =>
    userId ? updateUser({ path: { user_id: userId }, body: changes }) : inviteUser({ body: values }),
  );
}

export function useUserActivationMutation(userId: string): ActivationMutation {
  return useAdminMutation((body) => updateUser({ path: { user_id: userId }, body }));
}

export function useResendInvitationMutation(userId: string): AdminMutation<void> {
  return useAdminMutation(() => resendInvitation({ path: { user_id: userId } }));
}
