import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes, pressButton } from './scene';
import { APPROVER, TECHNICIAN } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getItem, getOrderPath } from '../support/ordering';

async function getFilterPath(api: APIRequestContext) {
  return `/items/${(await getItem(api, 'FLT-20252-M13')).id}`;
}

function createOrderPathGetter(status: string, suffix = '') {
  return async (api: APIRequestContext) => `${await getOrderPath(api, status)}${suffix}`;
}

async function addToCart(page: Page, t: TFunction, name: string, searchText = name) {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('button', { name: t('catalog.addItem', { name }) }).click();
}

async function openFilledCart(page: Page, t: TFunction) {
  await addToCart(page, t, 'Pleated filter 20x25x2 MERV 13');
  await addToCart(page, t, 'V-belt A42');
  await page.getByRole('button', { name: `${t('cart.title')}, 2` }).click();
  await page.getByLabel(t('cart.workOrder.label'), { exact: true }).fill('WO-48213');
  await page.getByText(`${t('cart.workOrder.open')} · `).waitFor();
}

async function submitRefusedCart(page: Page, t: TFunction, code: string, details = {}) {
  await openFilledCart(page, t);
  await page.route(`${API_URL}/orders`, (route) =>
    route.fulfill({ status: 409, json: { code, message: '', details } }),
  );
  await pressButton(page, t('cart.submit'));
  await page.getByRole('dialog').waitFor();
}

async function searchWithoutResults(page: Page, t: TFunction) {
  await page.getByRole('searchbox').fill('turbine');
  await page.getByText(t('common.noResults')).waitFor();
}

async function enterPartialReceipt(page: Page, t: TFunction) {
  await page
    .getByLabel(t('common.quantity.label', { name: '' }))
    .first()
    .fill('1');
}

const catalog = { account: TECHNICIAN, path: '/catalog' };
const receive = { account: TECHNICIAN, path: createOrderPathGetter('partially_delivered', '/receive') };
const pendingOrder = { account: TECHNICIAN, path: createOrderPathGetter('pending_approval') };

defineScenes('ordering', [
  { name: 'sign-in', path: '/' },
  { name: 'home', account: TECHNICIAN, path: '/home', states: ['loading', 'error', 'offline'] },
  { name: 'home-without-store', account: 'Noah Reed', path: '/home' },
  {
    ...catalog,
    name: 'catalog',
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    ...catalog,
    name: 'catalog-search',
    prepare: (page, t) => addToCart(page, t, 'Pleated filter 20x25x2 MERV 13', '20x25 fitler'),
  },
  {
    ...catalog,
    name: 'catalog-filter',
    prepare: (page, t) => pressButton(page, t('catalog.category')),
  },
  { ...catalog, name: 'catalog-no-results', prepare: searchWithoutResults },
  { name: 'item', account: TECHNICIAN, path: getFilterPath, states: ['loading', 'error', 'offline'] },
  {
    name: 'item-details',
    account: TECHNICIAN,
    path: getFilterPath,
    prepare: (page, t) => page.getByRole('tab', { name: t('item.tabs.details') }).click(),
  },
  {
    name: 'item-inventory',
    account: TECHNICIAN,
    path: getFilterPath,
    prepare: (page, t) => page.getByRole('tab', { name: t('item.tabs.inventory') }).click(),
  },
  { ...catalog, name: 'cart', prepare: openFilledCart, states: ['offline'] },
  { name: 'cart-empty', account: TECHNICIAN, path: '/cart' },
  {
    ...catalog,
    name: 'cart-source',
    prepare: async (page, t) => {
      await openFilledCart(page, t);
      await page.getByRole('button', { name: /^Pleated filter/ }).click();
    },
  },
  {
    ...catalog,
    name: 'cart-options',
    prepare: async (page, t) => {
      await openFilledCart(page, t);
      await pressButton(page, t('cart.options'));
      await page.getByLabel(t('orders.note'), { exact: true }).fill('Leave at the loading dock');
    },
  },
  {
    ...catalog,
    name: 'cart-price-change',
    prepare: (page, t) =>
      submitRefusedCart(page, t, 'price_changed', {
        lines: [{ lineIndex: 0, poUnitPrice: '11.25', packSize: 1 }],
      }),
  },
  {
    ...catalog,
    name: 'cart-resubmission',
    prepare: (page, t) => submitRefusedCart(page, t, 'idempotency_key_reused'),
  },
  { name: 'orders-no-results', account: TECHNICIAN, path: '/orders', prepare: searchWithoutResults },
  { name: 'orders', account: TECHNICIAN, path: '/orders', states: ['loading', 'empty', 'error', 'offline'] },
  {
    name: 'orders-dates',
    account: APPROVER,
    path: '/orders',
    prepare: (page, t) => pressButton(page, t('orders.dates.title')),
  },
  {
    name: 'order',
    account: TECHNICIAN,
    path: createOrderPathGetter('partially_delivered'),
    states: ['loading', 'error', 'offline'],
  },
  { ...pendingOrder, name: 'order-to-approve', account: APPROVER },
  { ...pendingOrder, name: 'order-cancel', prepare: (page, t) => pressButton(page, t('orders.cancel')) },
  { name: 'order-rejected', account: APPROVER, path: createOrderPathGetter('rejected') },
  { ...receive, name: 'receive', states: ['loading', 'error', 'offline'] },
  { ...receive, name: 'receive-part', prepare: enterPartialReceipt },
  { ...receive, name: 'receive-nothing', path: createOrderPathGetter('delivered', '/receive') },
  {
    name: 'approvals',
    account: APPROVER,
    path: '/approvals',
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'approvals-reject',
    account: APPROVER,
    path: '/approvals',
    prepare: async (page, t) => {
      await pressButton(page, t('approvals.reject'));
      await page.getByLabel(t('common.reason')).fill('No');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('approvals.reject') })
        .click();
    },
  },
  { name: 'profile', account: TECHNICIAN, path: '/profile' },
]);
