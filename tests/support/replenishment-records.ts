import type { ReplenishmentSuggestion, StockSuggestionResponse, StoreStockResponse } from '@/api/generated';

import { buildItem, HOME_STORE } from '../../dev/in-memory-server/records';

export const WAREHOUSE = { ...HOME_STORE, id: 'store-2', name: 'Central Warehouse' };

/** A belt in packs of 4 at 35.00, with 2 available of a max of 12, and a surplus of 3 at the warehouse. */
export function buildReplenishmentSuggestion(): ReplenishmentSuggestion {
  const item = buildItem({ id: 'belt', packSize: 4, packPrice: '35.00' });
  return {
    stock: {
      item,
      itemId: item.id,
      bin: 'B-04-2',
      reserved: 0,
      availableQty: 2,
      onOrderQty: 0,
      isLow: true,
      max: 12,
    },
    neededQty: 10,
    transfer: { fromStore: WAREHOUSE, bin: 'G-02-2', qty: 3, surplusQty: 3 },
  };
}

/** The stock level of buildReplenishmentSuggestion, with the fields that a review omits. */
export function buildStoreStock(overrides: Partial<StoreStockResponse> = {}): StoreStockResponse {
  return {
    ...buildReplenishmentSuggestion().stock,
    store: HOME_STORE,
    storeId: HOME_STORE.id,
    onHand: 2,
    unitCost: '8.75',
    min: 2,
    reorderPoint: 4,
    leadTimeDays: 5,
    weeklyForecast: null,
    daysLeft: null,
    ...overrides,
  };
}

export function buildStockSuggestion(
  overrides: Partial<StockSuggestionResponse> = {},
): StockSuggestionResponse {
  return {
    storeId: HOME_STORE.id,
    item: buildItem(),
    reorderPoint: 7,
    max: 15,
    stockoutCount: 0,
    currentReorderPoint: 4,
    currentMax: 10,
    currentStockoutCount: 3,
    stockValueChange: '140.00',
    historyWeekCount: 52,
    weeklyForecast: 2,
    leadTimeDays: 5,
    leadTimeSource: 'measured',
    serviceLevelPercent: 95,
    computedAt: '2027-01-10T06:00:00Z',
    ...overrides,
  };
}
