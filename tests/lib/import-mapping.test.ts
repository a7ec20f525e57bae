import type { ImportField, ImportFieldOption } from '@/api/generated';
import {
  assignColumn,
  findMissingKeyField,
  isDescriptionUsedAsName,
  isStoreRequired,
  listMissingCreationFields,
} from '@/lib/import-mapping';

function buildField(field: ImportField, flags: Partial<ImportFieldOption> = {}) {
  return { field, label: field, isKey: false, isRequiredForNew: false, requiresStore: false, ...flags };
}

const ITEM_FORMAT = {
  kind: 'items' as const,
  fields: [
    buildField('sku', { isKey: true }),
    buildField('unitPrice', { isRequiredForNew: true }),
    buildField('packPrice'),
    buildField('onHand', { requiresStore: true }),
  ],
};

test('assigning a column replaces its previous field', () => {
  expect(assignColumn({ sku: 0, unitPrice: 1 }, 1, 'packPrice')).toEqual({ sku: 0, packPrice: 1 });
});

test('an assigned field leaves its previous column', () => {
  expect(assignColumn({ sku: 0 }, 2, 'sku')).toEqual({ sku: 2 });
});

test('an ignored column has no field', () => {
  expect(assignColumn({ sku: 0, unitPrice: 1 }, 1, null)).toEqual({ sku: 0 });
});

test('column index 0 counts as mapped', () => {
  expect(findMissingKeyField(ITEM_FORMAT, { sku: 0 })).toBeUndefined();
});

test('packPrice substitutes for unitPrice', () => {
  expect(listMissingCreationFields(ITEM_FORMAT, { sku: 0 })).toMatchObject([{ field: 'unitPrice' }]);
  expect(listMissingCreationFields(ITEM_FORMAT, { sku: 0, packPrice: 1 })).toEqual([]);
});

test.each([
  ['items', { sku: 0 }, false],
  ['items', { sku: 0, onHand: 1 }, true],
  ['stock', { sku: 0, onHand: 1 }, true],
  ['stock', { sku: 0, onHand: 1, store: 2 }, false],
] as const)('isStoreRequired for kind=%s and mapping=%j is %s', (kind, mapping, expected) => {
  expect(isStoreRequired({ ...ITEM_FORMAT, kind }, mapping)).toBe(expected);
});

test.each([
  [{ description: 2 }, true],
  [{ name: 1, description: 2 }, false],
])('isDescriptionUsedAsName for mapping=%j is %s', (mapping, expected) => {
  expect(isDescriptionUsedAsName(mapping)).toBe(expected);
});
