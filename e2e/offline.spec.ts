import { expect, type Page } from '@playwright/test';

import { createApiClient, signIn, TECHNICIAN } from './support/accounts';
import { API_URL } from './support/addresses';
import { test } from './support/installation';
import { restartOffline, setWorkOrderSystemAvailability, waitForCache } from './support/offline';
import {
  addItemToCart,
  getHomeStockLevel,
  getJson,
  OPEN_WORK_ORDER_NO,
  submitCatalogOrder,
} from './support/ordering';

async function openCartWithBelt(page: Page) {
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await addItemToCart(page, 'V-belt A42');
  await page.getByRole('button', { name: 'Cart, 1' }).click();
  await page.getByLabel('Work order', { exact: true }).fill(OPEN_WORK_ORDER_NO);
}

/** Returns a function that lists the technician's orders that were submitted after this call. */
async function trackNewOrders() {
  const api = await createApiClient(TECHNICIAN);
  const listOrders = async (): Promise<{ refOrderNo: string }[]> => (await getJson(api, '/orders')).items;
  const existingNumbers = (await listOrders()).map(({ refOrderNo }) => refOrderNo);
  return async () => (await listOrders()).filter(({ refOrderNo }) => !existingNumbers.includes(refOrderNo));
}

test.afterEach(() => setWorkOrderSystemAvailability(true));

test('acceptance 11: after an offline start, Orders shows cached orders with a timestamp and Submit is disabled', async ({
  page,
}) => {
  const { refOrderNo } = await submitCatalogOrder(await createApiClient(TECHNICIAN), { 'BLT-A42': 1 });
  await signIn(page, TECHNICIAN);
  await waitForCache(page, 'queries:orders', '"status":[]');
  await waitForCache(page, 'catalog');

  await restartOffline(page, '/');
  await page.getByRole('tab', { name: 'Orders' }).click();

  await expect(page.getByRole('button', { name: refOrderNo })).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(/Offline.*Last updated.*\d:\d\d/);
  await openCartWithBelt(page);
  await expect(page.getByRole('button', { name: 'Submit order' })).toBeDisabled();
});

test('after an offline start, a search never made before shows the part, its bin and the sync time', async ({
  page,
}) => {
  const { bin } = await getHomeStockLevel(await createApiClient(TECHNICIAN), 'FLT-20252-M13');
  await signIn(page, TECHNICIAN);
  await waitForCache(page, 'catalog');

  await restartOffline(page, '/catalog');
  await page.getByRole('searchbox').fill('fitlers 20 x 25 x 2');
  await expect(page.getByText('Showing results for')).toBeVisible();
  await page.getByRole('button', { name: 'Pleated filter 20x25x2 MERV 13', exact: true }).click();

  await expect(page.getByText(bin, { exact: true })).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Last updated');
});

test('a submission repeated after a lost response and a restart makes one order', async ({ page }) => {
  const listNewOrders = await trackNewOrders();
  await signIn(page, TECHNICIAN);
  await openCartWithBelt(page);
  await page.route(`${API_URL}/orders`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Submit order' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server, try again");

  await page.reload();
  await page.getByRole('button', { name: 'Submit order' }).click();

  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  expect(await listNewOrders()).toHaveLength(1);
});

test('an order held while the work order system is down survives an offline start, and is submitted on reconnect', async ({
  page,
}) => {
  const listNewOrders = await trackNewOrders();
  const heldDraft = page.getByRole('button', { name: 'Work order check pending' });
  await setWorkOrderSystemAvailability(false);
  await signIn(page, TECHNICIAN);
  await openCartWithBelt(page);
  await page.getByRole('button', { name: 'Submit order' }).click();
  await expect(heldDraft).toBeVisible();
  await restartOffline(page, '/orders');
  await expect(heldDraft).toBeVisible();
  expect(await listNewOrders()).toEqual([]);

  await setWorkOrderSystemAvailability(true);
  await page.context().setOffline(false);

  await expect(page.getByText(/sent for approval|submitted and approved/)).toBeVisible();
  await expect(heldDraft).toBeHidden();
  expect(await listNewOrders()).toHaveLength(1);
});
