import { createCartLine, resizeCartLine } from '@/lib/cart-lines';

import { buildCatalogSource, buildInventorySource, buildItem } from '../../dev/in-memory-server/records';

const inventorySource = buildInventorySource('1.05', 3);
const item = buildItem({ sources: [inventorySource, buildCatalogSource('12.00', 10)] });

test('stock is the source when it covers the quantity', () => {
  expect(createCartLine(item, 3)).toMatchObject({ source: 'inventory', qty: 3, poUnitPrice: '1.05' });
});

test.each([
  [40, 4],
  [41, 5],
])('%i units from the catalog are %i packs of 10', (unitQty, packCount) => {
  expect(createCartLine(item, unitQty)).toMatchObject({ source: 'catalog', qty: packCount, packSize: 10 });
});

test('a quantity above the available stock moves the line to the catalog', () => {
  expect(resizeCartLine(item, createCartLine(item, 3), 4).source).toBe('catalog');
});

test('a source that the user chose survives a quantity change', () => {
  expect(resizeCartLine(item, createCartLine(item, 3, inventorySource), 4).source).toBe('inventory');
});
