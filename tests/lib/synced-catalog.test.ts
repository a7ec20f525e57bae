import { MAX_CATALOG_SHARD_BYTES } from '@/constants/storage-limits';
import { countJsonBytes, takeWithinByteLimit } from '@/lib/byte-limit';
import { applyCatalogChanges, findItemsByCode, formatDigests } from '@/lib/synced-catalog/catalog';
import { createShard } from '@/lib/synced-catalog/shards';

import {
  buildPartition,
  buildSyncedItem,
  buildSyncedStock,
  buildSyncResponse,
} from '../support/synced-catalog';

const ITEM_ID = '0b9d4a52-7c1e-4f0a-9a55-3f6f1c2d8e77';

function createCatalog(...partitions) {
  return applyCatalogChanges(null, buildSyncResponse(...partitions), 0);
}

test('a sync replaces only the partitions in the response', () => {
  const unchangedPartition = buildPartition([buildSyncedItem()], { index: 1 });
  const changedPartition = buildPartition([buildSyncedItem()], { index: 2, digest: 'b2' });
  const catalog = createCatalog(unchangedPartition, buildPartition([buildSyncedItem()], { index: 2 }));

  const { partitions } = applyCatalogChanges(catalog, buildSyncResponse(changedPartition), 0);

  expect(partitions).toEqual([unchangedPartition, changedPartition]);
});

test('an emptied partition is removed', () => {
  const catalog = createCatalog(buildPartition([buildSyncedItem()]));

  const { partitions } = applyCatalogChanges(
    catalog,
    buildSyncResponse(buildPartition([], { digest: '' })),
    0,
  );

  expect(partitions).toEqual([]);
});

test('each digest is sent at the index of its partition', () => {
  const catalog = createCatalog(buildPartition([buildSyncedItem()], { index: 2, digest: 'c3' }));

  expect(formatDigests(catalog)).toBe(`,,c3${','.repeat(253)}`);
});

test.each([
  ['label', `partrun://items/${ITEM_ID}`],
  ['SKU in another case', 'brg-6203'],
  ['barcode', '012345678905'],
  ['barcode scanned as EAN-13', '0012345678905'],
])('an item is found by its %s', (_kind, code) => {
  const item = buildSyncedItem({ id: ITEM_ID, sku: 'BRG-6203', barcode: '012345678905' });
  const catalog = createCatalog(buildPartition([buildSyncedItem(), item]));

  expect(findItemsByCode(catalog, code)).toMatchObject([{ id: ITEM_ID }]);
});

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('the UPC-E %s matches the barcode %s', (code, barcode) => {
  const catalog = createCatalog(buildPartition([buildSyncedItem({ id: ITEM_ID, barcode })]));

  expect(findItemsByCode(catalog, code)).toMatchObject([{ id: ITEM_ID }]);
});

test('a SKU takes precedence over an equal barcode', () => {
  const items = [buildSyncedItem({ barcode: '4711' }), buildSyncedItem({ id: ITEM_ID, sku: '4711' })];

  expect(findItemsByCode(createCatalog(buildPartition(items)), '4711')).toMatchObject([{ id: ITEM_ID }]);
});

describe('a shard over the size limit', () => {
  const homeStoreItem = buildSyncedItem({ name: 'é'.repeat(200) });
  const vanItems = Array.from({ length: 600 }, () =>
    buildSyncedItem({ name: 'é'.repeat(200), stock: [buildSyncedStock({ storeIndex: 1 })] }),
  );
  const [partition] = createShard([buildPartition([...vanItems, homeStoreItem])], 0);

  test('is reduced to the limit', () => {
    expect(countJsonBytes(partition.items)).toBeLessThanOrEqual(MAX_CATALOG_SHARD_BYTES);
  });

  test("keeps the home store's items", () => {
    expect(partition.items).toContain(homeStoreItem);
  });

  test('loses the digest of an incomplete partition', () => {
    expect(partition.digest).toBe('');
  });
});

test('a byte limit counts UTF-8 bytes and skips a value that does not fit', () => {
  expect(takeWithinByteLimit(['a', 'éééé', 'b'], 14)).toEqual(['a', 'b']);
});
