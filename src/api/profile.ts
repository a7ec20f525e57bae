import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { presentErrorToast } from '@/stores/active-toast';
import { usePreferencesStore } from '@/stores/preferences-store';
import { recordServerTime } from '@/stores/server-clock';
import { useSessionStore } from '@/stores/session-store';

import { readBody } from './client';
import { getProfile, type ProfileResponse, type ProfileUpdateRequest, updateProfile } from './generated';
import { invalidateResources, queryClient } from './query-client';

export function storeProfile(user: ProfileResponse): void {
  // A response can arrive after another user has signed in.
  if (user.id !== useSessionStore.getState().user?.id) return;
  useSessionStore.setState({ user });
  usePreferencesStore.setState({ language: user.language });
}

/** Calls GET /me at start and on every resume. The client ends the session when the server refuses it. */
export function useProfileRefresh(): void {
  useQuery({
    queryKey: ['profile'],
    queryFn: async ({ signal }) => {
      const { data: user, headers } = await getProfile({ signal });
      recordServerTime(headers.date);
      storeProfile(user);
      return user;
    },
    staleTime: 0,
  });
}

export function useUpdateProfileMutation(): UseMutationResult<ProfileResponse, Error, ProfileUpdateRequest> {
  return useMutation({
    mutationFn: (body) => readBody(updateProfile({ body })),
    onMutate: () => queryClient.cancelQueries({ queryKey: ['profile'] }),
    onSuccess: (user, changes) => {
      storeProfile(user);
      if ('homeStoreId' in changes) invalidateResources('items', 'stock', 'dashboard');
    },
    onError: presentErrorToast,
  });
}
