import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes } from './scene';
import { APPROVER, TECHNICIAN } from '../support/accounts';

async function getFilterPath(api: APIRequestContext) {
  const { items } = await (await api.get('/items?q=FLT-20252-M13')).json();
  return `/items/${items[0].id}`;
}

async function getPartlyDeliveredOrderPath(api: APIRequestContext) {
  const { items } = await (await api.get('/orders?status=partially_delivered')).json();
  return `/orders/${items[0].id}`;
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

defineScenes('ordering', [
  { name: 'sign-in', path: '/' },
  { name: 'home', account: TECHNICIAN, path: '/home', states: ['loading', 'error', 'offline'] },
  { name: 'home-without-store', account: 'Noah Reed', path: '/home' },
  {
    name: 'catalog',
    account: TECHNICIAN,
    path: '/catalog',
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'catalog-search',
    account: TECHNICIAN,
    path: '/catalog',
    prepare: (page, t) => addToCart(page, t, 'Pleated filter 20x25x2 MERV 13', '20x25 fitler'),
  },
  {
    name: 'catalog-filter',
    account: TECHNICIAN,
    path: '/catalog',
    prepare: (page, t) => page.getByRole('button', { name: t('catalog.category') }).click(),
  },
  { name: 'item', account: TECHNICIAN, path: getFilterPath, states: ['loading', 'error'] },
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
  { name: 'cart', account: TECHNICIAN, path: '/catalog', prepare: openFilledCart, states: ['offline'] },
  { name: 'cart-empty', account: TECHNICIAN, path: '/cart' },
  {
    name: 'cart-source',
    account: TECHNICIAN,
    path: '/catalog',
    prepare: async (page, t) => {
      await openFilledCart(page, t);
      await page.getByRole('button', { name: /^Pleated filter/ }).click();
    },
  },
  { name: 'orders', account: TECHNICIAN, path: '/orders', states: ['loading', 'empty', 'error', 'offline'] },
  {
    name: 'orders-dates',
    account: APPROVER,
    path: '/orders',
    prepare: (page, t) => page.getByRole('button', { name: t('orders.dates.title') }).click(),
  },
  {
    name: 'order',
    account: TECHNICIAN,
    path: getPartlyDeliveredOrderPath,
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'receive',
    account: TECHNICIAN,
    path: async (api) => `${await getPartlyDeliveredOrderPath(api)}/receive`,
  },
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
      await page
        .getByRole('button', { name: t('approvals.reject') })
        .first()
        .click();
      await page.getByLabel(t('common.reason')).fill('No');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('approvals.reject') })
        .click();
    },
  },
  { name: 'profile', account: TECHNICIAN, path: '/profile' },
]);
