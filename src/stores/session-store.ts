import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ProfileResponse } from '@/api/generated';
import type { ApiError } from '@/lib/api-error';

import { createPersistOptions } from './device-storage';

interface SessionState {
  token: string | null;
  user: ProfileResponse | null;
  /** The server's refusal that ended the last session, which the sign-in screen explains. */
  endingError: ApiError | null;
}

/** The profile is persisted so that the app starts offline. The token is in TokenStorage. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, user: null, endingError: null }), {
    ...createPersistOptions<SessionState, Pick<SessionState, 'user'>>('session'),
    partialize: ({ token, user }) => ({ user: token ? user : null }),
  }),
);

export function getSignedInUserId(): string | undefined {
  const { token, user } = useSessionStore.getState();
  return token === null ? undefined : user?.id;
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

/** Whether the signed-in user is an approver or an administrator. */
export function useIsApprover(): boolean {
  return useSessionStore(({ token, user }) => token !== null && user?.role !== 'technician');
}

export function useIsAdmin(): boolean {
  return useSessionStore(({ token, user }) => token !== null && user?.role === 'admin');
}

/** For signed-in screens. `user` outlives the token in memory, so they can render while they unmount. */
export function useCurrentUser(): ProfileResponse {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called before sign-in');
  return user;
}
