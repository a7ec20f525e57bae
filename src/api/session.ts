/** The session's lifecycle: restoring, starting and ending it. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { useServices } from '@/providers/services-context';
import type { TokenStorage } from '@/services/token-storage';
import { dismissToast } from '@/stores/active-toast';
import { deleteCaches } from '@/stores/cache-storage';
import { loadPerUserStores } from '@/stores/per-user-stores';
import { useSessionStore } from '@/stores/session-store';
import { clearSyncedCatalog, restoreSyncedCatalog } from '@/stores/synced-catalog-store';

import { readBody } from './client';
import { createSession, deleteSession, type SessionResponse, type SignInRequest } from './generated';
import { storeProfile } from './profile';
import { queryClient } from './query-client';
import { restoreQueryCache } from './query-persistence';

async function activateSession({ token, user }: SessionResponse): Promise<void> {
  queryClient.clear();
  await Promise.all([loadPerUserStores(user.id), restoreQueryCache(user.id), deleteCaches(user.id)]);
  restoreSyncedCatalog(user.id);
  useSessionStore.setState({ token, user, endingError: null });
  storeProfile(user);
}

/** Resumes the stored session without a request, so that the app starts offline. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const [token] = await Promise.all([tokenStorage.readToken(), useSessionStore.persist.rehydrate()]);
  const { user } = useSessionStore.getState();
  if (token && user) await activateSession({ token, user });
}

export async function startSession(tokenStorage: TokenStorage, session: SessionResponse): Promise<void> {
  await tokenStorage.writeToken(session.token);
  await activateSession(session);
}

export async function endSession(
  tokenStorage: TokenStorage,
  endingError: ApiError | null = null,
): Promise<void> {
  useSessionStore.setState({ token: null, endingError });
  dismissToast();
  // After an await, this would also remove the queries that the sign-in screen has started.
  queryClient.clear();
  await tokenStorage.deleteToken();
  clearSyncedCatalog();
  await deleteCaches();
}

export function useSignInMutation(): UseMutationResult<void, Error, SignInRequest> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (body) => startSession(tokenStorage, await readBody(createSession({ body }))),
  });
}

export function useSignOutMutation(): UseMutationResult<unknown, Error, void> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async () => {
      const token = useSessionStore.getState().token ?? undefined;
      // The device signs out first, so that sign-out also works without a connection.
      await endSession(tokenStorage);
      return deleteSession({ auth: token });
    },
  });
}
