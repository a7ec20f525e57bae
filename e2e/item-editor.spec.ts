import { expect } from '@playwright/test';

import { ADMIN, createApiClient, signIn } from './support/accounts';
import { createItem } from './support/administration';
import { pickFile } from './support/files';
import { test } from './support/installation';
import { getHomeStockLevel, getItem, getJson } from './support/ordering';

const FRENCH_ADMIN = 'Amélie Roy';

test('an item is created with a photo', async ({ page }) => {
  const api = await createApiClient(ADMIN);
  await signIn(page, ADMIN, '/admin/catalog');
  await page.getByRole('button', { name: 'Add part' }).click();

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickFile(page, 'Choose from library', 'assets/icon.png');
  await page.getByRole('textbox', { name: 'Name' }).fill('Condensate float switch');
  await page.getByRole('textbox', { name: 'SKU' }).fill('CFS-100');
  await page.getByRole('button', { name: 'HVAC', exact: true }).click();
  await page.getByRole('textbox', { name: 'Item type' }).fill('Spare part');
  await page.getByRole('textbox', { name: 'Unit price' }).fill('18.40');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Stock by store' })).toBeVisible();
  const { thumbnailUrl } = await getItem(api, 'CFS-100');
  expect((await api.get(thumbnailUrl)).headers()['content-type']).toMatch(/^image\//);
});

test('27,83 typed in fr-CA and saved twice is 27.83', async ({ page }) => {
  const api = await createApiClient(FRENCH_ADMIN);
  const item = await createItem(api, { sku: 'PRG-27', name: 'Purgeur automatique', unitPrice: '5.00' });
  await signIn(page, FRENCH_ADMIN, `/items/${item.id}`);
  const editButton = page.getByRole('button', { name: 'Modifier la pièce' });
  const priceField = page.getByRole('textbox', { name: 'Prix unitaire' });
  const saveButton = page.getByRole('button', { name: 'Enregistrer' });

  await editButton.click();
  await priceField.fill('27,83');
  await saveButton.click();
  await editButton.click();
  await expect(priceField).toHaveValue('27,83');
  await saveButton.click();

  await expect(editButton).toBeVisible();
  expect((await getItem(api, 'PRG-27')).unitPrice).toBe('27.83');
});

test('a store gets a bin, limits and opening stock', async ({ page }) => {
  const api = await createApiClient(ADMIN);
  const item = await createItem(api, { sku: 'DMP-ACT-5', name: 'Damper actuator 5 Nm', unitPrice: '5.00' });
  await signIn(page, ADMIN, `/admin/catalog/${item.id}/stores`);

  await page.getByRole('button', { name: 'Central Warehouse' }).click();
  await page.getByRole('textbox', { name: 'Bin' }).fill('M-07');
  await page.getByRole('textbox', { name: 'Units on the shelf' }).fill('9');
  await page.getByRole('textbox', { name: 'Max' }).fill('12');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Bin M-07' })).toBeVisible();
  expect(await getHomeStockLevel(api, 'DMP-ACT-5')).toMatchObject({ onHand: 9, max: 12, unitCost: '5.00' });
});

test('an archived item leaves search until it is restored', async ({ page }) => {
  const api = await createApiClient(ADMIN);
  const item = await createItem(api, { sku: 'HUM-PAD-35', name: 'Humidifier pad', unitPrice: '5.00' });
  const searchItems = async () => (await getJson(api, '/items?q=HUM-PAD-35')).items;
  await signIn(page, ADMIN, `/admin/catalog/${item.id}`);

  await page.getByRole('button', { name: 'Archive part' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect.poll(searchItems).toHaveLength(0);

  await page.getByRole('button', { name: 'Restore part' }).click();
  await expect.poll(searchItems).toHaveLength(1);
});
