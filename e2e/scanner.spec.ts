import { expect, type Page } from '@playwright/test';

import { ADMIN, APPROVER, createApiClient, signIn, TECHNICIAN } from './support/accounts';
import { createUniqueCode } from './support/administration';
import { test } from './support/installation';
import { getItem, OPEN_WORK_ORDER_NO, submitCatalogOrder } from './support/ordering';
import { createHomeStoreItem, pressButton, scanCode } from './support/scanning';

async function openScanner(page: Page, path: string, buttonName: string | RegExp = 'Scan a part') {
  await page.goto(path);
  await pressButton(page, buttonName);
}

test('one label works in search, cart, receive, use and count', async ({ page }) => {
  const api = await createApiClient(TECHNICIAN);
  const item = await getItem(api, 'FLT-20252-M13');
  const labelCode = `partrun://items/${item.id}`;
  const order = await submitCatalogOrder(api, { [item.sku]: 30 });
  await (await createApiClient(APPROVER)).post(`/orders/${order.id}/approve`);
  const qtyField = page.getByLabel(`Quantity of ${item.name}`);

  await signIn(page, TECHNICIAN, '/catalog');
  await pressButton(page, 'Scan a part');
  await scanCode(page, labelCode);
  await expect(page).toHaveURL(`/items/${item.id}`);

  await openScanner(page, '/cart');
  await scanCode(page, labelCode);
  await expect(qtyField).toBeVisible();

  await openScanner(page, `/orders/${order.id}/receive`);
  await scanCode(page, labelCode);
  await expect(qtyField).toHaveValue('1');

  await openScanner(page, '/stock', 'Use');
  await scanCode(page, labelCode);
  await expect(page).toHaveURL(`/stock/items/${item.id}/use`);

  await openScanner(page, '/stock/counts', /Count one part/);
  await scanCode(page, labelCode);
  await expect(page.getByRole('dialog', { name: 'How many are there?' })).toContainText(item.name);
});

test('scanning a part and ordering it against a recent work order takes five taps from Home', async ({
  page,
}) => {
  const item = await createHomeStoreItem(10);
  await submitCatalogOrder(await createApiClient(TECHNICIAN), { 'BLT-A42': 1 });
  await signIn(page, TECHNICIAN);

  await pressButton(page, 'Scan a part');
  await scanCode(page, item.labelCode);
  await pressButton(page, /^Add to cart/);
  await pressButton(page, 'View cart');
  await pressButton(page, new RegExp(`^${OPEN_WORK_ORDER_NO}`));
  await pressButton(page, 'Submit order');

  await expect(page).toHaveURL(/\/orders/);
});

test('a label held before the camera for 3 s counts once', async ({ page }) => {
  const item = await createHomeStoreItem(20);
  await signIn(page, TECHNICIAN, '/cart');
  await pressButton(page, 'Scan a part');

  await scanCode(page, item.labelCode);
  for (const endTime = Date.now() + 3000; Date.now() < endTime;) {
    await scanCode(page, item.labelCode);
  }

  await expect(page.getByLabel(`Quantity of ${item.name}`)).toHaveValue('1');
});

test('ten keyboard-scanner inputs 100 ms apart count ten times', async ({ page }) => {
  const item = await createHomeStoreItem(20);
  await signIn(page, TECHNICIAN, '/cart');
  await pressButton(page, 'Scan a part');
  await expect(page.getByLabel('Handheld scanner input')).toBeFocused();

  for (let index = 0; index < 10; index++) {
    await page.keyboard.type(`${item.sku}\n`);
    await page.waitForTimeout(100);
  }

  await expect(page.getByLabel(`Quantity of ${item.name}`)).toHaveValue('10');
});

test('an administrator attaches an unknown code to a part', async ({ page }) => {
  const item = await createHomeStoreItem(1);
  const code = `BOX-${createUniqueCode()}`;
  await signIn(page, ADMIN);
  await pressButton(page, 'Scan a part');
  await scanCode(page, code);

  await pressButton(page, 'Attach code to a part');
  await page.getByRole('searchbox').fill(item.sku);
  await pressButton(page, item.name);
  await pressButton(page, 'Attach code');

  await expect(page).toHaveURL(`/items/${item.id}`);
  expect((await getItem(await createApiClient(TECHNICIAN), code)).id).toBe(item.id);
});
