import { useEffect } from 'react';

import { useIsInForeground } from '@/hooks/use-is-in-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { createCoalescingQueue } from '@/lib/coalescing-queue';
import { connectLiveSocket } from '@/lib/live-socket';
import { deliverSocketPush } from '@/services/push-service';
import { useSessionStore } from '@/stores/session-store';

import { resolveApiUrl } from './client';
import type { EventType, LiveMessage } from './generated';
import { isPagedData } from './paged-query';
import { queryClient } from './query-client';

const REFRESH_DELAY_MS = 250;
// Every stock movement in a business unit reaches all of its users.
const STOCK_REFRESH_DELAY_MS = 2000;
const MAX_STOCK_REFRESH_PAGE_COUNT = 8;

const RESOURCES_BY_EVENT_TYPE: Record<EventType, string[]> = {
  order: ['orders', 'approvals', 'dashboard', 'stock'],
  stock: ['items', 'stock', 'dashboard'],
  inbox: ['inbox'],
  import: ['imports'],
  access_request: ['admin'],
};

function refreshResource(resource: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [resource] });
}

/** A refetch requests every loaded page in turn, so a long list is only marked as stale. */
async function refreshExceptLongLists(resource: string): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: [resource], refetchType: 'none' });
  await queryClient.refetchQueries({
    queryKey: [resource],
    type: 'active',
    predicate: ({ state: { data } }) =>
      !isPagedData(data) || data.pages.length <= MAX_STOCK_REFRESH_PAGE_COUNT,
  });
}

function subscribeToLiveUpdates(token: string): () => void {
  const refreshQueue = createCoalescingQueue(refreshResource, REFRESH_DELAY_MS);
  const stockRefreshQueue = createCoalescingQueue(refreshExceptLongLists, STOCK_REFRESH_DELAY_MS);

  function handleMessage(message: LiveMessage): void {
    switch (message.type) {
      case 'heartbeat':
        return;
      case 'ready':
      case 'resync':
        return refreshQueue.addKeys(Object.values(RESOURCES_BY_EVENT_TYPE).flat());
      case 'push':
        return deliverSocketPush(message.entry);
      case 'stock':
        return stockRefreshQueue.addKeys(RESOURCES_BY_EVENT_TYPE.stock);
      default:
        // A newer server can send event types that this build does not know.
        return refreshQueue.addKeys(RESOURCES_BY_EVENT_TYPE[message.type] ?? []);
    }
  }

  const disconnectSocket = connectLiveSocket({
    url: resolveApiUrl('/live').replace(/^http/, 'ws'),
    token,
    onMessage: handleMessage,
    // GET /me fails with the reason, on which the HTTP client ends the session.
    onUnauthorized: () => refreshResource('profile'),
  });

  return () => {
    disconnectSocket();
    refreshQueue.clearKeys();
    stockRefreshQueue.clearKeys();
  };
}

/** Refreshes queries on the server's events while the app is signed in, online and in the foreground. */
export function useLiveUpdates(): void {
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (token && isOnline && isInForeground) return subscribeToLiveUpdates(token);
  }, [token, isOnline, isInForeground]);
}
