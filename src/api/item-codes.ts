import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError, isRefusal } from '@/lib/api-error';
import { useConnectionStore } from '@/stores/connection-store';

import { findSyncedItemsByCode } from './catalog-sync';
import { readBody } from './client';
import { attachItemCode, type ItemResponse, lookUpItem } from './generated';
import { invalidateResources } from './query-client';

async function findSyncedItem(code: string): Promise<ItemResponse | undefined> {
  const items = await findSyncedItemsByCode(code);
  if (items.length <= 1) return items[0];
  const skus = items.map((item) => item.sku).join(', ');
  throw new ApiError('item_code_ambiguous', `code=${code} matches the synced items ${skus}`, { skus });
}

/** Resolves a label, SKU or barcode. Returns undefined when there is no connection and no synced match. */
export async function resolveItemCode(code: string, storeId?: string): Promise<ItemResponse | undefined> {
  if (!onlineManager.isOnline()) return findSyncedItem(code);
  // After a failed request, the synced catalog goes first so that each scan does not wait for a timeout.
  const syncedItem = useConnectionStore.getState().unreachableError && (await findSyncedItem(code));
  if (syncedItem) return syncedItem;

  try {
    return await readBody(lookUpItem({ query: { code, storeId } }));
  } catch (error) {
    if (isRefusal(error)) throw error;
    return findSyncedItem(code);
  }
}

export function useAttachItemCodeMutation(itemId: string): UseMutationResult<ItemResponse, Error, string> {
  return useMutation({
    mutationFn: (code) => readBody(attachItemCode({ path: { item_id: itemId }, body: { code } })),
    onSuccess: () => invalidateResources('items', 'admin'),
  });
}
