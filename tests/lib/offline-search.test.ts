import { applyCatalogChanges } from '@/lib/synced-catalog/catalog';
import { CatalogIndex } from '@/lib/synced-catalog/catalog-index';
import { searchCatalog } from '@/lib/synced-catalog/search';
import { runInSlices } from '@/lib/time-slicing';

import {
  buildPartition,
  buildSyncedItem,
  buildSyncedStock,
  buildSyncResponse,
  VAN,
} from '../support/synced-catalog';

const ITEMS = [
  buildSyncedItem({ name: 'Filter, pleated 20x25x2', category: 'HVAC' }),
  buildSyncedItem({ name: 'Filter, panel 20x25x1', stock: [buildSyncedStock({ availableQty: 0 })] }),
  buildSyncedItem({ name: 'Ball bearing', manufacturer: 'Norvik', manufacturerPartNo: '6203-2RS' }),
  buildSyncedItem({ name: 'Courroie crantée', itemType: 'Consumable' }),
  buildSyncedItem({ name: 'Relay 24VAC', stock: [buildSyncedStock({ storeIndex: 1 })] }),
  buildSyncedItem({ name: 'Elbow 1-1/2 in' }),
  buildSyncedItem({ name: 'Elbow 1/2 in' }),
  buildSyncedItem({ name: 'V-belt A42' }),
];

async function searchItems(parameters, items = ITEMS, index = new CatalogIndex()) {
  const catalog = applyCatalogChanges(null, buildSyncResponse(buildPartition(items)), 0);
  await runInSlices(index.updatePartitions(catalog.partitions));
  return searchCatalog(catalog, index, parameters);
}

function listNames(page) {
  return page.items.map(({ name }) => name);
}

test.each([
  ['62032rs', 'Ball bearing'],
  ['032r', 'Ball bearing'],
  ['norv 6203', 'Ball bearing'],
  ['bearings', 'Ball bearing'],
  ['ple fil', 'Filter, pleated 20x25x2'],
  ['filter 20 x 25 x 2', 'Filter, pleated 20x25x2'],
  ['CRANTEE', 'Courroie crantée'],
  ['relay for 24 volt', 'Relay 24VAC'],
  ['elbow 1 1/2', 'Elbow 1-1/2 in'],
  ['elbow 1½"', 'Elbow 1-1/2 in'],
  ['elbow 1/2', 'Elbow 1/2 in'],
  ['vbelt', 'V-belt A42'],
  ['v', 'V-belt A42'],
])('"%s" finds only "%s"', async (q, expectedName) => {
  expect(listNames(await searchItems({ q }))).toEqual([expectedName]);
});

test('a typo is corrected', async () => {
  const page = await searchItems({ q: 'pleated fitler' });

  expect(page).toMatchObject({
    correctedQuery: 'pleated filter',
    items: [{ name: 'Filter, pleated 20x25x2' }],
  });
});

test('a word with a digit is never corrected', async () => {
  expect(listNames(await searchItems({ q: 'belt a43' }))).toEqual([]);
});

test('a query of punctuation matches nothing', async () => {
  expect(listNames(await searchItems({ q: '(*' }))).toEqual([]);
});

test('an exact part number ranks above a name that contains it', async () => {
  const items = [
    buildSyncedItem({ name: 'Adapter for K100' }),
    buildSyncedItem({ name: 'Pump', sku: 'K-100' }),
  ];

  expect(listNames(await searchItems({ q: 'k100' }, items))).toEqual(['Pump', 'Adapter for K100']);
});

test.each([
  [{ category: 'HVAC' }, 'Filter, pleated 20x25x2'],
  [{ type: 'Consumable' }, 'Courroie crantée'],
  [{ store: VAN.id }, 'Relay 24VAC'],
  [{ q: 'filter', inStock: true }, 'Filter, pleated 20x25x2'],
])('the filter %j keeps only "%s"', async (filters, expectedName) => {
  expect(listNames(await searchItems(filters))).toEqual([expectedName]);
});

test('the cursor continues in name order', async () => {
  const { nextCursor } = await searchItems({ limit: 6 });

  const page = await searchItems({ limit: 6, cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ name: 'Relay 24VAC' }, { name: 'V-belt A42' }], nextCursor: null });
});

test('a renamed item is no longer found by its previous name', async () => {
  const index = new CatalogIndex();
  await searchItems({}, [buildSyncedItem({ id: 'item-1', name: 'Gasket' })], index);

  const page = await searchItems({ q: 'gasket' }, [buildSyncedItem({ id: 'item-1', name: 'Seal' })], index);

  expect(page.items).toEqual([]);
});

test('a search returns the quantity of the latest sync', async () => {
  const index = new CatalogIndex();
  await searchItems({}, [buildSyncedItem({ id: 'item-1' })], index);
  const changedItem = buildSyncedItem({ id: 'item-1', stock: [buildSyncedStock({ availableQty: 2 })] });

  const page = await searchItems({ q: 'bearing' }, [changedItem], index);

  expect(page.items[0].sources[0].stock.availableQty).toBe(2);
});
