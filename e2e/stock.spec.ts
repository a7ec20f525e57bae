import { expect, type Page } from '@playwright/test';

import { signIn, TECHNICIAN } from './support/accounts';
import { API_URL } from './support/addresses';
import { test } from './support/installation';
import { waitForCache } from './support/offline';
import { OPEN_WORK_ORDER_NO } from './support/ordering';
import { createHomeStoreItem, pressButton, scanCode } from './support/scanning';

async function submitCharge(page: Page, action: 'Use' | 'Return', qty: number) {
  await page.getByLabel(/^Quantity of /).fill(String(qty));
  await page.getByLabel('Work order', { exact: true }).fill(OPEN_WORK_ORDER_NO);
  await pressButton(page, `${action} ${qty}`);
}

async function openStockedItem(page: Page, onHand: number) {
  const item = await createHomeStoreItem(onHand);
  await signIn(page, TECHNICIAN, `/stock/items/${item.id}`);
  return item;
}

test('a return puts back part of a use', async ({ page }) => {
  const item = await openStockedItem(page, 10);
  await pressButton(page, 'Use');
  await submitCharge(page, 'Use', 3);

  await pressButton(page, 'Return');
  await submitCharge(page, 'Return', 1);

  await expect(page.getByText('Returned', { exact: true })).toBeVisible();
  expect(await item.getOnHand()).toBe(8);
});

test('a use is undone from its toast', async ({ page }) => {
  const item = await openStockedItem(page, 10);
  await pressButton(page, 'Use');
  await submitCharge(page, 'Use', 3);

  await pressButton(page, 'Undo');

  await expect(page.getByText('Entry undone')).toBeVisible();
  expect(await item.getOnHand()).toBe(10);
});

async function startTransferToVan(page: Page) {
  await pressButton(page, 'Transfer');
  await pressButton(page, /^Send to/);
  await page.getByRole('radio', { name: /Van 12/ }).click();
}

test("the transfer form previews both stores' quantities", async ({ page }) => {
  await openStockedItem(page, 10);

  await startTransferToVan(page);

  await expect(page.getByText('→')).toHaveText(['10 → 9', '0 → 1']);
});

test('a transfer is undone from the history', async ({ page }) => {
  const item = await openStockedItem(page, 10);
  await startTransferToVan(page);
  await pressButton(page, 'Transfer 1');

  await pressButton(page, /^Undo: Sent to Van 12/);
  await pressButton(page, 'Wrong part');
  await pressButton(page, 'Undo entry');

  await expect(page.getByText('Entry undone')).toBeVisible();
  expect(await item.getOnHand()).toBe(10);
});

test('a count is resumed after a restart, reviewed with its value, and posted', async ({ page }) => {
  const item = await createHomeStoreItem(10);
  await signIn(page, TECHNICIAN, '/stock/counts');
  await page.getByLabel('From bin').fill(item.bin);
  await page.getByLabel('To bin').fill(item.bin);
  await pressButton(page, 'Start count');
  await pressButton(page, new RegExp(item.name));
  await page.getByLabel(`Quantity of ${item.name}`).fill('7');
  await pressButton(page, 'Save count of 7');
  await expect(page.getByText('1 of 1 counted')).toBeVisible();

  await page.goto('/stock/counts');
  await pressButton(page, new RegExp(`Bin ${item.bin}`));
  await pressButton(page, 'Review');
  await expect(page.getByText('$0.00 found · $7.50 missing')).toBeVisible();
  expect(await item.getOnHand()).toBe(10);
  await pressButton(page, 'Post count');

  await expect.poll(item.getOnHand).toBe(7);
});

test.describe('offline', () => {
  async function openStockOffline(page: Page) {
    await signIn(page, TECHNICIAN);
    await waitForCache(page, 'catalog');
    await page.getByRole('tab', { name: 'Stock' }).click();
    await page.context().setOffline(true);
  }

  /** Lets every use reach the server, and drops the response to the first attempt of every fifth one. */
  async function dropIssueResponses(page: Page) {
    const seenKeys = new Set<string | null>();
    const droppedKeys: (string | null)[] = [];
    await page.route(`${API_URL}/stock/issues`, async (route) => {
      const key = await route.request().headerValue('Idempotency-Key');
      const shouldDrop = !seenKeys.has(key) && seenKeys.size % 5 === 0;
      seenKeys.add(key);
      const response = await route.fetch();
      if (shouldDrop) droppedKeys.push(key);
      return shouldDrop ? route.abort() : route.fulfill({ response });
    });
    return droppedKeys;
  }

  test('20 entries, a restart and dropped responses give exactly 20 movements', async ({ page }) => {
    test.slow();
    const item = await createHomeStoreItem(50);
    await openStockOffline(page);
    for (let index = 0; index < 20; index++) {
      await pressButton(page, 'Use');
      await scanCode(page, item.labelCode);
      await submitCharge(page, 'Use', 1);
    }
    await expect(page.getByRole('button', { name: '20 entries waiting to be sent' })).toBeVisible();

    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.context().setOffline(false);
    await page.reload();
    await pressButton(page, /20 entries waiting to be sent/);
    const droppedKeys = await dropIssueResponses(page);
    await page.unroute(`${API_URL}/**`);

    await expect(page.getByText('Everything is sent')).toBeVisible({ timeout: 60_000 });
    expect(droppedKeys).toHaveLength(4);
    expect((await item.listMovements()).filter(({ kind }) => kind === 'issue')).toHaveLength(20);
    expect(await item.getOnHand()).toBe(30);
  });

  test('a count that was started offline can be reviewed after reconnection', async ({ page }) => {
    const item = await createHomeStoreItem(10);
    await openStockOffline(page);
    await pressButton(page, 'Count');
    await page.getByLabel('From bin').fill(item.bin);
    await pressButton(page, 'Start count');
    await pressButton(page, 'Scan');
    await scanCode(page, item.labelCode);
    await page.getByLabel(`Quantity of ${item.name}`).fill('12');
    await pressButton(page, 'Save count of 12');

    await page.context().setOffline(false);
    await pressButton(page, 'Review');

    await expect(page.getByText('$5.00 found · $0.00 missing')).toBeVisible();
  });
});
