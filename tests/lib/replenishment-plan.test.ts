import { calculateProjectedQty, createPlanLine, createReplenishmentRequest } from '@/lib/replenishment-plan';

import { buildReplenishmentSuggestion, WAREHOUSE } from '../support/replenishment-records';

const suggestion = buildReplenishmentSuggestion();

test('the request transfers the surplus and buys the rest in whole packs', () => {
  expect(createReplenishmentRequest([createPlanLine(suggestion, true)], '')).toEqual({
    transfers: [{ itemId: 'belt', fromStoreId: WAREHOUSE.id, qty: 3 }],
    purchases: [{ itemId: 'belt', qty: 2, poUnitPrice: '35.00' }],
    note: '',
  });
});

test.each([
  [40, 4],
  [41, 5],
])('a need of %i in packs of 10 buys %i packs', (neededQty, expectedPackQty) => {
  const stock = { ...suggestion.stock, item: { ...suggestion.stock.item, packSize: 10 } };

  expect(createPlanLine({ stock, neededQty, transfer: null }, true).packQty).toBe(expectedPackQty);
});

test('a smaller transfer raises the purchase', () => {
  expect(createPlanLine(suggestion, true, { transferQty: 1 }).packQty).toBe(3);
});

test('an edited purchase ignores the transfer', () => {
  expect(createPlanLine(suggestion, true, { transferQty: 0, packQty: 1 }).packQty).toBe(1);
});

test('an edited transfer is limited to the current surplus', () => {
  expect(createPlanLine(suggestion, true, { transferQty: 9 }).transferQty).toBe(3);
});

test('a skipped line is left out of the request', () => {
  const line = createPlanLine(suggestion, true, { isSkipped: true, packQty: 5 });

  expect(createReplenishmentRequest([line], '')).toMatchObject({ transfers: [], purchases: [] });
});

test('nothing is purchased when canOrder is false', () => {
  expect(createPlanLine(suggestion, false)).toMatchObject({ transferQty: 3, packQty: 0 });
});

test('the projected quantity counts packs in units', () => {
  expect(calculateProjectedQty(createPlanLine(suggestion, true))).toBe(2 + 3 + 2 * 4);
});
