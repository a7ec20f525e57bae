import { useQuery } from '@tanstack/react-query';

import { applyCatalogChanges, findItemsByCode, formatDigests } from '@/lib/synced-catalog/catalog';
import { storeCatalog } from '@/stores/catalog-storage';
import { useCurrentUser } from '@/stores/session-store';
import { getSyncedCatalog, setSyncedCatalog } from '@/stores/synced-catalog-store';

import { readBody } from './client';
import { type ItemResponse, syncCatalog } from './generated';

/** Every sync makes the server read the whole site's stock. */
const SYNC_INTERVAL_MS = 5 * 60_000;
/** The first sync downloads up to 10,000 items, possibly over a weak signal. */
const SYNC_TIMEOUT_MS = 120_000;

async function fetchCatalogChanges(userId: string, signal: AbortSignal): Promise<number> {
  const previousCatalog = await getSyncedCatalog();
  const digests = previousCatalog ? formatDigests(previousCatalog) : undefined;
  const changes = await readBody(syncCatalog({ query: { digests }, timeout: SYNC_TIMEOUT_MS, signal }));

  const catalog = applyCatalogChanges(previousCatalog, changes, Date.now());
  setSyncedCatalog(catalog);
  await storeCatalog(userId, catalog, { isFirstSync: previousCatalog === null });
  return catalog.syncedAt;
}

/** Syncs at start and on a change of home store, then periodically and, when due, on resume and reconnect. */
export function useCatalogSync(): void {
  const { id: userId, homeStoreId } = useCurrentUser();
  useQuery({
    queryKey: ['catalog-sync', userId, homeStoreId],
    queryFn: ({ signal }) => fetchCatalogChanges(userId, signal),
    staleTime: SYNC_INTERVAL_MS,
    refetchInterval: SYNC_INTERVAL_MS,
    gcTime: 0,
  });
}

export async function findSyncedItemsByCode(code: string): Promise<ItemResponse[]> {
  const catalog = await getSyncedCatalog();
  return catalog ? findItemsByCode(catalog, code) : [];
}
