import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ItemChanges, PhotoChange } from '@/lib/item-form';

import { readBody } from './client';
import {
  type AdminItemResponse,
  archiveItem,
  createItem,
  getAdminItem,
  getItemStockSettings,
  listAdminItems,
  type ListAdminItemsData,
  listItemStockSettings,
  removeItemPhoto,
  restoreItem,
  saveItemStockSettings,
  type StockSettingsRequest,
  type StoreStockSettings,
  updateItem,
  uploadItemPhoto,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources } from './query-client';
import { createUploadOptions } from './uploads';

export function invalidateCatalogQueries(): void {
  invalidateResources('admin', 'items', 'stock', 'dashboard', 'favorites');
}

export function useAdminItemsQuery(filters: ListAdminItemsData['query']): PagedQuery<AdminItemResponse> {
  return usePagedQuery({
    queryKey: ['admin', 'items', 'list', filters],
    fetchPage: (cursor, signal) => listAdminItems({ query: { ...filters, cursor }, signal }),
  });
}

/** Not cached after use, so that a form never starts from outdated values. */
export function useAdminItemQuery(itemId: string): UseQueryResult<AdminItemResponse> {
  return useQuery({
    queryKey: ['admin', 'items', 'detail', itemId],
    queryFn: ({ signal }) => readBody(getAdminItem({ path: { item_id: itemId }, signal })),
    gcTime: 0,
  });
}

async function savePhoto(item: AdminItemResponse, photo: PhotoChange): Promise<AdminItemResponse> {
  const path = { item_id: item.id };
  if (photo === 'unchanged') return item;
  if (photo === 'removed') return readBody(removeItemPhoto({ path }));
  return readBody(uploadItemPhoto({ ...createUploadOptions(photo), path, body: { file: photo.formValue } }));
}

/** Updates the item, or creates one without `itemId`. Calls `onFieldsSaved`, then saves the photo. */
export function useSaveItemMutation(
  itemId: string | undefined,
  onFieldsSaved: (item: AdminItemResponse) => void,
): UseMutationResult<AdminItemResponse, Error, ItemChanges> {
  return useMutation({
    mutationFn: async ({ fields, currency, photo }) => {
      const item = await readBody(
        itemId
          ? updateItem({ path: { item_id: itemId }, body: fields })
          : createItem({ body: { ...fields, currency } }),
      );
      onFieldsSaved(item);
      return savePhoto(item, photo);
    },
    onSettled: invalidateCatalogQueries,
  });
}

export function useSetArchivedMutation(itemId: string): UseMutationResult<AdminItemResponse, Error, boolean> {
  const path = { item_id: itemId };
  return useMutation({
    mutationFn: (isArchived) => readBody(isArchived ? archiveItem({ path }) : restoreItem({ path })),
    onSettled: invalidateCatalogQueries,
  });
}

export function useItemStoresQuery(itemId: string): PagedQuery<StoreStockSettings> {
  return usePagedQuery({
    queryKey: ['admin', 'items', 'stores', itemId],
    fetchPage: (cursor, signal) =>
      listItemStockSettings({ path: { item_id: itemId }, query: { cursor }, signal }),
  });
}

export function useStockSettingsQuery(itemId: string, storeId: string): UseQueryResult<StoreStockSettings> {
  const path = { item_id: itemId, store_id: storeId };
  return useQuery({
    queryKey: ['admin', 'items', 'stock-settings', path],
    queryFn: ({ signal }) => readBody(getItemStockSettings({ path, signal })),
    gcTime: 0,
  });
}

export function useSaveStockSettingsMutation(
  itemId: string,
  storeId: string,
): UseMutationResult<StoreStockSettings, Error, StockSettingsRequest> {
  return useMutation({
    mutationFn: (body) =>
      readBody(saveItemStockSettings({ path: { item_id: itemId, store_id: storeId }, body })),
    onSettled: invalidateCatalogQueries,
  });
}
