import type { ImportFieldChange } from '@/api/generated';
import { listDisplayedChanges } from '@/lib/import-changes';

const UNIT_PRICE_CHANGE: ImportFieldChange = { field: 'unitPrice', oldValue: '8.75', newValue: '9.10' };

function listDisplayedFields(...changes: ImportFieldChange[]) {
  const row = { rowNumber: 2, action: 'updated' as const, key: 'A', name: 'V-belt', changes, refusals: [] };
  return listDisplayedChanges(row).map(({ field }) => field);
}

test('an initial description that equals the name is omitted', () => {
  expect(listDisplayedFields({ field: 'description', oldValue: null, newValue: 'V-belt' })).toEqual([]);
});

test('a packPrice change that equals the unitPrice change is omitted', () => {
  expect(listDisplayedFields(UNIT_PRICE_CHANGE, { ...UNIT_PRICE_CHANGE, field: 'packPrice' })).toEqual([
    'unitPrice',
  ]);
});

test('the packPrice change of a pack is displayed', () => {
  const fields = listDisplayedFields(UNIT_PRICE_CHANGE, {
    field: 'packPrice',
    oldValue: '87.50',
    newValue: '91.00',
  });

  expect(fields).toEqual(['unitPrice', 'packPrice']);
});
