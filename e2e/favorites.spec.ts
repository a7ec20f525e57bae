import { expect, type Page } from '@playwright/test';

import { createApiClient, signIn, TECHNICIAN } from './support/accounts';
import { test } from './support/installation';
import { OPEN_WORK_ORDER_NO, submitCatalogOrder } from './support/ordering';

async function submitBeltOrder() {
  return submitCatalogOrder(await createApiClient(TECHNICIAN), { 'BLT-A42': 30 });
}

async function createCancelledOrder() {
  const order = await submitBeltOrder();
  await (await createApiClient(TECHNICIAN)).post(`/orders/${order.id}/cancel`);
  return order;
}

async function createFavorite(name: string) {
  const { lines } = await createCancelledOrder();
  const api = await createApiClient(TECHNICIAN);
  await api.post('/favorites', { data: { name, lines: [{ ...lines[0], qty: 1 }] } });
}

async function saveName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Favorite name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('a favorite is reordered against a recent work order in three taps from Home', async ({ page }) => {
  await createFavorite('Spare belt');
  await signIn(page, TECHNICIAN);

  await page.getByRole('button', { name: 'Reorder Spare belt' }).click();
  await page.getByRole('button', { name: new RegExp(`^${OPEN_WORK_ORDER_NO}`) }).click();
  await page.getByRole('button', { name: 'Submit order' }).click();

  await expect(page.getByText(/ sent for approval$/)).toBeVisible();
});

test('a cancelled order is reordered, and its cart saved as a favorite', async ({ page }) => {
  const order = await createCancelledOrder();
  await signIn(page, TECHNICIAN, `/orders/${order.id}`);

  await page.getByRole('button', { name: 'Reorder', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Quantity of V-belt A42' })).toHaveValue('30');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Save as favorite' }).click();
  await saveName(page, 'Belts for the year');

  await expect(page.getByText('“Belts for the year” saved to favorites')).toBeVisible();
});

test('a favorite saved from a past order can be renamed, then deleted', async ({ page }) => {
  const order = await createCancelledOrder();
  await signIn(page, TECHNICIAN, `/orders/${order.id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Save as favorite' }).click();
  await saveName(page, 'Fan belts');
  await expect(page.getByText('“Fan belts” saved to favorites')).toBeVisible();
  await page.goto('/favorites');

  await page.getByRole('group', { name: 'Fan belts' }).getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await saveName(page, 'Blower belts');
  const favorite = page.getByRole('group', { name: 'Blower belts' });
  await favorite.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete favorite' }).click();

  await expect(favorite).toBeHidden();
});
