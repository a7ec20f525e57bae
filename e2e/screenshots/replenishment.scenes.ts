import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes, pressButton } from './scene';
import { APPROVER, TECHNICIAN } from '../support/accounts';
import { getItem, getJson, postJson } from '../support/ordering';
import {
  countStock,
  createInventoryOrder,
  createStockedItem,
  stockItemAtNewStore,
} from '../support/replenishment';

/** Returns a scene path in which `:storeId` is the account's home store. */
function createHomeStorePath(pattern: string) {
  return async (api: APIRequestContext) =>
    pattern.replace(':storeId', (await getJson(api, '/me')).homeStoreId);
}

async function getPartlyDeliveredOrder(api: APIRequestContext) {
  return (await getJson(api, '/orders?status=partially_delivered')).items[0];
}

async function getOrderPath(api: APIRequestContext) {
  return `/orders/${(await getPartlyDeliveredOrder(api)).id}`;
}

async function arrangeSurplusReview() {
  const { item, store } = await createStockedItem(2);
  await stockItemAtNewStore(item, { openingQty: 15 });
  return `/replenishment?storeId=${store.id}`;
}

async function arrangeFullStore() {
  const { store } = await createStockedItem(12);
  return `/replenishment?storeId=${store.id}`;
}

async function arrangeStoreWithoutUsage() {
  const { store } = await createStockedItem(12);
  return `/stores/${store.id}/suggestions`;
}

async function arrangePickList() {
  const stockedItem = await createStockedItem(12);
  await createInventoryOrder(stockedItem);
  await createInventoryOrder(stockedItem);
  await countStock(stockedItem, 8);
  return `/stores/${stockedItem.store.id}/pick-list`;
}

async function arrangeShortfall() {
  const stockedItem = await createStockedItem(12);
  const order = await createInventoryOrder(stockedItem);
  await countStock(stockedItem, 3);
  return `/orders/${order.id}`;
}

async function arrangeWorkOrder(api: APIRequestContext) {
  const { workOrderNo } = await getPartlyDeliveredOrder(api);
  const { homeStoreId } = await getJson(api, '/me');
  const screw = await getItem(api, 'SCR-812');
  await postJson(api, '/stock/issues', { storeId: homeStoreId, itemId: screw.id, qty: 8, workOrderNo });
  return `/work-orders/${workOrderNo}`;
}

async function submitReview(page: Page, t: TFunction) {
  await pressButton(page, t('replenishment.submit.transferAndOrder'));
  await page.getByText(t('replenishment.result.title')).waitFor();
}

defineScenes('replenishment', [
  { name: 'stock-tab', account: APPROVER, path: '/stock' },
  {
    name: 'stores',
    account: APPROVER,
    path: '/replenishment',
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'review',
    account: APPROVER,
    path: createHomeStorePath('/replenishment?storeId=:storeId'),
    states: ['loading', 'error', 'offline'],
  },
  { name: 'nothing-due', account: APPROVER, path: arrangeFullStore },
  { name: 'review-with-transfer', account: APPROVER, path: arrangeSurplusReview },
  { name: 'confirmation', account: TECHNICIAN, path: arrangeSurplusReview, prepare: submitReview },
  {
    name: 'deliveries',
    account: APPROVER,
    path: createHomeStorePath('/stores/:storeId/deliveries'),
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'pick-list',
    account: APPROVER,
    path: arrangePickList,
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'bin-labels',
    account: APPROVER,
    path: createHomeStorePath('/stores/:storeId/labels'),
    states: ['offline'],
  },
  {
    name: 'suggestions',
    account: APPROVER,
    path: createHomeStorePath('/stores/:storeId/suggestions'),
    states: ['loading', 'error', 'offline'],
  },
  { name: 'no-suggestions', account: APPROVER, path: arrangeStoreWithoutUsage },
  {
    name: 'suggestions-selected',
    account: APPROVER,
    path: createHomeStorePath('/stores/:storeId/suggestions'),
    prepare: (page, t) => pressButton(page, t('suggestions.selectAll')),
  },
  { name: 'work-order', account: APPROVER, path: arrangeWorkOrder, states: ['loading', 'error', 'offline'] },
  {
    name: 'work-order-return',
    account: APPROVER,
    path: arrangeWorkOrder,
    prepare: (page, t) => pressButton(page, t('workOrder.return.open')),
  },
  { name: 'work-order-without-parts', account: TECHNICIAN, path: '/work-orders/WO-00001' },
  { name: 'shortfall', account: TECHNICIAN, path: arrangeShortfall },
  {
    name: 'order-activity',
    account: APPROVER,
    path: getOrderPath,
    prepare: (page, t) =>
      page.getByRole('button', { name: t('corrections.receipt.reverse') }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'receipt-reversal',
    account: APPROVER,
    path: getOrderPath,
    prepare: (page, t) => pressButton(page, t('corrections.receipt.reverse')),
  },
  {
    name: 'close-remainder',
    account: APPROVER,
    path: getOrderPath,
    prepare: (page, t) => pressButton(page, t('corrections.remainder.close')),
  },
]);
