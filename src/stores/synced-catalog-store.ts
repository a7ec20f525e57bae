import { create } from 'zustand';

import type { SyncedCatalog } from '@/lib/synced-catalog/catalog';
import { CatalogIndex } from '@/lib/synced-catalog/catalog-index';
import { runInSlices } from '@/lib/time-slicing';

import { readStoredCatalog } from './catalog-storage';

interface SyncedCatalogState {
  catalog: SyncedCatalog | null;
  /** Resolves when the stored catalog, if there is one, is in `catalog`. */
  restoration: Promise<void>;
  /** Resolves when `catalog` is indexed. */
  indexing: Promise<CatalogIndex>;
}

function createInitialState(): SyncedCatalogState {
  return { catalog: null, restoration: Promise.resolve(), indexing: Promise.resolve(new CatalogIndex()) };
}

export const useSyncedCatalogStore = create(createInitialState);

/** Replaces the catalog, and queues an update of the index behind any that is running. */
export function setSyncedCatalog(catalog: SyncedCatalog): void {
  const indexing = useSyncedCatalogStore.getState().indexing.then(async (index) => {
    await runInSlices(index.updatePartitions(catalog.partitions));
    return index;
  });
  useSyncedCatalogStore.setState({ catalog, indexing });
}

export function clearSyncedCatalog(): void {
  useSyncedCatalogStore.setState(createInitialState());
}

/** Starts to read and index the stored catalog in the background. */
export function restoreSyncedCatalog(userId: string): void {
  const restoration: Promise<void> = readStoredCatalog(userId).then((catalog) => {
    const isSameSession = useSyncedCatalogStore.getState().restoration === restoration;
    if (catalog && isSameSession) setSyncedCatalog(catalog);
  });
  useSyncedCatalogStore.setState({ ...createInitialState(), restoration });
}

export async function getSyncedCatalog(): Promise<SyncedCatalog | null> {
  await useSyncedCatalogStore.getState().restoration;
  return useSyncedCatalogStore.getState().catalog;
}
