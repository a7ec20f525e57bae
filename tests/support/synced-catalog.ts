import { randomUUID } from 'node:crypto';

import type { CatalogPartition, CatalogSyncResponse, SyncedItem, SyncedStock } from '@/api/generated';

import { HOME_STORE } from '../../dev/in-memory-server/records';

export const VAN = { id: 'store-2', name: 'Van 12' };

export function buildSyncedStock({ storeIndex = 0, bin = 'C-07-2', availableQty = 6 } = {}): SyncedStock {
  return [storeIndex, bin, availableQty, false, '9.50'];
}

export function buildSyncedItem({
  id = randomUUID() as string,
  sku = 'SKU-1',
  name = 'Ball bearing',
  category = 'Mechanical',
  itemType = 'Spare part',
  manufacturer = null as string | null,
  manufacturerPartNo = null as string | null,
  barcode = null as string | null,
  stock = [buildSyncedStock()],
} = {}): SyncedItem {
  return [
    id,
    sku,
    name,
    category,
    itemType,
    'each',
    null,
    '10.00',
    1,
    '10.00',
    5,
    manufacturer,
    manufacturerPartNo,
    null,
    barcode,
    stock,
  ];
}

export function buildPartition(items: SyncedItem[], { index = 0, digest = 'a1' } = {}): CatalogPartition {
  return { index, digest, items };
}

export function buildSyncResponse(...partitions: CatalogPartition[]): CatalogSyncResponse {
  return { currency: 'USD', stores: [HOME_STORE, VAN], partitions };
}
