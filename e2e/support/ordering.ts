import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, type Page } from '@playwright/test';

export const OPEN_WORK_ORDER_NO = 'WO-48213';

export async function getJson(api: APIRequestContext, url: string) {
  return (await api.get(url)).json();
}

export async function postJson(api: APIRequestContext, url: string, data: object = {}) {
  return (await api.post(url, { data, headers: { 'Idempotency-Key': randomUUID() } })).json();
}

export function getItem(api: APIRequestContext, sku: string) {
  return getJson(api, `/items/lookup?code=${sku}`);
}

/** Returns the path of the newest order with `status`, in both the API and the app. */
export async function getOrderPath(api: APIRequestContext, status: string) {
  const { items } = await getJson(api, `/orders?status=${status}`);
  return `/orders/${items[0].id}`;
}

/** Returns the item's stock level at the user's home store. */
export async function getHomeStockLevel(api: APIRequestContext, sku: string) {
  const item = await getItem(api, sku);
  return (await getJson(api, `/items/${item.id}/stock-levels`)).items[0];
}

/** Submits an order of catalog lines through the API, and returns it. */
export async function submitCatalogOrder(api: APIRequestContext, qtyBySku: Record<string, number>) {
  const lines = [];
  for (const [sku, qty] of Object.entries(qtyBySku)) {
    const item = await getItem(api, sku);
    lines.push({ source: 'catalog', itemId: item.id, qty, poUnitPrice: item.packPrice });
  }
  const { homeStoreId } = await getJson(api, '/me');
  return postJson(api, '/orders', { workOrderNo: OPEN_WORK_ORDER_NO, deliveryStoreId: homeStoreId, lines });
}

/** Adds a part to the cart from the Catalog tab. */
export async function addItemToCart(page: Page, name: string, searchText = name) {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('button', { name: `Add ${name} to cart` }).click();
}

/** Opens the cart, submits it against the open work order, and returns the order. */
export async function submitCart(page: Page) {
  await page.getByRole('button', { name: /^Cart, / }).click();
  await page.getByLabel('Work order', { exact: true }).fill(OPEN_WORK_ORDER_NO);
  await expect(page.getByText('Open · Air handler 3, quarterly service')).toBeVisible();
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/orders') && candidate.status() === 201,
  );
  await page.getByRole('button', { name: 'Submit order' }).click();
  return (await response).json();
}
