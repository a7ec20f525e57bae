import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes } from './scene';
import { TECHNICIAN } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { waitForCache } from '../support/offline';

const FILTER_NAME = 'Pleated filter 20x25x2 MERV 13';
const CLOSED_WORK_ORDER_NO = 'WO-40001';

async function searchOffline(page: Page, searchText: string) {
  await waitForCache(page, 'catalog');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill(searchText);
}

async function openCart(page: Page, t: TFunction) {
  await page.getByRole('searchbox').fill(FILTER_NAME);
  await page.getByRole('button', { name: t('catalog.addItem', { name: FILTER_NAME }) }).click();
  await page.getByRole('button', { name: `${t('cart.title')}, 1` }).click();
  await page.getByLabel(t('cart.workOrder.label'), { exact: true }).fill(CLOSED_WORK_ORDER_NO);
}

async function holdCart(page: Page, t: TFunction) {
  const json = { code: 'work_order_check_pending', message: '', details: {} };
  await openCart(page, t);
  await page.route(`${API_URL}/orders`, (route) => route.fulfill({ status: 409, json }), { times: 1 });
  await page.getByRole('button', { name: t('cart.submit') }).click();
  await page.getByText(t('orders.drafts.held')).waitFor();
  await page.getByText(t('orders.drafts.held')).waitFor({ state: 'hidden' });
}

async function openHeldDraft(page: Page, t: TFunction) {
  await holdCart(page, t);
  await page.getByRole('button', { name: CLOSED_WORK_ORDER_NO }).click();
}

const PREPARATIONS_BY_SCENE: Record<string, (page: Page, t: TFunction) => Promise<void>> = {
  search: (page) => searchOffline(page, 'fitler'),
  'no-results': (page) => searchOffline(page, 'turbine'),
  item: async (page, t) => {
    await searchOffline(page, FILTER_NAME);
    await page.getByRole('button', { name: FILTER_NAME, exact: true }).click();
    await page.getByRole('tab', { name: t('item.tabs.details') }).click();
    await page.mouse.wheel(0, 400);
  },
  cart: async (page, t) => {
    await searchOffline(page, '');
    await openCart(page, t);
  },
  drafts: holdCart,
  'held-draft': openHeldDraft,
  'refused-draft': async (page, t) => {
    await openHeldDraft(page, t);
    await page.getByRole('button', { name: t('orders.drafts.checkAgain') }).click();
    await page.getByRole('alert').waitFor();
  },
  'discard-draft': async (page, t) => {
    await openHeldDraft(page, t);
    await page.getByRole('button', { name: t('orders.drafts.discard') }).click();
  },
};

defineScenes(
  'offline',
  Object.entries(PREPARATIONS_BY_SCENE).map(([name, prepare]) => ({
    name,
    account: TECHNICIAN,
    path: '/catalog',
    prepare,
  })),
);
