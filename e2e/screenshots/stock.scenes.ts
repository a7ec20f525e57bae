import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes } from './scene';
import { ADMIN, APPROVER, TECHNICIAN } from '../support/accounts';
import { getItem, getJson, OPEN_WORK_ORDER_NO } from '../support/ordering';
import { pressButton, scanCode } from '../support/scanning';

function createItemPathGetter(suffix: string) {
  return async (api: APIRequestContext) =>
    `/stock/items/${(await getItem(api, 'FLT-20252-M13')).id}${suffix}`;
}

/** Starts a count of a bin range, whose first lines are counted with `differences`. */
async function createCountPath(
  api: APIRequestContext,
  { binFrom = 'A-01', binTo = 'C-20', differences = [-2, 0, 3] } = {},
) {
  const id = randomUUID();
  const { homeStoreId } = await getJson(api, '/me');
  await api.post('/stock/counts', { data: { id, storeId: homeStoreId, binFrom, binTo } });
  const { items: lines } = await getJson(api, `/stock/counts/${id}/lines`);
  for (const [index, difference] of differences.entries()) {
    await api.post(`/stock/counts/${id}/entries`, {
      data: { itemId: lines[index].item.id, countedQty: Math.max(lines[index].expectedQty + difference, 0) },
      headers: { 'Idempotency-Key': randomUUID() },
    });
  }
  return `/stock/counts/${id}`;
}

function createMatchingCountPath(api: APIRequestContext) {
  return createCountPath(api, { binFrom: 'A-01-2', binTo: 'A-01-2', differences: [0] });
}

async function createDiscardedCountPath(api: APIRequestContext) {
  const countPath = await createCountPath(api);
  await api.post(`${countPath}/discard`);
  return countPath;
}

async function startCountOffline(page: Page, t: TFunction) {
  await page.context().setOffline(true);
  await pressButton(page, t('stock.count.start'));
}

async function submitIssue(page: Page, t: TFunction, qty: number) {
  await page.getByLabel(t('common.quantity.label', { name: '' }).trim()).fill(String(qty));
  await page.getByLabel(t('cart.workOrder.label'), { exact: true }).fill(OPEN_WORK_ORDER_NO);
  await pressButton(page, t('stock.issue.submit', { qty }));
}

async function queueIssue(page: Page, t: TFunction) {
  await page.getByText(t('stock.onHand'), { exact: true }).waitFor();
  await page.context().setOffline(true);
  await pressButton(page, t('stock.actions.issue'));
  await submitIssue(page, t, 2);
}

/** Leaves one refused and one queued use in the outbox, and opens it. */
async function openFilledOutbox(page: Page, t: TFunction) {
  await page.route('**/stock/issues', (route) => route.abort());
  for (const qty of [900, 2]) {
    await pressButton(page, t('stock.actions.issue'));
    await submitIssue(page, t, qty);
  }
  await page.route('**/stock/issues', (route) => route.continue(), { times: 1 });
  await pressButton(page, new RegExp(t('stock.outbox.refusedCount', { count: 1 })));
  await page.reload();
  await page.getByText(t('stock.outbox.hint')).waitFor();
}

async function scanUnknownCode(page: Page, t: TFunction) {
  await pressButton(page, t('scanner.title'));
  await scanCode(page, '4006381333931');
  await page.getByText(t('scanner.attach.start')).waitFor();
}

defineScenes('stock', [
  { name: 'low', account: TECHNICIAN, path: '/stock', states: ['loading', 'empty', 'error', 'offline'] },
  { name: 'all', account: TECHNICIAN, path: '/stock?view=all', states: ['empty'] },
  {
    name: 'no-results',
    account: TECHNICIAN,
    path: '/stock?view=all',
    prepare: (page) => page.getByRole('searchbox').fill('turbine'),
  },
  {
    name: 'store-menu',
    account: APPROVER,
    path: '/stock',
    prepare: (page, t) => pressButton(page, new RegExp(`^${t('stock.chooseStore')}`)),
  },
  {
    name: 'history',
    account: APPROVER,
    path: '/stock?view=history',
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'undo',
    account: APPROVER,
    path: '/stock?view=history',
    prepare: (page, t) =>
      page
        .getByRole('button', { name: `${t('common.undo')}:` })
        .first()
        .click(),
  },
  { name: 'without-store', account: 'Noah Reed', path: '/stock' },
  {
    name: 'item',
    account: APPROVER,
    path: createItemPathGetter(''),
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'use',
    account: TECHNICIAN,
    path: createItemPathGetter('/use'),
    states: ['loading', 'error', 'offline'],
  },
  { name: 'use-queued', account: TECHNICIAN, path: createItemPathGetter(''), prepare: queueIssue },
  {
    name: 'use-refused',
    account: TECHNICIAN,
    path: createItemPathGetter('/use'),
    prepare: (page, t) => submitIssue(page, t, 900),
  },
  { name: 'return', account: TECHNICIAN, path: createItemPathGetter('/return'), states: ['offline'] },
  {
    name: 'transfer',
    account: TECHNICIAN,
    path: createItemPathGetter('/transfer'),
    prepare: async (page, t) => {
      await pressButton(page, new RegExp(`^${t('stock.transfer.toStore')}`));
      await page.getByRole('radio', { name: /Van 12/ }).click();
    },
    states: ['offline'],
  },
  {
    name: 'count',
    account: TECHNICIAN,
    path: createCountPath,
    states: ['loading', 'error', 'offline'],
  },
  { name: 'count-complete', account: TECHNICIAN, path: createMatchingCountPath },
  { name: 'count-started-offline', account: TECHNICIAN, path: '/stock/counts', prepare: startCountOffline },
  { name: 'count-discarded', account: TECHNICIAN, path: createDiscardedCountPath },
  {
    name: 'count-entry',
    account: TECHNICIAN,
    path: createCountPath,
    prepare: async (page, t) => {
      await pressButton(page, t('stock.count.scan'));
      await scanCode(page, 'FLT-20252-M13');
      await page.getByLabel(t('common.quantity.label', { name: '' }).trim()).fill('20');
    },
  },
  {
    name: 'count-review',
    account: TECHNICIAN,
    path: async (api) => `${await createCountPath(api)}/review`,
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'count-review-matching',
    account: TECHNICIAN,
    path: async (api) => `${await createMatchingCountPath(api)}/review`,
  },
  { name: 'counts', account: TECHNICIAN, path: '/stock/counts', states: ['loading', 'error', 'offline'] },
  { name: 'outbox-without-entries', account: TECHNICIAN, path: '/stock/outbox' },
  { name: 'outbox', account: TECHNICIAN, path: createItemPathGetter(''), prepare: openFilledOutbox },
  {
    name: 'outbox-correction',
    account: TECHNICIAN,
    path: createItemPathGetter(''),
    prepare: async (page, t) => {
      await openFilledOutbox(page, t);
      await pressButton(page, t('stock.outbox.fix'));
    },
  },
]);

defineScenes('scanner', [
  {
    name: 'camera',
    account: TECHNICIAN,
    path: '/catalog',
    prepare: (page, t) => pressButton(page, t('scanner.title')),
  },
  {
    name: 'cart',
    account: TECHNICIAN,
    path: '/cart',
    prepare: async (page, t) => {
      await pressButton(page, t('scanner.title'));
      await scanCode(page, 'FLT-20252-M13');
    },
  },
  {
    name: 'typed',
    account: TECHNICIAN,
    path: '/home',
    prepare: async (page, t) => {
      await pressButton(page, t('scanner.title'));
      await page.getByRole('searchbox').fill('filter');
    },
  },
  {
    name: 'denied',
    account: TECHNICIAN,
    path: '/home',
    prepare: async (page, t) => {
      await page.evaluate(() => localStorage.setItem('partrun.cameraDenied', 'true'));
      await pressButton(page, t('scanner.title'));
    },
  },
  { name: 'unknown-code', account: ADMIN, path: '/home', prepare: scanUnknownCode },
  {
    name: 'attachment',
    account: ADMIN,
    path: '/home',
    prepare: async (page, t) => {
      await scanUnknownCode(page, t);
      await pressButton(page, t('scanner.attach.start'));
      await page.getByRole('searchbox').fill('BLT-A42');
      await pressButton(page, 'V-belt A42');
    },
  },
]);
