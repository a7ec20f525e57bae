import type { StoreResponse } from '@/api/generated';

import { createPerUserStore } from './per-user-stores';
import { useCurrentUser, useIsApprover } from './session-store';

const useSelectionStore = createPerUserStore<{ store: StoreResponse | null }>('selected-store', () => ({
  store: null,
}));

/** The store that the Stock tab shows: the user's selection, or else their home store. */
export function useSelectedStore(): StoreResponse | null {
  const { homeStore } = useCurrentUser();
  return useSelectionStore((selection) => selection.store) ?? homeStore;
}

/** A `store` of null selects the home store. */
export function selectStore(store: StoreResponse | null): void {
  useSelectionStore.setState({ store });
}

/** Whether the user may use, transfer from and count `store`. It needs no request, so it also holds offline. */
export function useCanOperateStore(store: StoreResponse): boolean {
  return useIsApprover() || store.selfService;
}
