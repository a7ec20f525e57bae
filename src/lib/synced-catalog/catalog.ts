/** The device's copy of the parts stocked at the user's home site. See docs/offline.md. */
import type { CatalogSyncResponse, ItemResponse, SourceOption, SyncedItem } from '@/api/generated';
import { expandUpcE } from '@/lib/upc-e';

const PARTITION_COUNT = 256;
const LABEL_CODE_PATTERN = /^partrun:\/\/items\/([\da-f-]{36})$/;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

/** The positions of a SyncedItem's fields. */
export const ITEM_FIELD = {
  id: 0,
  sku: 1,
  name: 2,
  category: 3,
  itemType: 4,
  unitOfMeasure: 5,
  thumbnailUrl: 6,
  unitPrice: 7,
  packSize: 8,
  packPrice: 9,
  leadTimeDays: 10,
  manufacturer: 11,
  manufacturerPartNo: 12,
  supplierPartNo: 13,
  barcode: 14,
  stock: 15,
} as const;

export interface SyncedCatalog extends CatalogSyncResponse {
  /** The time of the last sync, in milliseconds since the epoch. */
  syncedAt: number;
}

/** Returns the `digests` parameter of GET /catalog-sync. */
export function formatDigests({ partitions }: SyncedCatalog): string {
  const digests = new Array<string>(PARTITION_COUNT).fill('');
  for (const { index, digest } of partitions) digests[index] = digest;
  return digests.join(',');
}

/** Replaces the partitions that `changes` holds. A partition without a digest is empty or incomplete. */
export function applyCatalogChanges(
  catalog: SyncedCatalog | null,
  changes: CatalogSyncResponse,
  syncedAt: number,
): SyncedCatalog {
  const changedIndexes = new Set(changes.partitions.map(({ index }) => index));
  const unchangedPartitions = catalog?.partitions.filter(({ index }) => !changedIndexes.has(index)) ?? [];
  const partitions = [...unchangedPartitions, ...changes.partitions].filter(({ digest }) => digest !== '');
  return { ...changes, partitions, syncedAt };
}

/** The description and the supplier are not synced, and are empty in the result. */
export function expandItem({ currency, stores }: SyncedCatalog, item: SyncedItem): ItemResponse {
  const packSize = item[ITEM_FIELD.packSize];
  const packPrice = item[ITEM_FIELD.packPrice];
  const inventorySources = item[ITEM_FIELD.stock].flatMap<SourceOption>(
    ([storeIndex, bin, availableQty, isLow, poUnitPrice]) => {
      const store = stores[storeIndex];
      if (!store) return [];
      return { source: 'inventory', poUnitPrice, packSize: 1, stock: { store, bin, availableQty, isLow } };
    },
  );

  return {
    id: item[ITEM_FIELD.id],
    sku: item[ITEM_FIELD.sku],
    name: item[ITEM_FIELD.name],
    description: '',
    category: item[ITEM_FIELD.category],
    itemType: item[ITEM_FIELD.itemType],
    unitOfMeasure: item[ITEM_FIELD.unitOfMeasure],
    imageUrl: item[ITEM_FIELD.thumbnailUrl],
    thumbnailUrl: item[ITEM_FIELD.thumbnailUrl],
    currency,
    unitPrice: item[ITEM_FIELD.unitPrice],
    packSize,
    packPrice,
    leadTimeDays: item[ITEM_FIELD.leadTimeDays],
    manufacturer: item[ITEM_FIELD.manufacturer],
    manufacturerPartNo: item[ITEM_FIELD.manufacturerPartNo],
    supplier: null,
    supplierPartNo: item[ITEM_FIELD.supplierPartNo],
    barcode: item[ITEM_FIELD.barcode],
    archived: false,
    sources: [...inventorySources, { source: 'catalog', poUnitPrice: packPrice, packSize, stock: null }],
  };
}

function findItems(catalog: SyncedCatalog, isMatch: (item: SyncedItem) => boolean): ItemResponse[] {
  return catalog.partitions
    .flatMap(({ items }) => items.filter(isMatch))
    .map((item) => expandItem(catalog, item));
}

export function findItemById(catalog: SyncedCatalog, itemId: string): ItemResponse | undefined {
  return findItems(catalog, (item) => item[ITEM_FIELD.id] === itemId)[0];
}

/** The lengths of a GTIN differ only in leading zeros. */
function normalizeBarcode(barcode: string | null): string | null {
  return barcode && GTIN_PATTERN.test(barcode) ? barcode.padStart(14, '0') : barcode;
}

function findItemsByBarcode(catalog: SyncedCatalog, code: string): ItemResponse[] {
  const barcode = normalizeBarcode(code);
  return findItems(catalog, (item) => normalizeBarcode(item[ITEM_FIELD.barcode]) === barcode);
}

/** Resolves `code` as a Partrun label, a SKU, a barcode or a UPC-E, in that order. Items can share a barcode. */
export function findItemsByCode(catalog: SyncedCatalog, code: string): ItemResponse[] {
  const lowercaseCode = code.toLowerCase();
  const labelItemId = LABEL_CODE_PATTERN.exec(lowercaseCode)?.[1];
  if (labelItemId) return findItems(catalog, (item) => item[ITEM_FIELD.id] === labelItemId);

  const skuMatches = findItems(catalog, (item) => item[ITEM_FIELD.sku].toLowerCase() === lowercaseCode);
  if (skuMatches.length > 0) return skuMatches;

  const barcodeMatches = findItemsByBarcode(catalog, code);
  if (barcodeMatches.length > 0) return barcodeMatches;

  const expandedCode = expandUpcE(code);
  return expandedCode ? findItemsByBarcode(catalog, expandedCode) : [];
}
