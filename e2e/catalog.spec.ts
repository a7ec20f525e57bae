import { expect } from '@playwright/test';

import { createApiClient, signIn, TECHNICIAN } from './support/accounts';
import { test } from './support/installation';
import { getItem, getJson } from './support/ordering';

test('acceptance 4: search shows the default image for an item without one', async ({ page }) => {
  await signIn(page, TECHNICIAN);
  await page.getByRole('tab', { name: 'Catalog' }).click();

  await page.getByRole('searchbox').fill('FLT-20252-CB');

  await expect(page.getByRole('button', { name: /to cart$/ })).toHaveCount(1);
  await expect(page.getByRole('img', { name: 'No picture' })).toBeVisible();
});

test('a picture that fails to load is replaced by the default image', async ({ page }) => {
  const item = await getItem(await createApiClient(TECHNICIAN), 'BLT-A42');
  await page.route('**/images/**', (route) => route.abort());

  await signIn(page, TECHNICIAN, `/items/${item.id}`);

  await expect(page.getByRole('img', { name: 'No picture' })).toBeVisible();
});

test('a long description expands with Show more', async ({ page }) => {
  const item = await getItem(await createApiClient(TECHNICIAN), 'FLT-20252-M13');
  await signIn(page, TECHNICIAN, `/items/${item.id}`);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByText(item.description)).toBeInViewport({ ratio: 1 });
});

test('acceptance 10: an item has French labels and a CAD price for a fr-CA user', async ({ page }) => {
  const { items } = await getJson(await createApiClient('Luc Bernard'), '/items?q=plisse');

  await signIn(page, 'Luc Bernard', `/items/${items[0].id}`);

  await expect(page.getByRole('tab', { name: 'Sommaire' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ajouter · \d+,\d\d\s\$$/ })).toBeVisible();
});
