import { useState } from 'react';

import { useIsOnline } from './use-is-online';

/** RefreshControl props whose spinner shows for a pull only, and not for a background refetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();

  async function refreshContent(): Promise<void> {
    setIsRefetching(true);
    await refetch?.();
    setIsRefetching(false);
  }

  return { refreshing: isRefetching && isOnline, onRefresh: refreshContent };
}
