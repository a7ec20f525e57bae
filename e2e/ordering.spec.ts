import { expect } from '@playwright/test';

import { APPROVER, createApiClient, signIn, TECHNICIAN } from './support/accounts';
import { test } from './support/installation';
import {
  addItemToCart,
  getHomeStockLevel,
  getJson,
  submitCart,
  submitCatalogOrder,
} from './support/ordering';

const FILTER_SKU = 'FLT-20252-M13';
const FILTER_NAME = 'Pleated filter 20x25x2 MERV 13';

test('an order of two parts is approved, then received line by line', async ({ page, browser }) => {
  const api = await createApiClient(TECHNICIAN);
  const { onHand, reserved } = await getHomeStockLevel(api, FILTER_SKU);

  const order = await test.step('submission reserves the stocked part', async () => {
    await signIn(page, TECHNICIAN);
    await page.getByRole('tab', { name: 'Catalog' }).click();
    await addItemToCart(page, FILTER_NAME, 'fitler 20x25x2 merv 13');
    await page.getByRole('button', { name: `Increase ${FILTER_NAME}` }).click();
    await addItemToCart(page, 'V-belt A42');
    const submittedOrder = await submitCart(page);

    await expect(page.getByRole('button', { name: submittedOrder.refOrderNo })).toContainText(
      'Pending approval',
    );
    expect(await getHomeStockLevel(api, FILTER_SKU)).toMatchObject({ onHand, reserved: reserved + 2 });
    return submittedOrder;
  });
  const getOrderStatus = async () => (await getJson(api, `/orders/${order.id}`)).status;

  await test.step('approval sends the order to its supplier', async () => {
    const approverPage = await browser.newPage();
    await signIn(approverPage, APPROVER);
    await approverPage.getByRole('tab', { name: 'Orders' }).click();
    await approverPage.getByRole('button', { name: order.refOrderNo }).click();
    await approverPage.getByRole('button', { name: 'Approve', exact: true }).click();

    await expect.poll(getOrderStatus).toBe('ordered');
    await approverPage.close();
  });

  await test.step('receiving the stocked line issues its stock', async () => {
    await page.goto(`/orders/${order.id}`);
    await page.getByRole('button', { name: 'Receive delivery' }).click();
    await page.getByRole('button', { name: 'Decrease V-belt A42' }).click();
    await page.getByRole('button', { name: 'Receive 2 items' }).click();

    await expect(page.getByText('2 of 2 received')).toBeVisible();
    expect(await getOrderStatus()).toBe('partially_delivered');
    expect(await getHomeStockLevel(api, FILTER_SKU)).toMatchObject({ onHand: onHand - 2, reserved });
  });

  await test.step('receiving the catalog line completes the order', async () => {
    await page.getByRole('button', { name: 'Receive delivery' }).click();
    await page.getByRole('button', { name: 'Receive everything' }).click();

    await expect(page.getByText('1 of 1 received')).toBeVisible();
    expect(await getOrderStatus()).toBe('delivered');
    expect(await getHomeStockLevel(api, FILTER_SKU)).toMatchObject({ onHand: onHand - 2, reserved });
  });
});

test('acceptance 7: Approvals shows PO unit prices and the total of 18.50', async ({ page }) => {
  await signIn(page, APPROVER);

  await page.getByRole('button', { name: /^Pending approvals/ }).click();

  // The seed's oldest pending order has these two lines.
  const approvalCard = page.getByRole('group').filter({ hasText: 'Marcus Bell' });
  await expect(approvalCard).toContainText('2 × $4.25 PO unit price');
  await expect(approvalCard).toContainText('1 × $10.00 PO unit price');
  await expect(approvalCard).toContainText('Total$18.50');
});

test('acceptance 8: an order found by its reference number shows order and line numbers', async ({
  page,
}) => {
  const { refOrderNo } = await submitCatalogOrder(await createApiClient(TECHNICIAN), {
    'BLT-A42': 1,
    '6203-2RS': 2,
  });
  await signIn(page, TECHNICIAN);
  await page.getByRole('tab', { name: 'Orders' }).click();

  await page.getByRole('searchbox').fill(refOrderNo);

  const orderCards = page.getByRole('button', { name: /^RIV-/ });
  await expect(orderCards).toHaveCount(1);
  await orderCards.click();
  await expect(page.getByText(`${refOrderNo} · Line 1`)).toBeVisible();
  await expect(page.getByText(`${refOrderNo} · Line 2`)).toBeVisible();
});
