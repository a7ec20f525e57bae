import { expect, type Page } from '@playwright/test';

import { APPROVER, signIn, TECHNICIAN } from './support/accounts';
import { API_URL } from './support/addresses';
import { downloadFile } from './support/files';
import { test } from './support/installation';
import { OPEN_WORK_ORDER_NO } from './support/ordering';
import {
  countStock,
  createInventoryOrder,
  createStockedItem,
  getStock,
  issueStock,
  stockItemAtNewStore,
} from './support/replenishment';
import { pressButton } from './support/scanning';

async function selectStore(page: Page, name: string) {
  await pressButton(page, /^Choose a store/);
  await page.getByRole('radio', { name }).click();
}

/** Appends `count` copies of the pick list's first line, each with its own id and item name. */
async function extendPickList(page: Page, count: number) {
  await page.route(`${API_URL}/stores/*/pick-list*`, async (route) => {
    const body = await (await route.fetch()).json();
    const [line] = body.items;
    const copies = Array.from({ length: count }, (_, index) => ({
      ...line,
      orderLineId: `line-${index}`,
      item: { ...line.item, name: `Gasket ${index}` },
    }));
    await route.fulfill({ json: { ...body, items: [line, ...copies] } });
  });
}

test('a part that runs low is restocked, approved, received and back at max', async ({ page, browser }) => {
  const stockedItem = await createStockedItem(12);
  await issueStock(stockedItem, 8);

  await signIn(page, TECHNICIAN, '/stock');
  await selectStore(page, stockedItem.store.name);
  await expect(page.getByText('$1,200.00 refills it to max')).toBeVisible();
  await pressButton(page, 'Review');
  await expect(page.getByText('Buy 2 packs of 4')).toBeVisible();
  const submission = page.waitForResponse(
    (response) => response.url().endsWith('/replenishment') && response.status() === 201,
  );
  await pressButton(page, 'Submit order');
  const { order } = await (await submission).json();
  await expect(page.getByText('The order for 1 part is waiting for approval.')).toBeVisible();

  const approverPage = await browser.newPage();
  await signIn(approverPage, APPROVER, `/orders/${order.id}`);
  await pressButton(approverPage, 'Approve');
  await expect(approverPage.getByRole('button', { name: 'Receive delivery' })).toBeVisible();
  await approverPage.close();

  await pressButton(page, 'Done');
  await pressButton(page, /^Receive/);
  await page.getByRole('button', { name: order.refOrderNo }).click();
  await pressButton(page, 'Receive everything');
  await expect(page.getByText('No deliveries expected')).toBeVisible();

  expect(await getStock(stockedItem)).toMatchObject({ onHand: 12, max: 12, onOrderQty: 0 });
});

test("one review transfers another store's surplus and orders the rest", async ({ page }) => {
  const stockedItem = await createStockedItem(2);
  await stockItemAtNewStore(stockedItem.item, { openingQty: 18, max: 12 });
  await signIn(page, APPROVER, '/replenishment');

  await page.getByRole('button', { name: stockedItem.store.name }).click();
  await pressButton(page, 'Transfer and submit order');

  await expect(page.getByText('1 part was transferred from surplus.')).toBeVisible();
  expect(await getStock(stockedItem)).toMatchObject({ onHand: 8, onOrderQty: 4 });
});

test('a receipt is reversed from its toast', async ({ page }) => {
  const stockedItem = await createStockedItem(12);
  const order = await createInventoryOrder(stockedItem);
  await signIn(page, TECHNICIAN, `/orders/${order.id}`);
  await pressButton(page, 'Receive delivery');
  await pressButton(page, 'Receive everything');

  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('Receipt of 5 undone by Dana Ortiz')).toBeVisible();
  expect(await getStock(stockedItem)).toMatchObject({ onHand: 12, reserved: 5 });
});

test('a partly picked line stays on the pick list with its remainder', async ({ page }) => {
  const stockedItem = await createStockedItem(12);
  await createInventoryOrder(stockedItem);
  await signIn(page, APPROVER, `/stores/${stockedItem.store.id}/pick-list`);

  await page.getByLabel(`Quantity of ${stockedItem.item.name}`).fill('3');
  await pressButton(page, 'Picked');

  await expect(page.getByLabel(`Quantity of ${stockedItem.item.name}`)).toHaveValue('2');
  expect(await getStock(stockedItem)).toMatchObject({ onHand: 9, reserved: 2 });
});

test('a quantity to pick is kept while its line is scrolled out of view', async ({ page }) => {
  const stockedItem = await createStockedItem(12);
  await createInventoryOrder(stockedItem);
  await extendPickList(page, 60);
  await signIn(page, APPROVER, `/stores/${stockedItem.store.id}/pick-list`);
  const qtyInput = page.getByLabel(`Quantity of ${stockedItem.item.name}`);
  await qtyInput.fill('3');
  await qtyInput.hover();

  await page.mouse.wheel(0, 8000);
  await expect(qtyInput).toHaveCount(0);
  await page.mouse.wheel(0, -16_000);

  await expect(qtyInput).toHaveValue('3');
});

test('a shortfall moves to the cart from another source, on the same work order', async ({ page }) => {
  const stockedItem = await createStockedItem(12);
  const otherSource = await stockItemAtNewStore(stockedItem.item, { openingQty: 12 });
  const order = await createInventoryOrder(stockedItem);
  await countStock(stockedItem, 3);
  await signIn(page, TECHNICIAN, `/orders/${order.id}`);

  await pressButton(page, 'Get 2 from another source');

  await expect(page.getByLabel(`Quantity of ${stockedItem.item.name}`)).toHaveValue('2');
  await expect(page.getByText(otherSource.store.name)).toBeVisible();
  await expect(page.getByLabel('Work order', { exact: true })).toHaveValue(OPEN_WORK_ORDER_NO);
});

test('a work order opens from the stock history and shows its cost', async ({ page }) => {
  const { item, store } = await createStockedItem(12);
  await issueStock({ item, store }, 2);
  await signIn(page, TECHNICIAN, '/stock?view=history');
  await selectStore(page, store.name);
  await expect(page.getByText(item.name).first()).toBeVisible();

  await pressButton(page, OPEN_WORK_ORDER_NO);

  await expect(page.getByRole('button', { name: `${item.name} 2 used $300.00` })).toBeVisible();
});

test('bin labels download as a PDF', async ({ page }) => {
  await signIn(page, TECHNICIAN, '/stock');
  await pressButton(page, 'Bin labels');
  await page.getByLabel('To bin').fill('A-01');

  const { filename } = await downloadFile(page, 'Share PDF');

  expect(filename).toMatch(/^North.Plant.Crib\.pdf$/);
});
