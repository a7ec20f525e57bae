import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes, pressButton } from './scene';
import { ADMIN, APPROVER, createApiClient, TECHNICIAN } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getJson } from '../support/ordering';
import { checkOutCart, CXML_SUPPLIER, FILTER, OCI_SUPPLIER, openShop, PUMP } from '../support/punchout';

// Returned carts stay on this account's Home, which no other area captures.
const SHOPPER = 'Mia Chen';

async function openReview(
  page: Page,
  t: TFunction,
  qtyByProduct: Record<string, number>,
  supplier = CXML_SUPPLIER,
) {
  await openShop(page, supplier);
  await checkOutCart(page, qtyByProduct);
  await page.getByRole('heading', { name: t('punchout.review.title') }).waitFor();
}

/** The mock shop sells whole quantities only, so the first line's is changed in transit. */
async function openReviewWithFractionalQty(page: Page, t: TFunction) {
  await page.route('**/punchout/return/*', (route) => {
    const form = new URLSearchParams(route.request().postData()!);
    form.set('NEW_ITEM-QUANTITY[1]', '2.5');
    return route.continue({ postData: form.toString() });
  });
  await openReview(page, t, { 'Occupancy sensor wall switch': 1, 'Alkaline battery AA': 2 }, OCI_SUPPLIER);
}

async function findOrderPath(api: APIRequestContext, status: string) {
  const { items } = await getJson(api, `/orders?status=${status}`);
  for (const { id } of items) {
    if ((await getJson(api, `/orders/${id}`)).purchaseOrders.length > 0) return `/orders/${id}`;
  }
  throw new Error(`No order with status=${status} has a purchase order`);
}

/** Changes the response, since a supplier outage would affect the scenes that run in parallel. */
async function openUnsentOrder(page: Page, t: TFunction) {
  const api = await createApiClient(APPROVER);
  const orderPath = await findOrderPath(api, 'ordered');
  const order = await getJson(api, orderPath);
  Object.assign(order, { status: 'approved', orderedAt: null });
  for (const line of order.lines) Object.assign(line, { status: 'approved', qtyShipped: 0, shipments: [] });
  Object.assign(order.purchaseOrders[0], { needsAttention: true, failure: 'unreachable', sentAt: null });
  await page.route(API_URL + orderPath, (route) => route.fulfill({ json: order }));
  await page.goto(orderPath);
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
}

async function getSupplierPath(api: APIRequestContext) {
  const { items } = await getJson(api, `/admin/suppliers?q=${CXML_SUPPLIER}`);
  return `/admin/suppliers/${items[0].id}`;
}

/** Replaces the status of every punchout, which the shop reads when it opens. */
function overridePunchoutStatus(page: Page, changes: { status: string; errorCode?: string }) {
  return page.route(`${API_URL}/punchout/sessions/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}

async function openInterruptedShop(page: Page, message: string) {
  await page.getByText(CXML_SUPPLIER, { exact: true }).click();
  await page.getByText(message).waitFor();
}

const shopping = { account: SHOPPER, path: '/suppliers' };
const favorites = { account: TECHNICIAN, path: '/favorites' };

defineScenes('punchout', [
  {
    ...shopping,
    name: 'review',
    prepare: (page, t) => openReview(page, t, { [FILTER]: 12, [PUMP]: 2 }),
    states: ['offline'],
  },
  { ...shopping, name: 'review-not-found', path: `/punchouts/${randomUUID()}`, states: ['loading', 'error'] },
  { ...shopping, name: 'review-split', prepare: (page, t) => openReview(page, t, { [FILTER]: 400 }) },
  { ...shopping, name: 'review-attention', prepare: openReviewWithFractionalQty },
  { ...shopping, name: 'shop', prepare: (page) => openShop(page, CXML_SUPPLIER) },
  {
    ...shopping,
    name: 'shop-empty-cart',
    prepare: async (page, t) => {
      await openShop(page, CXML_SUPPLIER);
      await checkOutCart(page, {});
      await page.getByText(t('punchout.shop.empty')).waitFor();
    },
  },
  {
    ...shopping,
    name: 'shop-failure',
    prepare: async (page) => {
      await page.route('**/punchout/sessions', (route) => route.abort());
      await page.getByText(CXML_SUPPLIER, { exact: true }).click();
    },
  },
  {
    ...shopping,
    name: 'shop-expired',
    registerRoutes: (page) => overridePunchoutStatus(page, { status: 'expired' }),
    prepare: (page, t) => openInterruptedShop(page, t('punchout.shop.expired')),
  },
  {
    ...shopping,
    name: 'shop-refused',
    registerRoutes: (page) =>
      overridePunchoutStatus(page, { status: 'refused', errorCode: 'supplier_cart_currency' }),
    prepare: (page, t) => openInterruptedShop(page, t('punchout.shop.refused')),
  },
  { ...shopping, name: 'suppliers', states: ['loading', 'empty', 'error', 'offline'] },
  { name: 'home', account: SHOPPER, path: '/home', states: ['empty'] },
  { ...favorites, name: 'favorites', states: ['loading', 'empty', 'error', 'offline'] },
  {
    ...favorites,
    name: 'favorite-name',
    prepare: async (page, t) => {
      await pressButton(page, t('common.moreActions'));
      await pressButton(page, t('favorites.rename'));
    },
  },
  {
    ...favorites,
    name: 'add-or-replace',
    prepare: async (page, t) => {
      await pressButton(page, t('favorites.reorder'));
      await page.getByRole('heading', { name: t('cart.title') }).waitFor();
      await pressButton(page, t('common.back'));
      await pressButton(page, t('favorites.reorder'));
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'order-shipped', account: TECHNICIAN, path: (api) => findOrderPath(api, 'ordered') },
  { name: 'order-not-sent', account: APPROVER, path: '/profile', prepare: openUnsentOrder },
  {
    name: 'admin-list',
    account: ADMIN,
    path: '/admin/suppliers',
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'admin-test',
    account: ADMIN,
    path: getSupplierPath,
    states: ['loading', 'error', 'offline'],
    prepare: async (page, t) => {
      await pressButton(page, t('supplierAdmin.test.action'));
      await page.getByText(t('supplierAdmin.test.passed.punchout')).waitFor();
    },
  },
  {
    name: 'admin-form',
    account: ADMIN,
    path: async (api) => `${await getSupplierPath(api)}/edit`,
    states: ['loading', 'error', 'offline'],
  },
]);
