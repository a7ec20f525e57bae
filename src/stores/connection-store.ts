import { create } from 'zustand';

import { useIsOnline } from '@/hooks/use-is-online';
import type { ApiError } from '@/lib/api-error';

interface ConnectionState {
  /** Set when a request gets no response from the API, and cleared by the next response. */
  unreachableError: ApiError | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({ unreachableError: null }));

export function useIsServerReachable(): boolean {
  const hasResponded = useConnectionStore(({ unreachableError }) => unreachableError === null);
  return useIsOnline() && hasResponded;
}
