/** Arranges stores, items and orders that no other test uses. */
import type { ItemResponse, OrderResponse, StockSettingsRequest, StoreSummary } from '@/api/generated';

import { ADMIN, APPROVER, createApiClient, TECHNICIAN } from './accounts';
import { createItem, createUniqueCode } from './administration';
import { getJson, OPEN_WORK_ORDER_NO, postJson } from './ordering';

export interface StockedItem {
  item: ItemResponse;
  store: StoreSummary;
}

/** Stocks `item` at a new self-service store. */
export async function stockItemAtNewStore(
  item: ItemResponse,
  settings: StockSettingsRequest,
): Promise<StockedItem> {
  const api = await createApiClient(ADMIN);
  const { homeStore } = await getJson(api, '/me');
  const store = await postJson(api, '/admin/stores', {
    siteId: homeStore.site.id,
    name: `Yard Crib ${createUniqueCode()}`,
    kind: 'crib',
    selfService: true,
  });
  await api.put(`/admin/items/${item.id}/stores/${store.id}`, {
    data: { bin: 'A-01-1', reorderPoint: 4, max: 12, unitCost: '150.00', ...settings },
  });
  return { item, store };
}

/** Creates an item sold in packs of 4 for 600.00, with a reorder point of 4 and a max of 12. */
export async function createStockedItem(openingQty: number) {
  const suffix = createUniqueCode();
  const item = await createItem(await createApiClient(ADMIN), {
    sku: `IMP-${suffix}`,
    name: `Bronze impeller ${suffix}`,
    packSize: 4,
    packPrice: '600.00',
  });
  return stockItemAtNewStore(item, { openingQty });
}

export async function getStock({ item, store }: StockedItem) {
  return getJson(await createApiClient(APPROVER), `/stores/${store.id}/stock/${item.id}`);
}

export async function issueStock({ item, store }: StockedItem, qty: number) {
  await postJson(await createApiClient(TECHNICIAN), '/stock/issues', {
    storeId: store.id,
    itemId: item.id,
    qty,
    workOrderNo: OPEN_WORK_ORDER_NO,
  });
}

export async function countStock({ item, store }: StockedItem, countedQty: number) {
  await postJson(await createApiClient(APPROVER), '/stock/spot-counts', {
    storeId: store.id,
    itemId: item.id,
    countedQty,
  });
}

/** Returns the technician's approved order that reserves 5 units of the stock. */
export async function createInventoryOrder({ item, store }: StockedItem): Promise<OrderResponse> {
  const order = await postJson(await createApiClient(TECHNICIAN), '/orders', {
    workOrderNo: OPEN_WORK_ORDER_NO,
    deliveryStoreId: store.id,
    lines: [{ source: 'inventory', itemId: item.id, sourceStoreId: store.id, qty: 5, poUnitPrice: '150.00' }],
  });
  return postJson(await createApiClient(APPROVER), `/orders/${order.id}/approve`);
}
